package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

const (
	deliveryBatchSize = 100
	firstRetryDelay   = time.Minute
	// maxAttemptCount spreads the attempts over 68 hours, as the delay doubles.
	maxAttemptCount = 13
)

// Outbox delivers queued mail at least once.
type Outbox struct {
	store  *store.Store
	sender *Sender
	now    func() time.Time
}

// NewOutbox returns an Outbox that sends through sender.
func NewOutbox(st *store.Store, sender *Sender, now func() time.Time) *Outbox {
	return &Outbox{store: st, sender: sender, now: now}
}

// DeliverDueMail attempts each due message once. One failure does not hold back the others.
func (o *Outbox) DeliverDueMail(ctx context.Context) error {
	messages, err := o.store.ListDueMail(ctx, o.now(), deliveryBatchSize)
	for _, message := range messages {
		err = errors.Join(err, o.deliverMessage(ctx, message))
	}
	return err
}

func (o *Outbox) deliverMessage(ctx context.Context, message model.QueuedMail) error {
	err := o.sender.Send(ctx, message.Mail)
	if err == nil {
		return o.store.DeleteMail(ctx, message)
	}
	err = fmt.Errorf("send mail %s, attempt %d of %d: %w", message.ID, message.AttemptCount+1, maxAttemptCount, err)
	if message.AttemptCount+1 >= maxAttemptCount {
		return errors.Join(err, o.store.DeleteMail(ctx, message))
	}
	return errors.Join(err, o.store.PostponeMail(ctx, message, o.now().Add(firstRetryDelay<<message.AttemptCount)))
}
