package exam

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
)

// PaperDetail is a paper with the latest versions of its questions and its problems.
type PaperDetail struct {
	Paper
	Problems  []Problem
	questions questionsByID
}

func loadPaperDetail(db *gorm.DB, paper Paper) (PaperDetail, error) {
	questions, err := loadLatestQuestions(db, paper.Sections)
	if err != nil {
		return PaperDetail{}, err
	}
	groupSizes, err := countPassageQuestions(db, questions)
	return PaperDetail{Paper: paper, Problems: findProblems(paper, questions, groupSizes), questions: questions}, err
}

// countPassageQuestions returns the number of published questions on each passage of questions.
func countPassageQuestions(db *gorm.DB, questions questionsByID) (map[uuid.UUID]int, error) {
	var passageIDs []uuid.UUID
	for _, question := range questions {
		if passageID := question.Content.ComputePassageID(question.SubjectCode); passageID != nil {
			passageIDs = append(passageIDs, *passageID)
		}
	}
	groupSizes := map[uuid.UUID]int{}
	if len(passageIDs) == 0 {
		return groupSizes, nil
	}
	var memberPassageIDs []uuid.UUID
	err := db.Model(&bank.Question{}).Where("passage_id IN ? AND state = ? AND course_id IS NULL", passageIDs, bank.StatePublished).
		Pluck("passage_id", &memberPassageIDs).Error
	for _, passageID := range memberPassageIDs {
		groupSizes[passageID]++
	}
	return groupSizes, err
}
