package practice

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// lockUsers serializes the changes to each user's notebook. A transaction that also locks question
// versions locks them first.
func lockUsers(tx *gorm.DB, userIDs ...uuid.UUID) error {
	return tx.Exec("SELECT FROM users WHERE id IN ? ORDER BY id FOR NO KEY UPDATE", userIDs).Error
}

// insertAttempts stores one user's attempts whose ids are new, and updates the notebook. A correct
// attempt changes it only if it is a redo, so the other questions are not replayed.
func insertAttempts(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) error {
	if err := writeAttemptRows(tx, insertAttemptsSQL, attempts); err != nil {
		return err
	}
	notebookAttempts := slices.DeleteFunc(slices.Clone(attempts), func(attempt Attempt) bool { return attempt.Correct && !attempt.IsRedo })
	return replayQuestions(tx, userID, notebookAttempts)
}

// replayQuestions rebuilds the user's notebook items for the questions of attempts.
func replayQuestions(tx *gorm.DB, userID uuid.UUID, attempts []Attempt) error {
	if len(attempts) == 0 {
		return nil
	}
	questionIDs := sliceutil.Map(attempts, func(attempt Attempt) uuid.UUID { return attempt.QuestionID })
	return rebuildWrongItems(tx, []uuid.UUID{userID}, questionIDs)
}

// itemID identifies a notebook item.
type itemID struct{ userID, questionID uuid.UUID }

// rebuildWrongItems replays the events of each of the users for each of the questions. The caller
// holds lockUsers.
func rebuildWrongItems(tx *gorm.DB, userIDs, questionIDs []uuid.UUID) error {
	eventsByItem, err := loadEvents(tx, userIDs, questionIDs)
	if err != nil {
		return err
	}
	var items []WrongItem
	var absentIDs []itemID
	for id, events := range eventsByItem {
		if item := ReplayEvents(events); item != nil {
			items = append(items, *item)
		} else {
			absentIDs = append(absentIDs, id)
		}
	}
	if err := deleteWrongItems(tx, absentIDs); err != nil || len(items) == 0 {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&items).Error
}

// loadEvents has a key for each pair of user and question, including those without events.
func loadEvents(tx *gorm.DB, userIDs, questionIDs []uuid.UUID) (map[itemID][]NotebookEvent, error) {
	var events []NotebookEvent
	err := tx.Raw("SELECT * FROM list_notebook_events(?, ?)", database.Array(userIDs), database.Array(questionIDs)).Find(&events).Error
	eventsByItem := map[itemID][]NotebookEvent{}
	for _, userID := range userIDs {
		for _, questionID := range questionIDs {
			eventsByItem[itemID{userID, questionID}] = nil
		}
	}
	for _, event := range events {
		id := itemID{event.UserID, event.QuestionID}
		eventsByItem[id] = append(eventsByItem[id], event)
	}
	return eventsByItem, err
}

func deleteWrongItems(tx *gorm.DB, ids []itemID) error {
	if len(ids) == 0 {
		return nil
	}
	return tx.Exec("DELETE FROM wrong_items WHERE (user_id, question_id) IN (SELECT * FROM unnest(?::uuid[], ?::uuid[]))",
		database.Column(ids, func(id itemID) uuid.UUID { return id.userID }),
		database.Column(ids, func(id itemID) uuid.UUID { return id.questionID }),
	).Error
}
