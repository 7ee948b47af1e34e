package httpapi_test

import (
	"bytes"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"lodeline/api"
	"lodeline/internal/apitest"
	"lodeline/internal/httpapi"
	"lodeline/internal/model"
	"lodeline/internal/photos"
)

func newSamplePhoto() apitest.Multipart {
	return apitest.NewPhotoUpload(model.NewID(), apitest.GenerateJPEG(64, 48))
}

func TestRemoteHandleServesTheUploadedBytes(t *testing.T) {
	operator := newHarness(t).signInAs(model.RoleOperator)
	upload := newSamplePhoto()
	receipt := apitest.Decode[api.PhotoReceipt](operator.Post("/photos", upload))

	response := operator.Get(receipt.RemoteHandle)

	response.ExpectStatus(http.StatusOK)
	if !bytes.Equal(response.Body, upload["file"]) || response.Header.Get("Content-Type") != "image/jpeg" {
		t.Errorf("got %d bytes of %s, expected the uploaded JPEG", len(response.Body), response.Header.Get("Content-Type"))
	}
}

func TestPhotoChecksumIsOptional(t *testing.T) {
	upload := newSamplePhoto()
	delete(upload, "sha256")

	newHarness(t).signInAs(model.RoleOperator).Post("/photos", upload).ExpectStatus(http.StatusOK)
}

func TestPhotoUploadWithHundredsOfPartsIsRefused(t *testing.T) {
	upload := newSamplePhoto()
	for index := range 200 {
		upload[strconv.Itoa(index)] = nil
	}

	newHarness(t).signInAs(model.RoleOperator).Post("/photos", upload).ExpectStatus(http.StatusBadRequest)
}

func TestPhotoOfNoTransactionIsHiddenFromOtherUsers(t *testing.T) {
	h := newHarness(t)
	membership := newMembership(h.publishSampleProject().ID)
	receipt := apitest.Decode[api.PhotoReceipt](h.signInAs(model.RoleOperator, membership).Post("/photos", newSamplePhoto()))

	h.signInAs(model.RoleAdmin, membership).Get(receipt.RemoteHandle).ExpectStatus(http.StatusNotFound)
}

func TestRefusedPhotoGetsNoHandleAndItsRetrySucceeds(t *testing.T) {
	for name, test := range map[string]struct {
		corrupt func(upload apitest.Multipart)
		status  int
		code    string
	}{
		"file cut halfway": {
			func(upload apitest.Multipart) { upload["file"] = upload["file"][:len(upload["file"])/2] },
			http.StatusUnprocessableEntity, "checksumMismatch",
		},
		"empty file": {
			func(upload apitest.Multipart) { upload["file"], upload["sha256"] = nil, nil },
			http.StatusUnprocessableEntity, "invalidPhoto",
		},
		"not an image": {
			func(upload apitest.Multipart) { upload["file"], upload["sha256"] = []byte("<html>"), nil },
			http.StatusUnprocessableEntity, "invalidPhoto",
		},
		"file past the size limit": {
			func(upload apitest.Multipart) { upload["file"] = make([]byte, photos.MaxByteCount+1) },
			http.StatusRequestEntityTooLarge, "tooLarge",
		},
		"no transaction id": {
			func(upload apitest.Multipart) { delete(upload, "transactionId") },
			http.StatusBadRequest, "badRequest",
		},
	} {
		t.Run(name, func(t *testing.T) {
			operator := newHarness(t).signInAs(model.RoleOperator)
			upload := newSamplePhoto()
			corruptUpload := maps.Clone(upload)
			test.corrupt(corruptUpload)

			operator.Post("/photos", corruptUpload).ExpectError(test.status, test.code)

			operator.Get("/photos/" + string(upload["id"])).ExpectStatus(http.StatusNotFound)
			operator.Post("/photos", upload).ExpectStatus(http.StatusOK)
		})
	}
}

func TestPhotoBodyCutHalfwayIsRefusedWithoutAChecksum(t *testing.T) {
	h := newHarness(t)
	upload := newSamplePhoto()
	delete(upload, "sha256")
	contentType, body := upload.Encode()
	request := httptest.NewRequest(http.MethodPost, "/photos", bytes.NewReader(body[:len(body)/2]))
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("Authorization", "Bearer "+h.signInAs(model.RoleOperator).login.UploadToken)
	recorder := httptest.NewRecorder()

	httpapi.New(h.Options).ServeHTTP(recorder, request)

	if recorder.Code != http.StatusBadRequest {
		t.Errorf("status = %d, expected 400", recorder.Code)
	}
}
