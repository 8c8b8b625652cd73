package bank

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// GradingVersion is what grading an attempt needs of a question version.
type GradingVersion struct {
	Key                AnswerKey
	PublishedAt        time.Time
	InPracticeBank     bool
	LeftPracticeBankAt *time.Time
}

// LockVersionsForGrading returns those of the given versions that exist, without reading their text.
// It holds off CorrectKeys until tx ends, so a regrade cannot miss an attempt that is being stored.
func LockVersionsForGrading(tx *gorm.DB, ids []VersionID) (map[VersionID]GradingVersion, error) {
	var rows []PublishedQuestion
	err := queryVersionsByID(tx, ids).
		Select(`question_id, question_versions.version, derived_answers, corrected_key, published_at, in_practice_bank,
			left_practice_bank_at, content - '{chapterId,passage,stem,options,explanation,sourcePaper}'::text[] AS content`).
		Clauses(clause.Locking{Strength: "KEY SHARE", Table: clause.Table{Name: "question_versions"}}).
		Order("question_id, question_versions.version").Find(&rows).Error
	versions := make(map[VersionID]GradingVersion, len(rows))
	for _, row := range rows {
		versions[VersionID{QuestionID: row.QuestionID, Version: row.Version}] = GradingVersion{
			Key:                row.GetGradingKey(),
			PublishedAt:        row.PublishedAt,
			InPracticeBank:     row.InPracticeBank,
			LeftPracticeBankAt: row.LeftPracticeBankAt,
		}
	}
	return versions, err
}
