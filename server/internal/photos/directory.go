package photos

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"
)

const (
	temporaryDirectoryName = "tmp"
	directoryMode          = 0o700
)

// directory writes files atomically and durably under root.
type directory struct {
	root string
}

func openDirectory(root string) (directory, error) {
	if err := os.MkdirAll(filepath.Join(root, temporaryDirectoryName), directoryMode); err != nil {
		return directory{}, fmt.Errorf("create photo directory: %w", err)
	}
	return directory{root: root}, nil
}

func (d directory) readFile(name string) ([]byte, error) {
	return os.ReadFile(filepath.Join(d.root, name))
}

func (d directory) removeFile(name string) error {
	return os.Remove(filepath.Join(d.root, name))
}

// writeFile returns once the content and its name would survive a power loss.
func (d directory) writeFile(name string, content []byte) error {
	path := filepath.Join(d.root, name)
	if err := createDirectory(filepath.Dir(path)); err != nil {
		return err
	}
	temporaryPath, err := d.writeTemporaryFile(content)
	if err != nil {
		return err
	}
	if err := os.Rename(temporaryPath, path); err != nil {
		return errors.Join(err, os.Remove(temporaryPath))
	}
	return syncDirectory(filepath.Dir(path))
}

func (d directory) checkWritable() error {
	path, err := d.writeTemporaryFile([]byte{0})
	if err != nil {
		return err
	}
	return os.Remove(path)
}

func (d directory) writeTemporaryFile(content []byte) (string, error) {
	file, err := os.CreateTemp(filepath.Join(d.root, temporaryDirectoryName), "")
	if err != nil {
		return "", err
	}
	_, writeErr := file.Write(content)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return "", errors.Join(err, os.Remove(file.Name()))
	}
	return file.Name(), nil
}

func (d directory) removeTemporaryFiles(modifiedBefore time.Time) error {
	temporaryDirectory := filepath.Join(d.root, temporaryDirectoryName)
	entries, err := os.ReadDir(temporaryDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		// Info fails for a file that its upload has renamed since the listing.
		if info, err := entry.Info(); err == nil && info.ModTime().Before(modifiedBefore) {
			if err := os.Remove(filepath.Join(temporaryDirectory, entry.Name())); err != nil {
				return err
			}
		}
	}
	return nil
}

// createDirectory is os.MkdirAll that also makes each new entry durable.
func createDirectory(path string) error {
	if _, err := os.Stat(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	parent := filepath.Dir(path)
	if err := createDirectory(parent); err != nil {
		return err
	}
	if err := os.Mkdir(path, directoryMode); err != nil && !errors.Is(err, fs.ErrExist) {
		return err
	}
	return syncDirectory(parent)
}

func syncDirectory(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}
