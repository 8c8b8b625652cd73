package practice_test

import (
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
	"ashore/internal/practice"
)

func TestSubmitAttempts_GradesEachAttempt(t *testing.T) {
	f := newFixture(t)
	correct, wrong := newAttempt(f.questionID, "A", 1), newAttempt(f.questionID, "B", 2)

	actual := submitAttempts(f.student, correct, wrong)

	assert.Equal(t, []api.AttemptResult{
		{ID: correct.ID, Status: api.AttemptResultStatusAccepted, Correct: true},
		{ID: wrong.ID, Status: api.AttemptResultStatusAccepted, Correct: false},
	}, actual)
}

func TestSubmitAttempts_GradesAgainstTheVersionSeen(t *testing.T) {
	f := newFixture(t)
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))

	actual := submitAttempts(f.student, newAttempt(f.questionID, "A", 1))

	assert.True(t, actual[0].Correct)
}

func TestSubmitAttempts_KeepsTheFirstAttemptForAnID(t *testing.T) {
	f := newFixture(t)
	attempt := newAttempt(f.questionID, "B", 1)
	expected := submitAttempts(f.student, attempt, attempt)
	attempt.Response = []string{"A"}

	actual := submitAttempts(f.student, attempt, attempt)

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, getProgress(f.student, "").AttemptCount)
}

func TestSubmitAttempts_KeepsEqualIDsOfTwoUsersApart(t *testing.T) {
	f := newFixture(t)
	attempt := newAttempt(f.questionID, "B", 1)
	submitAttempts(f.CreateUser(auth.RoleStudent), attempt)
	attempt.Response = []string{"A"}

	assert.True(t, submitAttempts(f.student, attempt)[0].Correct)
}

func TestSubmitAttempts_RefusesOneAttemptAndStoresTheRest(t *testing.T) {
	f := newFixture(t)
	valid := newAttempt(f.questionID, "A\x00", 1)
	unknownVersion := newAttempt(f.questionID, "A", 2)
	unknownVersion.QuestionVersion = 2
	tooManyPoints := newAttempt(banktest.Publish(t, f.DB, banktest.NewWritten("Discuss.")), "", 3)
	tooManyPoints.SelfMarkedPoints = new(10.5)
	reusedID := newAttempt(tooManyPoints.QuestionID, "", 4)
	reusedID.ID = valid.ID

	actual := submitAttempts(f.student, newAttempt(uuid.New(), "A", 0), valid, unknownVersion, tooManyPoints, reusedID)

	for index, expectedCode := range []string{"question_not_found", "", "question_not_found", "invalid_points", "id_conflict"} {
		assert.Equal(t, expectedCode, actual[index].Code)
	}
	assert.Equal(t, 1, getProgress(f.student, "").AttemptCount)
}

func TestSubmitAttempts_RevealsNothingOfAReservedQuestion(t *testing.T) {
	f := newFixture(t)
	reservedID := banktest.PublishReserved(t, f.DB, banktest.NewSingle("Reserved", "A"))

	actual := submitAttempts(f.student, newAttempt(reservedID, "A", 1), newAttempt(reservedID, "B", 2))

	for _, result := range actual {
		assert.Equal(t, api.AttemptResult{ID: result.ID, Status: api.AttemptResultStatusRefused, Code: "question_not_found"}, result)
	}
	assert.Empty(t, listWrongItems(f.student))
}

func TestSubmitAttempts_CountsOverlappingRequestsOnce(t *testing.T) {
	f := newFixture(t)
	var attempts []api.AttemptInput
	for index := range 500 {
		attempts = append(attempts, newAttempt(f.questionID, "B", index%60))
	}

	var requests sync.WaitGroup
	for batch := range slices.Chunk(slices.Concat(attempts, attempts[50:]), 100) {
		requests.Go(func() { submitAttempts(f.student, batch...) })
	}
	requests.Wait()

	assert.Equal(t, 500, listWrongItems(f.student)[0].TimesWrong)
}

func TestSubmitAttempts_ClampsFutureTimesAndKeepsTheirOrder(t *testing.T) {
	f := newFixture(t)

	submitAttempts(f.student, newAttempt(f.questionID, "B", 100), newRedo(f.questionID, "A", 101), newRedo(f.questionID, "A", 102))

	actual := listWrongItems(f.student)[0]
	assert.WithinDuration(t, apitest.StartTime, actual.LastWrongAt, time.Millisecond)
	assert.True(t, actual.Mastered)
}

