// Package media keeps files under MEDIA_DIR and serves the figures of questions.
package media

import (
	"crypto/rand"
	"errors"
	"io"
	"os"
	"path"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// Store reads and writes files by slash-separated relative name. No name or symbolic link can lead
// outside its directory.
type Store struct {
	directory string
}

// NewStore returns a Store. The directory is created by the first write.
func NewStore(directory string) *Store {
	return &Store{directory: directory}
}

// OpenFile opens a file for reading. The error for a missing file matches fs.ErrNotExist.
func (s *Store) OpenFile(name string) (*os.File, error) {
	return os.OpenInRoot(s.directory, name)
}

// WriteFile stores content under name. A reader sees the whole file or none of it.
func (s *Store) WriteFile(name string, content io.Reader) error {
	if err := os.MkdirAll(s.directory, directoryMode); err != nil {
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

	temporaryName := name + "." + rand.Text() + ".tmp"
	file, err := root.OpenFile(temporaryName, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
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
