package bank

import (
	"time"

	"ashore/internal/timeutil"
)

// FindNextExamDate returns the first usual exam date after today in Beijing.
func FindNextExamDate(now time.Time) time.Time {
	examDate := findUsualExamDate(now.Year())
	if !examDate.After(now) {
		return findUsualExamDate(now.Year() + 1)
	}
	return examDate
}

// findUsualExamDate returns the second-to-last Saturday of December.
func findUsualExamDate(year int) time.Time {
	const latestPossibleDay = 24
	date := time.Date(year, time.December, latestPossibleDay, 0, 0, 0, 0, timeutil.Beijing)
	for date.Weekday() != time.Saturday {
		date = date.AddDate(0, 0, -1)
	}
	return date
}
