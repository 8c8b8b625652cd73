package homework

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/course"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

const studentOrder = "unmarked_count = 0, submitted_at, display_name, user_id"

func queryClassProgress(db *gorm.DB) *gorm.DB {
	return queryHomework(db).Select(summaryColumns + ", class.*").Joins(`CROSS JOIN LATERAL (
		SELECT count(*) AS student_count, count(submitted_at) AS submitted_count,
		       count(*) FILTER (WHERE state = 'late') AS late_count,
		       count(*) FILTER (WHERE unmarked_count > 0) AS unmarked_count,
		       avg(score) FILTER (WHERE unmarked_count = 0) AS average_score
		FROM homework_progress WHERE homework_id = homework.id) class`)
}

func queryStudents(db *gorm.DB, homeworkID uuid.UUID) *gorm.DB {
	return db.Table("homework_progress").Select("homework_progress.*, display_name, email").
		Joins("JOIN users ON users.id = user_id").Where("homework_id = ?", homeworkID)
}

// ListCourseHomework returns a course's homework with the class's progress, latest due date first.
func (s *Service) ListCourseHomework(ctx context.Context, courseID uuid.UUID) ([]api.StaffHomework, error) {
	db := s.db.WithContext(ctx)
	if err := course.RequireTeaching(db, getUser(db), courseID); err != nil {
		return nil, err
	}
	items := []api.StaffHomework{}
	err := queryClassProgress(db).Where("courses.id = ?", courseID).Order("due_at DESC, homework.id").Scan(&items).Error
	return items, err
}

// GetClassResults returns homework with how often the course's owners missed each question.
func (s *Service) GetClassResults(ctx context.Context, id uuid.UUID) (detail api.StaffHomeworkDetail, err error) {
	db := s.db.WithContext(ctx)
	homework, err := getTaughtHomework(db, id)
	if err != nil {
		return detail, err
	}
	if err := queryClassProgress(db).Where("homework.id = ?", id).Scan(&detail.Homework).Error; err != nil {
		return detail, err
	}
	questions, err := loadQuestions(db, id)
	if err != nil {
		return detail, err
	}
	countsByQuestion, err := countMisses(db, homework)
	detail.Questions = sliceutil.Map(questions, func(question bank.PublishedQuestion) api.HomeworkQuestionResult {
		content := bank.ToAPIContent(question.Content)
		content.Answer = question.GetGradingKey().Answer
		counts := countsByQuestion[question.QuestionID]
		return api.HomeworkQuestionResult{
			ID: question.QuestionID, Content: content, InPracticeBank: question.InPracticeBank,
			GradedCount: counts.GradedCount, MissedCount: counts.MissedCount,
		}
	})
	return detail, err
}

type missCounts struct {
	QuestionID  uuid.UUID
	GradedCount int
	MissedCount int
}

func countMisses(db *gorm.DB, homework Homework) (map[uuid.UUID]missCounts, error) {
	var rows []missCounts
	err := db.Model(&answer{}).
		Select("question_id, count(correct) AS graded_count, count(*) FILTER (WHERE NOT correct) AS missed_count").
		Where("homework_id = ? AND user_id IN (SELECT user_id FROM entitlements WHERE course_id = ? AND active)", homework.ID, homework.CourseID).
		Group("question_id").Scan(&rows).Error
	countsByQuestion := map[uuid.UUID]missCounts{}
	for _, row := range rows {
		countsByQuestion[row.QuestionID] = row
	}
	return countsByQuestion, err
}

// ListStudents returns one page of the course's owners, unmarked submissions first. A nil state matches all.
func (s *Service) ListStudents(ctx context.Context, id uuid.UUID, state *api.HomeworkState, page database.Page) (api.HomeworkStudentPage, error) {
	db := s.db.WithContext(ctx)
	result := api.HomeworkStudentPage{Items: []api.HomeworkStudent{}}
	if _, err := getTaughtHomework(db, id); err != nil {
		return result, err
	}
	query := queryStudents(db, id)
	if state != nil {
		query = query.Where("state = ?", *state)
	}
	var totalCount int64
	if err := db.Table("(?) AS students", query).Count(&totalCount).Error; err != nil {
		return result, err
	}
	result.TotalCount = int(totalCount)
	err := query.Scopes(page.Apply).Order(studentOrder).Scan(&result.Items).Error
	return result, err
}
