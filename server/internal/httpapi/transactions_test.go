package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"lodeline/api"
	"lodeline/internal/apitest"
	"lodeline/internal/fixture"
	"lodeline/internal/httpapi"
	"lodeline/internal/ingesttest"
	"lodeline/internal/model"
)

// uploadTest is an operator's device, with its upload token, in the sample project.
type uploadTest struct {
	*harness
	project  *fixture.Project
	operator session
	uploader apitest.Client
}

func newUploadTest(t *testing.T) uploadTest {
	h := newHarness(t)
	project := h.publishSampleProject()
	operator := h.signInAs(model.RoleOperator, newMembership(project.ID))
	return uploadTest{harness: h, project: project, operator: operator, uploader: h.client.WithToken(operator.login.UploadToken)}
}

func (u uploadTest) newLoadOut(unitID string, options ...fixture.Option) model.Capture {
	return u.project.NewCapture(u.project.LoadOut, unitID, u.Now().Add(-time.Hour), options...)
}

func (u uploadTest) postBatch(transactions ...any) apitest.Response {
	return u.uploader.Post("/transactions/batch", map[string]any{"transactions": transactions})
}

func expectAnomalyKinds(t *testing.T, response apitest.Response, expected ...model.Kind) {
	t.Helper()
	var actual []model.Kind
	for _, anomaly := range apitest.Decode[api.TransactionResult](response).Anomalies {
		actual = append(actual, anomaly.Kind)
	}
	if !slices.Equal(actual, expected) {
		t.Errorf("anomaly kinds = %v, expected %v", actual, expected)
	}
}

func TestValidTransactionIsSent(t *testing.T) {
	u := newUploadTest(t)
	capture := u.newLoadOut("TL-1")

	actual := apitest.Decode[api.TransactionResult](u.uploader.Post("/transactions", capture))

	expected := api.TransactionResult{ID: capture.ID.String(), Status: "sent", Anomalies: []model.Anomaly{}}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("result (-expected +actual):\n%s", diff)
	}
}

func TestRuleBreachIsSentWithItsAnomaly(t *testing.T) {
	u := newUploadTest(t)

	expectAnomalyKinds(t, u.uploader.Post("/transactions", u.newLoadOut("TL-1", fixture.WithDistantFix())), model.KindGeofence)
}

func TestMalformedTransactionGets422(t *testing.T) {
	for _, body := range []string{``, `{"id":`, `[]`, `null`, `{"id":"1"}`} {
		newUploadTest(t).uploader.Post("/transactions", []byte(body)).ExpectError(http.StatusUnprocessableEntity, "malformedTransaction")
	}
}

func TestReusedTransactionIDGets422(t *testing.T) {
	u := newUploadTest(t)
	capture := u.newLoadOut("TL-1")
	u.uploader.Post("/transactions", capture).ExpectStatus(http.StatusOK)
	capture.UnitID = "TL-2"

	u.uploader.Post("/transactions", capture).ExpectError(http.StatusUnprocessableEntity, "idConflict")
}

func TestTransactionOfARevokedDeviceGets422(t *testing.T) {
	u := newUploadTest(t)
	u.operator.Post("/auth/logout", nil).ExpectStatus(http.StatusNoContent)

	u.uploader.Post("/transactions", u.newLoadOut("TL-1")).ExpectError(http.StatusUnprocessableEntity, "deviceRevoked")
}

func TestDeactivatedUserStillSendsAnEarlierCaptureWithItsPhoto(t *testing.T) {
	u := newUploadTest(t)
	photoID := model.NewID()
	capture := u.newLoadOut("TL-1", fixture.WithPhotos(photoID))
	u.deactivateUser(u.operator.user)

	u.uploader.Post("/photos", apitest.NewPhotoUpload(photoID, apitest.GenerateJPEG(8, 8))).ExpectStatus(http.StatusOK)
	expectAnomalyKinds(t, u.uploader.Post("/transactions", capture), model.KindReceivedAfterDeactivation)
}

func TestDeviceTimeHeaderRevealsClockSkew(t *testing.T) {
	u := newUploadTest(t)
	skewedDevice := u.uploader.WithHeader("X-Device-Time", u.Now().Add(-30*time.Minute).Format(time.RFC3339))

	expectAnomalyKinds(t, skewedDevice.Post("/transactions", u.newLoadOut("TL-1")), model.KindClockSkew)
}

func TestMalformedDeviceTimeHeaderGets400(t *testing.T) {
	u := newUploadTest(t)

	u.uploader.WithHeader("X-Device-Time", "noon").Post("/transactions", u.newLoadOut("TL-1")).ExpectError(http.StatusBadRequest, "badRequest")
}

