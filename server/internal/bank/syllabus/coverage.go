package syllabus

import (
	"context"

	"github.com/google/uuid"
)

// minQuestionCount is the size of one practice.
const minQuestionCount = 20

// Coverage counts the questions of a chapter and its children.
type Coverage struct {
	ChapterID   uuid.UUID
	SubjectCode string
	IsUnsorted  bool
	// PublishedCount includes only the practice bank.
	PublishedCount          int
	DraftCount              int
	MissingExplanationCount int
}

// IsShortOfQuestions reports whether a syllabus chapter cannot fill one practice.
func (c Coverage) IsShortOfQuestions() bool {
	return !c.IsUnsorted && c.PublishedCount < minQuestionCount
}

const selectCoverageSQL = `
WITH counts AS (
    SELECT chapter_id,
           count(*) FILTER (WHERE state = 'published' AND in_practice_bank) AS published_count,
           count(*) FILTER (WHERE state = 'draft') AS draft_count,
           count(*) FILTER (WHERE state = 'published' AND NOT has_explanation) AS missing_explanation_count
    FROM questions WHERE course_id IS NULL GROUP BY chapter_id
)
SELECT chapters.id AS chapter_id, chapters.subject_code, chapters.is_unsorted,
       coalesce(sum(published_count), 0)::integer AS published_count,
       coalesce(sum(draft_count), 0)::integer AS draft_count,
       coalesce(sum(missing_explanation_count), 0)::integer AS missing_explanation_count
FROM chapters
JOIN subjects ON subjects.code = chapters.subject_code
JOIN chapters AS included ON chapters.id IN (included.id, included.parent_id)
LEFT JOIN counts ON counts.chapter_id = included.id
WHERE subjects.code = coalesce(?, subjects.code)
GROUP BY chapters.id, subjects.code
ORDER BY subjects.position, subjects.code, chapters.is_unsorted, chapters.position`

// ListCoverage returns every chapter of one subject, or of all when subjectCode is nil.
func (s *Service) ListCoverage(ctx context.Context, subjectCode *string) ([]Coverage, error) {
	var coverage []Coverage
	err := s.db.WithContext(ctx).Raw(selectCoverageSQL, subjectCode).Scan(&coverage).Error
	return coverage, err
}
