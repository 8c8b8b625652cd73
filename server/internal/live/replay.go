package live

import (
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/course"
	"ashore/internal/live/ffmpeg"
	"ashore/internal/media"
)

// buildReplay joins the segments of a stopped broadcast into the replay.
func (p *pipeline) buildReplay(ctx context.Context) error {
	latest, err := p.listLatestSegments()
	if err != nil {
		return err
	}
	if len(latest) == 0 {
		return p.finishWithoutReplay(ctx, api.BroadcastStatusProblemNothingRecorded)
	}
	if err := p.writePlaylist(true); err != nil {
		return err
	}

	end := latest[len(latest)-1].getSuccessor()
	temporaryPath := p.getPath(p.sessionID, workDirectory, "replay.mp4")
	defer os.Remove(temporaryPath)
	for range maxEncoderFailures {
		err = p.remuxSegments(ctx, end.Number, temporaryPath)
		if err == nil {
			break
		}
		if media.IsDiskFull(err) || ctx.Err() != nil {
			return err
		}
		p.encoderFailureCount.Add(1)
	}
	if err != nil {
		return errors.Join(err, p.finishWithoutReplay(ctx, api.BroadcastStatusProblemReplayFailed))
	}

	var change course.SessionChange
	err = p.db.Transaction(func(tx *gorm.DB) (err error) {
		change, err = p.publishReplay(tx, p.sessionID, temporaryPath, end.StartSeconds)
		return err
	})
	if err == nil {
		p.Courses.NotifySessionChange(ctx, change)
	}
	return err
}

// finishWithoutReplay records problem for the studio, and tells students that no replay is being built.
func (p *pipeline) finishWithoutReplay(ctx context.Context, problem api.BroadcastStatusProblem) error {
	var change course.SessionChange
	err := p.db.Transaction(func(tx *gorm.DB) error {
		session, err := course.LockSession(tx, p.sessionID)
		if err != nil {
			return err
		}
		change = course.SessionChange{Previous: session, Current: session}
		change.Current.IsReplayMissing = true
		if err := tx.Select("is_replay_missing").Updates(&change.Current).Error; err != nil {
			return err
		}
		return p.finishBroadcast(tx, p.sessionID, problem)
	})
	if err == nil {
		p.Courses.NotifySessionChange(ctx, change)
	}
	return err
}

func (p *pipeline) remuxSegments(ctx context.Context, segmentCount int, outputPath string) error {
	reader, writer := io.Pipe()
	defer reader.Close()
	go func() { writer.CloseWithError(p.copySegments(writer, segmentCount)) }()
	return ffmpeg.RemuxSegments(ctx, reader, outputPath)
}

func (p *pipeline) copySegments(writer io.Writer, segmentCount int) error {
	for number := range segmentCount {
		content, err := os.ReadFile(p.getPath(p.sessionID, streamDirectory, fmt.Sprintf(ffmpeg.SegmentNameFormat, number)))
		if err != nil {
			return err
		}
		if _, err := writer.Write(content); err != nil {
			return err
		}
	}
	return nil
}

// publishReplay moves the MP4 at sourcePath into place and takes the session to replay_ready
// through the states that it has not passed yet.
func (s *Service) publishReplay(tx *gorm.DB, sessionID uuid.UUID, sourcePath string, durationSeconds float64) (course.SessionChange, error) {
	session, err := course.LockSession(tx, sessionID)
	change := course.SessionChange{Previous: session, Current: session}
	for err == nil && change.Current.State != course.StateReplayReady {
		var step course.SessionChange
		step, err = course.TransitionSession(tx, sessionID, nextStates[change.Current.State], s.Now())
		change.Current = step.Current
	}
	if err != nil {
		return change, err
	}
	change.Current.ReplaySeconds = new(max(1, int(math.Round(durationSeconds))))
	change.Current.IsReplayMissing = false
	if err := tx.Select("replay_seconds", "is_replay_missing").Updates(&change.Current).Error; err != nil {
		return change, err
	}
	if err := s.finishBroadcast(tx, sessionID, ""); err != nil {
		return change, err
	}
	return change, media.TranslateDiskError(moveFile(sourcePath, s.getPath(sessionID, replayFile)))
}

func moveFile(sourcePath, targetPath string) error {
	if err := os.MkdirAll(filepath.Dir(targetPath), directoryMode); err != nil {
		return err
	}
	return os.Rename(sourcePath, targetPath)
}

var nextStates = map[course.State]course.State{
	course.StateScheduled: course.StateLive,
	course.StateLive:      course.StateEnded,
	course.StateEnded:     course.StateReplayReady,
}

func (s *Service) finishBroadcast(db *gorm.DB, sessionID uuid.UUID, problem api.BroadcastStatusProblem) error {
	return db.Select("problem", "finished_at").Updates(&broadcast{SessionID: sessionID, Problem: problem, FinishedAt: new(s.Now())}).Error
}
