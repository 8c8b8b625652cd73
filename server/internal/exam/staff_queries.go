package exam

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/database"
)

const bucketCount = 10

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
		Select("*, (SELECT count(*) FROM mock_results WHERE paper_id = mock_papers.id) AS result_count").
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
	questions, err := loadLatestQuestions(db, sections)
	if err != nil {
		return err
	}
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

// Distribution summarises the objective scores of the students' first results on a paper.
type Distribution struct {
	StudentCount int
	MeanScore    Points
	MedianScore  Points
	HighestScore Points
	BucketCounts []int `gorm:"-"`
}

// GetDistribution counts the first results that have ended, in bands of the objective marks.
func (s *Service) GetDistribution(ctx context.Context, paperID uuid.UUID) (Distribution, error) {
	db := s.db.WithContext(ctx)
	if err := db.Select("id").Take(&Paper{}, "id = ?", paperID).Error; err != nil {
		return Distribution{}, database.ReplaceNotFound(err, errPaperNotFound)
	}
	results := db.Table("mock_results").
		Where("paper_id = ? AND is_first AND state <> 'open' AND objective_marks > 0", paperID).
		Session(&gorm.Session{})

	var distribution Distribution
	err := results.Select(`count(*) AS student_count, coalesce(avg(score), 0)::int AS mean_score,
		coalesce(percentile_cont(0.5) WITHIN GROUP (ORDER BY score), 0)::int AS median_score,
		coalesce(max(score), 0) AS highest_score`).Scan(&distribution).Error
	if err != nil {
		return Distribution{}, err
	}
	var buckets []struct{ BucketIndex, StudentCount int }
	err = results.Select("least(score * ? / objective_marks, ?) AS bucket_index, count(*) AS student_count", bucketCount, bucketCount-1).
		Group("bucket_index").Scan(&buckets).Error
	distribution.BucketCounts = make([]int, bucketCount)
	for _, bucket := range buckets {
		distribution.BucketCounts[bucket.BucketIndex] = bucket.StudentCount
	}
	return distribution, err
}
