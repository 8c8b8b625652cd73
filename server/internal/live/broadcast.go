package live

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/live/ffmpeg"
)

const (
	// AbandonTimeout is how long a live session may go without a chunk before it ends.
	AbandonTimeout = 10 * time.Minute
	// WorkFileRetention lets viewers who are behind finish the stream after the replay is stored.
	WorkFileRetention = 10 * time.Minute
)

// StartBroadcast makes a scheduled session live.
func (s *Service) StartBroadcast(ctx context.Context, sessionID uuid.UUID) error {
	return s.changeSession(ctx, "session.start", sessionID, func(tx *gorm.DB, session course.Session) (course.SessionChange, error) {
		if session.State == course.StateLive {
			return course.SessionChange{}, audit.ErrUnchanged
		}
		if !ffmpeg.IsInstalled() {
			return course.SessionChange{}, errEncoderMissing
		}
		change, err := course.TransitionSession(tx, sessionID, course.StateLive, s.Now())
		if err != nil {
			return change, err
		}
		return change, tx.Create(&broadcast{SessionID: sessionID, LastChunkAt: s.Now()}).Error
	})
}

// StopBroadcast ends a live session. Its pipeline then builds the replay.
func (s *Service) StopBroadcast(ctx context.Context, sessionID uuid.UUID) error {
	err := s.changeSession(ctx, "session.stop", sessionID, func(tx *gorm.DB, session course.Session) (course.SessionChange, error) {
		if session.State == course.StateEnded || session.State == course.StateReplayReady {
			return course.SessionChange{}, audit.ErrUnchanged
		}
		return s.endSession(tx, sessionID)
	})
	if err == nil {
		s.wakePipeline(sessionID)
	}
	return err
}

func (s *Service) endSession(tx *gorm.DB, sessionID uuid.UUID) (course.SessionChange, error) {
	change, err := course.TransitionSession(tx, sessionID, course.StateEnded, s.Now())
	if err != nil {
		return change, err
	}
	if err := tx.Model(&broadcast{SessionID: sessionID}).Update("is_stopped", true).Error; err != nil {
		return change, err
	}
	return change, closeRecordings(tx, sessionID)
}

// changeSession runs apply on a locked session that the user teaches, and reports the change.
func (s *Service) changeSession(ctx context.Context, action string, sessionID uuid.UUID, apply func(*gorm.DB, course.Session) (course.SessionChange, error)) error {
	var change course.SessionChange
	err := audit.RunChange(ctx, s.DB, action, s.Now(), func(tx *gorm.DB, entry *audit.Entry) error {
		session, err := course.LockSession(tx, sessionID)
		if err != nil {
			return err
		}
		if err := course.RequireTeaching(tx, auth.CurrentUser(ctx), session.CourseID); err != nil {
			return err
		}
		entry.TargetID, entry.Details = sessionID.String(), audit.Details{"title": session.Title}
		change, err = apply(tx, session)
		return err
	})
	if errors.Is(err, audit.ErrUnchanged) {
		return nil
	}
	if err == nil {
		s.Courses.NotifySessionChange(ctx, change)
	}
	return err
}

// GetStatus returns what the studio shows about a session's pipeline.
func (s *Service) GetStatus(ctx context.Context, sessionID uuid.UUID) (api.BroadcastStatus, error) {
	db := s.DB.WithContext(ctx)
	session, err := course.GetTaughtSession(db, auth.CurrentUser(ctx), sessionID)
	if err != nil {
		return api.BroadcastStatus{}, err
	}
	current, err := findBroadcast(db, sessionID)
	if err != nil {
		return api.BroadcastStatus{}, err
	}
	status := api.BroadcastStatus{
		State: api.SessionState(session.State), IsEncoderInstalled: ffmpeg.IsInstalled(), CanUploadReplay: canUploadReplay(session, current),
	}
	if current.Problem != "" {
		status.Problem = &current.Problem
	}
	if session.State == course.StateLive {
		status.EndsAt = new(s.getAbandonTime(current))
	}
	err = db.Model(&recording{}).Where("session_id = ?", sessionID).
		Select("coalesce(sum(encoded_seconds), 0)::integer").Scan(&status.RecordedSeconds).Error
	return status, err
}

// findBroadcast returns a zero broadcast for a session that has none.
func findBroadcast(db *gorm.DB, sessionID uuid.UUID) (broadcast, error) {
	var current broadcast
	err := db.Find(&current, "session_id = ?", sessionID).Error
	return current, err
}

func (b broadcast) isRunning() bool {
	return b.SessionID != uuid.Nil && b.FinishedAt == nil
}
