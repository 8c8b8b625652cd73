package plan

import (
	"slices"
	"time"
)

// dayRun is the stored form of consecutive days with equal tasks. Tasks change only when a
// chapter or phase does, so the size of a stored plan is bounded by the syllabus, not by the
// number of days.
type dayRun struct {
	StartDate time.Time `json:"startDate"`
	DayCount  int       `json:"dayCount"`
	Phase     PhaseName `json:"phase"`
	Tasks     []Task    `json:"tasks"`
}

func (run dayRun) canAppend(day Day) bool {
	return addDays(run.StartDate, run.DayCount).Equal(day.Date) &&
		run.Phase == day.Phase && slices.Equal(run.Tasks, day.Tasks)
}

// encodeRuns run-length encodes days, which must be in date order.
func encodeRuns(days []Day) []dayRun {
	var runs []dayRun
	for _, day := range days {
		if len(runs) == 0 || !runs[len(runs)-1].canAppend(day) {
			runs = append(runs, dayRun{StartDate: day.Date, Phase: day.Phase, Tasks: day.Tasks})
		}
		runs[len(runs)-1].DayCount++
	}
	return runs
}

func decodeRuns(runs []dayRun) []Day {
	var days []Day
	for _, run := range runs {
		for offset := range run.DayCount {
			days = append(days, Day{Date: addDays(run.StartDate, offset), Phase: run.Phase, Tasks: run.Tasks})
		}
	}
	return days
}
