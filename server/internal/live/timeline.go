package live

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Timeline maps the time of an event in a live class to its moment in the replay. The two differ
// by the gaps between recordings.
type Timeline struct {
	recordings []recording
}

// GetTimeline loads a session's Timeline with one query.
func GetTimeline(db *gorm.DB, sessionID uuid.UUID) (Timeline, error) {
	var timeline Timeline
	err := db.Order("number").Find(&timeline.recordings, "session_id = ? AND encoded_seconds > 0", sessionID).Error
	return timeline, err
}

// FindReplaySeconds returns the replay position that was recorded at a time. A time before a
// recording maps to its start. The result is nil after the last one and for an uploaded replay.
func (t Timeline) FindReplaySeconds(at time.Time) *int {
	startSeconds := 0.0
	for _, current := range t.recordings {
		if offsetSeconds := at.Sub(current.StartedAt).Seconds(); offsetSeconds < current.EncodedSeconds {
			return new(int(startSeconds + max(0, offsetSeconds)))
		}
		startSeconds += current.EncodedSeconds
	}
	return nil
}
