package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
)

var errUserNotFound = apperror.NotFound("user_not_found", "no user has this id")

// MarkAnswered ticks a message of a session that user teaches.
func (s *Service) MarkAnswered(ctx context.Context, user auth.User, messageID uuid.UUID) (Message, error) {
	return s.changeMessage(ctx, user, messageID, func(message *Message) error {
		if message.Deleted {
			return errMessageNotFound
		}
		if message.AnsweredAt != nil {
			return errUnchanged
		}
		message.AnsweredAt = new(s.now())
		return nil
	})
}

// SaveReply sets the written answer of a message, and ticks it.
func (s *Service) SaveReply(ctx context.Context, user auth.User, messageID uuid.UUID, text string) (Message, error) {
	reply, err := parseText(text, maxReplyLength)
	if err != nil {
		return Message{}, err
	}
	return s.changeMessage(ctx, user, messageID, func(message *Message) error {
		if message.Deleted {
			return errMessageNotFound
		}
		if message.AnsweredAt == nil {
			message.AnsweredAt = new(s.now())
		}
		message.Reply = &reply
		return nil
	})
}

// DeleteMessage erases the text of a message of a session that user teaches.
func (s *Service) DeleteMessage(ctx context.Context, user auth.User, messageID uuid.UUID) (Message, error) {
	return s.changeMessage(ctx, user, messageID, func(message *Message) error {
		if message.Deleted {
			return errUnchanged
		}
		message.Deleted, message.Text, message.Reply = true, "", nil
		return nil
	})
}

func (s *Service) changeMessage(ctx context.Context, user auth.User, messageID uuid.UUID, change func(*Message) error) (Message, error) {
	db := s.db.WithContext(ctx)
	message, err := getMessage(db, messageID)
	if err != nil {
		return Message{}, err
	}
	if _, err := course.GetTaughtSession(db, user, message.SessionID); err != nil {
		return Message{}, err
	}
	err = s.writeInSequence(ctx, message.SessionID, func(tx *gorm.DB, sequence int64) (err error) {
		// Another teacher may have changed the message before this transaction got the counter.
		if message, err = getMessage(tx, messageID); err != nil {
			return err
		}
		if err := change(&message); err != nil {
			return err
		}
		message.ChangeSequence = sequence
		return tx.Select("text", "answered_at", "reply", "deleted", "change_sequence").Updates(&message).Error
	})
	return message, err
}

// Mute says whether a student may write in one session.
type Mute struct {
	UserID      uuid.UUID `json:"userId"`
	DisplayName string    `json:"displayName"`
	IsMuted     bool      `json:"isMuted"`
}

// SetMute mutes or unmutes a student in a session that user teaches.
func (s *Service) SetMute(ctx context.Context, user auth.User, sessionID, studentID uuid.UUID, isMuted bool) (Mute, error) {
	db := s.db.WithContext(ctx)
	if _, err := course.GetTaughtSession(db, user, sessionID); err != nil {
		return Mute{}, err
	}
	var student account.User
	err := db.Take(&student, "id = ?", studentID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Mute{}, errUserNotFound
	}
	if err != nil {
		return Mute{}, err
	}
	statement := "DELETE FROM chat_mutes WHERE session_id = ? AND user_id = ?"
	if isMuted {
		statement = "INSERT INTO chat_mutes VALUES (?, ?) ON CONFLICT DO NOTHING"
	}
	if err := db.Exec(statement, sessionID, studentID).Error; err != nil {
		return Mute{}, err
	}
	mute := Mute{UserID: studentID, DisplayName: student.DisplayName, IsMuted: isMuted}
	s.relay.Publish(ctx, Notice{Kind: NoticeMute, SessionID: sessionID, Mute: mute})
	return mute, nil
}

// ListMutes returns a session's mutes as one member may know them: all of them for a host, and
// at most the member's own for a student.
func (s *Service) ListMutes(ctx context.Context, sessionID, userID uuid.UUID, isHost bool) ([]Mute, error) {
	query := s.db.WithContext(ctx).Table("chat_mutes").Joins("JOIN users ON users.id = user_id").
		Select("user_id, display_name, true AS is_muted").Where("session_id = ?", sessionID)
	if !isHost {
		query = query.Where("user_id = ?", userID)
	}
	mutes := []Mute{}
	err := query.Order("display_name").Find(&mutes).Error
	return mutes, err
}
