// Package overview counts students and their attempts for the console's start page.
package overview

import (
	"context"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/sliceutil"
	"ashore/internal/timeutil"
)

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
	studentCount, err := account.CountUsers(db, account.UserFilter{Role: new(auth.RoleStudent)})
	if err != nil {
		return nil, err
	}
	today := h.now().In(timeutil.Beijing)
	current, err := loadPeriod(db, today, dayCount)
	if err != nil {
		return nil, err
	}
	previous, err := loadPeriod(db, today.AddDate(0, 0, -dayCount), dayCount)
	if err != nil {
		return nil, err
	}
	return api.GetStudentActivity200JSONResponse{
		StudentCount: int(studentCount),
		Current:      sumDays(current),
		Previous:     sumDays(previous),
		Days:         sliceutil.Map(current, toAPIDay),
	}, nil
}

type dayCounts struct {
	Day                time.Time
	ActiveStudentCount int
	// FirstActiveCount counts the students who were not active on an earlier day of the period.
	FirstActiveCount int
	NewStudentCount  int
	AttemptCount     int
}

const selectPeriodSQL = `
WITH activity AS (
	SELECT day, sum(student_count) AS active_student_count, sum(attempt_count) AS attempt_count,
		sum(student_count) FILTER (WHERE day - days_since_previous < @firstDay) AS first_active_count
	FROM activity_counts WHERE day BETWEEN @firstDay AND @lastDay GROUP BY day
), registrations AS (
	SELECT created_on AS day, sum(user_count) AS new_student_count
	FROM user_counts WHERE role = 'student' AND created_on BETWEEN @firstDay AND @lastDay GROUP BY created_on
)
SELECT *
FROM (SELECT CAST(@firstDay AS date) + generate_series(0, @dayCount - 1) AS day) AS days
LEFT JOIN activity USING (day)
LEFT JOIN registrations USING (day)
ORDER BY day`

// loadPeriod returns the counts of each of the dayCount days up to and including lastDay, which is
// in Beijing time like the days of the count tables.
func loadPeriod(db *gorm.DB, lastDay time.Time, dayCount int) (days []dayCounts, err error) {
	err = db.Raw(selectPeriodSQL, map[string]any{
		"firstDay": lastDay.AddDate(0, 0, 1-dayCount).Format(time.DateOnly),
		"lastDay":  lastDay.Format(time.DateOnly),
		"dayCount": dayCount,
	}).Scan(&days).Error
	return days, err
}

func sumDays(days []dayCounts) (totals api.ActivityTotals) {
	for _, day := range days {
		totals.ActiveStudentCount += day.FirstActiveCount
		totals.NewStudentCount += day.NewStudentCount
		totals.AttemptCount += day.AttemptCount
	}
	return totals
}

func toAPIDay(day dayCounts) api.ActivityDay {
	return api.ActivityDay{Date: openapitypes.Date{Time: day.Day}, ActiveStudentCount: day.ActiveStudentCount, AttemptCount: day.AttemptCount}
}
