package apitest

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"slices"

	"lodeline/internal/model"
)

// Multipart is a multipart/form-data body, by part name.
type Multipart map[string][]byte

// Encode returns the content type and the bytes of the body.
func (m Multipart) Encode() (contentType string, content []byte) {
	// Writing to a bytes.Buffer cannot fail.
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for _, name := range slices.Sorted(maps.Keys(m)) {
		_ = writer.WriteField(name, string(m[name]))
	}
	_ = writer.Close()
	return writer.FormDataContentType(), buffer.Bytes()
}

// NewPhotoUpload returns the body of POST /photos for content.
func NewPhotoUpload(photoID model.ID, content []byte) Multipart {
	return Multipart{
		"id":            []byte(photoID.String()),
		"transactionId": []byte(model.NewID().String()),
		"sha256":        fmt.Appendf(nil, "%x", sha256.Sum256(content)),
		"file":          content,
	}
}

// GenerateJPEG returns an image of random pixels, different on each call.
func GenerateJPEG(width, height int) []byte {
	picture := image.NewGray(image.Rect(0, 0, width, height))
	rand.Read(picture.Pix)
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, picture, nil); err != nil {
		panic(err)
	}
	return buffer.Bytes()
}
