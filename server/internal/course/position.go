package course

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ashore/internal/auth"
)

// SavePosition stores user's resume position unless a later one is stored. at is clamped to the
// current time, so a device with a fast clock cannot block later positions.
func (s *Service) SavePosition(ctx context.Context, user auth.User, sessionID uuid.UUID, seconds int, at time.Time) error {
	db := s.db.WithContext(ctx)
	if _, _, err := GetAccessibleSession(db, user, sessionID); err != nil {
		return err
	}
	return db.Exec(`
		INSERT INTO playback_positions AS stored (user_id, session_id, seconds, furthest_seconds, at)
		VALUES (?, ?, ?, ?, least(?::timestamptz, ?::timestamptz))
		ON CONFLICT (user_id, session_id) DO UPDATE SET
			seconds = CASE WHEN excluded.at >= stored.at THEN excluded.seconds ELSE stored.seconds END,
			at = greatest(excluded.at, stored.at),
			furthest_seconds = greatest(excluded.seconds, stored.furthest_seconds)`,
		user.ID, sessionID, seconds, seconds, at, s.now()).Error
}
