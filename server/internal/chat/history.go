package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/database"
)

// NoLimit makes ListChanges return every change.
const NoLimit = -1

var conditionsByFilter = map[api.ChatFilter]string{
	api.ChatFilterAll:       "NOT deleted",
	api.ChatFilterQuestions: "NOT deleted AND is_question",
	api.ChatFilterAnswered:  "NOT deleted AND is_question AND answered_at IS NOT NULL",
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Select("chat_messages.*, (SELECT display_name FROM users WHERE users.id = user_id) AS display_name")
}

func getMessage(db *gorm.DB, messageID uuid.UUID) (Message, error) {
	var message Message
	err := selectMessages(db).Take(&message, "id = ?", messageID).Error
	return message, database.ReplaceNotFound(err, errMessageNotFound)
}

// listHistory returns the latest messages before a sequence number, oldest first.
func (s *Service) listHistory(ctx context.Context, sessionID uuid.UUID, filter api.ChatFilter, before *int64, limit int) (messages []Message, hasMore bool, err error) {
	query := selectMessages(s.db.WithContext(ctx)).Where("session_id = ?", sessionID).Where(conditionsByFilter[filter])
	if before != nil {
		query = query.Where("sequence < ?", *before)
	}
	if err := query.Order("sequence DESC").Limit(limit + 1).Find(&messages).Error; err != nil {
		return nil, false, err
	}
	messages, hasMore = cutPage(messages, limit)
	slices.Reverse(messages)
	return messages, hasMore, nil
}

// cutPage takes the result of a query for limit+1 rows.
func cutPage(messages []Message, limit int) (page []Message, hasMore bool) {
	return messages[:min(len(messages), limit)], len(messages) > limit
}

// ListChanges returns the messages that were sent or changed after a sequence number, in the
// order of their latest change. It does not check access.
func (s *Service) ListChanges(ctx context.Context, sessionID uuid.UUID, after int64, limit int) ([]Message, error) {
	var messages []Message
	err := selectMessages(s.db.WithContext(ctx)).Where("session_id = ? AND change_sequence > ?", sessionID, after).
		Order("change_sequence").Limit(limit).Find(&messages).Error
	return messages, err
}
