package bank

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// stateBatchSize bounds the parameters of one statement.
const stateBatchSize = 1000

// SetState retires or reinstates published questions of one subject. The caller holds LockSubject.
func SetState(tx *gorm.DB, subjectCode string, ids []uuid.UUID, state State, at time.Time) error {
	return updateForSync(tx, subjectCode, ids, at, map[string]any{"state": state})
}

// SetInPracticeBank puts questions of one subject in the practice bank or takes them out. ids are
// those on the other side now. The caller holds LockSubject.
func SetInPracticeBank(tx *gorm.DB, subjectCode string, ids []uuid.UUID, inPracticeBank bool, at time.Time) error {
	columns := map[string]any{"in_practice_bank": inPracticeBank}
	if !inPracticeBank {
		columns["left_practice_bank_at"] = gorm.Expr("CASE WHEN version > 0 THEN ?::timestamptz END", at)
	}
	return updateForSync(tx, subjectCode, ids, at, columns)
}

const assignSyncSequencesSQL = `
UPDATE questions SET sync_sequence = ? + numbered.ordinal
FROM (SELECT id, row_number() OVER (ORDER BY number) AS ordinal FROM questions WHERE id IN ? AND version > 0) AS numbered
WHERE questions.id = numbered.id`

// updateForSync sets columns without a new version, and makes devices sync the questions again.
func updateForSync(tx *gorm.DB, subjectCode string, ids []uuid.UUID, at time.Time, columns map[string]any) error {
	columns["revision"] = gorm.Expr("revision + 1")
	columns["updated_at"] = at
	for batch := range slices.Chunk(ids, stateBatchSize) {
		previousSequence, err := reserveSyncSequences(tx, subjectCode, len(batch))
		if err != nil {
			return err
		}
		if err := tx.Model(&Question{}).Where("id IN ?", batch).Updates(columns).Error; err != nil {
			return err
		}
		if err := tx.Exec(assignSyncSequencesSQL, previousSequence, batch).Error; err != nil {
			return err
		}
	}
	return nil
}
