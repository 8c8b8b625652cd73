package exam

import (
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/bank"
)

const regradeBatchSize = 500

// RegradeResults is a practice.RegradeListener. Open results need no change, because they are
// graded against the corrected key when they end.
func RegradeResults(tx *gorm.DB, correction bank.KeyCorrection) error {
	var batch []Result
	return tx.Clauses(forUpdate).
		Where(`state <> 'open' AND user_id IN (SELECT user_id FROM attempts WHERE question_id = ? AND context = 'mock')`, correction.QuestionID).
		Where("answers -> ? IS NOT NULL", correction.QuestionID.String()).
		FindInBatches(&batch, regradeBatchSize, func(*gorm.DB, int) error {
			for index := range batch {
				batch[index].regrade(correction)
			}
			upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(scoredColumns)}
			return tx.Clauses(upsert).Create(&batch).Error
		}).Error
}

func (r *Result) regrade(correction bank.KeyCorrection) {
	for _, item := range listItems(r.Sections) {
		if item.QuestionID == correction.QuestionID && slices.Contains(correction.Versions, item.Version) {
			response := bank.Response{Values: r.Answers[item.QuestionID].Response}
			r.setCorrect(item.QuestionID, bank.GradeResponse(correction.Key, response))
		}
	}
	r.updateScores()
}
