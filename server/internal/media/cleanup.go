package media

import (
	"crypto/rand"
	"errors"
	"io/fs"
	"os"
	"path"
	"time"
)

const (
	// CleanupJob names the job that calls RemoveTemporaryFiles.
	CleanupJob = "remove-temporary-media"

	temporaryDirectory = "tmp"
	// temporaryLifetime exceeds the timeout of the longest upload.
	temporaryLifetime = 24 * time.Hour
)

// NewTemporaryName returns an unused name in the Store. The caller removes its file or directory;
// CleanupJob does so after a crash.
func NewTemporaryName() string {
	return path.Join(temporaryDirectory, rand.Text())
}

// RemoveTemporaryFiles removes the partial uploads of processes that crashed.
func (s *Store) RemoveTemporaryFiles(now time.Time) error {
	return s.RemoveOlderFiles(temporaryDirectory, now.Add(-temporaryLifetime))
}

// RemoveOlderFiles removes the entries of a directory that were last modified before cutoff.
// Replicas may run it concurrently.
func (s *Store) RemoveOlderFiles(directory string, cutoff time.Time) error {
	entries, err := fs.ReadDir(os.DirFS(s.directory), directory)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	for _, entry := range entries {
		if info, infoErr := entry.Info(); infoErr == nil && info.ModTime().Before(cutoff) {
			err = errors.Join(err, s.RemoveAll(path.Join(directory, entry.Name())))
		}
	}
	return err
}
