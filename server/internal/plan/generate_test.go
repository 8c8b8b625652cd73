package plan

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testToday = time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)

func buildChapters(weights ...int) []Chapter {
	chapters := make([]Chapter, len(weights))
	for index, weight := range weights {
		chapters[index] = Chapter{ID: uuid.New(), Weight: weight, HasQuestions: true}
	}
	return chapters
}

// buildInput returns a 200-day, two-hour plan input with one subject.
func buildInput(chapters []Chapter) Input {
	return Input{
		Today:       testToday,
		ExamDate:    addDays(testToday, 200),
		HoursPerDay: 2,
		Tier:        TierKey,
		Subjects:    []Subject{{Code: "maths", Level: 2, FullMarks: 150, HasQuestions: true, Chapters: chapters}},
	}
}

func mustGenerate(t *testing.T, input Input) Schedule {
	t.Helper()
	schedule, err := GeneratePlan(input)
	require.NoError(t, err)
	return schedule
}

func listFirstRefIDs(days []Day) []uuid.UUID {
	refIDs := make([]uuid.UUID, len(days))
	for index, day := range days {
		refIDs[index] = day.Tasks[0].RefID
	}
	return refIDs
}

func TestGeneratePlan_SplitsDaysIntoPhases(t *testing.T) {
	testCases := []struct {
		dayCount int
		expected map[PhaseName]int
	}{
		{200, map[PhaseName]int{Foundation: 90, Strengthening: 70, Sprint: 40}},
		{30, map[PhaseName]int{Foundation: 14, Strengthening: 11, Sprint: 5}},
		{14, map[PhaseName]int{Foundation: 6, Strengthening: 5, Sprint: 3}},
		{13, map[PhaseName]int{Sprint: 13}},
		{1, map[PhaseName]int{Sprint: 1}},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%d days", testCase.dayCount), func(t *testing.T) {
			input := buildInput(nil)
			input.ExamDate = addDays(testToday, testCase.dayCount)

			actual := map[PhaseName]int{}
			for _, phase := range mustGenerate(t, input).Phases {
				actual[phase.Name] = phase.DayCount
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestGeneratePlan_ValidatesExamDate(t *testing.T) {
	testCases := map[string]struct {
		examDate time.Time
		expected error
	}{
		"yesterday":             {addDays(testToday, -1), errExamDatePast},
		"today":                 {testToday, errExamDatePast},
		"three years":           {testToday.AddDate(3, 0, 0), nil},
		"three years and a day": {testToday.AddDate(3, 0, 1), errExamDateTooFar},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			input := buildInput(nil)
			input.ExamDate = testCase.examDate

			_, actual := GeneratePlan(input)
			assert.ErrorIs(t, actual, testCase.expected)
		})
	}
}

func TestGeneratePlan_SharesMinutesByLevelAndFullMarks(t *testing.T) {
	input := buildInput(nil)
	input.HoursPerDay = 6
	input.Subjects = []Subject{
		{Code: "politics", Level: 2, FullMarks: 100},
		{Code: "english", Level: 4, FullMarks: 100},
		{Code: "maths", Level: 2, FullMarks: 150},
		{Code: "cs-408", Level: 3, FullMarks: 150},
	}

	expected := []Share{
		{"politics", 2, 100, 87, 24},
		{"english", 4, 100, 44, 12},
		{"maths", 2, 150, 131, 37},
		{"cs-408", 3, 150, 98, 27},
	}
	assert.Equal(t, expected, mustGenerate(t, input).Shares)
}

func TestGeneratePlan_MixesKindsByPhaseAndTier(t *testing.T) {
	const foundationDay, strengtheningDay, sprintDay = 0, 90, 160
	testCases := []struct {
		tier     Tier
		dayIndex int
		expected map[Kind]int
	}{
		{TierTop, foundationDay, map[Kind]int{KindStudy: 60, KindDrill: 60}},
		{TierRegular, foundationDay, map[Kind]int{KindStudy: 85, KindDrill: 35}},
		{TierTop, strengtheningDay, map[Kind]int{KindDrill: 100, KindReview: 20}},
		{TierRegular, strengtheningDay, map[Kind]int{KindDrill: 75, KindReview: 45}},
		{TierTop, sprintDay, map[Kind]int{KindMixed: 85, KindReview: 35}},
		{TierRegular, sprintDay, map[Kind]int{KindMixed: 60, KindReview: 60}},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%s tier on day %d", testCase.tier, testCase.dayIndex), func(t *testing.T) {
			input := buildInput(buildChapters(1))
			input.Tier = testCase.tier

			actual := map[Kind]int{}
			for _, task := range mustGenerate(t, input).Days[testCase.dayIndex].Tasks {
				actual[task.Kind] += task.Minutes
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestGeneratePlan_FollowsSyllabusOrderAndWeights(t *testing.T) {
	chapters := buildChapters(1, 3)

	expected := slices.Concat(
		slices.Repeat([]uuid.UUID{chapters[0].ID}, 23),
		slices.Repeat([]uuid.UUID{chapters[1].ID}, 67),
	)
	assert.Equal(t, expected, listFirstRefIDs(mustGenerate(t, buildInput(chapters)).Days[:90]))
}

func TestGeneratePlan_UsesTopLevelChaptersInShortPhase(t *testing.T) {
	chapters := buildChapters(1, 1)
	chapters[0].Children = buildChapters(1, 1, 1, 1)
	chapters[1].Children = buildChapters(1, 1, 1, 1)
	input := buildInput(chapters)
	input.ExamDate = addDays(testToday, 14)

	actual := slices.Compact(listFirstRefIDs(mustGenerate(t, input).Days[:6]))
	assert.Equal(t, []uuid.UUID{chapters[0].ID, chapters[1].ID}, actual)
}

func TestGeneratePlan_OmitsStudiedChaptersFromFoundationOnly(t *testing.T) {
	chapters := buildChapters(1, 1)
	input := buildInput(chapters)
	input.StudiedChapterIDs = map[uuid.UUID]bool{chapters[0].ID: true}

	actual := slices.Compact(listFirstRefIDs(mustGenerate(t, input).Days[:160]))
	assert.Equal(t, []uuid.UUID{chapters[1].ID, chapters[0].ID, chapters[1].ID}, actual)
}

func TestGeneratePlan_SchedulesSelfStudyForSubjectWithoutQuestions(t *testing.T) {
	input := buildInput(nil)
	input.Subjects[0].HasQuestions = false

	for _, day := range mustGenerate(t, input).Days {
		require.Equal(t, []Task{{Subject: "maths", Kind: KindStudy, Minutes: 120}}, day.Tasks)
	}
}

func TestGeneratePlan_DoesNotDrillChapterWithoutQuestions(t *testing.T) {
	chapter := Chapter{ID: uuid.New(), Weight: 1}

	expected := []Task{{Subject: "maths", Kind: KindStudy, RefID: chapter.ID, Minutes: 120}}
	assert.Equal(t, expected, mustGenerate(t, buildInput([]Chapter{chapter})).Days[0].Tasks)
}

func TestGeneratePlan_SchedulesSessionsFirst(t *testing.T) {
	session := Session{ID: uuid.New(), Subject: "maths", Date: testToday, Minutes: 100}
	input := buildInput(nil)
	input.Sessions = []Session{session}

	expected := []Task{
		{Subject: "maths", Kind: KindSession, RefID: session.ID, Minutes: 100},
		{Subject: "maths", Kind: KindStudy, Minutes: 20},
	}
	assert.Equal(t, expected, mustGenerate(t, input).Days[0].Tasks)
}

func TestGeneratePlan_AddsNothingToDayFilledBySessions(t *testing.T) {
	input := buildInput(nil)
	input.Sessions = []Session{{ID: uuid.New(), Subject: "maths", Date: testToday, Minutes: 180}}

	assert.Len(t, mustGenerate(t, input).Days[0].Tasks, 1)
}

func TestDeriveID_IgnoresMinutesAndFirstPartNumber(t *testing.T) {
	undivided := Task{Subject: "maths", Kind: KindMixed, Minutes: 60}
	firstPart := Task{Subject: "maths", Kind: KindMixed, Minutes: 90, Part: 1}

	assert.Equal(t, undivided.DeriveID(testToday), firstPart.DeriveID(testToday))
}

func TestEncodeRuns_SizeIsIndependentOfPlanLength(t *testing.T) {
	input := buildInput(buildChapters(1, 2, 3))
	expected := len(encodeRuns(mustGenerate(t, input).Days))
	input.ExamDate = testToday.AddDate(3, 0, 0)

	assert.Len(t, encodeRuns(mustGenerate(t, input).Days), expected)
}

func TestGeneratePlan_GivesEveryOtherStrengtheningDayToWeakChapters(t *testing.T) {
	chapters := buildChapters(1, 1, 1)
	input := buildInput(chapters)
	input.WeakChapterIDs = []uuid.UUID{chapters[1].ID, chapters[2].ID}

	actual := listFirstRefIDs(mustGenerate(t, input).Days[90:95])

	expected := []uuid.UUID{chapters[1].ID, chapters[0].ID, chapters[2].ID, chapters[0].ID, chapters[1].ID}
	assert.Equal(t, expected, actual)
}

func TestGeneratePlan_SchedulesAWeeklyPaperInSprint(t *testing.T) {
	input := buildInput(nil)
	input.Subjects[0].HasPapers = true

	var actual []int
	for dayIndex, day := range mustGenerate(t, input).Days {
		if day.Tasks[0].Kind == KindPaper {
			actual = append(actual, dayIndex)
		}
	}

	assert.Equal(t, []int{160, 167, 174, 181, 188, 195}, actual)
}

func TestGeneratePlan_KeepsAPaperWholeWithinTheDailyMinutes(t *testing.T) {
	input := buildInput(nil)
	input.HoursPerDay = 5
	input.Subjects[0].HasPapers = true

	expected := []Task{{Subject: "maths", Kind: KindPaper, Minutes: 180}, {Subject: "maths", Kind: KindReview, Minutes: 120}}
	assert.Equal(t, expected, mustGenerate(t, input).Days[160].Tasks)
}
