package exam

import (
	"context"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/database"
)

const (
	bucketCount = 10
	// minRankedCount is the number of ranked students from which a rank is shown.
	minRankedCount = 20
)

// Rank compares a result with the ranked results of its paper.
type Rank struct {
	StudentCount int
	LowerCount   int
}

// computeRank compares shares of the objective marks, which differ if the paper has been edited.
func computeRank(db *gorm.DB, result Result) (*Rank, error) {
	if !result.IsRanked || result.ObjectiveMarks == 0 {
		return nil, nil
	}
	var rank Rank
	err := db.Raw(`
		SELECT sum(result_count) AS student_count,
			coalesce(sum(result_count) FILTER (WHERE score::bigint * ? < objective_marks::bigint * ?), 0) AS lower_count
		FROM mock_result_counts WHERE paper_id = ? AND is_ranked`,
		result.ObjectiveMarks, result.Score, result.PaperID).Scan(&rank).Error
	if err != nil || rank.StudentCount < minRankedCount {
		return nil, err
	}
	return &rank, nil
}

// Distribution summarizes the objective scores of the students' first results on a paper.
type Distribution struct {
	StudentCount int
	MeanScore    Points
	MedianScore  Points
	HighestScore Points
	BucketCounts []int
}

type scoreCount struct {
	Score          Points
	ObjectiveMarks Points
	ResultCount    int
}

// GetDistribution counts the first results that have ended, in bands of the objective marks.
func (s *Service) GetDistribution(ctx context.Context, paperID uuid.UUID) (Distribution, error) {
	db := s.db.WithContext(ctx)
	if err := db.Select("id").Take(&Paper{}, "id = ?", paperID).Error; err != nil {
		return Distribution{}, database.ReplaceNotFound(err, errPaperNotFound)
	}
	var counts []scoreCount
	err := db.Raw(`
		SELECT score, objective_marks, sum(result_count) AS result_count
		FROM mock_result_counts WHERE paper_id = ? AND is_first_ended AND objective_marks > 0
		GROUP BY score, objective_marks HAVING sum(result_count) > 0 ORDER BY score`, paperID).Scan(&counts).Error
	return summarizeScores(counts), err
}

// summarizeScores takes counts in ascending order of score.
func summarizeScores(counts []scoreCount) Distribution {
	distribution := Distribution{BucketCounts: make([]int, bucketCount)}
	if len(counts) == 0 {
		return distribution
	}
	var scoreSum, studentCount int
	for _, count := range counts {
		studentCount += count.ResultCount
		scoreSum += count.ResultCount * int(count.Score)
		distribution.BucketCounts[min(count.Score*bucketCount/count.ObjectiveMarks, bucketCount-1)] += count.ResultCount
	}
	middleSum := findScoreAt(counts, (studentCount-1)/2) + findScoreAt(counts, studentCount/2)
	distribution.StudentCount = studentCount
	distribution.MeanScore = Points(math.Round(float64(scoreSum) / float64(studentCount)))
	distribution.MedianScore = Points(math.RoundToEven(float64(middleSum) / 2))
	distribution.HighestScore = counts[len(counts)-1].Score
	return distribution
}

// findScoreAt returns the score of the result at a zero-based index, which must exist.
func findScoreAt(counts []scoreCount, index int) Points {
	for index >= counts[0].ResultCount {
		index -= counts[0].ResultCount
		counts = counts[1:]
	}
	return counts[0].Score
}
