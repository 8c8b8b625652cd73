package live

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/media"
)

// webmSignature is the id of the EBML header, with which every WebM stream starts.
var webmSignature = []byte{0x1a, 0x45, 0xdf, 0xa3}

var (
	errNotLive          = apperror.Conflict("session_not_live", "the session is not live")
	errSuperseded       = apperror.Conflict("recording_superseded", "a later recording has replaced this one")
	errInvalidRecording = apperror.Invalid("invalid_recording", "chunk 0 does not start with a WebM header")
	errRecordingIDTaken = apperror.Invalid("invalid_recording", "recordingId belongs to another session")
)

// Chunk is a numbered part of a recording.
type Chunk struct {
	SessionID   uuid.UUID
	RecordingID uuid.UUID
	Index       int
	// Elapsed is the time since the recording's first frame.
	Elapsed time.Duration
	Content []byte
}

// StoreChunk returns once chunk is on disk. It reports whether the studio must start a new recording.
func (s *Service) StoreChunk(ctx context.Context, chunk Chunk) (needsNewRecording bool, err error) {
	db := s.DB.WithContext(ctx)
	if _, err := course.GetTaughtSession(db, auth.CurrentUser(ctx), chunk.SessionID); err != nil {
		return false, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		// The lock orders chunks against each other and against Stop.
		updated := tx.Model(&broadcast{SessionID: chunk.SessionID}).Where("NOT is_stopped").Update("last_chunk_at", s.Now())
		if updated.Error != nil {
			return updated.Error
		}
		if updated.RowsAffected == 0 {
			return errNotLive
		}
		target, err := s.findOrCreateRecording(tx, chunk)
		if err != nil {
			return err
		}
		needsNewRecording = target.IsInterrupted
		return s.appendChunk(tx, target, chunk)
	})
	if media.IsDiskFull(err) {
		// The studio is still sending, so the session is not abandoned.
		updateErr := db.Model(&broadcast{SessionID: chunk.SessionID}).Update("last_chunk_at", s.Now()).Error
		return false, errors.Join(media.TranslateDiskError(err), updateErr)
	}
	if err == nil {
		s.wakePipeline(chunk.SessionID)
	}
	return needsNewRecording, err
}

func (s *Service) findOrCreateRecording(tx *gorm.DB, chunk Chunk) (recording, error) {
	target := recording{ID: chunk.RecordingID, SessionID: chunk.SessionID, StartedAt: s.Now().Add(-chunk.Elapsed)}
	found := tx.Find(&target, "session_id = ?", chunk.SessionID)
	if found.Error != nil || found.RowsAffected > 0 || chunk.Index > 0 {
		return target, found.Error
	}
	// Chromium's first chunk can be a single byte.
	if !bytes.HasPrefix(chunk.Content, webmSignature) && !bytes.HasPrefix(webmSignature, chunk.Content) {
		return target, errInvalidRecording
	}
	if err := closeRecordings(tx, chunk.SessionID); err != nil {
		return target, err
	}
	created := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&target)
	if created.Error == nil && created.RowsAffected == 0 {
		return target, errRecordingIDTaken
	}
	return target, created.Error
}

func (s *Service) appendChunk(tx *gorm.DB, target recording, chunk Chunk) error {
	switch {
	case chunk.Index < target.ChunkCount:
		return nil
	case target.IsClosed:
		return errSuperseded
	case chunk.Index > target.ChunkCount:
		return apperror.Conflict("chunk_out_of_order", fmt.Sprintf("expected chunkIndex %d, got %d", target.ChunkCount, chunk.Index))
	}
	// Writing at the acknowledged length overwrites whatever a failed attempt left behind.
	if err := writeDurably(s.getRecordingPath(target), target.ByteCount, chunk.Content); err != nil {
		return err
	}
	target.ChunkCount++
	target.ByteCount += int64(len(chunk.Content))
	return tx.Select("chunk_count", "byte_count").Updates(&target).Error
}

func closeRecordings(tx *gorm.DB, sessionID uuid.UUID) error {
	return tx.Model(&recording{}).Where("session_id = ? AND NOT is_closed", sessionID).Update("is_closed", true).Error
}

func writeDurably(path string, offset int64, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE, fileMode)
	if err != nil {
		return err
	}
	_, err = file.WriteAt(content, offset)
	return errors.Join(err, file.Sync(), file.Close())
}
