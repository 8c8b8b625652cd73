package quality

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The background job that computes statistics.
const (
	RefreshJob      = "question-statistics"
	RefreshInterval = time.Minute
)

// refreshBatchSize bounds the questions that one transaction recomputes.
const refreshBatchSize = 200

// RefreshStatistics recomputes the questions that were stale when it started. Triggers mark a
// question stale when its attempts or versions change.
func (s *Service) RefreshStatistics(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var lastMarkID int64
	if err := db.Raw("SELECT coalesce(max(id), 0) FROM stale_statistics").Scan(&lastMarkID).Error; err != nil {
		return err
	}
	for {
		var questionIDs []uuid.UUID
		err := db.Transaction(func(tx *gorm.DB) error {
			// The lock serializes replicas, so an older result cannot overwrite a newer one.
			if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", RefreshJob).Error; err != nil {
				return err
			}
			if err := tx.Raw(claimStaleSQL, lastMarkID, refreshBatchSize).Scan(&questionIDs).Error; err != nil {
				return err
			}
			if len(questionIDs) == 0 {
				return nil
			}
			return tx.Exec(computeStatisticsSQL, map[string]any{"questionIDs": questionIDs}).Error
		})
		if err != nil || len(questionIDs) == 0 {
			return err
		}
	}
}

const claimStaleSQL = `
WITH claimed AS (
	DELETE FROM stale_statistics
	WHERE question_id IN (SELECT question_id FROM stale_statistics WHERE id <= ? ORDER BY id LIMIT ?)
	RETURNING question_id
)
SELECT DISTINCT question_id FROM claimed`

// computeStatisticsSQL counts each student's first attempt, if it was made at a version with the
// latest version's stem and options and is graded against its answer.
const computeStatisticsSQL = `
WITH comparable_versions AS MATERIALIZED (
	SELECT seen.question_id, seen.version, questions.type IN ('single', 'multi') AS is_choice
	FROM questions
	JOIN question_versions latest ON latest.question_id = questions.id AND latest.version = questions.version
	JOIN question_versions seen ON seen.question_id = questions.id
	WHERE questions.id IN @questionIDs
		AND seen.content->'stem' = latest.content->'stem'
		AND seen.content->'options' = latest.content->'options'
		AND coalesce(seen.corrected_key, seen.content)->'answer' = latest.content->'answer'
), first_attempts AS (
	SELECT DISTINCT ON (question_id, user_id) question_id, question_version AS version, correct, response
	FROM attempts JOIN users ON users.id = user_id AND role = 'student'
	WHERE question_id IN @questionIDs
	ORDER BY question_id, user_id, at, attempts.id
), counted AS (
	SELECT question_id, correct, CASE WHEN is_choice AND NOT correct THEN (
		SELECT string_agg(DISTINCT letter, '' ORDER BY letter)
		FROM jsonb_array_elements_text(response) AS letter WHERE letter ~ '^[A-H]$'
	) END AS wrong_choice
	FROM first_attempts JOIN comparable_versions USING (question_id, version)
), totals AS (
	SELECT question_id, count(*) AS student_count, count(*) FILTER (WHERE correct) AS correct_count
	FROM counted GROUP BY question_id
), common_wrong AS (
	SELECT DISTINCT ON (question_id) question_id, wrong_choice, count(*) AS wrong_count
	FROM counted WHERE wrong_choice IS NOT NULL
	GROUP BY question_id, wrong_choice
	ORDER BY question_id, count(*) DESC, wrong_choice
)
INSERT INTO question_statistics (question_id, version, student_count, correct_count, common_wrong_choice, common_wrong_count)
SELECT id, version, coalesce(student_count, 0), coalesce(correct_count, 0), coalesce(wrong_choice, ''), coalesce(wrong_count, 0)
FROM questions
LEFT JOIN totals ON totals.question_id = id
LEFT JOIN common_wrong ON common_wrong.question_id = id
WHERE id IN @questionIDs
ON CONFLICT (question_id) DO UPDATE SET
	version = excluded.version,
	student_count = excluded.student_count,
	correct_count = excluded.correct_count,
	common_wrong_choice = excluded.common_wrong_choice,
	common_wrong_count = excluded.common_wrong_count`
