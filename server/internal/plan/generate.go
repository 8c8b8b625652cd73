// Package plan stores a student's profile and generates the study plan from it.
package plan

import (
	"time"

	"github.com/google/uuid"
)

const (
	maxLevel          = 5
	minutesPerHour    = 60
	paperIntervalDays = 7
)

// Subject is one of the student's papers.
type Subject struct {
	Code         string
	Level        int
	FullMarks    int
	HasQuestions bool
	HasPapers    bool
	// Chapters is the syllabus of the student's variant, in syllabus order.
	Chapters []Chapter
}

// Session is a class of an owned course.
type Session struct {
	ID      uuid.UUID
	Subject string
	Date    time.Time
	Minutes int
}

// Input is everything that determines a plan.
type Input struct {
	Today       time.Time
	ExamDate    time.Time
	HoursPerDay int
	Tier        Tier
	Subjects    []Subject
	Sessions    []Session
	// StudiedChapterIDs are omitted from Foundation, so a regenerated plan resumes the syllabus.
	StudiedChapterIDs map[uuid.UUID]bool
	// WeakChapterIDs get every other day of Strengthening.
	WeakChapterIDs []uuid.UUID
}

// Share is a subject's portion of a day without sessions, with the inputs that explain it.
type Share struct {
	Subject   string `json:"subject"`
	Level     int    `json:"level"`
	FullMarks int    `json:"fullMarks"`
	Minutes   int    `json:"minutes"`
	Percent   int    `json:"percent"`
}

// Schedule is the result of GeneratePlan.
type Schedule struct {
	Phases []Phase
	Shares []Share
	Days   []Day
}

// GeneratePlan schedules every day from input.Today to the day before input.ExamDate.
// input.Subjects must not be empty. It returns an error if the exam date is out of range.
func GeneratePlan(input Input) (Schedule, error) {
	if err := validateExamDate(input.ExamDate, input.Today); err != nil {
		return Schedule{}, err
	}
	schedule := Schedule{Phases: splitPhases(input.Today, input.ExamDate), Shares: computeShares(input)}
	for _, phase := range schedule.Phases {
		schedule.Days = append(schedule.Days, schedulePhase(input, phase)...)
	}
	return schedule, nil
}

// computeWeights returns (6 - level) × importance per subject. Importance is FullMarks / 100;
// the common divisor is omitted to keep the arithmetic in integers.
func computeWeights(subjects []Subject) []int {
	weights := make([]int, len(subjects))
	for index, subject := range subjects {
		weights[index] = (maxLevel + 1 - subject.Level) * subject.FullMarks
	}
	return weights
}

func computeShares(input Input) []Share {
	weights := computeWeights(input.Subjects)
	minutes := apportion(input.HoursPerDay*minutesPerHour, weights)
	percents := apportion(100, weights)

	shares := make([]Share, len(input.Subjects))
	for index, subject := range input.Subjects {
		shares[index] = Share{subject.Code, subject.Level, subject.FullMarks, minutes[index], percents[index]}
	}
	return shares
}

func schedulePhase(input Input, phase Phase) []Day {
	weights := computeWeights(input.Subjects)
	dailyChapters := make([][]Chapter, len(input.Subjects))
	for index, subject := range input.Subjects {
		dailyChapters[index] = assignPhaseChapters(input, subject, phase)
	}

	days := make([]Day, phase.DayCount)
	for dayIndex := range days {
		date := addDays(phase.StartDate, dayIndex)
		tasks, sessionMinutes := listSessionTasks(input.Sessions, date)
		remainingMinutes := max(input.HoursPerDay*minutesPerHour-sessionMinutes, 0)
		for index, minutes := range apportion(remainingMinutes, weights) {
			mix := kindMixes[phase.Name]
			// Each subject has its own weekday, so no day has two papers.
			if phase.Name == Sprint && input.Subjects[index].HasPapers && dayIndex%paperIntervalDays == index {
				mix.primary = KindPaper
			}
			chapter := dailyChapters[index][dayIndex]
			tasks = append(tasks, mix.buildTasks(input.Tier, input.Subjects[index], chapter, minutes)...)
		}
		days[dayIndex] = Day{Date: date, Phase: phase.Name, Tasks: tasks}
	}
	return days
}

func listSessionTasks(sessions []Session, date time.Time) (tasks []Task, totalMinutes int) {
	for _, session := range sessions {
		if session.Date.Equal(date) {
			tasks = append(tasks, Task{Subject: session.Subject, Kind: KindSession, RefID: session.ID, Minutes: session.Minutes})
			totalMinutes += session.Minutes
		}
	}
	return tasks, totalMinutes
}
