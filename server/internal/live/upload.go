package live

import (
	"cmp"
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/live/ffmpeg"
)

// minRemuxedRatio detects a truncated file, whose header promises more video than it holds.
const minRemuxedRatio = 0.95

var (
	errNotPlayable      = apperror.InvalidField("video_not_playable", "file", "is not a complete video file")
	errUploadIncomplete = apperror.InvalidField("invalid_request", "file", "the upload ended early")
	errReplayNotAllowed = apperror.Conflict("replay_not_allowed", "the session is cancelled, is live or is still building its replay")
)

// UploadReplay stores content as the session's replay, in place of any earlier one.
func (s *Service) UploadReplay(ctx context.Context, sessionID uuid.UUID, content io.Reader) error {
	db := s.DB.WithContext(ctx)
	session, err := course.GetTaughtSession(db, auth.CurrentUser(ctx), sessionID)
	if err != nil {
		return err
	}
	if err := requireUploadAllowed(db, session); err != nil {
		return err
	}
	if !ffmpeg.IsInstalled() {
		return errEncoderMissing
	}

	directory := s.getPath(sessionID, "upload-"+uuid.NewString())
	defer os.RemoveAll(directory)
	uploadPath, replayPath := filepath.Join(directory, "upload"), filepath.Join(directory, "replay.mp4")
	if err := saveUpload(uploadPath, content); err != nil {
		return translateDiskError(err)
	}
	durationSeconds, err := convertUpload(ctx, uploadPath, replayPath)
	if err != nil {
		return cmp.Or(ctx.Err(), err)
	}

	return s.changeSession(ctx, "session.upload_replay", sessionID, func(tx *gorm.DB, session course.Session) (course.SessionChange, error) {
		if err := requireUploadAllowed(tx, session); err != nil {
			return course.SessionChange{}, err
		}
		// The timeline of the live class does not describe the uploaded file.
		if err := tx.Delete(&recording{}, "session_id = ?", sessionID).Error; err != nil {
			return course.SessionChange{}, err
		}
		return s.publishReplay(tx, sessionID, replayPath, durationSeconds)
	})
}

func canUploadReplay(session course.Session, current broadcast) bool {
	return session.State != course.StateCancelled && !current.isRunning()
}

func requireUploadAllowed(db *gorm.DB, session course.Session) error {
	current, err := findBroadcast(db, session.ID)
	if err == nil && !canUploadReplay(session, current) {
		return errReplayNotAllowed
	}
	return err
}

func saveUpload(path string, content io.Reader) error {
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	file, err := os.Create(filepath.Clean(path))
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		err = errUploadIncomplete
	}
	return errors.Join(err, file.Close())
}

// convertUpload writes the upload as a faststart MP4 and returns its duration. It accepts only
// 8-bit 4:2:0 H.264, which every phone decodes and which needs no re-encoding.
func convertUpload(ctx context.Context, uploadPath, replayPath string) (durationSeconds float64, err error) {
	upload, err := ffmpeg.ProbeFile(ctx, uploadPath)
	if err != nil || upload.Video.PixelFormat == "" {
		return 0, errNotPlayable
	}
	if video := upload.Video; video.Codec != "h264" || (video.PixelFormat != "yuv420p" && video.PixelFormat != "yuvj420p") {
		return 0, apperror.InvalidField("video_codec_unsupported", "file", "expected h264 in yuv420p, got "+video.Codec+" in "+video.PixelFormat)
	}
	err = ffmpeg.RemuxFile(ctx, uploadPath, upload, replayPath)
	if isDiskFull(err) {
		return 0, errDiskFull
	}
	if err != nil {
		return 0, errNotPlayable
	}
	replay, err := ffmpeg.ProbeFile(ctx, replayPath)
	if err != nil || replay.DurationSeconds <= minRemuxedRatio*upload.DurationSeconds {
		return 0, errNotPlayable
	}
	return replay.DurationSeconds, nil
}