func TestMalformedBatchItemFailsAlone(t *testing.T) {
	u := newUploadTest(t)

	response := apitest.Decode[api.TransactionBatchResponse](u.postBatch(u.newLoadOut("TL-1"), "text", nil, u.newLoadOut("TL-2")))

	var statuses []api.TransactionResultStatus
	for _, result := range response.Results {
		statuses = append(statuses, result.Status)
	}
	if expected := []api.TransactionResultStatus{"sent", "failed", "failed", "sent"}; !slices.Equal(statuses, expected) {
		t.Errorf("statuses = %v, expected %v", statuses, expected)
	}
}

func TestBatchHoldsAtMost200Transactions(t *testing.T) {
	u := newUploadTest(t)
	transactions := slices.Repeat([]any{u.newLoadOut("TL-1")}, 201)

	u.postBatch(transactions[:200]...).ExpectStatus(http.StatusOK)
	u.postBatch(transactions...).ExpectError(http.StatusRequestEntityTooLarge, "tooLarge")
}

func TestBatchWithTooManyValuesGets413(t *testing.T) {
	for name, value := range map[string]any{
		"objects": slices.Repeat([]struct{}{{}}, 200),
		"numbers": make([]int, 2000),
	} {
		t.Run(name, func(t *testing.T) {
			u := newUploadTest(t)
			capture := u.newLoadOut("TL-1")
			capture.Values["junk"] = value

			u.postBatch(slices.Repeat([]any{capture}, 200)...).ExpectError(http.StatusRequestEntityTooLarge, "tooLarge")
		})
	}
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	response := newUploadTest(t).uploader.Post("/transactions/batch", []byte(`{"transactions":[]}`))

	if results := apitest.Decode[api.TransactionBatchResponse](response).Results; len(results) != 0 {
		t.Errorf("results = %v, expected none", results)
	}
}

func TestBatchWithoutTransactionsGets400(t *testing.T) {
	newUploadTest(t).uploader.Post("/transactions/batch", []byte(`{}`)).ExpectError(http.StatusBadRequest, "badRequest")
}

func TestOversizedTransactionBodyGets413(t *testing.T) {
	body := bytes.Repeat([]byte(" "), 8<<20+1)

	newUploadTest(t).uploader.Post("/transactions", body).ExpectError(http.StatusRequestEntityTooLarge, "tooLarge")
}

func TestMissingListsOnlyTheIDsThatAreNotStored(t *testing.T) {
	u := newUploadTest(t)
	stored, lostID := u.newLoadOut("TL-1"), model.NewID()
	u.uploader.Post("/transactions", stored).ExpectStatus(http.StatusOK)

	response := u.uploader.Post("/transactions/missing", api.MissingTransactionsRequest{Ids: []model.ID{stored.ID, lostID}})

	if actual := apitest.Decode[api.MissingTransactionsResponse](response).MissingIds; !slices.Equal(actual, []model.ID{lostID}) {
		t.Errorf("missingIds = %v, expected [%s]", actual, lostID)
	}
}

func TestMissingTakesAtMost1000IDs(t *testing.T) {
	request := api.MissingTransactionsRequest{Ids: make([]model.ID, 1001)}

	newUploadTest(t).uploader.Post("/transactions/missing", request).ExpectError(http.StatusRequestEntityTooLarge, "tooLarge")
}

// slowBody calls delay before each read.
type slowBody struct {
	io.Reader
	delay func()
}

func (b slowBody) Read(buffer []byte) (int, error) {
	b.delay()
	return b.Reader.Read(buffer)
}

func TestSlowUploadDoesNotCountAsClockSkew(t *testing.T) {
	u := newUploadTest(t)
	payload := ingesttest.Encode(t, u.newLoadOut("TL-1"))[0]
	body := slowBody{Reader: bytes.NewReader(payload), delay: func() { u.advanceClock(time.Hour) }}
	request := httptest.NewRequest(http.MethodPost, "/transactions", body)
	request.Header.Set("Authorization", "Bearer "+u.operator.login.UploadToken)
	request.Header.Set("X-Device-Time", u.Now().Format(time.RFC3339))
	recorder := httptest.NewRecorder()

	httpapi.New(u.Options).ServeHTTP(recorder, request)

	if !bytes.Contains(recorder.Body.Bytes(), []byte(`"anomalies":[]`)) {
		t.Errorf("body = %s, expected no anomaly", recorder.Body)
	}
}
