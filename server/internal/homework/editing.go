package homework

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/course"
)

const maxQuestionCount = 100

var (
	errSessionCancelled = apperror.InvalidField("homework_session_cancelled", "sessionId", "the session is cancelled")
	errHasSubmissions   = apperror.Conflict("homework_has_submissions", "homework that a student has submitted cannot be deleted")
)

func parseTitle(title string) (string, error) {
	if title = strings.TrimSpace(title); title == "" {
		return "", apperror.InvalidField("invalid_request", "title", "must not be blank")
	}
	return title, nil
}

// CreateHomework sets homework on a session, pins its questions' latest versions and returns its id.
func (s *Service) CreateHomework(ctx context.Context, input api.HomeworkInput) (uuid.UUID, error) {
	title, err := parseTitle(input.Title)
	if err != nil {
		return uuid.Nil, err
	}
	homework := Homework{ID: uuid.New(), SessionID: input.SessionID, Title: title, DueAt: input.DueAt}
	return homework.ID, audit.RunChange(ctx, s.db, "homework.create", s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		session, err := course.GetTaughtSession(tx, getUser(tx), input.SessionID)
		if err != nil {
			return err
		}
		if session.State == course.StateCancelled {
			return errSessionCancelled
		}
		candidates, err := loadCandidates(tx, session.CourseID, input.QuestionIds)
		if err != nil {
			return err
		}
		pinned, err := pinQuestions(homework.ID, input.QuestionIds, candidates)
		if err != nil {
			return err
		}
		entry.TargetID, entry.Details = homework.ID.String(), audit.Details{"title": title, "questionCount": len(pinned)}
		if err := tx.Create(&homework).Error; err != nil {
			return err
		}
		return tx.Create(&pinned).Error
	})
}

// loadCandidates returns those of ids, and of their passage groups, that the course may use.
func loadCandidates(db *gorm.DB, courseID uuid.UUID, ids []uuid.UUID) ([]bank.PublishedQuestion, error) {
	var questions []bank.PublishedQuestion
	err := bank.QueryLatestVersions(db).
		Where(`questions.id IN (
			SELECT id FROM questions WHERE id IN ?
			UNION SELECT sibling.id FROM questions chosen JOIN questions sibling USING (passage_id)
			WHERE chosen.id IN ? AND sibling.course_id IS NOT DISTINCT FROM chosen.course_id)`, ids, ids).
		Where("state = ? AND (course_id IS NULL OR course_id = ?)", bank.StatePublished, courseID).
		Order("(content->>'passageIndex')::int, number").Find(&questions).Error
	return questions, err
}

// pinQuestions keeps the order of ids. A passage group comes whole, at its first chosen question.
func pinQuestions(homeworkID uuid.UUID, ids []uuid.UUID, candidates []bank.PublishedQuestion) ([]pinnedQuestion, error) {
	var pinned []pinnedQuestion
	for _, id := range ids {
		index, err := findQuestionIndex(candidates, id)
		if err != nil {
			return nil, apperror.InvalidField("homework_question_unavailable", "questionIds", fmt.Sprintf("%s is not a published question of the bank or of this course", id))
		}
		if slices.ContainsFunc(pinned, func(row pinnedQuestion) bool { return row.QuestionID == id }) {
			continue
		}
		for _, question := range listGroup(candidates[index], candidates) {
			if !question.BuildAnswerKey().IsTypeable() {
				return nil, apperror.InvalidField("homework_answer_not_typeable", "questionIds", fmt.Sprintf("%s has a blank with no typeable form", question.QuestionID))
			}
			pinned = append(pinned, pinnedQuestion{
				HomeworkID: homeworkID, QuestionID: question.QuestionID, QuestionVersion: question.Version,
				Position: len(pinned), Points: question.Content.Points,
			})
		}
	}
	if len(pinned) > maxQuestionCount {
		return nil, apperror.InvalidField("homework_too_long", "questionIds", fmt.Sprintf("has %d questions with their passage groups; the limit is %d", len(pinned), maxQuestionCount))
	}
	return pinned, nil
}

func listGroup(chosen bank.PublishedQuestion, candidates []bank.PublishedQuestion) []bank.PublishedQuestion {
	if chosen.Content.Passage == "" {
		return []bank.PublishedQuestion{chosen}
	}
	return slices.DeleteFunc(slices.Clone(candidates), func(question bank.PublishedQuestion) bool {
		return question.Content.Passage != chosen.Content.Passage
	})
}

// changeHomework runs change on locked homework that the user teaches, and audits it as action.
func (s *Service) changeHomework(ctx context.Context, action string, id uuid.UUID, change func(*gorm.DB, Homework) error) error {
	return audit.RunChange(ctx, s.db, action, s.now(), func(tx *gorm.DB, entry *audit.Entry) error {
		homework, err := getTaughtHomework(tx, id)
		if err != nil {
			return err
		}
		if err := lockHomework(tx, id, clause.LockingStrengthUpdate); err != nil {
			return err
		}
		entry.TargetID, entry.Details = id.String(), audit.Details{"title": homework.Title}
		return change(tx, homework)
	})
}

// UpdateHomework renames homework and moves its due date. A late submission that meets the new date
// stops being late; one that was on time stays so.
func (s *Service) UpdateHomework(ctx context.Context, id uuid.UUID, input api.HomeworkChange) error {
	title, err := parseTitle(input.Title)
	if err != nil {
		return err
	}
	return s.changeHomework(ctx, "homework.update", id, func(tx *gorm.DB, homework Homework) error {
		if err := tx.Model(&homework).Updates(Homework{Title: title, DueAt: input.DueAt}).Error; err != nil {
			return err
		}
		return tx.Model(&submission{}).Where("homework_id = ? AND is_late AND submitted_at <= ?", id, input.DueAt).Update("is_late", false).Error
	})
}

// DeleteHomework deletes homework with its drafts, unless a student has submitted it.
func (s *Service) DeleteHomework(ctx context.Context, id uuid.UUID) error {
	return s.changeHomework(ctx, "homework.delete", id, func(tx *gorm.DB, homework Homework) error {
		var submittedCount int64
		if err := tx.Model(&submission{}).Where("homework_id = ? AND submitted_at IS NOT NULL", id).Count(&submittedCount).Error; err != nil {
			return err
		}
		if submittedCount > 0 {
			return errHasSubmissions
		}
		return tx.Delete(&homework).Error
	})
}
