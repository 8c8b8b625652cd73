package exam

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
)

// saveAnswersSQL keeps the later of each stored and new answer, as Result.mergeAnswers does. One
// statement needs no transaction, and simultaneous saves still see each other's answers.
const saveAnswersSQL = `
UPDATE mock_results SET answers = answers || (
    SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(?)
    WHERE (value ->> 'answeredAt')::timestamptz
        >= coalesce((answers -> key ->> 'answeredAt')::timestamptz, '-infinity')
)
WHERE id = ? AND state = 'open'`

// SaveAnswers merges a batch of answers into an open result. A batch for an ended one is dropped,
// because the device's submission follows it and holds the same answers.
func (s *Service) SaveAnswers(ctx context.Context, userID, resultID uuid.UUID, answers []Answer) error {
	db := s.db.WithContext(ctx)
	terms, err := s.loadResultTerms(db, userID, resultID)
	if err != nil {
		return err
	}
	batch := Result{Sections: terms.sections, DeadlineAt: terms.deadlineAt, Answers: map[uuid.UUID]Answer{}}
	if err := batch.mergeAnswers(answers, s.now()); err != nil {
		return err
	}
	encoded, err := json.Marshal(batch.Answers)
	if err != nil {
		return err
	}
	return db.Exec(saveAnswersSQL, string(encoded), resultID).Error
}
