package photos_test

import (
	"bytes"
	"errors"
	"image"
	"image/gif"
	"image/png"
	"os"
	"path/filepath"
	"testing"
	"time"

	"lodeline/internal/apitest"
	"lodeline/internal/model"
	"lodeline/internal/photos"
	"lodeline/internal/testdb"
)

type photoTest struct {
	*testing.T
	service   *photos.Service
	directory string
	author    model.User
}

func newPhotoTest(t *testing.T) photoTest {
	directory := t.TempDir()
	service, err := photos.NewService(testdb.Open(t), directory, bytes.Repeat([]byte{2}, 32), time.Now)
	if err != nil {
		t.Fatal(err)
	}
	author := testdb.CreateUser(t, testdb.CreateTenant(t).ID, model.RoleOperator)
	return photoTest{T: t, service: service, directory: directory, author: author}
}

func newUpload(content []byte) photos.Upload {
	return photos.Upload{ID: model.NewID(), TransactionID: model.NewID(), Content: content}
}

func (p photoTest) expectSave(author model.User, upload photos.Upload, expected error) {
	p.Helper()
	upload.Content = bytes.Clone(upload.Content)
	if err := p.service.Save(p.Context(), author, upload); !errors.Is(err, expected) {
		p.Fatalf("Save error = %v, expected %v", err, expected)
	}
}

func (p photoTest) savePhoto() photos.Upload {
	p.Helper()
	upload := newUpload(apitest.GenerateJPEG(64, 48))
	p.expectSave(p.author, upload, nil)
	return upload
}

func (p photoTest) expectContent(upload photos.Upload) {
	p.Helper()
	_, content, err := p.service.Read(p.Context(), p.author.Scope(), upload.ID)
	if err != nil || !bytes.Equal(content, upload.Content) {
		p.Fatalf("Read returned %d bytes and error %v, expected the %d uploaded bytes", len(content), err, len(upload.Content))
	}
}

func (p photoTest) findFile(upload photos.Upload) string {
	p.Helper()
	paths, err := filepath.Glob(filepath.Join(p.directory, "*", "*", upload.ID.String()+"*"))
	if err != nil || len(paths) != 1 {
		p.Fatalf("files = %v (error %v), expected one", paths, err)
	}
	return paths[0]
}

func TestStoredFileIsEncrypted(t *testing.T) {
	p := newPhotoTest(t)
	upload := p.savePhoto()

	stored, err := os.ReadFile(p.findFile(upload))

	if err != nil || bytes.Contains(stored, upload.Content[:16]) {
		t.Errorf("the stored file holds the JPEG header in the clear (error %v)", err)
	}
}

func TestRepeatedUploadSucceeds(t *testing.T) {
	p := newPhotoTest(t)
	upload := p.savePhoto()

	p.expectSave(p.author, upload, nil)

	p.expectContent(upload)
}

func TestRepeatedUploadRestoresALostFile(t *testing.T) {
	p := newPhotoTest(t)
	upload := p.savePhoto()
	if err := os.Remove(p.findFile(upload)); err != nil {
		t.Fatal(err)
	}

	p.expectSave(p.author, upload, nil)

	p.expectContent(upload)
}

func TestOtherContentUnderAStoredIDLeavesThePhotoUnchanged(t *testing.T) {
	p := newPhotoTest(t)
	upload := p.savePhoto()
	replacement := upload
	replacement.Content = apitest.GenerateJPEG(64, 48)

	p.expectSave(p.author, replacement, photos.ErrIDConflict)

	p.expectContent(upload)
	p.findFile(upload)
}

func TestAnotherUserCannotClaimAStoredID(t *testing.T) {
	p := newPhotoTest(t)
	upload := p.savePhoto()

	p.expectSave(testdb.CreateUser(t, p.author.TenantID, model.RoleOperator), upload, photos.ErrIDConflict)

	p.expectContent(upload)
}

func TestPhotoIDsAreUniquePerTenant(t *testing.T) {
	p := newPhotoTest(t)
	upload := p.savePhoto()

	p.expectSave(testdb.CreateUser(t, testdb.CreateTenant(t).ID, model.RoleOperator), upload, nil)
}

func TestFileOfAnotherPhotoFailsToDecrypt(t *testing.T) {
	p := newPhotoTest(t)
	first, second := p.savePhoto(), p.savePhoto()
	if err := os.Rename(p.findFile(second), p.findFile(first)); err != nil {
		t.Fatal(err)
	}

	if _, _, err := p.service.Read(t.Context(), p.author.Scope(), first.ID); err == nil {
		t.Error("Read returned the content of another photo")
	}
}

func TestImageWithTooManyPixelsIsRefused(t *testing.T) {
	p := newPhotoTest(t)
	var content bytes.Buffer
	if err := png.Encode(&content, image.NewGray(image.Rect(0, 0, 5001, 5000))); err != nil {
		t.Fatal(err)
	}

	p.expectSave(p.author, newUpload(content.Bytes()), photos.ErrTooLarge)
}

func TestImageOfAnotherFormatIsRefused(t *testing.T) {
	p := newPhotoTest(t)
	var content bytes.Buffer
	if err := gif.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8)), nil); err != nil {
		t.Fatal(err)
	}

	p.expectSave(p.author, newUpload(content.Bytes()), photos.ErrInvalidImage)
}

func TestOnlyStaleTemporaryFilesAreRemoved(t *testing.T) {
	p := newPhotoTest(t)
	stalePath, recentPath := filepath.Join(p.directory, "tmp", "stale"), filepath.Join(p.directory, "tmp", "recent")
	err := errors.Join(os.WriteFile(stalePath, nil, 0o600), os.WriteFile(recentPath, nil, 0o600),
		os.Chtimes(stalePath, time.Time{}, time.Now().Add(-2*time.Hour)))
	if err != nil {
		t.Fatal(err)
	}

	err = p.service.RemoveStaleTemporaryFiles(t.Context())

	remaining, _ := filepath.Glob(filepath.Join(p.directory, "tmp", "*"))
	if err != nil || len(remaining) != 1 || remaining[0] != recentPath {
		t.Errorf("remaining files = %v (error %v), expected only %s", remaining, err, recentPath)
	}
}
