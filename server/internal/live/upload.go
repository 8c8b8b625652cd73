package live

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/live/ffmpeg"
	"ashore/internal/media"
)

// minRemuxedRatio detects a truncated file, whose header promises more video than it holds.
const minRemuxedRatio = 0.95

var (
	errNotPlayable      = apperror.InvalidField("video_not_playable", "file", "is not a complete video file")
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

	temporaryName := media.NewTemporaryName()
	directory := filepath.Join(s.MediaDirectory, temporaryName)
	defer os.RemoveAll(directory)
	if err := s.Store.WriteFile(path.Join(temporaryName, "upload"), content); err != nil {
		return err
	}
	uploadPath, replayPath := filepath.Join(directory, "upload"), filepath.Join(directory, "replay.mp4")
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

// convertUpload writes the upload as a faststart MP4 and returns its duration. It accepts only
// 8-bit 4:2:0 H.264, which every phone decodes and which needs no re-encoding.
func convertUpload(ctx context.Context, uploadPath, replayPath string) (durationSeconds float64, err error) {
	upload, err := ffmpeg.ProbeFile(ctx, uploadPath)
	if err != nil {
		return 0, translateFFmpegError(err)
	}
	if upload.Video.PixelFormat == "" {
		return 0, errNotPlayable
	}
	if video := upload.Video; video.Codec != "h264" || (video.PixelFormat != "yuv420p" && video.PixelFormat != "yuvj420p") {
		return 0, apperror.InvalidField("video_codec_unsupported", "file", "expected h264 in yuv420p, got "+video.Codec+" in "+video.PixelFormat)
	}
	if err := ffmpeg.RemuxFile(ctx, uploadPath, upload, replayPath); err != nil {
		return 0, translateFFmpegError(err)
	}
	replay, err := ffmpeg.ProbeFile(ctx, replayPath)
	if err != nil {
		return 0, translateFFmpegError(err)
	}
	if replay.DurationSeconds <= minRemuxedRatio*upload.DurationSeconds {
		return 0, errNotPlayable
	}
	return replay.DurationSeconds, nil
}

// translateFFmpegError attributes a failure to the upload unless the disk or a crash caused it.
func translateFFmpegError(err error) error {
	switch {
	case media.IsDiskFull(err):
		return media.TranslateDiskError(err)
	case ffmpeg.IsCrash(err):
		return fmt.Errorf("%w: %w", errEncoderFailed, err)
	default:
		return errNotPlayable
	}
}
