package homework_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank/banktest"
	"ashore/internal/sliceutil"
)

func (f fixture) listWithheldIDs(subjectCode string) []uuid.UUID {
	response := f.server.CreateUser(auth.RoleEditor).Get("/staff/withheld-questions?subject=" + subjectCode)
	items := apitest.Decode[api.WithheldQuestionList](response, http.StatusOK).Items
	return sliceutil.Map(items, func(item api.WithheldQuestion) uuid.UUID { return item.QuestionID })
}

func TestListWithheldQuestions_ListsAQuestionOfTwoHomeworksOnce(t *testing.T) {
	f := newFixture(t)
	f.withHomework(f.singleID)

	assert.ElementsMatch(t, []uuid.UUID{f.singleID, f.fillID, f.writtenID}, f.listWithheldIDs(banktest.SubjectCode))
}

func TestListWithheldQuestions_OmitsOtherSubjects(t *testing.T) {
	assert.Empty(t, newFixture(t).listWithheldIDs("economics-396"))
}

func TestListWithheldQuestions_KeepsSubmittedHomeworkUntilDueAt(t *testing.T) {
	f := newFixture(t)
	f.submit(nil)

	assert.Len(t, f.listWithheldIDs(banktest.SubjectCode), 3)
}

func TestListWithheldQuestions_KeepsOverdueHomeworkUntilEveryOwnerSubmits(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Advance(dueIn + time.Hour)
	assert.Len(t, f.listWithheldIDs(banktest.SubjectCode), 3)

	f.submit(nil)

	assert.Empty(t, f.listWithheldIDs(banktest.SubjectCode))
}
