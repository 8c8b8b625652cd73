package homework

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/database"
)

func queryStudents(db *gorm.DB, homeworkID uuid.UUID) *gorm.DB {
	return db.Table("homework_progress").Select("homework_progress.*, display_name, email").
		Joins("JOIN users ON users.id = user_id").Where("homework_id = ?", homeworkID)
}

func queryOwners(db *gorm.DB, homework Homework) *gorm.DB {
	return db.Table("entitlements").Joins("JOIN users ON users.id = user_id").Where("course_id = ? AND active", homework.CourseID)
}

// querySubmitters selects the owners who have submitted, unmarked submissions first.
func querySubmitters(db *gorm.DB, homework Homework) *gorm.DB {
	return queryOwners(db, homework).Joins("JOIN homework_submissions USING (user_id)").
		Select("user_id, display_name, email, state, submitted_at, score::float8, unmarked_count").
		Where("homework_id = ? AND submitted_at IS NOT NULL", homework.ID).
		Order("needs_marking DESC, submitted_at, display_name, user_id")
}

// queryNonSubmitters selects the other owners by name. state is nil, draft or not started. With
// EXISTS the planner stops at the end of the page; with a filter on the state it sorts the class.
func queryNonSubmitters(db *gorm.DB, homework Homework, state *api.HomeworkState) *gorm.DB {
	const submissionSQL = "SELECT state FROM homework_submissions WHERE homework_id = ? AND user_id = users.id"
	var condition string
	switch {
	case state == nil:
		condition = "NOT EXISTS (" + submissionSQL + " AND submitted_at IS NOT NULL)"
	case *state == api.HomeworkStateDraft:
		condition = "EXISTS (" + submissionSQL + " AND submitted_at IS NULL)"
	default:
		condition = "NOT EXISTS (" + submissionSQL + ")"
	}
	return queryOwners(db, homework).
		Select("user_id, display_name, email, coalesce(("+submissionSQL+"), 'not_started') AS state", homework.ID).
		Where(condition, homework.ID).Order("display_name, user_id")
}

// ListStudents returns one page of the course's owners: those who have submitted, and then the
// others. Each group has its own index, so a page never sorts the class. A nil state matches all.
func (s *Service) ListStudents(ctx context.Context, id uuid.UUID, state *api.HomeworkState, page database.Page) (api.HomeworkStudentPage, error) {
	db := s.db.WithContext(ctx)
	result := api.HomeworkStudentPage{Items: []api.HomeworkStudent{}}
	homework, err := getTaughtHomework(db, id)
	if err != nil {
		return result, err
	}
	matchState := func(query *gorm.DB) *gorm.DB {
		if state == nil {
			return query
		}
		return query.Where("state = ?", *state)
	}
	var matches struct{ TotalCount, SubmitterCount int }
	err = db.Table("homework_class_counts").Where("homework_id = ?", id).Scopes(matchState).
		Select(`coalesce(sum(student_count), 0) AS total_count,
			coalesce(sum(student_count) FILTER (WHERE is_submitted), 0) AS submitter_count`).
		Scan(&matches).Error
	if err != nil {
		return result, err
	}
	result.TotalCount = matches.TotalCount

	if page.GetOffset() < matches.SubmitterCount {
		if err := querySubmitters(db, homework).Scopes(matchState, page.Apply).Scan(&result.Items).Error; err != nil {
			return result, err
		}
	}
	if len(result.Items) == page.GetSize() || matches.SubmitterCount == matches.TotalCount {
		return result, nil
	}
	var others []api.HomeworkStudent
	err = queryNonSubmitters(db, homework, state).
		Offset(max(0, page.GetOffset()-matches.SubmitterCount)).Limit(page.GetSize() - len(result.Items)).Scan(&others).Error
	result.Items = append(result.Items, others...)
	return result, err
}
