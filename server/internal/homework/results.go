package homework

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/bank"
	"ashore/internal/course"
	"ashore/internal/sliceutil"
)

func queryClassProgress(db *gorm.DB) *gorm.DB {
	return queryHomework(db).Select(summaryColumns + ", class.*").Joins(`CROSS JOIN LATERAL (
		SELECT coalesce(sum(student_count), 0) AS student_count,
		       coalesce(sum(student_count) FILTER (WHERE is_submitted), 0) AS submitted_count,
		       coalesce(sum(student_count) FILTER (WHERE state = 'late'), 0) AS late_count,
		       coalesce(sum(student_count) FILTER (WHERE needs_marking), 0) AS unmarked_count,
		       sum(score_sum) FILTER (WHERE is_submitted AND NOT needs_marking)::float8
		           / nullif(sum(student_count) FILTER (WHERE is_submitted AND NOT needs_marking), 0) AS average_score
		FROM homework_class_counts WHERE homework_id = homework.id) class`)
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

// countMissesSQL subtracts the answers of former owners, as homework_class_counts does.
const countMissesSQL = `
SELECT question_id, sum(answer_count) AS graded_count, coalesce(sum(answer_count) FILTER (WHERE NOT correct), 0) AS missed_count
FROM (
	SELECT question_id, correct, answer_count FROM homework_answer_counts WHERE homework_id = @ID
	UNION ALL
	SELECT question_id, correct, -1 FROM homework_answers JOIN entitlements USING (user_id)
	WHERE homework_id = @ID AND correct IS NOT NULL AND course_id = @CourseID AND NOT active
) AS counts
GROUP BY question_id`

func countMisses(db *gorm.DB, homework Homework) (map[uuid.UUID]missCounts, error) {
	var rows []missCounts
	err := db.Raw(countMissesSQL, homework).Scan(&rows).Error
	countsByQuestion := map[uuid.UUID]missCounts{}
	for _, row := range rows {
		countsByQuestion[row.QuestionID] = row
	}
	return countsByQuestion, err
}
