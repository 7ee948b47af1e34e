package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"lodeline/api"
	"lodeline/internal/model"
	"lodeline/internal/photos"
)

const (
	// maxMultipartOverheadBytes leaves room for the part headers and the text fields.
	maxMultipartOverheadBytes = 64 << 10
	// maxPreallocatedBytes fits a usual photo in one allocation, and bounds what a
	// request reserves by declaring a length that it does not send.
	maxPreallocatedBytes = 1 << 20
	// maxPartCount bounds the buffers of a body that consists of empty parts.
	maxPartCount = 16
)

func (s *server) UploadPhoto(w http.ResponseWriter, r *http.Request) {
	upload, err := readPhotoUpload(w, r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	err = s.Photos.Save(r.Context(), getPrincipal(r).User, upload)
	s.writeResult(w, r, api.PhotoReceipt{RemoteHandle: "/photos/" + upload.ID.String()}, err)
}

func (s *server) GetPhoto(w http.ResponseWriter, r *http.Request, id model.ID) {
	photo, content, err := s.Photos.Read(r.Context(), getPrincipal(r).User.Scope(), id)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	writeContent(w, http.StatusOK, photo.ContentType, content)
}

func readPhotoUpload(w http.ResponseWriter, r *http.Request) (photos.Upload, error) {
	const maxBytes = photos.MaxByteCount + maxMultipartOverheadBytes
	if r.ContentLength > maxBytes {
		return photos.Upload{}, photos.ErrTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBytes)
	parts, err := readParts(r)
	if err != nil {
		return photos.Upload{}, describeBodyError(err)
	}
	photoID, photoIDErr := model.ParseID(string(parts["id"]))
	transactionID, transactionIDErr := model.ParseID(string(parts["transactionId"]))
	if photoIDErr != nil || transactionIDErr != nil {
		return photos.Upload{}, newBadRequestError(`The parts "id" and "transactionId" must be UUIDs.`)
	}
	return photos.Upload{
		ID:            photoID,
		TransactionID: transactionID,
		Content:       parts["file"],
		SHA256:        strings.TrimSpace(string(parts["sha256"])),
	}, nil
}

// readParts keeps the parts in memory. Request.ParseMultipartForm would spill a
// photo to an unencrypted temporary file.
func readParts(r *http.Request) (map[string][]byte, error) {
	reader, err := r.MultipartReader()
	if err != nil {
		return nil, err
	}
	parts := map[string][]byte{}
	for range maxPartCount + 1 {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err != nil {
			return nil, err
		}
		var content bytes.Buffer
		if part.FormName() == "file" && parts["file"] == nil {
			content.Grow(int(min(r.ContentLength, maxPreallocatedBytes)) + bytes.MinRead)
		}
		if _, err := content.ReadFrom(part); err != nil {
			return nil, err
		}
		parts[part.FormName()] = content.Bytes()
	}
	return nil, fmt.Errorf("more than %d parts", maxPartCount)
}
