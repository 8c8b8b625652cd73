package plan

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/timeutil"
)

// loadSessions returns the user's owned sessions that are not cancelled, dated in the profile's
// time zone.
func loadSessions(db *gorm.DB, profile Profile) ([]Session, error) {
	location, err := timeutil.LoadLocation(profile.TimeZone)
	if err != nil {
		return nil, err
	}
	// A plan holds the classes that its user attends, not those that they teach.
	owned, err := course.ListOwnedSessions(db, auth.User{ID: profile.UserID, Role: auth.RoleStudent})
	var sessions []Session
	for _, session := range owned {
		if session.State != course.StateCancelled {
			sessions = append(sessions, Session{session.ID, session.SubjectCode, toDate(session.StartAt, location), session.DurationMin})
		}
	}
	return sessions, err
}

// hasSessions reports whether the session tasks of day are exactly those that sessions put on it.
func (day Day) hasSessions(sessions []Session) bool {
	expected, _ := listSessionTasks(sessions, day.Date)
	actual := slices.DeleteFunc(slices.Clone(day.Tasks), func(task Task) bool { return task.Kind != KindSession })
	return slices.Equal(expected, actual)
}

// loadCurrentPlan returns the stored plan with the days from today on matched to the user's
// sessions, and whether that changed it. Because reading a plan updates it, a purchase or a
// reschedule writes to no plan, however many owners its course has.
func loadCurrentPlan(db *gorm.DB, profile Profile, now time.Time) (plan Plan, isChanged bool, err error) {
	if plan, err = loadPlan(db, profile.UserID); err != nil {
		return Plan{}, false, err
	}
	sessions, err := loadSessions(db, profile)
	if err != nil {
		return Plan{}, false, err
	}
	today, err := profile.getToday(now)
	if err != nil {
		return Plan{}, false, err
	}
	days := decodeRuns(plan.DayRuns)
	isOutdated := func(day Day) bool { return !day.Date.Before(today) && !day.hasSessions(sessions) }
	if !slices.ContainsFunc(days, isOutdated) {
		return plan, false, nil
	}

	generatedDays, err := regenerateDays(db, profile, plan, sessions)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		// The profile names a paper that no longer exists, so the stored plan is all there is.
		return plan, false, nil
	}
	if err != nil {
		return Plan{}, false, err
	}
	for index, day := range days {
		if generated, ok := generatedDays[day.Date]; ok && isOutdated(day) {
			days[index] = keepDoneTasks(generated, day, plan.DoneTaskIDs)
			isChanged = isChanged || !slices.Equal(days[index].Tasks, day.Tasks)
		}
	}
	plan.DayRuns = encodeRuns(days)
	return plan, isChanged, nil
}

// regenerateDays generates plan again from its own first day, which gives the same phases and
// chapters, around sessions. The result is keyed by date.
func regenerateDays(db *gorm.DB, profile Profile, plan Plan, sessions []Session) (map[time.Time]Day, error) {
	subjects, err := loadSubjects(db, profile)
	if err != nil {
		return nil, err
	}
	firstDay := plan.Phases[0].StartDate
	schedule, err := GeneratePlan(Input{
		Today:             firstDay,
		ExamDate:          plan.ExamDate,
		HoursPerDay:       profile.HoursPerDay,
		Tier:              profile.TargetTier,
		Subjects:          subjects,
		Sessions:          sessions,
		StudiedChapterIDs: findStudiedChapters(decodeRuns(plan.DayRuns), plan.DoneTaskIDs, firstDay),
		WeakChapterIDs:    plan.WeakChapterIDs,
	})
	daysByDate := make(map[time.Time]Day, len(schedule.Days))
	for _, day := range schedule.Days {
		daysByDate[day.Date] = day
	}
	return daysByDate, err
}

// keepDoneTasks returns generated, followed by the done tasks of previous that it lacks.
func keepDoneTasks(generated, previous Day, doneIDs map[uuid.UUID]bool) Day {
	for _, task := range previous.Tasks {
		taskID := task.DeriveID(previous.Date)
		isKept := slices.ContainsFunc(generated.Tasks, func(other Task) bool { return other.DeriveID(previous.Date) == taskID })
		if doneIDs[taskID] && !isKept {
			generated.Tasks = append(slices.Clip(generated.Tasks), task)
		}
	}
	return generated
}

// GetPlan returns the user's current plan, after storing any update for changed sessions.
func (s *Service) GetPlan(ctx context.Context, userID uuid.UUID) (Plan, error) {
	db := s.db.WithContext(ctx)
	profile, err := loadProfile(db, userID)
	if errors.Is(err, errProfileNotFound) {
		return Plan{}, errPlanNotFound
	}
	if err != nil {
		return Plan{}, err
	}
	plan, isChanged, err := loadCurrentPlan(db, profile, s.now())
	if err != nil || !isChanged {
		return plan, err
	}
	// The id leaves a plan that was generated meanwhile untouched.
	return plan, db.Select("day_runs").Where("id = ?", plan.ID).Updates(&plan).Error
}
