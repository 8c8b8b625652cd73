package importer

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"ashore/internal/apperror"
	"ashore/internal/media"
)

const (
	// UploadLifetime is how long an uploaded file can be previewed and confirmed.
	UploadLifetime  = 24 * time.Hour
	uploadDirectory = "imports"
)

// ErrUploadNotFound is returned for an upload that has expired or belongs to another user.
var ErrUploadNotFound = apperror.NotFound("import_not_found", "no upload has this id; upload the file again")

// Uploads keeps uploaded files under MEDIA_DIR between upload, preview and confirmation. A file's
// name holds its owner and its modification time holds its age, so uploads need no table.
type Uploads struct {
	mediaDirectory string
	now            func() time.Time
}

// NewUploads returns the uploads under mediaDirectory.
func NewUploads(mediaDirectory string, now func() time.Time) *Uploads {
	return &Uploads{mediaDirectory: mediaDirectory, now: now}
}

func getUploadName(userID, uploadID uuid.UUID) string {
	return path.Join(uploadDirectory, userID.String()+"_"+uploadID.String())
}

// Save stores content for userID and returns the upload's id.
func (u *Uploads) Save(userID uuid.UUID, content io.Reader) (uuid.UUID, error) {
	uploadID := uuid.New()
	name := getUploadName(userID, uploadID)
	if err := media.NewStore(u.mediaDirectory).WriteFile(name, content); err != nil {
		return uuid.Nil, err
	}
	return uploadID, os.Chtimes(filepath.Join(u.mediaDirectory, name), time.Time{}, u.now())
}

// FindPath returns the path of userID's upload, or ErrUploadNotFound.
func (u *Uploads) FindPath(userID, uploadID uuid.UUID) (string, error) {
	filePath := filepath.Join(u.mediaDirectory, getUploadName(userID, uploadID))
	_, err := os.Stat(filePath)
	if errors.Is(err, fs.ErrNotExist) {
		return "", ErrUploadNotFound
	}
	return filePath, err
}

// RemoveExpired removes the files older than UploadLifetime. Replicas may run it concurrently.
func (u *Uploads) RemoveExpired(context.Context) error {
	directory := filepath.Join(u.mediaDirectory, uploadDirectory)
	entries, err := os.ReadDir(directory)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	for _, entry := range entries {
		if info, infoErr := entry.Info(); infoErr == nil && u.now().Sub(info.ModTime()) > UploadLifetime {
			err = errors.Join(err, os.RemoveAll(filepath.Join(directory, entry.Name())))
		}
	}
	return err
}
