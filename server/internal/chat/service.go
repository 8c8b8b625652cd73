package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
)

// A student may send RateLimitCount messages in any RateLimitWindow, over all devices and replicas.
const (
	RateLimitCount  = 5
	RateLimitWindow = 10 * time.Second
)

var (
	errMessageNotFound = apperror.NotFound("message_not_found", "no message has this id")
	errIDTaken         = apperror.Conflict("message_id_taken", "another user's or session's message has this id")
	errClosed          = apperror.Conflict("chat_closed", "the session is cancelled or has ended")
	errMuted           = apperror.Forbidden("chat_muted", "the user is muted in this session")
	errRateLimited     = apperror.TooManyRequests("chat_rate_limited",
		fmt.Sprintf("the limit is %d messages in %s", RateLimitCount, RateLimitWindow))
	// errUnchanged rolls back a repeated write, so that it uses no sequence number.
	errUnchanged = errors.New("the write has already been applied")
)

// Service holds the use cases of chat.
type Service struct {
	db    *gorm.DB
	now   func() time.Time
	relay *Relay
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, relay *Relay) *Service {
	return &Service{db: db, now: now, relay: relay}
}

// Draft is a message as its sender submits it.
type Draft struct {
	// ID is optional. A draft that repeats the id of a stored message returns that message.
	ID         *uuid.UUID `json:"id"`
	Text       string     `json:"text"`
	IsQuestion bool       `json:"isQuestion"`
}

// SendMessage stores a message.
func (s *Service) SendMessage(ctx context.Context, user auth.User, sessionID uuid.UUID, draft Draft) (Message, error) {
	text, err := parseText(draft.Text, maxTextLength)
	if err != nil {
		return Message{}, err
	}
	session, access, err := course.GetAccessibleSession(s.db.WithContext(ctx), user, sessionID)
	if err != nil {
		return Message{}, err
	}
	message := Message{
		ID: uuid.New(), SessionID: sessionID, UserID: user.ID, DisplayName: user.DisplayName,
		IsTeacher: access.IsTeaching, Text: text, IsQuestion: draft.IsQuestion, SentAt: s.now().Truncate(time.Millisecond),
	}
	if draft.ID != nil {
		message.ID = *draft.ID
	}
	err = s.writeInSequence(ctx, sessionID, func(tx *gorm.DB, sequence int64) error {
		if err := requireSendPermission(tx, message, session); err != nil {
			return err
		}
		message.Sequence, message.ChangeSequence = sequence, sequence
		return insertMessage(tx, message)
	})
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return s.getRepeatedMessage(ctx, message, err)
	}
	return message, err
}

func insertMessage(tx *gorm.DB, message Message) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&message)
	if result.Error == nil && result.RowsAffected == 0 {
		return errIDTaken
	}
	return result.Error
}

// getRepeatedMessage returns the stored message that refused repeats, or else refusal. Looking only
// after a refusal keeps a query out of the time that a write holds the session's counter.
func (s *Service) getRepeatedMessage(ctx context.Context, refused Message, refusal error) (Message, error) {
	stored, err := getMessage(s.db.WithContext(ctx), refused.ID)
	if err != nil && !errors.Is(err, errMessageNotFound) {
		return Message{}, err
	}
	if stored.UserID != refused.UserID || stored.SessionID != refused.SessionID {
		return Message{}, refusal
	}
	return stored, nil
}

func requireSendPermission(tx *gorm.DB, message Message, session course.Session) error {
	if isClosed(session, message.SentAt) {
		return errClosed
	}
	if message.IsTeacher {
		return nil
	}
	var sender struct {
		IsMuted     bool
		RecentCount int
	}
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM chat_mutes WHERE session_id = ? AND user_id = ?) AS is_muted, count(*) AS recent_count
		FROM chat_messages WHERE user_id = ? AND sent_at > ?`,
		session.ID, message.UserID, message.UserID, message.SentAt.Add(-RateLimitWindow)).Scan(&sender).Error
	switch {
	case err != nil:
		return err
	case sender.IsMuted:
		return errMuted
	case sender.RecentCount >= RateLimitCount:
		return errRateLimited
	}
	return nil
}

// writeInSequence runs write in a transaction with the session's next sequence number, and
// announces the change after the commit.
func (s *Service) writeInSequence(ctx context.Context, sessionID uuid.UUID, write func(tx *gorm.DB, sequence int64) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var sequence int64
		err := tx.Raw(`
			INSERT INTO chat_counters VALUES (?, 1)
			ON CONFLICT (session_id) DO UPDATE SET sequence = chat_counters.sequence + 1
			RETURNING sequence`, sessionID).Scan(&sequence).Error
		if err != nil {
			return err
		}
		return write(tx, sequence)
	})
	if errors.Is(err, errUnchanged) {
		return nil
	}
	if err == nil {
		s.relay.Publish(ctx, Notice{Kind: NoticeSession, SessionID: sessionID})
	}
	return err
}
