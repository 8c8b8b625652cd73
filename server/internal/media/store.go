// Package media keeps files under MEDIA_DIR and serves the figures of questions.
package media

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"
	"syscall"

	"ashore/internal/apperror"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// ErrDiskFull is the refusal for a write that finds no space under MEDIA_DIR.
var ErrDiskFull = apperror.Unavailable("media_disk_full", "the disk that holds MEDIA_DIR is full")

// IsDiskFull reports whether err comes from a full disk or an exhausted quota.
func IsDiskFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}

// TranslateDiskError wraps the error of a full disk in ErrDiskFull, and returns any other as it is.
func TranslateDiskError(err error) error {
	if IsDiskFull(err) {
		return fmt.Errorf("%w: %w", ErrDiskFull, err)
	}
	return err
}

// Store reads and writes files by slash-separated relative name. No name or symbolic link can lead
// outside its directory.
type Store struct {
	directory string
	// CreateFile opens the file that WriteFile fills.
	CreateFile func(root *os.Root, name string) (*os.File, error)
}

// NewStore returns a Store. The directory is created by the first write.
func NewStore(directory string) *Store {
	return &Store{directory: directory, CreateFile: createFile}
}

func createFile(root *os.Root, name string) (*os.File, error) {
	return root.OpenFile(name, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
}

// GetPath returns the path of a name that the server made, for code that cannot use the Store.
func (s *Store) GetPath(name string) string {
	return filepath.Join(s.directory, name)
}

// OpenFile opens a file for reading. The error for a missing file matches fs.ErrNotExist.
func (s *Store) OpenFile(name string) (*os.File, error) {
	return os.OpenInRoot(s.directory, name)
}

// WriteFile stores content under name. A reader sees the whole file or none of it. The error for a
// full disk matches ErrDiskFull.
func (s *Store) WriteFile(name string, content io.Reader) error {
	return TranslateDiskError(s.writeAtomically(name, content))
}

func (s *Store) writeAtomically(name string, content io.Reader) error {
	if err := os.MkdirAll(s.GetPath(temporaryDirectory), directoryMode); err != nil {
		return err
	}
	root, err := os.OpenRoot(s.directory)
	if err != nil {
		return err
	}
	defer root.Close()
	if err := root.MkdirAll(path.Dir(name), directoryMode); err != nil {
		return err
	}

	temporaryName := NewTemporaryName()
	file, err := s.CreateFile(root, temporaryName)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(err, root.Remove(temporaryName))
	}
	return root.Rename(temporaryName, name)
}

// GetFileSize returns the length of a file in bytes.
func (s *Store) GetFileSize(name string) (int64, error) {
	file, err := s.OpenFile(name)
	if err != nil {
		return 0, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return 0, err
	}
	return info.Size(), nil
}

// RemoveAll deletes a file, or a directory with its content. A missing name is not an error.
func (s *Store) RemoveAll(name string) error {
	root, err := os.OpenRoot(s.directory)
	if err != nil {
		return err
	}
	defer root.Close()
	return root.RemoveAll(name)
}
