package main

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"lodeline/api"
	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/model"
)

const workerCount = 8

// record is a Load out of a new unit, with one photo and one rule breach, so
// that ingesting it writes to every derived table.
type record struct {
	capture model.Capture
	photo   apitest.Multipart
}

// workload is a queue of records that devices send until each is acknowledged.
type workload struct {
	t       *testing.T
	records []record

	mutex        sync.Mutex
	acknowledged []record
}

func newWorkload(t *testing.T, project *fixture.Project, recordCount int) *workload {
	w := &workload{t: t}
	for index := range recordCount {
		photoID := model.NewID()
		capture := project.NewCapture(project.LoadOut, fmt.Sprint("TL-", index), time.Now().Add(-time.Minute),
			fixture.WithDistantFix(), fixture.WithPhotos(photoID))
		w.records = append(w.records, record{capture: capture, photo: apitest.NewPhotoUpload(photoID, apitest.GenerateJPEG(64, 48))})
	}
	return w
}

// send attempts records once, in parallel. It calls onAcknowledged, if set, with
// the number of acknowledgements so far.
func (w *workload) send(client apitest.Client, records []record, onAcknowledged func(count int)) {
	var workers errgroup.Group
	workers.SetLimit(workerCount)
	for _, item := range records {
		workers.Go(func() error {
			if w.post(client, "/photos", item.photo) && w.post(client, "/transactions", item.capture) {
				if count := w.recordAcknowledgment(item); onAcknowledged != nil {
					onAcknowledged(count)
				}
			}
			return nil
		})
	}
	_ = workers.Wait()
}

// post reports whether the request succeeded. A fault must never look like a refusal of the record.
func (w *workload) post(client apitest.Client, path string, body any) bool {
	response, err := client.TrySend(http.MethodPost, path, body)
	if err == nil && response.Status != http.StatusOK && response.Status < http.StatusInternalServerError {
		w.t.Errorf("POST %s: status %d with %s, expected 200 or a server error", path, response.Status, response.Body)
	}
	return err == nil && response.Status == http.StatusOK
}

func (w *workload) recordAcknowledgment(item record) (count int) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.acknowledged = append(w.acknowledged, item)
	return len(w.acknowledged)
}

// listMissing returns those of records that the server does not hold.
func listMissing(client apitest.Client, records []record) []record {
	request := api.MissingTransactionsRequest{Ids: []model.ID{}}
	for _, item := range records {
		request.Ids = append(request.Ids, item.capture.ID)
	}
	missingIDs := apitest.Decode[api.MissingTransactionsResponse](client.Post("/transactions/missing", request)).MissingIds
	return slices.DeleteFunc(slices.Clone(records), func(item record) bool { return !slices.Contains(missingIDs, item.capture.ID) })
}

// expectStored checks that the server holds each of records and its photo.
func (w *workload) expectStored(client apitest.Client, records []record) {
	w.t.Helper()
	if missing := listMissing(client, records); len(missing) > 0 {
		w.t.Fatalf("%d of %d records are missing", len(missing), len(records))
	}
	for _, item := range records {
		if !bytes.Equal(client.Get("/photos/"+string(item.photo["id"])).Body, item.photo["file"]) {
			w.t.Fatalf("the photo of %s is missing or corrupt", item.capture.UnitID)
		}
	}
}

// expectNothingHalfApplied checks that each stored record, and no other, counts
// once in the units, the anomalies and every rollup.
func (w *workload) expectNothingHalfApplied(client apitest.Client) {
	w.t.Helper()
	storedCount := len(w.records) - len(listMissing(client, w.records))
	dashboard := apitest.Decode[model.Dashboard](client.Get(fmt.Sprintf("/dashboard?from=%s&to=%s",
		time.Now().AddDate(0, 0, -2).Format(time.DateOnly), time.Now().AddDate(0, 0, 2).Format(time.DateOnly))))
	counts := map[string]int{
		"units":          len(apitest.Decode[struct{ Items []any }](client.Get("/unit-statuses")).Items),
		"open anomalies": apitest.Decode[struct{ OpenCount int }](client.Get("/anomalies/count")).OpenCount,
		"unit rollup":    0, "transaction rollup": 0, "anomaly rollup": 0,
	}
	for _, row := range dashboard.UnitsByStatus {
		counts["unit rollup"] += row.UnitCount
	}
	for _, row := range dashboard.TransactionsPerDay {
		counts["transaction rollup"] += row.TransactionCount
	}
	for _, row := range dashboard.AnomaliesByRule {
		counts["anomaly rollup"] += row.AnomalyCount
	}
	for name, count := range counts {
		if count != storedCount {
			w.t.Errorf("%s: count = %d, expected %d", name, count, storedCount)
		}
	}
}

// expectRecovery checks the state after a fault, then sends every record again and checks the result.
func (w *workload) expectRecovery(client apitest.Client) {
	w.t.Helper()
	w.expectStored(client, w.acknowledged)
	w.expectNothingHalfApplied(client)
	w.send(client, w.records, nil)
	w.expectStored(client, w.records)
	w.expectNothingHalfApplied(client)
}
