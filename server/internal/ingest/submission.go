package ingest

import (
	"crypto/sha256"
	"encoding/json"
	"errors"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/rules"
)

// channel is the way by which a capture reaches the server.
type channel int

const (
	// channelDevice stores a rejected payload for review.
	channelDevice channel = iota
	// channelResubmission is an administrator's decision, which overrides the sender's lost access.
	channelResubmission
	// channelLateEntry is a paper ticket typed in by a supervisor.
	channelLateEntry
)

// sender describes the origin of a capture.
type sender struct {
	channel         channel
	scope           model.Scope
	deactivatedAt   *time.Time
	deviceID        *model.ID
	isDeviceRevoked bool
	receivedAt      time.Time
	skewSeconds     int64
}

// submission is a payload that has been decoded, but not yet checked against the database.
type submission struct {
	sender   *sender
	payload  []byte
	postedID string
	// capture holds only the project and the unit ID if decodeErr is set.
	capture     model.Capture
	contentHash []byte
	decodeErr   *model.Error
}

func decodeSubmission(origin *sender, payload []byte) *submission {
	decoded := &submission{sender: origin, payload: payload}
	err := decoded.decodeCapture()
	if err == nil {
		decoded.postedID = decoded.capture.ID.String()
		return decoded
	}
	var isModelError bool
	if decoded.decodeErr, isModelError = errors.AsType[*model.Error](err); !isModelError {
		decoded.decodeErr = model.NewInvalidError(rules.CodeMalformed, "The transaction is malformed: %.300v.", err)
	}
	decoded.recoverIdentifiers()
	return decoded
}

func (s *submission) decodeCapture() error {
	if err := json.Unmarshal(s.payload, &s.capture); err != nil {
		return err
	}
	if err := rules.NormalizeCapture(&s.capture); err != nil {
		return err
	}
	// The hash covers the instant of capturedAt, whichever offset expresses it.
	content, err := json.Marshal(struct {
		model.Capture
		CapturedAt int64 `json:"capturedAt"`
	}{s.capture, s.capture.CapturedAt.UnixMilli()})
	contentHash := sha256.Sum256(content)
	s.contentHash = contentHash[:]
	return err
}

// recoverIdentifiers reads what it can from a malformed payload, so that the device can match
// the result and an administrator can find the record. Each unreadable member stays empty.
func (s *submission) recoverIdentifiers() {
	var identifiers struct{ ID, ProjectID, UnitID string }
	_ = json.Unmarshal(s.payload, &identifiers)
	s.postedID = identifiers.ID
	s.capture = model.Capture{}
	s.capture.ProjectID, _ = model.ParseID(identifiers.ProjectID)
	s.capture.UnitID, _ = rules.NormalizeUnitID(identifiers.UnitID)
}

// buildRejection derives the ID from the payload, so that a retry does not store it twice.
func (s *submission) buildRejection(cause *model.Error, isProjectKnown bool) model.RejectedTransaction {
	rejection := model.RejectedTransaction{
		ID:          model.DeriveID(s.sender.scope.UserID, string(s.payload)),
		UnitID:      s.capture.UnitID,
		UserID:      s.sender.scope.UserID,
		DeviceID:    s.sender.deviceID,
		Payload:     s.payload,
		Code:        cause.Code,
		Reason:      cause.Reason,
		SkewSeconds: s.sender.skewSeconds,
		ReceivedAt:  s.sender.receivedAt,
		Status:      model.RejectionPending,
	}
	if isProjectKnown {
		rejection.ProjectID = &s.capture.ProjectID
	}
	return rejection
}
