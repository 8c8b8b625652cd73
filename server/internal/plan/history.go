package plan

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// mergeDays returns the days of a regenerated plan. Previous days before the first generated
// day are kept. So is a later day whose replacement lacks one of its done tasks.
func mergeDays(previous, generated []Day, doneIDs map[uuid.UUID]bool) []Day {
	today := generated[0].Date
	upcoming := slices.Clone(generated)
	var past []Day
	for _, day := range previous {
		index := countDays(today, day.Date)
		switch {
		case index < 0:
			past = append(past, day)
		case index < len(upcoming) && countDone(upcoming[index], doneIDs) < countDone(day, doneIDs):
			upcoming[index] = day
		}
	}
	return append(past, upcoming...)
}

func countDone(day Day, doneIDs map[uuid.UUID]bool) int {
	doneCount := 0
	for _, task := range day.Tasks {
		if doneIDs[task.DeriveID(day.Date)] {
			doneCount++
		}
	}
	return doneCount
}

// findStudiedChapters returns the chapters with a done study task before today, except each
// subject's most recent one, which may be unfinished.
func findStudiedChapters(days []Day, doneIDs map[uuid.UUID]bool, today time.Time) map[uuid.UUID]bool {
	studiedIDs := map[uuid.UUID]bool{}
	latestIDBySubject := map[string]uuid.UUID{}
	for _, day := range days {
		for _, task := range day.Tasks {
			if day.Date.Before(today) && task.Kind == KindStudy && doneIDs[task.DeriveID(day.Date)] {
				studiedIDs[task.RefID] = true
				latestIDBySubject[task.Subject] = task.RefID
			}
		}
	}
	for _, chapterID := range latestIDBySubject {
		delete(studiedIDs, chapterID)
	}
	return studiedIDs
}
