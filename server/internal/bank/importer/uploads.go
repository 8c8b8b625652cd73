package importer

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path"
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
	store *media.Store
	now   func() time.Time
}

// NewUploads returns the uploads in store.
func NewUploads(store *media.Store, now func() time.Time) *Uploads {
	return &Uploads{store: store, now: now}
}

func getUploadName(userID, uploadID uuid.UUID) string {
	return path.Join(uploadDirectory, userID.String()+"_"+uploadID.String())
}

// Save stores content for userID and returns the upload's id.
func (u *Uploads) Save(userID uuid.UUID, content io.Reader) (uuid.UUID, error) {
	uploadID := uuid.New()
	name := getUploadName(userID, uploadID)
	if err := u.store.WriteFile(name, media.NewUploadReader(content)); err != nil {
		return uuid.Nil, err
	}
	return uploadID, os.Chtimes(u.store.GetPath(name), time.Time{}, u.now())
}

// FindPath returns the path of userID's upload, or ErrUploadNotFound.
func (u *Uploads) FindPath(userID, uploadID uuid.UUID) (string, error) {
	filePath := u.store.GetPath(getUploadName(userID, uploadID))
	_, err := os.Stat(filePath)
	if errors.Is(err, fs.ErrNotExist) {
		return "", ErrUploadNotFound
	}
	return filePath, err
}

// RemoveExpired removes the files older than UploadLifetime.
func (u *Uploads) RemoveExpired(context.Context) error {
	return u.store.RemoveOlderFiles(uploadDirectory, u.now().Add(-UploadLifetime))
}
