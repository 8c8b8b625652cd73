package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/database"
)

var errStudentNotFound = apperror.NotFound("user_not_found", "no student of the course has this id")

// Mute says whether a student may write in one session.
type Mute struct {
	UserID      uuid.UUID `json:"userId"`
	DisplayName string    `json:"displayName"`
	IsMuted     bool      `json:"isMuted"`
}

// SetMute mutes or unmutes a current or former owner of the course, in a session that user teaches.
func (s *Service) SetMute(ctx context.Context, user auth.User, sessionID, studentID uuid.UUID, isMuted bool) (Mute, error) {
	db := s.db.WithContext(ctx)
	session, err := course.GetTaughtSession(db, user, sessionID)
	if err != nil {
		return Mute{}, err
	}
	var mute Mute
	err = db.Table("entitlements").Joins("JOIN users ON users.id = user_id").Select("user_id, display_name").
		Take(&mute, "user_id = ? AND course_id = ?", studentID, session.CourseID).Error
	if err != nil {
		return Mute{}, database.ReplaceNotFound(err, errStudentNotFound)
	}
	mute.IsMuted = isMuted
	statement := "DELETE FROM chat_mutes WHERE session_id = ? AND user_id = ?"
	if isMuted {
		statement = "INSERT INTO chat_mutes VALUES (?, ?) ON CONFLICT DO NOTHING"
	}
	if err := db.Exec(statement, sessionID, studentID).Error; err != nil {
		return Mute{}, err
	}
	s.relay.Publish(ctx, Notice{Kind: NoticeMute, SessionID: sessionID, Mute: mute})
	return mute, nil
}

// IsVisibleTo reports whether a member may know of the mute: only hosts and the student do.
func (m Mute) IsVisibleTo(userID uuid.UUID, isHost bool) bool {
	return isHost || userID == m.UserID
}

func getMutesBySessionID(db *gorm.DB, sessionIDs []uuid.UUID) (map[uuid.UUID][]Mute, error) {
	var rows []struct {
		Mute
		SessionID uuid.UUID
	}
	err := db.Table("chat_mutes").Joins("JOIN users ON users.id = user_id").
		Select("session_id, user_id, display_name, true AS is_muted").Order("display_name").
		Find(&rows, "session_id = ANY(?)", database.Array(sessionIDs)).Error
	if err != nil {
		return nil, err
	}
	mutesBySessionID := map[uuid.UUID][]Mute{}
	for _, row := range rows {
		mutesBySessionID[row.SessionID] = append(mutesBySessionID[row.SessionID], row.Mute)
	}
	return mutesBySessionID, nil
}
