// Package overview counts students and their attempts for the console's start page.
package overview

import (
	"context"
	"database/sql"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/timeutil"
)

// period is the days from start up to, and not including, end. Both are midnight in Beijing,
// like the days of the student_days table.
type period struct {
	start, end time.Time
}

// Handler implements the operation in openapi/staff-overview.yaml.
type Handler struct {
	db  *gorm.DB
	now func() time.Time
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, now func() time.Time) *Handler {
	return &Handler{db: db, now: now}
}

// GetStudentActivity handles GET /staff/activity.
func (h *Handler) GetStudentActivity(ctx context.Context, request api.GetStudentActivityRequestObject) (api.GetStudentActivityResponseObject, error) {
	db, dayCount := h.db.WithContext(ctx), request.Params.DayCount
	year, month, day := h.now().In(timeutil.Beijing).Date()
	current := getPeriodBefore(time.Date(year, month, day+1, 0, 0, 0, 0, timeutil.Beijing), dayCount)

	var studentCount int64
	err := db.Table("users").Where("role = ?", auth.RoleStudent).Count(&studentCount).Error
	if err != nil {
		return nil, err
	}
	response := api.GetStudentActivity200JSONResponse{StudentCount: int(studentCount)}
	if response.Current, err = countTotals(db, current); err != nil {
		return nil, err
	}
	if response.Previous, err = countTotals(db, getPeriodBefore(current.start, dayCount)); err != nil {
		return nil, err
	}
	if response.Days, err = countDays(db, current); err != nil {
		return nil, err
	}
	return response, nil
}

func getPeriodBefore(end time.Time, dayCount int) period {
	return period{start: end.AddDate(0, 0, -dayCount), end: end}
}

func (p period) getParameters() []any {
	return []any{
		sql.Named("start", p.start), sql.Named("startDate", p.start.Format(time.DateOnly)),
		sql.Named("end", p.end), sql.Named("endDate", p.end.Format(time.DateOnly)),
	}
}

func countTotals(db *gorm.DB, days period) (api.ActivityTotals, error) {
	var totals api.ActivityTotals
	// Grouping by user hashes the rows, where count(DISTINCT) would sort them.
	err := db.Raw(`
		SELECT count(*) AS active_student_count, coalesce(sum(attempt_count), 0)::bigint AS attempt_count,
			(SELECT count(*) FROM users
			 WHERE role = 'student' AND created_at >= @start AND created_at < @end) AS new_student_count
		FROM (
			SELECT sum(attempt_count) AS attempt_count FROM student_days
			WHERE day >= @startDate AND day < @endDate GROUP BY user_id
		) AS students`, days.getParameters()...).Scan(&totals).Error
	return totals, err
}

func countDays(db *gorm.DB, days period) ([]api.ActivityDay, error) {
	var rows []struct {
		Day                              time.Time
		ActiveStudentCount, AttemptCount int
	}
	err := db.Raw(`
		SELECT day, count(*) AS active_student_count, sum(attempt_count) AS attempt_count
		FROM student_days WHERE day >= @startDate AND day < @endDate GROUP BY day`,
		days.getParameters()...).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	countsByDate := map[string]api.ActivityDay{}
	for _, row := range rows {
		countsByDate[row.Day.Format(time.DateOnly)] = api.ActivityDay{ActiveStudentCount: row.ActiveStudentCount, AttemptCount: row.AttemptCount}
	}

	var result []api.ActivityDay
	for day := days.start; day.Before(days.end); day = day.AddDate(0, 0, 1) {
		counts := countsByDate[day.Format(time.DateOnly)]
		counts.Date = openapitypes.Date{Time: day}
		result = append(result, counts)
	}
	return result, nil
}
