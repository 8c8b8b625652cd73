// Package live turns the studio's recordings into an HLS stream and a replay, and signs links to
// both. docs/live.md describes the pipeline.
package live

import (
	"path"
	"time"

	"github.com/google/uuid"

	"ashore/internal/api"
)

// broadcast is the video pipeline of one session.
type broadcast struct {
	SessionID   uuid.UUID `gorm:"primaryKey"`
	LastChunkAt time.Time
	IsStopped   bool
	Problem     api.BroadcastStatusProblem
	// FinishedAt is when the replay was stored, or found impossible.
	FinishedAt *time.Time
}

// recording is one WebM stream from the studio. Only its first chunk has a header, so a new tab or
// a new encoder needs a new recording.
type recording struct {
	ID        uuid.UUID
	SessionID uuid.UUID
	StartedAt time.Time
	// ChunkCount and ByteCount cover the acknowledged chunks.
	ChunkCount     int
	ByteCount      int64
	EncodedSeconds float64
	FailureCount   int
	// IsInterrupted means that its encoder stopped early. The rest is encoded once it is closed.
	IsInterrupted bool
	// IsClosed means that it accepts no more chunks.
	IsClosed  bool
	IsEncoded bool
}

// segment is about 1.5 seconds of encoded video. Its number counts from 0 through the whole session.
type segment struct {
	SessionID       uuid.UUID
	Number          int
	RunNumber       int
	StartSeconds    float64
	DurationSeconds float64
}

// A signed link opens a whole directory, so the stream and the replay each have their own.
const (
	workDirectory      = "work"
	lockFile           = "work/pipeline.lock"
	recordingDirectory = "work/recordings"
	streamDirectory    = "work/stream"
	playlistFile       = "work/stream/live.m3u8"
	replayFile         = "replay/replay.mp4"
)

// getStoredName returns the name in the media store of a session's file or directory.
func getStoredName(sessionID uuid.UUID, elements ...string) string {
	return path.Join("sessions", sessionID.String(), path.Join(elements...))
}
