package httpapi

import (
	"encoding/json"
	"net/http"
	"slices"
	"time"

	"lodeline/api"
	"lodeline/internal/ingest"
	"lodeline/internal/model"
)

const (
	maxTransactionBodyBytes = 8 << 20
	maxBatchSize            = 200
	maxMissingIDCount       = 1000
)

func (s *server) PostTransaction(w http.ResponseWriter, r *http.Request, params api.PostTransactionParams) {
	deviceTime, err := s.parseDeviceTime(params.XDeviceTime)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	// Ingest decodes the payload, so that it can keep a malformed one for review.
	payload, err := readBody(w, r, maxTransactionBodyBytes)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	results, err := s.submitTransactions(r, deviceTime(), []json.RawMessage{payload})
	switch {
	case err != nil:
		s.writeError(w, r, err)
	case results[0].Rejection != nil:
		s.writeJSON(w, r, http.StatusUnprocessableEntity, results[0].Rejection)
	default:
		s.writeJSON(w, r, http.StatusOK, toWireResult(results[0]))
	}
}

func (s *server) PostTransactionBatch(w http.ResponseWriter, r *http.Request, params api.PostTransactionBatchParams) {
	deviceTime, err := s.parseDeviceTime(params.XDeviceTime)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	payloads, err := readBatch(w, r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	results, err := s.submitTransactions(r, deviceTime(), payloads)
	response := api.TransactionBatchResponse{Results: make([]api.TransactionResult, len(results))}
	for index, result := range results {
		response.Results[index] = toWireResult(result)
	}
	s.writeResult(w, r, response, err)
}

func (s *server) FindMissingTransactions(w http.ResponseWriter, r *http.Request) {
	var request api.MissingTransactionsRequest
	if err := decodeJSON(w, r, &request); err != nil {
		s.writeError(w, r, err)
		return
	}
	if len(request.Ids) > maxMissingIDCount {
		s.writeError(w, r, model.NewError(model.ErrTooLarge, "tooLarge", "Send at most %d ids.", maxMissingIDCount))
		return
	}
	missingIDs, err := s.Ingest.ListMissingIDs(r.Context(), getPrincipal(r).User.TenantID, request.Ids)
	s.writeResult(w, r, api.MissingTransactionsResponse{MissingIds: append([]model.ID{}, missingIDs...)}, err)
}

func (s *server) submitTransactions(r *http.Request, deviceTime *time.Time, payloads []json.RawMessage) ([]ingest.Result, error) {
	principal := getPrincipal(r)
	if err := s.Auth.RecordSync(r.Context(), principal.Device); err != nil {
		return nil, err
	}
	return s.Ingest.Submit(r.Context(), principal, deviceTime, payloads)
}

// parseDeviceTime returns a function that reads the device's clock. The header
// was stamped before the body was sent, and the time that a slow link takes to
// deliver the body must not count as clock skew.
func (s *server) parseDeviceTime(header *string) (func() *time.Time, error) {
	if header == nil {
		return func() *time.Time { return nil }, nil
	}
	stampedAt, err := time.Parse(time.RFC3339, *header)
	if err != nil {
		return nil, newBadRequestError("X-Device-Time must be an RFC 3339 time.")
	}
	receivedAt := s.Now()
	return func() *time.Time { return new(stampedAt.Add(s.Now().Sub(receivedAt))) }, nil
}

func readBatch(w http.ResponseWriter, r *http.Request) ([]json.RawMessage, error) {
	// encoding/json discards the elements past the end of an array, so a body of
	// millions of tiny items allocates no more than a full batch.
	var request struct {
		Transactions *[maxBatchSize + 1]json.RawMessage `json:"transactions"`
	}
	if err := decodeLimitedJSON(w, r, maxTransactionBodyBytes, &request); err != nil {
		return nil, err
	}
	if request.Transactions == nil {
		return nil, newBadRequestError(`"transactions" is required.`)
	}
	itemCount := slices.IndexFunc(request.Transactions[:], func(item json.RawMessage) bool { return item == nil })
	if itemCount < 0 {
		return nil, model.NewError(model.ErrTooLarge, "tooLarge", "A batch holds at most %d transactions.", maxBatchSize)
	}
	payloads := request.Transactions[:itemCount]
	if ingest.HasTooManyValues(payloads...) {
		return nil, model.NewError(model.ErrTooLarge, "tooLarge", "The batch holds too many values. Send fewer transactions at a time.")
	}
	return payloads, nil
}

func toWireResult(result ingest.Result) api.TransactionResult {
	if result.Rejection != nil {
		return api.TransactionResult{
			ID:        result.ID,
			Status:    api.TransactionResultStatusFailed,
			Anomalies: []model.Anomaly{},
			Code:      result.Rejection.Code,
			Reason:    result.Rejection.Reason,
		}
	}
	return api.TransactionResult{ID: result.ID, Status: api.TransactionResultStatusSent, Anomalies: result.Anomalies}
}
