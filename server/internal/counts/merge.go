// Package counts keeps the count tables small. Triggers append a signed row to them for each
// change, and a reader sums the rows of a key, so a count is exact before and after a merge.
package counts

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"ashore/internal/sliceutil"
)

// The background job that calls MergeRows.
const (
	MergeJob      = "merge-counts"
	MergeInterval = 10 * time.Second
)

type table struct {
	name       string
	keyColumns []string
	sumColumns []string
}

var tables = []table{
	{"user_counts", []string{"role", "is_suspended", "created_on"}, []string{"user_count"}},
	{"owner_counts", []string{"course_id"}, []string{"owner_count"}},
	{"activity_counts", []string{"day", "days_since_previous"}, []string{"student_count", "attempt_count"}},
	{"mock_result_counts", []string{"paper_id", "is_first_ended", "is_ranked", "objective_marks", "score"}, []string{"result_count"}},
	{"homework_submission_counts", []string{"homework_id", "state", "needs_marking"}, []string{"submission_count", "score_sum"}},
	{"homework_answer_counts", []string{"homework_id", "question_id", "correct"}, []string{"answer_count"}},
}

// MergeRows replaces the rows of each key with their sum, or with nothing when that is zero.
func MergeRows(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Two replicas that delete the same rows in different orders would deadlock.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", MergeJob).Error; err != nil {
			return err
		}
		for _, current := range tables {
			if err := tx.Exec(current.buildMergeSQL()).Error; err != nil {
				return fmt.Errorf("merge %s: %w", current.name, err)
			}
		}
		return nil
	})
}

func (t table) buildMergeSQL() string {
	sums := sliceutil.Map(t.sumColumns, func(column string) string { return "sum(" + column + ")" })
	return strings.NewReplacer(
		"{table}", t.name,
		"{keys}", strings.Join(t.keyColumns, ", "),
		"{sumColumns}", strings.Join(t.sumColumns, ", "),
		"{sums}", strings.Join(sums, ", "),
	).Replace(`
		WITH removed AS (
			DELETE FROM {table} WHERE ({keys}) IN (SELECT {keys} FROM {table} GROUP BY {keys} HAVING count(*) > 1)
			RETURNING *
		)
		INSERT INTO {table} ({keys}, {sumColumns})
		SELECT {keys}, {sums} FROM removed GROUP BY {keys} HAVING 0 <> ANY (ARRAY[{sums}])`)
}
