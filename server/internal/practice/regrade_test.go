package practice_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
)

func (f fixture) requestRegrade(questionID uuid.UUID) *apitest.Response {
	return f.CreateUser(auth.RoleEditor).Post("/staff/questions/"+questionID.String()+"/regrade", nil)
}

func (f fixture) regradeQuestion(questionID uuid.UUID) api.RegradeResult {
	return apitest.Decode[api.RegradeResult](f.requestRegrade(questionID), http.StatusOK)
}

func TestRegradeQuestion_CorrectsNotebooksInBothDirections(t *testing.T) {
	f := newFixture(t)
	otherStudent := f.CreateUser(auth.RoleStudent)
	submitAttempts(f.student, newAttempt(f.questionID, "B", 1))
	submitAttempts(otherStudent, newAttempt(f.questionID, "A", 1), newAttempt(f.questionID, "C", 2))
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))

	actual := f.regradeQuestion(f.questionID)

	assert.Equal(t, api.RegradeResult{AttemptCount: 3, ChangedCount: 2, StudentCount: 2}, actual)
	assert.Empty(t, listWrongItems(f.student))
	assert.Equal(t, 2, listWrongItems(otherStudent)[0].TimesWrong)
}

func TestRegradeQuestion_ChangesNothingWhenRepeated(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.student, newAttempt(f.questionID, "B", 1))
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))
	f.regradeQuestion(f.questionID)

	assert.Zero(t, f.regradeQuestion(f.questionID))
}

func TestRegradeQuestion_AppliesToAnAttemptThatArrivesLater(t *testing.T) {
	f := newFixture(t)
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))
	f.regradeQuestion(f.questionID)

	actual := submitAttempts(f.student, newAttempt(f.questionID, "B", 1))

	assert.True(t, actual[0].Correct)
}

func TestRegradeQuestion_SkipsAVersionWithOptionsInAnotherOrder(t *testing.T) {
	f := newFixture(t)
	submitAttempts(f.student, newAttempt(f.questionID, "A", 1))
	reordered := banktest.NewSingle("A stem", "B")
	reordered.Options = []string{"two", "one", "three", "four"}
	banktest.PublishVersion(t, f.DB, f.questionID, reordered)

	assert.Zero(t, f.regradeQuestion(f.questionID))
}

func TestRegradeQuestion_AcceptsAFormThatAnEditorAdded(t *testing.T) {
	f := newFixture(t)
	content := banktest.NewFill("A stem", "栈")
	questionID := banktest.Publish(t, f.DB, content)
	submitAttempts(f.student, newAttempt(questionID, "堆栈", 1))
	content.AcceptedAnswers = [][]string{{"堆栈"}}
	banktest.PublishVersion(t, f.DB, questionID, content)

	f.regradeQuestion(questionID)

	assert.Empty(t, listWrongItems(f.student))
}

func TestRegradeQuestion_PassesTheCorrectionToListeners(t *testing.T) {
	f := newFixture(t)
	var actual bank.KeyCorrection
	f.Practice.AddRegradeListener(func(_ *gorm.DB, correction bank.KeyCorrection) error {
		actual = correction
		return nil
	})
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))

	f.regradeQuestion(f.questionID)

	assert.Equal(t, []int{1}, actual.Versions)
	assert.Equal(t, []string{"B"}, actual.Key.Answer)
}

func TestRegradeQuestion_RollsBackWhenAListenerFails(t *testing.T) {
	f := newFixture(t)
	f.Practice.AddRegradeListener(func(*gorm.DB, bank.KeyCorrection) error { return errors.New("listener failed") })
	submitAttempts(f.student, newAttempt(f.questionID, "B", 1))
	banktest.PublishVersion(t, f.DB, f.questionID, banktest.NewSingle("A stem", "B"))

	f.requestRegrade(f.questionID).RequireStatus(http.StatusInternalServerError)

	assert.Len(t, listWrongItems(f.student), 1)
}
