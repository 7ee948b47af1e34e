package mail_test

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"net"
	netmail "net/mail"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"

	"lodeline/internal/mail"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

const refusedRecipient = "unknown@example.com"

// inbox is an SMTP listener on loopback that keeps what it receives.
type inbox struct {
	mutex         sync.Mutex
	isUnavailable bool
	messages      []*netmail.Message
}

func (i *inbox) NewSession(*smtp.Conn) (smtp.Session, error) { return i, nil }
func (i *inbox) Mail(string, *smtp.MailOptions) error        { return nil }
func (i *inbox) Reset()                                      {}
func (i *inbox) Logout() error                               { return nil }

func (i *inbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.isUnavailable || recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 451, Message: "try again later"}
	}
	return nil
}

func (i *inbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := netmail.ReadMessage(bytes.NewReader(content))
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	return err
}

func (i *inbox) setUnavailable(isUnavailable bool) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.isUnavailable = isUnavailable
}

type outboxTest struct {
	*testing.T
	inbox  *inbox
	outbox *mail.Outbox
	now    time.Time
}

func newOutboxTest(t *testing.T) *outboxTest {
	emptyOutbox(t)
	o := &outboxTest{T: t, inbox: &inbox{}, now: time.Now()}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	server := smtp.NewServer(o.inbox)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	sender, err := mail.NewSender("smtp://" + listener.Addr().String() + "?from=alerts@example.com")
	if err != nil {
		t.Fatal(err)
	}
	o.outbox = mail.NewOutbox(testdb.Open(t), sender, func() time.Time { return o.now })
	return o
}

// emptyOutbox removes the mail of earlier tests, since delivery spans all tenants.
func emptyOutbox(t *testing.T) {
	testdb.Connect(t).MustExec(`DELETE FROM mail_outbox`)
}

func (o *outboxTest) enqueueMail(recipient, subject string) {
	o.Helper()
	message := model.Mail{TenantID: model.NewID(), Recipient: recipient, Subject: subject, Body: "Hello"}
	if err := testdb.Open(o.T).EnqueueMail(o.Context(), message, o.now); err != nil {
		o.Fatal(err)
	}
}

func (o *outboxTest) deliverAfter(delay time.Duration) error {
	o.now = o.now.Add(delay)
	return o.outbox.DeliverDueMail(o.Context())
}

func (o *outboxTest) expectMessages(expectedCount int) []*netmail.Message {
	o.Helper()
	o.inbox.mutex.Lock()
	defer o.inbox.mutex.Unlock()
	if len(o.inbox.messages) != expectedCount {
		o.Fatalf("message count = %d, expected %d", len(o.inbox.messages), expectedCount)
	}
	return o.inbox.messages
}

func TestQueuedMailIsDeliveredOnce(t *testing.T) {
	o := newOutboxTest(t)
	o.enqueueMail("ana@example.com", "Digest")

	if err := errors.Join(o.deliverAfter(0), o.deliverAfter(time.Hour)); err != nil {
		t.Fatal(err)
	}

	header := o.expectMessages(1)[0].Header
	if header.Get("To") != "<ana@example.com>" || header.Get("From") != `"Lodeline" <alerts@example.com>` {
		t.Errorf("header = %v, expected mail from alerts@example.com to ana@example.com", header)
	}
}

func TestSubjectStaysText(t *testing.T) {
	o := newOutboxTest(t)
	const subject = "Dépôt\r\nBcc: ben@example.com"
	o.enqueueMail("ana@example.com", subject)

	if err := o.deliverAfter(0); err != nil {
		t.Fatal(err)
	}

	header := o.expectMessages(1)[0].Header
	if actual, err := new(mime.WordDecoder).DecodeHeader(header.Get("Subject")); err != nil || actual != subject || header.Get("Bcc") != "" {
		t.Errorf("header = %v, expected only the subject %q", header, subject)
	}
}

func TestFailedMailIsRetriedAfterADelay(t *testing.T) {
	o := newOutboxTest(t)
	o.enqueueMail("ana@example.com", "Digest")
	o.inbox.setUnavailable(true)
	if err := o.deliverAfter(0); err == nil {
		t.Fatal("expected the first attempt to fail")
	}
	o.inbox.setUnavailable(false)

	_ = o.deliverAfter(time.Second)
	o.expectMessages(0)
	_ = o.deliverAfter(time.Minute)
	o.expectMessages(1)
}

func TestRefusedRecipientDoesNotHoldBackOtherMail(t *testing.T) {
	o := newOutboxTest(t)
	o.enqueueMail(refusedRecipient, "Digest")
	o.enqueueMail("ana@example.com", "Digest")

	_ = o.deliverAfter(0)

	o.expectMessages(1)
}

func TestUndeliverableMailIsDroppedAfter13Attempts(t *testing.T) {
	o := newOutboxTest(t)
	o.enqueueMail(refusedRecipient, "Digest")

	failureCount := 0
	for range 20 {
		if o.deliverAfter(7*24*time.Hour) != nil {
			failureCount++
		}
	}

	if failureCount != 13 {
		t.Errorf("failure count = %d, expected 13", failureCount)
	}
}

func TestInvalidSMTPURLIsRefusedWithoutQuotingThePassword(t *testing.T) {
	for _, smtpURL := range []string{"smtp://ana:secret%zz@localhost", "http://ana:secret@localhost", "smtp://ana:secret@localhost?from=ana"} {
		if _, err := mail.NewSender(smtpURL); err == nil || strings.Contains(err.Error(), "secret") {
			t.Errorf("NewSender(%q) error = %v, expected a refusal without the password", smtpURL, err)
		}
	}
}
