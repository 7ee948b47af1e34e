package ingest

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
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
	// capture holds only the identifiers if decodeErr is set.
	capture     model.Capture
	contentHash []byte
	decodeErr   error
}

func decodeSubmission(origin *sender, payload []byte) *submission {
	decoded := &submission{sender: origin, payload: payload}
	if decoded.decodeErr = decoded.decodeCapture(); decoded.decodeErr != nil {
		decoded.recoverIdentifiers()
		return decoded
	}
	decoded.postedID = decoded.capture.ID.String()
	return decoded
}

func (s *submission) decodeCapture() error {
	if len(s.payload) > MaxPayloadBytes {
		return rules.NewMalformedError(fmt.Sprintf("it is larger than %d MB", MaxPayloadBytes>>20))
	}
	if HasTooManyValues(s.payload) {
		return rules.NewMalformedError("it holds too many values")
	}
	if err := json.Unmarshal(s.payload, &s.capture); err != nil {
		return rules.NewMalformedError(describeDecodeFailure(s.payload))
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

// describeDecodeFailure names the member that cannot be decoded, which the error of package json
// omits for IDs and times.
func describeDecodeFailure(payload []byte) string {
	var members map[string]json.RawMessage
	if json.Unmarshal(payload, &members) == nil {
		for _, name := range slices.Sorted(maps.Keys(members)) {
			// Each value has just been parsed, so it encodes.
			member, _ := json.Marshal(map[string]json.RawMessage{name: members[name]})
			if json.Unmarshal(member, &model.Capture{}) != nil {
				return fmt.Sprintf("%s has the wrong type or format: %.60s", name, bytes.ToValidUTF8(members[name], nil))
			}
		}
	}
	return "it is not a valid JSON object"
}

// recoverIdentifiers reads what it can from a malformed payload, so that the device can match
// the result and an administrator can find the record. Each unreadable member stays empty.
func (s *submission) recoverIdentifiers() {
	var identifiers struct{ ID, OriginalTransactionID, ProjectID, UnitID string }
	_ = json.Unmarshal(s.payload, &identifiers)
	s.postedID = identifiers.ID
	s.capture = model.Capture{}
	s.capture.ID, _ = model.ParseID(identifiers.ID)
	if originalID, err := model.ParseID(identifiers.OriginalTransactionID); err == nil {
		s.capture.OriginalTransactionID = &originalID
	}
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
		Payload:     s.payload[:min(len(s.payload), MaxPayloadBytes)],
		Code:        cause.Code,
		Reason:      cause.Reason,
		SkewSeconds: s.sender.skewSeconds,
		ReceivedAt:  s.sender.receivedAt,
		Status:      model.RejectionPending,
	}
	if originalID := s.capture.GetOriginalID(); !originalID.IsZero() {
		rejection.OriginalID = &originalID
	}
	if isProjectKnown {
		rejection.ProjectID = &s.capture.ProjectID
	}
	return rejection
}
