package backoffice

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"lodeline/internal/ingest"
	"lodeline/internal/model"
)

const (
	maxShownPayloadBytes = 100_000
	// maxIndentedPayloadBytes is low because indentation grows with the square of the nesting depth.
	maxIndentedPayloadBytes = 4000
)

var rejectionStatusOptions = []option{
	{Value: string(model.RejectionPending), Label: "To review"},
	{Value: string(model.RejectionResubmitted), Label: "Resubmitted"},
	{Value: string(model.RejectionSuperseded), Label: "Sent again"},
	{Value: string(model.RejectionDismissed), Label: "Dismissed"},
}

func (s *Server) showRejectedTransactions(w http.ResponseWriter, r *request) error {
	status := cmp.Or(newForm(r.Form).getText("status"), string(model.RejectionPending))
	rejections, err := s.Store.ListRejections(r.Context(), r.Scope, model.RejectionStatus(status), r.Form.Get("cursor"))
	if err != nil {
		return err
	}
	return s.render(w, r, page{Template: "rejected_transactions", Data: map[string]any{
		"Rejections": rejections.Items, "NextCursor": rejections.NextCursor, "Status": status, "Statuses": rejectionStatusOptions,
	}})
}

func (s *Server) showRejectedTransaction(w http.ResponseWriter, r *request) error {
	rejection, err := s.getRejection(r)
	if err != nil {
		return err
	}
	return s.render(w, r, s.buildRejectionPage(r, rejection))
}

func (s *Server) resubmitRejectedTransaction(w http.ResponseWriter, r *request) error {
	rejection, err := s.getRejection(r)
	if err != nil {
		return err
	}
	if err := s.Ingest.Resubmit(r.Context(), r.Scope, rejection.ID); err != nil {
		if errors.Is(err, model.ErrInvalid) {
			err = model.NewInvalidError("rejectedAgain", "Rejected again: %v", err)
		}
		return s.renderFormError(w, r, s.buildRejectionPage(r, rejection), err)
	}
	if err := s.recordAudit(r, "Resubmitted "+describeRejection(rejection)); err != nil {
		return err
	}
	return redirect(w, r, r.getProjectPath("/rejected"), "The transaction was accepted and is now in the register.")
}

func (s *Server) dismissRejectedTransaction(w http.ResponseWriter, r *request) error {
	rejection, err := s.getRejection(r)
	if err != nil {
		return err
	}
	if err := s.Ingest.Dismiss(r.Context(), r.Scope, rejection.ID); err != nil {
		return err
	}
	if err := s.recordAudit(r, "Dismissed "+describeRejection(rejection)); err != nil {
		return err
	}
	return redirect(w, r, r.getProjectPath("/rejected"), "The transaction was dismissed. It stays readable under Dismissed.")
}

func (s *Server) getRejection(r *request) (model.RejectionDetail, error) {
	rejectedID, err := r.getPathID("rejectedID")
	if err != nil {
		return model.RejectionDetail{}, err
	}
	return s.Store.GetRejection(r.Context(), r.Scope, rejectedID)
}

func (s *Server) buildRejectionPage(r *request, rejection model.RejectionDetail) page {
	data := map[string]any{
		"Rejection":         rejection,
		"Payload":           formatPayload(rejection.Payload),
		"IsAlreadyRecorded": rejection.Code == ingest.CodeAlreadyRecorded,
		"IsTruncated":       len(rejection.Payload) > maxShownPayloadBytes,
	}
	// The summary is left out if the payload is malformed or names a version or type that never existed.
	var capture model.Capture
	if json.Unmarshal(rejection.Payload, &capture) == nil {
		if captured, err := s.getVersion(r, capture.ConfigVersion); err == nil && captured.FindTxType(capture.TxTypeID) != nil {
			txType := captured.FindTxType(capture.TxTypeID)
			data["Capture"], data["TxType"] = capture, txType
			data["Location"], data["Values"] = captured.FindLocation(capture.LocationID), listFieldValues(txType, capture.Values, "")
		}
	}
	return page{Template: "rejected_transaction", Form: newForm(nil), Data: data}
}

// formatPayload returns the start of payload as text, indented if it is JSON and small enough.
func formatPayload(payload []byte) string {
	var indented bytes.Buffer
	if len(payload) <= maxIndentedPayloadBytes && json.Indent(&indented, payload, "", "  ") == nil {
		payload = indented.Bytes()
	}
	return strings.ToValidUTF8(string(payload[:min(len(payload), maxShownPayloadBytes)]), "\ufffd")
}

func describeRejection(rejection model.RejectionDetail) string {
	return "the rejected transaction of " + cmp.Or(rejection.UnitID, "an unknown unit") + " by " + rejection.UserName
}
