package plan

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"ashore/internal/api"
)

func fromAPIProfile(userID uuid.UUID, body api.Profile) Profile {
	variants := map[string]string{}
	if body.Variants != nil {
		variants = *body.Variants
	}
	return Profile{
		UserID:         userID,
		TargetTier:     Tier(body.TargetTier),
		Track:          string(body.Track),
		SpecialSubject: body.SpecialSubject,
		Levels:         body.Levels,
		Variants:       variants,
		ExamDate:       body.ExamDate.Time,
		HoursPerDay:    body.HoursPerDay,
		TimeZone:       body.TimeZone,
	}
}

func toAPIProfile(profile Profile) api.Profile {
	return api.Profile{
		TargetTier:     api.ProfileTargetTier(profile.TargetTier),
		Track:          api.ProfileTrack(profile.Track),
		SpecialSubject: profile.SpecialSubject,
		Levels:         profile.Levels,
		Variants:       &profile.Variants,
		ExamDate:       types.Date{Time: profile.ExamDate},
		HoursPerDay:    profile.HoursPerDay,
		TimeZone:       profile.TimeZone,
	}
}

func toAPIPlan(plan Plan) api.Plan {
	result := api.Plan{
		ID:             plan.ID,
		UserID:         plan.UserID,
		GeneratedAt:    plan.GeneratedAt.UTC(),
		ExamDate:       types.Date{Time: plan.ExamDate},
		Weeks:          toAPIWeeks(decodeRuns(plan.DayRuns), plan.DoneTaskIDs),
		WeakChapterIds: plan.WeakChapterIDs,
	}
	for _, phase := range plan.Phases {
		result.Phases = append(result.Phases, api.PlanPhase{
			Name:      api.PlanPhaseName(phase.Name),
			StartDate: types.Date{Time: phase.StartDate},
			DayCount:  phase.DayCount,
		})
	}
	for _, share := range plan.Shares {
		result.Shares = append(result.Shares, api.PlanShare{
			Subject:   share.Subject,
			Level:     share.Level,
			FullMarks: share.FullMarks,
			Minutes:   share.Minutes,
			Percent:   share.Percent,
		})
	}
	return result
}

func toAPIWeeks(days []Day, doneIDs map[uuid.UUID]bool) []api.PlanWeek {
	var weeks []api.PlanWeek
	for _, day := range days {
		monday := findMonday(day.Date)
		if len(weeks) == 0 || !weeks[len(weeks)-1].StartDate.Equal(monday) {
			weeks = append(weeks, api.PlanWeek{StartDate: types.Date{Time: monday}, Phase: api.PlanPhaseName(day.Phase)})
		}
		week := &weeks[len(weeks)-1]
		for _, task := range day.Tasks {
			week.Tasks = append(week.Tasks, toAPITask(task, day.Date, doneIDs))
		}
	}
	return weeks
}

func toAPITask(task Task, date time.Time, doneIDs map[uuid.UUID]bool) api.PlanTask {
	taskID := task.DeriveID(date)
	result := api.PlanTask{
		ID:      taskID,
		Date:    types.Date{Time: date},
		Subject: task.Subject,
		Kind:    api.PlanTaskKind(task.Kind),
		Minutes: task.Minutes,
		Done:    doneIDs[taskID],
	}
	if task.RefID != uuid.Nil {
		result.RefID = &task.RefID
	}
	if task.Part > 0 {
		result.Part = &task.Part
	}
	return result
}
