package exam

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/database"
)

// Blueprint is the structure of a real paper. Its sections are stored as the API sends them.
type Blueprint struct {
	SubjectCode string
	Variant     string
	DurationMin int
	Sections    []api.MockBlueprintSection `gorm:"serializer:json"`
}

// ListBlueprints returns every blueprint.
func (s *Service) ListBlueprints(ctx context.Context) ([]Blueprint, error) {
	var blueprints []Blueprint
	err := s.db.WithContext(ctx).Table("mock_blueprints").Order("position").Find(&blueprints).Error
	return blueprints, err
}

// PaperRow is a paper in the staff list.
type PaperRow struct {
	Paper
	ResultCount int
	HasProblems bool `gorm:"-"`
}

// ListPapers returns one page of papers, newest first, and their total. A nil filter matches all.
func (s *Service) ListPapers(ctx context.Context, subjectCode *string, published *bool, page database.Page) ([]PaperRow, int64, error) {
	query := s.db.WithContext(ctx).Table("mock_papers").
		Where("subject_code = coalesce(?, subject_code) AND published = coalesce(?, published)", subjectCode, published).
		Session(&gorm.Session{})
	var totalCount int64
	if err := query.Count(&totalCount).Error; err != nil {
		return nil, 0, err
	}
	var rows []PaperRow
	err := page.Apply(query).
		Select("*, (SELECT coalesce(sum(result_count), 0) FROM mock_result_counts WHERE paper_id = mock_papers.id) AS result_count").
		Order("created_at DESC, id").Find(&rows).Error
	if err != nil {
		return nil, 0, err
	}
	return rows, totalCount, markProblems(s.db.WithContext(ctx), rows)
}

// markProblems sets HasProblems on each of rows, in two queries.
func markProblems(db *gorm.DB, rows []PaperRow) error {
	var sections []Section
	for _, row := range rows {
		sections = append(sections, row.Sections...)
	}
	// A page of papers has about a thousand questions, whose text no problem depends on.
	var withoutText []bank.PublishedQuestion
	err := queryLatestQuestions(db, sections).
		Select("question_id, subject_code, state, derived_answers, content - '{stem,options,explanation}'::text[] AS content").
		Find(&withoutText).Error
	if err != nil {
		return err
	}
	questions := indexQuestions(withoutText)
	groupSizes, err := countPassageQuestions(db, questions)
	for index, row := range rows {
		rows[index].HasProblems = len(findProblems(row.Paper, questions, groupSizes)) > 0
	}
	return err
}

// ListPublishedQuestionIDs returns the id of each question in a published paper of subjectCode.
func (s *Service) ListPublishedQuestionIDs(ctx context.Context, subjectCode string) ([]uuid.UUID, error) {
	ids := []uuid.UUID{}
	err := s.db.WithContext(ctx).Raw(`SELECT DISTINCT question->>'id'
		FROM mock_papers, jsonb_path_query(sections, '$[*].questions[*]') question
		WHERE published AND subject_code = ?`, subjectCode).Scan(&ids).Error
	return ids, err
}
