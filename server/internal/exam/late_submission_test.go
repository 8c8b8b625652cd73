package exam_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
)

// submitFirstOfTwo submits a paper of two questions at minute 30, with only the first answered.
func (f fixture) submitFirstOfTwo() sitting {
	exam := startExam(f.student, f.publishSingles(2))
	f.setMinute(30)
	exam.submitExam(30, exam.buildAnswer(0, 25, "A"))
	return exam
}

func TestSaveMockAnswers_LeavesASubmittedResultUnchanged(t *testing.T) {
	exam := newFixture(t).submitFirstOfTwo()
	expected := exam.getResult()

	exam.saveAnswers(exam.buildAnswer(1, 15, "A"))

	assert.Equal(t, expected, exam.getResult())
}

func TestSubmitMockExam_LeavesASubmittedResultUnchanged(t *testing.T) {
	exam := newFixture(t).submitFirstOfTwo()
	expected := exam.getResult()

	actual := exam.submitExam(20, exam.buildAnswer(1, 15, "A"))

	assert.Equal(t, expected, actual)
}

func TestSubmitMockExam_StoresAConflictingSubmissionAsOneRetake(t *testing.T) {
	f := newFixture(t)
	exam := f.submitFirstOfTwo()

	for range 2 {
		exam.submitExam(20, exam.buildAnswer(1, 15, "A"))
	}

	retakes := slices.DeleteFunc(listResults(f.student), func(result api.MockResultSummary) bool { return result.ID == exam.ID })
	require.Len(t, retakes, 1)
	assert.Exactly(t, 10.0, retakes[0].Score)
	assert.Equal(t, getTimeAtMinute(20), *retakes[0].SubmittedAt)
}

func TestSubmitMockExam_StoresNoRetakeForSupersededAnswers(t *testing.T) {
	f := newFixture(t)
	exam := f.submitFirstOfTwo()

	exam.submitExam(20, exam.buildAnswer(0, 15, "B"))

	assert.Len(t, listResults(f.student), 1)
}

func TestSubmitMockExam_MergesIntoAClosedResultOnlyOnce(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(2))
	f.setMinute(durationMin + 30)
	f.RunJob(closingJob)
	exam.submitExam(20, exam.buildAnswer(0, 15, "A"))

	actual := exam.submitExam(20, exam.buildAnswer(1, 16, "A"))

	assert.Exactly(t, 5.0, actual.Score)
}

func TestSubmitMockExam_MergesOfflineAnswersAfterAnIdleDeviceTimedOut(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(1))
	f.setMinute(durationMin)
	exam.submitExam(durationMin)

	actual := exam.submitExam(20, exam.buildAnswer(0, 15, "A"))

	assert.Exactly(t, 5.0, actual.Score)
	assert.Equal(t, getTimeAtMinute(20), *actual.SubmittedAt)
}
