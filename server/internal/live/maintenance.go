package live

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/course"
)

// MaintenanceJob is the name of the job that runs MaintainBroadcasts.
const MaintenanceJob = "maintain-broadcasts"

// MaintainBroadcasts ends abandoned sessions, resumes the pipelines of stopped ones, and deletes
// the working files of sessions that have their replay. It is idempotent. Only a chunk starts the
// pipeline of a live session, so that it runs on the replica that receives the video.
func (s *Service) MaintainBroadcasts(ctx context.Context) error {
	var broadcasts []broadcast
	// Working files stay if they hold video that is missing from the replay.
	err := s.DB.WithContext(ctx).Find(&broadcasts, `finished_at IS NULL OR problem = '' AND NOT EXISTS (
		SELECT FROM recordings WHERE recordings.session_id = broadcasts.session_id AND failure_count >= ?)`, maxEncoderFailures).Error
	if err != nil {
		return err
	}
	var errs []error
	for _, current := range broadcasts {
		errs = append(errs, s.maintainBroadcast(ctx, current))
	}
	return errors.Join(errs...)
}

func (s *Service) maintainBroadcast(ctx context.Context, current broadcast) error {
	if current.FinishedAt != nil {
		if s.Now().Sub(*current.FinishedAt) < WorkFileRetention {
			return nil
		}
		if err := s.Store.RemoveAll(getStoredName(current.SessionID, workDirectory)); err != nil {
			return err
		}
		return s.DB.WithContext(ctx).Delete(&current).Error
	}
	if !current.IsStopped && s.Now().Before(s.getAbandonTime(current)) {
		return nil
	}
	defer s.wakePipeline(current.SessionID)
	return s.endAbandonedSession(ctx, current.SessionID)
}

// getAbandonTime does not count the server's own downtime, during which the studio keeps recording.
func (s *Service) getAbandonTime(current broadcast) time.Time {
	if s.startedAt.After(current.LastChunkAt) {
		return s.startedAt.Add(AbandonTimeout)
	}
	return current.LastChunkAt.Add(AbandonTimeout)
}

func (s *Service) endAbandonedSession(ctx context.Context, sessionID uuid.UUID) error {
	var change course.SessionChange
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		session, err := course.LockSession(tx, sessionID)
		if err != nil || session.State != course.StateLive {
			return err
		}
		change, err = s.endSession(tx, sessionID)
		return err
	})
	if err == nil && change.Current.ID != uuid.Nil {
		s.Courses.NotifySessionChange(ctx, change)
	}
	return err
}
