package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/course"
	"ashore/internal/database"
)

// Head is a session and the sequence number of its chat's latest change.
type Head struct {
	course.Session
	Sequence int64
}

func selectHeads(db *gorm.DB) *gorm.DB {
	return db.Table("sessions").Select("sessions.*, coalesce(sequence, 0) AS sequence").
		Joins("LEFT JOIN chat_counters ON session_id = id")
}

// GetHead returns a session's Head without an access check, or course.ErrSessionNotFound.
func (s *Service) GetHead(ctx context.Context, sessionID uuid.UUID) (Head, error) {
	var head Head
	err := selectHeads(s.db.WithContext(ctx)).Take(&head, "id = ?", sessionID).Error
	return head, database.ReplaceNotFound(err, course.ErrSessionNotFound)
}

// getHeadsBySessionID leaves out the sessions that do not exist.
func getHeadsBySessionID(db *gorm.DB, sessionIDs []uuid.UUID) (map[uuid.UUID]Head, error) {
	var heads []Head
	if err := selectHeads(db).Find(&heads, "id = ANY(?)", database.Array(sessionIDs)).Error; err != nil {
		return nil, err
	}
	headsBySessionID := make(map[uuid.UUID]Head, len(heads))
	for _, head := range heads {
		headsBySessionID[head.ID] = head
	}
	return headsBySessionID, nil
}