func TestSubmitAttempts_UsesAsManyQueriesForOneAttemptAsForAHundred(t *testing.T) {
	f := newFixture(t)
	questionIDs := banktest.PublishAll(t, f.DB, slices.Repeat([]bank.Content{banktest.NewSingle("A stem", "A")}, 100)...)
	countQueries := func(questionIDs []uuid.UUID) int64 {
		var attempts []practice.Attempt
		for _, id := range questionIDs {
			attempts = append(attempts, practice.Attempt{ID: uuid.New(), QuestionID: id, QuestionVersion: 1, Context: practice.ContextPractice})
		}
		var counter lineCounter
		db := f.DB.Session(&gorm.Session{Logger: logger.New(&counter, logger.Config{LogLevel: logger.Info})})
		_, err := practice.NewService(db, f.Now).SubmitAttempts(t.Context(), f.student.User.ID, attempts)
		require.NoError(t, err)
		return counter.Load()
	}

	expected := countQueries(questionIDs[:1])

	assert.Positive(t, expected)
	assert.Equal(t, expected, countQueries(questionIDs))
}

type lineCounter struct{ atomic.Int64 }

func (c *lineCounter) Printf(string, ...any) { c.Add(1) }

func recordMockAttempt(t *testing.T, f fixture, attemptID, questionID uuid.UUID, response string) {
	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) error {
		_, err := practice.RecordAttempts(tx, f.student.User.ID, []practice.Attempt{{
			ID: attemptID, QuestionID: questionID, QuestionVersion: 1,
			Context: practice.ContextMock, Response: []string{response}, At: getTimeAtMinute(1),
		}})
		return err
	}))
}

func TestRecordAttempts_ReadsNoOtherAttemptsAfterTheTableHasGrown(t *testing.T) {
	const otherAttemptCount = 2000
	f := newFixture(t)
	tx := f.DB.Begin()
	defer tx.Rollback()
	recordAndCountReadRows := func() (rowCount int) {
		_, err := practice.RecordAttempts(tx, f.student.User.ID, []practice.Attempt{{
			ID: uuid.New(), QuestionID: f.questionID, QuestionVersion: 1, Context: practice.ContextMock,
		}})
		require.NoError(t, err)
		require.NoError(t, tx.Raw("SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'attempts'").Scan(&rowCount).Error)
		return rowCount
	}
	require.NoError(t, tx.Exec("ANALYZE attempts").Error)
	// PostgreSQL caches a plan on a statement's sixth execution.
	for range 6 {
		recordAndCountReadRows()
	}
	require.NoError(t, tx.Exec(`
		INSERT INTO attempts (user_id, id, question_id, question_version, context, is_redo, response, correct, at)
		SELECT ?, gen_random_uuid(), ?, 1, 'mock', false, '[]', true, now() FROM generate_series(1, ?::integer)`,
		f.CreateUser(auth.RoleStudent).User.ID, f.questionID, otherAttemptCount).Error)

	assert.Less(t, recordAndCountReadRows(), otherAttemptCount)
}

func TestRecordAttempts_CorrectsTheNotebookWhenAnAttemptIsReplaced(t *testing.T) {
	f := newFixture(t)
	attemptID := uuid.New()
	recordMockAttempt(t, f, attemptID, f.questionID, "B")
	require.Len(t, listWrongItems(f.student), 1)

	recordMockAttempt(t, f, attemptID, f.questionID, "A")

	assert.Empty(t, listWrongItems(f.student))
}

func TestRecordAttempts_LetsTheStudentRedoAReservedQuestion(t *testing.T) {
	f := newFixture(t)
	reservedID := banktest.PublishReserved(t, f.DB, banktest.NewSingle("Reserved", "A"))
	recordMockAttempt(t, f, uuid.New(), reservedID, "B")

	actual := submitAttempts(f.student, newRedo(reservedID, "A", 2))

	assert.True(t, actual[0].Correct)
}

func TestGetProgress_ReportsDatesInTheGivenTimeZone(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.student, newAttempt(f.questionID, "A", 1), newAttempt(f.questionID, "B", 2))

	response := f.student.Get("/me/progress?timeZone=America/New_York").RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{"attemptCount": 2, "correctCount": 1, "studyDays": [{"date": "2026-05-31", "attemptCount": 2, "correctCount": 1}]}`, response.Body.String())
}

func TestGetProgress_RefusesAnUnknownTimeZone(t *testing.T) {
	newFixture(t).student.Get("/me/progress?timeZone=Mars/Olympus").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestListQuestionResults_ReturnsTheLatestAttemptByTime(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.student, newAttempt(f.questionID, "A", 2), newAttempt(f.questionID, "B", 1))

	actual := apitest.Decode[api.QuestionResultList](f.student.Get("/question-results?subject=maths"), http.StatusOK)

	assert.Equal(t, []api.QuestionResult{{QuestionID: f.questionID, Correct: true, At: getTimeAtMinute(2)}}, actual.Items)
}
