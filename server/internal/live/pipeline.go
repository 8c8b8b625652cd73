package live

import (
	"context"
	"errors"
	"os"
	"time"

	"github.com/gofrs/flock"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/live/ffmpeg"
	"ashore/internal/media"
)

// pollInterval bounds the delay of a change that another replica made.
const pollInterval = time.Second

// pipeline encodes the recordings of one session in order and then builds its replay. It keeps its
// progress in the database, so after an error it simply exits: the next chunk or, after Stop, the
// maintenance job starts another.
type pipeline struct {
	*Service
	sessionID uuid.UUID
	db        *gorm.DB
	// changed holds at most one signal that a chunk has arrived or the session has ended.
	changed chan struct{}
}

// wakePipeline signals the session's pipeline, and starts it if this process has none.
func (s *Service) wakePipeline(sessionID uuid.UUID) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if running, ok := s.pipelines[sessionID]; ok {
		select {
		case running.changed <- struct{}{}:
		default:
		}
		return
	}
	ctx := s.pipelineContext
	if ctx.Err() != nil || !ffmpeg.IsInstalled() {
		return
	}
	started := &pipeline{Service: s, sessionID: sessionID, db: s.DB.WithContext(ctx), changed: make(chan struct{}, 1)}
	s.pipelines[sessionID] = started
	s.pipelineGroup.Go(func() {
		if err := started.runExclusively(ctx); err != nil && ctx.Err() == nil {
			started.reportError(err)
		}
		s.mutex.Lock()
		defer s.mutex.Unlock()
		delete(s.pipelines, sessionID)
	})
}

// runExclusively does nothing while another replica runs the pipeline. The operating system
// releases the file lock of a process that dies.
func (p *pipeline) runExclusively(ctx context.Context) error {
	if err := os.MkdirAll(p.getPath(p.sessionID, streamDirectory), directoryMode); err != nil {
		return err
	}
	lock := flock.New(p.getPath(p.sessionID, lockFile))
	if isLocked, err := lock.TryLock(); !isLocked {
		return err
	}
	defer lock.Close()
	return p.run(ctx)
}

func (p *pipeline) run(ctx context.Context) error {
	for {
		// The broadcast is read first: once it is stopped, no recording can be added.
		current, err := findBroadcast(p.db, p.sessionID)
		if err != nil || !current.isRunning() {
			return err
		}
		var next recording
		err = p.db.Order("number").Limit(1).Find(&next, "session_id = ? AND NOT is_encoded", p.sessionID).Error
		if err != nil {
			return err
		}

		switch {
		case next.ID == uuid.Nil && current.IsStopped:
			return p.buildReplay(ctx)
		case next.ID == uuid.Nil, next.IsInterrupted && !next.IsClosed:
			err = p.waitForChange(ctx)
		case next.EncodedSeconds > 0 && !next.IsClosed:
			// The process that was encoding this recording has stopped.
			err = p.db.Model(&next).Update("is_interrupted", true).Error
		default:
			err = p.encodeRecording(ctx, next)
		}
		if err != nil {
			return err
		}
	}
}

func (p *pipeline) waitForChange(ctx context.Context) error {
	select {
	case <-p.changed:
	case <-time.After(pollInterval):
	case <-ctx.Done():
	}
	return ctx.Err()
}

func (p *pipeline) reportError(err error) {
	problem := api.BroadcastStatusProblemEncoderFailed
	if media.IsDiskFull(err) {
		problem = api.BroadcastStatusProblemMediaDiskFull
	}
	storeErr := p.db.Model(&broadcast{SessionID: p.sessionID}).Where("finished_at IS NULL").Update("problem", problem).Error
	p.Logger.Error("video pipeline failed", "sessionId", p.sessionID, "error", errors.Join(err, storeErr))
}
