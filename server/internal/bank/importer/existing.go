package importer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/database"
)

// existingQuestion is what matching needs of a stored question, without its body.
type existingQuestion struct {
	ID          uuid.UUID
	State       bank.State
	MatchKey    uuid.UUID
	ContentHash uuid.UUID
	// IsInScope is false for a question of another subject or course.
	IsInScope bool
}

// importScope is the set of questions that an import may change.
type importScope struct {
	SubjectCode string
	CourseID    *uuid.UUID
}

const isInScopeSQL = `(subject_code = @SubjectCode AND course_id IS NOT DISTINCT FROM @CourseID)`

// currentContentSQL is a question's latest version, or its draft before the first one.
const currentContentSQL = `coalesce(question_versions.content, questions.draft)`

// queryCurrentContent starts a query of questions that may select currentContentSQL.
func queryCurrentContent(db *gorm.DB) *gorm.DB {
	return db.Table("questions").Joins(`LEFT JOIN question_versions
		ON question_versions.question_id = questions.id AND question_versions.version = questions.version`)
}

// findExistingQuestions returns the questions with one of ids, and those in scope with one of
// matchKeys. Live questions come before retired ones, and then older before newer.
func findExistingQuestions(db *gorm.DB, scope importScope, ids, matchKeys []uuid.UUID) ([]*existingQuestion, error) {
	var questions []*existingQuestion
	err := db.Raw(`
		SELECT id, state, match_key, content_hash, `+isInScopeSQL+` AS is_in_scope FROM questions
		WHERE id IN (SELECT id FROM unnest(CAST(@IDs AS uuid[])) AS id)
		   OR `+isInScopeSQL+` AND match_key IN (SELECT key FROM unnest(CAST(@MatchKeys AS uuid[])) AS key)
		ORDER BY state = 'retired', number`,
		scope.withArguments(map[string]any{"IDs": database.Array(ids), "MatchKeys": database.Array(matchKeys)}),
	).Scan(&questions).Error
	if err != nil {
		return nil, fmt.Errorf("find existing questions: %w", err)
	}
	return questions, nil
}

// loadContents returns the current content of the questions with ids.
func loadContents(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]bank.Content, error) {
	contents := make(map[uuid.UUID]bank.Content, len(ids))
	if len(ids) == 0 {
		return contents, nil
	}
	var rows []struct {
		ID      uuid.UUID
		Content bank.Content `gorm:"serializer:json"`
	}
	err := queryCurrentContent(db).Select("id, "+currentContentSQL+" AS content").
		Where("id = ANY(?)", database.Array(ids)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load the content of %d questions: %w", len(ids), err)
	}
	for _, row := range rows {
		contents[row.ID] = row.Content
	}
	return contents, nil
}

// groupMember is a stored question of a passage.
type groupMember struct {
	ID           uuid.UUID
	PassageID    uuid.UUID
	PassageIndex int
}

func findGroupMembers(db *gorm.DB, scope importScope, passageIDs []uuid.UUID) ([]groupMember, error) {
	var members []groupMember
	err := queryCurrentContent(db).
		Select("id, passage_id, CAST("+currentContentSQL+" ->> 'passageIndex' AS integer) AS passage_index").
		Where("passage_id = ANY(@PassageIDs) AND "+isInScopeSQL,
			scope.withArguments(map[string]any{"PassageIDs": database.Array(passageIDs)})).
		Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("find the questions of %d passages: %w", len(passageIDs), err)
	}
	return members, nil
}

func (s importScope) withArguments(arguments map[string]any) map[string]any {
	arguments["SubjectCode"], arguments["CourseID"] = s.SubjectCode, s.CourseID
	return arguments
}
