package plan

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func buildStudyDay(dayOffset int, chapterID uuid.UUID, minutes int) Day {
	task := Task{Subject: "maths", Kind: KindStudy, RefID: chapterID, Minutes: minutes}
	return Day{Date: addDays(testToday, dayOffset), Phase: Foundation, Tasks: []Task{task}}
}

func markDone(days ...Day) map[uuid.UUID]bool {
	doneIDs := map[uuid.UUID]bool{}
	for _, day := range days {
		doneIDs[day.Tasks[0].DeriveID(day.Date)] = true
	}
	return doneIDs
}

func TestMergeDays(t *testing.T) {
	chapterID := uuid.New()
	yesterday := buildStudyDay(-1, chapterID, 60)
	today := buildStudyDay(0, chapterID, 60)
	tomorrow := buildStudyDay(1, chapterID, 60)
	longerToday := buildStudyDay(0, chapterID, 90)
	otherChapterToday := buildStudyDay(0, uuid.New(), 60)

	testCases := map[string]struct {
		previous, generated, done, expected []Day
	}{
		"keeps past days": {
			previous: []Day{yesterday, today}, generated: []Day{otherChapterToday},
			expected: []Day{yesterday, otherChapterToday},
		},
		"replaces a day that still has its done task": {
			previous: []Day{today}, generated: []Day{longerToday}, done: []Day{today},
			expected: []Day{longerToday},
		},
		"keeps a day that would lose its done task": {
			previous: []Day{today}, generated: []Day{otherChapterToday}, done: []Day{today},
			expected: []Day{today},
		},
		"drops days from the new exam date on": {
			previous: []Day{today, tomorrow}, generated: []Day{today}, done: []Day{tomorrow},
			expected: []Day{today},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := mergeDays(testCase.previous, testCase.generated, markDone(testCase.done...))
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFindStudiedChapters_ExcludesSkippedAndMostRecentChapters(t *testing.T) {
	studiedID := uuid.New()
	studied := buildStudyDay(-3, studiedID, 60)
	skipped := buildStudyDay(-2, uuid.New(), 60)
	mostRecent := buildStudyDay(-1, uuid.New(), 60)

	actual := findStudiedChapters([]Day{studied, skipped, mostRecent}, markDone(studied, mostRecent), testToday)
	assert.Equal(t, map[uuid.UUID]bool{studiedID: true}, actual)
}
