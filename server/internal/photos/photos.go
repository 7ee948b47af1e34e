// Package photos stores uploaded images, encrypted with AES-GCM, in a directory
// that several instances can share.
package photos

import (
	"bytes"
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"path/filepath"
	"slices"
	"strings"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/store"
)

// Limits on one photo.
const (
	MaxByteCount  = 10 << 20
	MaxPixelCount = 25_000_000
)

// Errors of an upload.
var (
	ErrTooLarge = model.NewError(model.ErrTooLarge, "tooLarge", "A photo can have at most %d MB and %d megapixels.",
		MaxByteCount>>20, MaxPixelCount/1_000_000)
	ErrInvalidImage     = model.NewInvalidError("invalidPhoto", "The file is not a JPEG or PNG image.")
	ErrChecksumMismatch = model.NewInvalidError("checksumMismatch", "The file does not match its sha256.")
	ErrIDConflict       = model.NewInvalidError("photoConflict", "Another photo already has this id.")
	// ErrStorageUnavailable wraps a failure to write to the photo directory.
	ErrStorageUnavailable = errors.New("photo directory is not writable")
)

// Upload is a photo as a device sends it.
type Upload struct {
	ID            model.ID
	TransactionID model.ID
	Content       []byte
	// SHA256 is the hexadecimal digest that the device computed, or empty.
	SHA256 string
}

// Service saves and reads photos.
type Service struct {
	store     *store.Store
	directory directory
	aead      cipher.AEAD
	now       func() time.Time
}

// NewService returns a Service that keeps its files under path, which it creates if needed.
func NewService(st *store.Store, path string, encryptionKey []byte, now func() time.Time) (*Service, error) {
	block, err := aes.NewCipher(encryptionKey)
	if err != nil {
		return nil, fmt.Errorf("create photo cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create photo cipher: %w", err)
	}
	photoDirectory, err := openDirectory(path)
	if err != nil {
		return nil, err
	}
	return &Service{store: st, directory: photoDirectory, aead: aead, now: now}, nil
}

// Save stores upload durably. Repeating it with the same author and content succeeds.
// It encrypts in place, so upload.Content is not usable afterwards.
func (s *Service) Save(ctx context.Context, author model.User, upload Upload) error {
	photo, err := inspectUpload(upload)
	if err != nil {
		return err
	}
	photo.TenantID, photo.UserID, photo.CreatedAt = author.TenantID, author.ID, s.now()
	encrypted := s.aead.Seal(upload.Content[:0], nil, upload.Content, getAssociatedData(photo))

	// The file comes first, so a row never names a file that does not exist.
	name := getFileName(photo)
	if err := s.directory.writeFile(name, encrypted); err != nil {
		return fmt.Errorf("%w: %w", ErrStorageUnavailable, err)
	}
	if err := s.store.CreatePhoto(ctx, photo); !errors.Is(err, model.ErrConflict) {
		return err
	}
	stored, err := s.store.GetPhoto(ctx, photo.TenantID, photo.ID)
	switch {
	case err != nil:
		return err
	case getFileName(stored) != name:
		return errors.Join(ErrIDConflict, s.directory.removeFile(name))
	case stored.UserID != author.ID:
		return ErrIDConflict
	}
	return nil
}

// Read returns a photo and its decrypted content, if scope uploaded it or may
// see a chain that references it. Otherwise it returns model.ErrNotFound.
func (s *Service) Read(ctx context.Context, scope model.Scope, photoID model.ID) (model.Photo, []byte, error) {
	photo, err := s.store.GetPhoto(ctx, scope.TenantID, photoID)
	if err != nil {
		return model.Photo{}, nil, err
	}
	if photo.UserID != scope.UserID {
		canView, err := s.store.CanViewPhoto(ctx, scope, photoID)
		if err != nil {
			return model.Photo{}, nil, err
		}
		if !canView {
			return model.Photo{}, nil, model.ErrNotFound
		}
	}
	encrypted, err := s.directory.readFile(getFileName(photo))
	if err != nil {
		return model.Photo{}, nil, fmt.Errorf("read photo %s: %w", photoID, err)
	}
	content, err := s.aead.Open(encrypted[:0], nil, encrypted, getAssociatedData(photo))
	if err != nil {
		return model.Photo{}, nil, fmt.Errorf("decrypt photo %s: %w", photoID, err)
	}
	return photo, content, nil
}

// CheckStorage returns an error unless a file can be written to the photo directory.
func (s *Service) CheckStorage() error {
	return s.directory.checkWritable()
}

// RemoveStaleTemporaryFiles deletes what interrupted uploads left behind.
func (s *Service) RemoveStaleTemporaryFiles(context.Context) error {
	return s.directory.removeTemporaryFiles(s.now().Add(-time.Hour))
}

func inspectUpload(upload Upload) (model.Photo, error) {
	if len(upload.Content) > MaxByteCount {
		return model.Photo{}, ErrTooLarge
	}
	digest := sha256.Sum256(upload.Content)
	if upload.SHA256 != "" && !strings.EqualFold(upload.SHA256, hex.EncodeToString(digest[:])) {
		return model.Photo{}, ErrChecksumMismatch
	}
	// Other packages register further formats, so the name is checked too.
	header, format, err := image.DecodeConfig(bytes.NewReader(upload.Content))
	if err != nil || (format != "jpeg" && format != "png") {
		return model.Photo{}, ErrInvalidImage
	}
	if header.Width*header.Height > MaxPixelCount {
		return model.Photo{}, ErrTooLarge
	}
	return model.Photo{
		ID:            upload.ID,
		TransactionID: upload.TransactionID,
		SHA256:        digest[:],
		ContentType:   "image/" + format,
		ByteCount:     len(upload.Content),
		Width:         header.Width,
		Height:        header.Height,
	}, nil
}

// getFileName includes the digest, so an upload of other content under the same
// id cannot replace a stored file. The last byte of an id is random in every UUID version.
func getFileName(photo model.Photo) string {
	shard := hex.EncodeToString(photo.ID[len(photo.ID)-1:])
	return filepath.Join(photo.TenantID.String(), shard, fmt.Sprintf("%s-%x", photo.ID, photo.SHA256[:16]))
}

// getAssociatedData binds a ciphertext to its photo, so swapped files fail to decrypt.
func getAssociatedData(photo model.Photo) []byte {
	return slices.Concat(photo.TenantID[:], photo.ID[:])
}
