package course

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"io"
	"path"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/media"
)

const (
	materialLinkLifetime = 15 * time.Minute
	maxTitleLength       = 100
	// sniffByteCount covers the signature of every supported type.
	sniffByteCount = 512
)

var (
	errMaterialNotFound    = apperror.NotFound("material_not_found", "no material has this id")
	errMaterialUnsupported = apperror.Invalid("material_unsupported", "the file is not a PDF, PNG, JPEG, MP3, DOCX, PPTX, XLSX or ZIP file")

	// extensionsByContentType lists the extensions that fit each detected type, the default first.
	// Office documents are ZIP archives, so their file name tells them apart.
	extensionsByContentType = map[string][]string{
		"application/pdf": {"pdf"},
		"image/png":       {"png"},
		"image/jpeg":      {"jpg"},
		"audio/mpeg":      {"mp3"},
		"application/zip": {"zip", "docx", "pptx", "xlsx"},
	}
)

// fileSuffixPattern matches an extension, but not the ".2" of "Lecture 1.2".
var fileSuffixPattern = regexp.MustCompile(`\.[A-Za-z][A-Za-z0-9]{1,3}$`)

// Upload is a file on its way to becoming a Material.
type Upload struct {
	CourseID  uuid.UUID
	SessionID *uuid.UUID
	FileName  string
	Content   io.Reader
}

func (m Material) getStoredName() string {
	return path.Join("materials", m.ID.String(), "material."+m.Extension)
}

// AddMaterial checks an upload by its content and streams it to the store.
func (s *Service) AddMaterial(ctx context.Context, upload Upload) (Material, error) {
	if err := s.checkUploadTarget(ctx, upload); err != nil {
		return Material{}, err
	}
	content := bufio.NewReader(upload.Content)
	head, err := content.Peek(sniffByteCount)
	if err != nil && !errors.Is(err, io.EOF) {
		return Material{}, err
	}
	material, err := describeUpload(upload, head)
	if err != nil {
		return Material{}, err
	}
	material.CreatedAt = s.now()
	material.ByteCount, err = s.writeMaterial(material, content)
	if err == nil {
		err = s.changeCourse(ctx, "course.add_material", upload.CourseID, func(tx *gorm.DB, entry *audit.Entry) error {
			entry.Details = audit.Details{"title": material.Title}
			return tx.Create(&material).Error
		})
	}
	if err != nil {
		return Material{}, errors.Join(err, s.store.RemoveAll(path.Dir(material.getStoredName())))
	}
	return material, nil
}

func (s *Service) checkUploadTarget(ctx context.Context, upload Upload) error {
	db := s.db.WithContext(ctx)
	if err := RequireTeaching(db, auth.CurrentUser(ctx), upload.CourseID); err != nil || upload.SessionID == nil {
		return err
	}
	_, err := GetSession(db.Where("course_id = ?", upload.CourseID), *upload.SessionID)
	return err
}

// detectExtensions returns nil for an unsupported type. A subtype of ZIP counts as ZIP.
func detectExtensions(head []byte) []string {
	detected := mimetype.Detect(head)
	// mimetype accepts the signature at any offset, as in a RAR archive that holds a PDF.
	if detected.Is("application/pdf") && !bytes.HasPrefix(bytes.TrimLeft(head, "\ufeff \t\r\n"), []byte("%PDF-")) {
		return nil
	}
	for ; detected != nil; detected = detected.Parent() {
		if extensions, isSupported := extensionsByContentType[detected.String()]; isSupported {
			return extensions
		}
	}
	return nil
}

func describeUpload(upload Upload, head []byte) (Material, error) {
	extensions := detectExtensions(head)
	if extensions == nil {
		return Material{}, errMaterialUnsupported
	}
	suffix := fileSuffixPattern.FindString(upload.FileName)
	extension := strings.ToLower(strings.TrimPrefix(suffix, "."))
	if !slices.Contains(extensions, extension) {
		extension = extensions[0]
	}
	baseName := []rune(strings.TrimSuffix(upload.FileName, suffix))
	title, err := parseTitle("file", string(baseName[:min(len(baseName), maxTitleLength)]))
	return Material{ID: uuid.New(), CourseID: upload.CourseID, SessionID: upload.SessionID, Title: title, Extension: extension}, err
}

func (s *Service) writeMaterial(material Material, content io.Reader) (byteCount int64, err error) {
	if err := s.store.WriteFile(material.getStoredName(), content); err != nil {
		return 0, err
	}
	return s.store.GetFileSize(material.getStoredName())
}

// DeleteMaterial deletes a material and its file, which ends every link to it.
func (s *Service) DeleteMaterial(ctx context.Context, materialID uuid.UUID) error {
	material, err := getMaterial(s.db.WithContext(ctx), materialID)
	if err != nil {
		return err
	}
	err = s.changeCourse(ctx, "course.delete_material", material.CourseID, func(tx *gorm.DB, entry *audit.Entry) error {
		entry.Details = audit.Details{"title": material.Title}
		return tx.Delete(&material).Error
	})
	if err != nil {
		return err
	}
	return s.store.RemoveAll(path.Dir(material.getStoredName()))
}

// SignMaterialLink returns a link for an owner or a teacher of the material's course.
func (s *Service) SignMaterialLink(ctx context.Context, user auth.User, materialID uuid.UUID) (api.MediaLink, error) {
	db := s.db.WithContext(ctx)
	material, err := getMaterial(db, materialID)
	if err != nil {
		return api.MediaLink{}, err
	}
	if _, err := RequireAccess(db, user, material.CourseID); err != nil {
		return api.MediaLink{}, err
	}
	return s.links.Sign(user, media.Target{
		CourseID:     material.CourseID,
		Name:         material.getStoredName(),
		DownloadName: material.Title + "." + material.Extension,
		Lifetime:     materialLinkLifetime,
	})
}

func getMaterial(db *gorm.DB, materialID uuid.UUID) (Material, error) {
	return takeRow[Material](db.Where("id = ?", materialID), errMaterialNotFound)
}
