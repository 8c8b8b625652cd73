package live

import (
	"context"
	"log/slog"
	"path/filepath"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/course"
	"ashore/internal/media"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

var (
	errEncoderMissing = apperror.Unavailable("encoder_missing", "ffmpeg and ffprobe are not on the server's PATH")
	errEncoderFailed  = apperror.Unavailable("encoder_failed", "ffmpeg crashed; send the file again")
)

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB      *gorm.DB
	Now     func() time.Time
	Logger  *slog.Logger
	Courses *course.Service
	Store   *media.Store
	Links   *media.Links
	// MediaDirectory is the absolute path of the Store, for ffmpeg.
	MediaDirectory string
}

// Service holds the use cases of live video. Its methods act as the context's user.
type Service struct {
	Dependencies
	startedAt time.Time

	// pipelineContext ends at Close.
	pipelineContext context.Context
	stopPipelines   context.CancelFunc
	pipelineGroup   sync.WaitGroup
	mutex           sync.Mutex
	pipelines       map[uuid.UUID]*pipeline

	runningEncoderCount atomic.Int64
	encoderFailureCount atomic.Int64
}

// NewService returns a Service. Close it to stop its encoders.
func NewService(dependencies Dependencies) *Service {
	service := &Service{Dependencies: dependencies, startedAt: dependencies.Now(), pipelines: map[uuid.UUID]*pipeline{}}
	service.pipelineContext, service.stopPipelines = context.WithCancel(context.Background())
	return service
}

// Close stops this process's pipelines and waits for them. Another process resumes them.
func (s *Service) Close() {
	s.mutex.Lock()
	s.stopPipelines()
	s.mutex.Unlock()
	s.pipelineGroup.Wait()
}

// EncoderHealth describes the encoders of this process.
type EncoderHealth struct {
	RunningCount int64
	// FailureCount is the number of encoders that have failed since the process started.
	FailureCount int64
}

// GetEncoderHealth returns the current counts.
func (s *Service) GetEncoderHealth() EncoderHealth {
	return EncoderHealth{RunningCount: s.runningEncoderCount.Load(), FailureCount: s.encoderFailureCount.Load()}
}

func (s *Service) getPath(sessionID uuid.UUID, elements ...string) string {
	return filepath.Join(s.MediaDirectory, getStoredName(sessionID, elements...))
}

func (s *Service) getRecordingPath(source recording) string {
	return s.getPath(source.SessionID, recordingDirectory, source.ID.String()+".webm")
}
