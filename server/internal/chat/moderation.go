package chat

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/auth"
	"ashore/internal/course"
)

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
