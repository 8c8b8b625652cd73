// Package chat stores the messages of classes and announces each change to every replica.
// Package gateway delivers them over Socket.IO.
package chat

import (
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/course"
)

const (
	maxTextLength  = 500
	maxReplyLength = 2000

	// closingDelay lets students finish the question that they were typing when the class ended.
	closingDelay = 15 * time.Minute
	// answerLeadTime is how long before ticking a question a teacher typically starts to answer it.
	answerLeadTime = time.Minute
)

// Message is one chat message. Sequence and ChangeSequence come from its session's counter.
type Message struct {
	ID             uuid.UUID
	SessionID      uuid.UUID
	UserID         uuid.UUID
	DisplayName    string `gorm:"->"`
	IsTeacher      bool
	Text           string
	IsQuestion     bool
	SentAt         time.Time
	AnsweredAt     *time.Time
	Reply          *string
	Deleted        bool
	Sequence       int64
	ChangeSequence int64
}

// TableName names the table for GORM.
func (Message) TableName() string {
	return "chat_messages"
}

// ToAPIMessage returns the form that both HTTP and Socket.IO send.
func ToAPIMessage(message Message) api.ChatMessage {
	converted := api.ChatMessage{
		ID:             message.ID,
		SessionID:      message.SessionID,
		UserID:         message.UserID,
		DisplayName:    message.DisplayName,
		IsTeacher:      message.IsTeacher,
		Text:           message.Text,
		IsQuestion:     message.IsQuestion,
		Answered:       message.AnsweredAt != nil,
		Reply:          message.Reply,
		SentAt:         message.SentAt.UTC(),
		Sequence:       message.Sequence,
		ChangeSequence: message.ChangeSequence,
	}
	if message.Deleted {
		converted.Deleted = new(true)
	}
	return converted
}

// parseText trims text and requires 1 to maxLength code points, at least one of them visible.
func parseText(text string, maxLength int) (string, error) {
	text = strings.TrimSpace(text)
	isVisible := func(character rune) bool { return !unicode.In(character, unicode.Cf, unicode.Cc, unicode.Z) }
	if !strings.ContainsFunc(text, isVisible) || utf8.RuneCountInString(text) > maxLength || strings.ContainsRune(text, 0) {
		return "", apperror.InvalidField("message_text_invalid", "text", fmt.Sprintf("must have 1 to %d characters and no NUL", maxLength))
	}
	return text, nil
}

func isClosed(session course.Session, now time.Time) bool {
	return session.State == course.StateCancelled || (session.EndedAt != nil && now.Sub(*session.EndedAt) > closingDelay)
}

// Timeline maps a time during a class to a position in its replay, or to nil if it has none.
type Timeline interface {
	FindReplaySeconds(at time.Time) *int
}

// getOffsetSeconds returns an answered question's moment in the replay: shortly before its tick,
// or when it was asked if the answer came after class.
func getOffsetSeconds(question Message, session course.Session, timeline Timeline) *int {
	if question.AnsweredAt == nil || session.StartedAt == nil {
		return nil
	}
	moment := question.SentAt
	isAnsweredInClass := session.EndedAt == nil || !question.AnsweredAt.After(*session.EndedAt)
	if answerStart := question.AnsweredAt.Add(-answerLeadTime); isAnsweredInClass && answerStart.After(moment) {
		moment = answerStart
	}
	if seconds := timeline.FindReplaySeconds(moment); seconds != nil {
		return seconds
	}
	// An uploaded replay has no timeline, and is taken to start with the class.
	seconds := max(0, int(moment.Sub(*session.StartedAt).Seconds()))
	if session.ReplaySeconds != nil && seconds >= *session.ReplaySeconds {
		return nil
	}
	return &seconds
}
