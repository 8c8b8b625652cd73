package bank

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/sliceutil"
)

// IsBlankResponse reports whether values hold nothing but white space.
func IsBlankResponse(values []string) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return strings.TrimSpace(value) != "" })
}

// LoadGradingKeys takes the locks of LoadVersionsForGrading but reads no question text.
func LoadGradingKeys(tx *gorm.DB, ids []VersionID) (map[VersionID]AnswerKey, error) {
	var versions []QuestionVersion
	err := tx.Select(`question_id, version, derived_answers, corrected_key,
			content - '{chapterId,passage,stem,options,explanation}'::text[] AS content`).
		Scopes(lockVersions(ids)).Find(&versions).Error
	keys := make(map[VersionID]AnswerKey, len(versions))
	for _, version := range versions {
		keys[VersionID{QuestionID: version.QuestionID, Version: version.Version}] = version.GetGradingKey()
	}
	return keys, err
}

// lockVersions is a scope that selects at least ids and holds off CorrectKeys on them.
func lockVersions(ids []VersionID) func(*gorm.DB) *gorm.DB {
	questionIDs := sliceutil.Map(ids, func(id VersionID) uuid.UUID { return id.QuestionID })
	versionNumbers := sliceutil.Map(ids, func(id VersionID) int { return id.Version })
	slices.Sort(versionNumbers)
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("question_id IN ? AND question_versions.version IN ?", questionIDs, slices.Compact(versionNumbers)).
			Clauses(clause.Locking{Strength: "KEY SHARE", Table: clause.Table{Name: "question_versions"}}).
			Order("question_id, question_versions.version")
	}
}
