package plan

import (
	"fmt"
	"testing"
	"time"

	"ashore/internal/propertytest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func drawInput(t *rapid.T) Input {
	input := Input{
		Today:       testToday,
		ExamDate:    addDays(testToday, rapid.IntRange(1, 1095).Draw(t, "dayCount")),
		HoursPerDay: rapid.IntRange(1, 14).Draw(t, "hoursPerDay"),
		Tier:        rapid.SampledFrom([]Tier{TierTop, TierKey, TierRegular}).Draw(t, "tier"),
	}
	for index := range rapid.IntRange(1, 6).Draw(t, "subjectCount") {
		input.Subjects = append(input.Subjects, Subject{
			Code:         fmt.Sprintf("subject-%d", index),
			Level:        rapid.IntRange(1, maxLevel).Draw(t, "level"),
			FullMarks:    rapid.SampledFrom([]int{100, 150, 200, 300}).Draw(t, "fullMarks"),
			HasQuestions: rapid.Bool().Draw(t, "hasQuestions"),
			Chapters:     buildChapters(rapid.SliceOfN(rapid.IntRange(1, 50), 0, 30).Draw(t, "chapterWeights")...),
		})
	}
	for _, subject := range input.Subjects {
		for _, chapter := range subject.Chapters[:min(len(subject.Chapters), rapid.IntRange(0, 3).Draw(t, "weakChapterCount"))] {
			input.WeakChapterIDs = append(input.WeakChapterIDs, chapter.ID)
		}
	}
	return input
}

// checkProperty runs verify on the schedules of random valid inputs.
func checkProperty(t *testing.T, verify func(t *rapid.T, input Input, schedule Schedule)) {
	t.Helper()
	propertytest.Check(t, func(t *rapid.T) {
		input := drawInput(t)
		schedule, err := GeneratePlan(input)
		require.NoError(t, err)
		verify(t, input, schedule)
	})
}

func sumMinutesBySubject(day Day) (bySubject map[string]int, total int) {
	bySubject = map[string]int{}
	for _, task := range day.Tasks {
		bySubject[task.Subject] += task.Minutes
		total += task.Minutes
	}
	return bySubject, total
}

func TestGeneratePlan_CoversEveryDayBeforeExam(t *testing.T) {
	checkProperty(t, func(t *rapid.T, input Input, schedule Schedule) {
		require.Len(t, schedule.Days, countDays(input.Today, input.ExamDate))
		for index, day := range schedule.Days {
			require.Equal(t, addDays(input.Today, index), day.Date)
		}
	})
}

func TestGeneratePlan_SplitsDailyMinutesExactlyByWeight(t *testing.T) {
	checkProperty(t, func(t *rapid.T, input Input, schedule Schedule) {
		weightSum := 0.0
		for _, subject := range input.Subjects {
			weightSum += float64((6 - subject.Level) * subject.FullMarks)
		}
		for _, day := range schedule.Days {
			actual, total := sumMinutesBySubject(day)
			require.Equal(t, input.HoursPerDay*60, total)
			for _, subject := range input.Subjects {
				expected := float64(total*(6-subject.Level)*subject.FullMarks) / weightSum
				require.InDelta(t, expected, actual[subject.Code], 1)
			}
		}
	})
}

func TestGeneratePlan_FillsTheDayAroundSessionsAndPapers(t *testing.T) {
	propertytest.Check(t, func(t *rapid.T) {
		input := drawInput(t)
		input.ExamDate = addDays(input.Today, rapid.IntRange(1, 30).Draw(t, "shortDayCount"))
		input.Subjects[0].HasPapers = true
		sessionMinutesByDate := map[time.Time]int{}
		for _, minutes := range rapid.SliceOfN(rapid.IntRange(1, 480), 0, 10).Draw(t, "sessionMinutes") {
			date := addDays(input.Today, rapid.IntRange(0, 3).Draw(t, "sessionDay"))
			input.Sessions = append(input.Sessions, Session{ID: uuid.New(), Subject: "subject-0", Date: date, Minutes: minutes})
			sessionMinutesByDate[date] += minutes
		}

		schedule, err := GeneratePlan(input)

		require.NoError(t, err)
		for _, day := range schedule.Days {
			_, actual := sumMinutesBySubject(day)
			require.Equal(t, max(input.HoursPerDay*60, sessionMinutesByDate[day.Date]), actual)
		}
	})
}

func TestGeneratePlan_BoundsTaskLength(t *testing.T) {
	checkProperty(t, func(t *rapid.T, _ Input, schedule Schedule) {
		for _, day := range schedule.Days {
			subjectMinutes, _ := sumMinutesBySubject(day)
			for _, task := range day.Tasks {
				require.LessOrEqual(t, task.Minutes, maxTaskMinutes)
				require.GreaterOrEqual(t, task.Minutes, min(minTaskMinutes, max(subjectMinutes[task.Subject], 1)))
			}
		}
	})
}

func TestGeneratePlan_DerivesUniqueTaskIDs(t *testing.T) {
	checkProperty(t, func(t *rapid.T, _ Input, schedule Schedule) {
		seenIDs := map[uuid.UUID]bool{}
		for _, day := range schedule.Days {
			for _, task := range day.Tasks {
				taskID := task.DeriveID(day.Date)
				require.False(t, seenIDs[taskID])
				seenIDs[taskID] = true
			}
		}
	})
}

func TestDecodeRuns_InvertsEncodeRuns(t *testing.T) {
	checkProperty(t, func(t *rapid.T, _ Input, schedule Schedule) {
		require.Equal(t, schedule.Days, decodeRuns(encodeRuns(schedule.Days)))
	})
}
