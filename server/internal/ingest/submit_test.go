package ingest_test

import (
	"encoding/json"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/shopspring/decimal"

	"lodeline/internal/fixture"
	"lodeline/internal/ingest"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

func (h harness) buildLoadOut(options ...fixture.Option) model.Capture {
	return h.NewCapture(h.LoadOut, "TL-1", fixture.StartTime, options...)
}

func (h harness) assertRejected(expectedCode string, principal model.Principal, capture model.Capture) {
	h.t.Helper()
	assertCode(h.t, expectedCode, h.Submit(principal, nil, capture)[0].Rejection)
}

func (h harness) createPhoto(author model.Principal) model.ID {
	h.t.Helper()
	photo := model.Photo{
		ID: model.NewID(), TenantID: h.TenantID, UserID: author.User.ID, TransactionID: model.NewID(),
		SHA256: make([]byte, 32), ContentType: "image/jpeg", CreatedAt: h.GetNow(),
	}
	assertNoError(h.t, h.Store.CreatePhoto(h.t.Context(), photo))
	return photo.ID
}

func TestAnAcceptedCaptureIsStoredWithItsAuthorAndNetQuantity(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut(fixture.WithGross("32.4"), fixture.WithValue("tare", json.Number("12.1")),
		fixture.WithValue("plate", `L'été "7" \ 🚚`), fixture.WithValue("signature", fixture.NewSignature("Luc Roy")),
		fixture.WithDestination(h.Landfill), fixture.WithPhotos(h.createPhoto(h.Operator)))

	h.Post(capture)

	stored := getOnly(t, h.listTransactions())
	assertEqual(t, &model.Transaction{
		Capture: capture, UserID: h.Operator.User.ID, DeviceID: &h.Operator.Device.ID, TxKind: model.TxDispatch,
		EffectiveAt: fixture.StartTime, ReceivedAt: h.GetNow(), ContentHash: stored.ContentHash,
		Quantity: new(decimal.RequireFromString("20.3")), QuantityUnit: model.Tonnes,
	}, stored)
}

func TestTheDeviceTimeKeepsItsUTCOffset(t *testing.T) {
	h := newHarness(t)

	h.Post(h.NewCapture(h.LoadOut, "TL-1", fixture.StartTime.In(time.FixedZone("", -4*3600))))

	assertEqual(t, "2026-06-01T08:00:00-04:00", getOnly(t, h.listTransactions()).CapturedAt.Format(time.RFC3339))
}

func TestAScannedIDReachesTheSameUnitAsATypedOne(t *testing.T) {
	h := newHarness(t)

	h.Post(h.buildLoadOut(), h.NewCapture(h.Receive, "]C1tl-\x1d1 ", fixture.AddHours(1)))

	assertEqual(t, fixture.StatusReceived, h.getUnit("TL-1").Status)
}

func TestARetryAfterALostResponseGivesTheSameResultAndOneRow(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut(fixture.WithDistantFix())
	firstResults := h.Post(capture)

	h.SetNow(fixture.AddHours(13))
	retryResults := h.Post(capture)

	assertEqual(t, firstResults, retryResults)
	assertEqual(t, fixture.AddHours(12), getOnly(t, h.listTransactions()).ReceivedAt)
}

func TestARetryIsComparedByContentAndNotByBytes(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut()
	h.Post(capture)

	capture.UnitID, capture.PhotoIDs = " tl-1", nil
	capture.Values = model.Values{"gross": json.Number("2.00e1"), "plate": ""}
	capture.CapturedAt.Time = capture.CapturedAt.In(time.FixedZone("", 3600))

	assertEqual(t, nil, h.Submit(h.Operator, nil, capture)[0].Rejection)
}

func TestARetryIsAcceptedAfterTheDeviceWasRevoked(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut()
	h.Post(capture)

	h.Operator.Device.RevokedAt = new(h.GetNow())

	assertEqual(t, nil, h.Submit(h.Operator, nil, capture)[0].Rejection)
}

func TestTheSameIDWithOtherContentIsRejectedAndTheStoredTransactionStands(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut()
	h.Post(capture)

	capture.Values = model.Values{"gross": json.Number("25")}

	h.assertRejected(ingest.CodeIDConflict, h.Operator, capture)
	assertEqual(t, "20", getOnly(t, h.listTransactions()).Quantity.String())
}

func TestTheSameIDFromAnotherAuthorIsRejected(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut()
	h.Post(capture)

	h.assertRejected(ingest.CodeIDConflict, h.CreatePrincipal(model.RoleOperator), capture)
}

func TestTwoTenantsCanUseTheSameTransactionID(t *testing.T) {
	first, second := newHarness(t), newHarness(t)
	firstCapture, secondCapture := first.buildLoadOut(), second.buildLoadOut()
	secondCapture.ID = firstCapture.ID

	first.Post(firstCapture)
	second.Post(secondCapture)

	assertEqual(t, second.ID, getOnly(t, second.listTransactions()).ProjectID)
}

func TestTwentyParallelPostsOfOneBreachGiveOneRowAndOneAnomaly(t *testing.T) {
	h := newHarness(t)
	payloads := ingesttest.Encode(t, h.NewCapture(h.Receive, "TL-1", fixture.StartTime))
	var clients sync.WaitGroup

	for range 20 {
		// Each service stands for one server instance, with its own commit queue.
		service := ingest.NewService(h.Store, h.Projects, h.GetNow)
		clients.Go(func() {
			results, err := service.Submit(t.Context(), h.Operator, nil, payloads)
			if err != nil || len(results[0].Anomalies) != 1 {
				t.Errorf("expected one anomaly, got %+v, %v", results, err)
			}
		})
	}
	clients.Wait()

	getOnly(t, h.listTransactions())
	assertEqual(t, []model.AnomalyAction{model.ActionOpened}, h.listHistory(getOnly(t, h.listAnomalies()).ID))
	h.assertConsistent()
}

func TestATransactionRepeatedWithinABatchCountsOnce(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut()

	h.Post(capture, capture)

	getOnly(t, h.listTransactions())
	h.assertConsistent()
}

func TestAPhotoCanBelongToEveryTransactionOfABatch(t *testing.T) {
	h := newHarness(t)
	withPhoto := fixture.WithPhotos(h.createPhoto(h.Operator))

	h.Post(h.buildLoadOut(withPhoto), h.NewCapture(h.LoadOut, "TL-2", fixture.StartTime, withPhoto))

	assertEqual(t, 2, len(selectRows[model.ID](h, "SELECT transaction_id FROM transaction_photos WHERE tenant_id = ?")))
}

func TestAPhotoOfAnotherAuthorIsRejected(t *testing.T) {
	h := newHarness(t)
	photoID := h.createPhoto(h.CreatePrincipal(model.RoleOperator))

	h.assertRejected(ingest.CodeUnknownPhoto, h.Operator, h.buildLoadOut(fixture.WithPhotos(photoID)))
}

func TestAProjectWithoutMembershipIsUnknown(t *testing.T) {
	h := newHarness(t)
	outsider := testdb.CreatePrincipal(t, testdb.CreateUser(t, h.TenantID, model.RoleAdmin))

	h.assertRejected(ingest.CodeUnknownProject, outsider, h.buildLoadOut())
}

func TestAProjectOfAnotherTenantIsUnknown(t *testing.T) {
	h, other := newHarness(t), newHarness(t)

	h.assertRejected(ingest.CodeUnknownProject, h.Operator, other.buildLoadOut())
}

func TestAnUnassignedLocationIsAcceptedAndFlagged(t *testing.T) {
	h := newHarness(t)

	h.Submit(h.CreatePrincipal(model.RoleOperator, h.Landfill), nil, h.buildLoadOut())

	h.assertKinds(model.KindLocationNotAssigned)
}

func TestAnUnpublishedVersionIsRejected(t *testing.T) {
	h := newHarness(t)
	capture := h.buildLoadOut()
	capture.ConfigVersion = 2

	h.assertRejected(ingest.CodeUnknownConfigVersion, h.Operator, capture)
}

func TestATransactionIsJudgedByTheVersionItWasCapturedUnder(t *testing.T) {
	h := newHarness(t)
	earlier := h.buildLoadOut(fixture.WithGross("45"))
	h.FindRule(model.KindMaxValue).Params.LimitValue = new(decimal.NewFromInt(40))
	h.Publish()

	h.Post(earlier, h.NewCapture(h.LoadOut, "TL-2", fixture.StartTime, fixture.WithGross("45")))

	assertEqual(t, "TL-2", getOnly(t, h.listAnomalies()).UnitID)
}

func (h harness) removeLastTxType() {
	c := h.Configuration
	removedID := c.TxTypes[len(c.TxTypes)-1].ID
	c.TxTypes = c.TxTypes[:len(c.TxTypes)-1]
	for index := range c.Locations {
		location := &c.Locations[index]
		location.AllowedTxTypeIDs = slices.DeleteFunc(location.AllowedTxTypeIDs, func(id model.ID) bool { return id == removedID })
	}
	h.Publish()
}

func TestAPendingItemOfARemovedTypeIsRejected(t *testing.T) {
	h := newHarness(t)
	capture := h.NewCapture(h.Withdraw, "TL-1", fixture.StartTime)
	h.removeLastTxType()

	rejection := h.Submit(h.Operator, nil, capture)[0].Rejection

	assertCode(t, ingest.CodeTypeRemoved, rejection)
	assertEqual(t, "Type no longer exists", rejection.Reason)
}

func TestAStoredTransactionOfARemovedTypeIsStillReplayed(t *testing.T) {
	h := newHarness(t)
	h.Post(h.NewCapture(h.Withdraw, "TL-1", fixture.AddHours(1)))
	h.removeLastTxType()

	h.Post(h.NewCapture(h.Weigh, "TL-1", fixture.StartTime))

	assertEqual(t, fixture.StatusDrawn, h.getUnit("TL-1").Status)
}

func TestAClockResetKeepsTheChainOrderAndDoesNotFreezeTheStatus(t *testing.T) {
	h := newHarness(t)
	loadOut := h.buildLoadOut()
	weigh := h.NewCapture(h.Weigh, "TL-1", time.Unix(60, 0), fixture.WithPrevious(loadOut))
	receive := h.NewCapture(h.Receive, "TL-1", fixture.StartTime.AddDate(73, 0, 0), fixture.WithPrevious(weigh))
	h.Post(weigh, loadOut, receive)

	h.SetNow(fixture.AddHours(13))
	h.Post(h.NewCapture(h.Dispose, "TL-1", fixture.AddHours(13)))

	assertEqual(t, fixture.StatusDisposed, h.getUnit("TL-1").Status)
	h.assertKinds(model.KindClockSkew, model.KindClockSkew)
}

func TestASkewedClockIsCorrectedAndItsSkewMeasured(t *testing.T) {
	h := newHarness(t)

	results := h.Submit(h.Operator, new(h.GetNow().Add(-2*time.Hour)), h.buildLoadOut())

	assertEqual(t, fixture.AddHours(2), getOnly(t, h.listTransactions()).EffectiveAt)
	assertEqual(t, new(int64(7200)), getOnly(t, results[0].Anomalies).Measurement.SkewSeconds)
}

func TestListMissingIDsReturnsThoseThatAreNotStored(t *testing.T) {
	h := newHarness(t)
	stored, missingID := h.buildLoadOut(), model.NewID()
	h.Post(stored)

	missingIDs, err := h.Ingest.ListMissingIDs(t.Context(), h.TenantID, []model.ID{stored.ID, missingID})

	assertNoError(t, err)
	assertEqual(t, []model.ID{missingID}, missingIDs)
}
