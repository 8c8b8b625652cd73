package practice

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/database"
)

// One array for each column costs about half of GORM's Create, which binds each value on its own.
const insertAttemptsSQL = `
INSERT INTO attempts (user_id, id, question_id, question_version, context, is_redo, response,
                      self_marked_correct, self_marked_points, correct, at)
SELECT * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::integer[], ?::text[], ?::boolean[], ?::jsonb[],
                     ?::boolean[], ?::double precision[], ?::boolean[], ?::timestamptz[])`

const upsertAttemptsSQL = insertAttemptsSQL + `
ON CONFLICT (user_id, id) DO UPDATE SET
    question_version = excluded.question_version, context = excluded.context, is_redo = excluded.is_redo,
    response = excluded.response, self_marked_correct = excluded.self_marked_correct,
    self_marked_points = excluded.self_marked_points, correct = excluded.correct, at = excluded.at`

// writeAttemptRows runs insertAttemptsSQL or upsertAttemptsSQL. It does not update the notebook.
func writeAttemptRows(tx *gorm.DB, statement string, attempts []Attempt) error {
	if len(attempts) == 0 {
		return nil
	}
	return tx.Exec(statement,
		database.Column(attempts, func(a Attempt) uuid.UUID { return a.UserID }),
		database.Column(attempts, func(a Attempt) uuid.UUID { return a.ID }),
		database.Column(attempts, func(a Attempt) uuid.UUID { return a.QuestionID }),
		database.Column(attempts, func(a Attempt) int { return a.QuestionVersion }),
		database.Column(attempts, func(a Attempt) string { return string(a.Context) }),
		database.Column(attempts, func(a Attempt) bool { return a.IsRedo }),
		database.Column(attempts, encodeResponse),
		database.Column(attempts, func(a Attempt) *bool { return a.SelfMarkedCorrect }),
		database.Column(attempts, func(a Attempt) *float64 { return a.SelfMarkedPoints }),
		database.Column(attempts, func(a Attempt) bool { return a.Correct }),
		database.Column(attempts, func(a Attempt) time.Time { return a.At }),
	).Error
}

// encodeResponse returns a JSON array, for a nil Response too.
func encodeResponse(attempt Attempt) json.RawMessage {
	// Marshal cannot fail for strings.
	encoded, _ := json.Marshal(append([]string{}, attempt.Response...))
	return encoded
}
