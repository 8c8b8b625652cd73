package exam_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
)

func TestSubmitMockExam_ScoresOnlyTheExactSetOfFifteenSelections(t *testing.T) {
	f := newFixture(t)
	content := banktest.NewSingle("A stem", "A")
	content.Type, content.Answer = bank.TypeMulti, []string{"A", "C"}
	paper := f.publishPaper(2, f.buildSection(2, content))

	var actual [][]string
	for mask := 1; mask < 16; mask++ {
		var selection []string
		for index, letter := range slices.Backward([]string{"A", "B", "C", "D"}) {
			if mask&(1<<index) != 0 {
				selection = append(selection, letter)
			}
		}
		exam := startExam(f.student, paper)
		if exam.submitExam(0, exam.buildAnswer(0, 0, selection...)).Score > 0 {
			actual = append(actual, selection)
		}
	}

	assert.Equal(t, [][]string{{"C", "A"}}, actual)
}

func TestSubmitMockExam_SumsFractionalPointsExactly(t *testing.T) {
	for points, expected := range map[float64]float64{0.5: 10, 0.1: 2} {
		t.Run("twenty questions", func(t *testing.T) {
			f := newFixture(t)
			exam := startExam(f.student, f.publishPaper(expected, f.buildSection(points, buildSingles(20)...)))
			var answers []api.MockAnswer
			for index := range exam.Questions {
				answers = append(answers, exam.buildAnswer(index, 0, "A"))
			}

			assert.Exactly(t, expected, exam.submitExam(0, answers...).Score)
		})
	}
}

func TestSubmitMockExam_UsesAQuestionsOwnPoints(t *testing.T) {
	f := newFixture(t)
	section := f.buildSection(5, buildSingles(2)...)
	section.Questions[1].Points = new(2.5)
	exam := startExam(f.student, f.publishPaper(7.5, section))

	assert.Equal(t, []float64{2.5}, exam.submitExam(0, exam.buildAnswer(1, 0, "A")).SectionScores)
}

func TestSubmitMockExam_MakesNoAttemptForABlank(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishPaper(10, f.buildSection(5, banktest.NewFill("x ____", "1"), banktest.NewFill("y ____", "2"))))

	actual := exam.submitExam(0, exam.buildAnswer(0, 0, " "))

	assert.Zero(t, actual.Score)
	assert.Zero(t, countAttempts(f.student))
}

func TestSubmitMockExam_AcceptsAPastedNULCharacter(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishPaper(5, f.buildSection(5, banktest.NewFill("x ____", "1"))))

	assert.Exactly(t, 5.0, exam.submitExam(0, exam.buildAnswer(0, 0, "1\x00")).Score)
}

func TestSubmitMockExam_ScoresSimultaneousSubmissionsOnce(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(2))
	f.setMinute(10)

	runConcurrently(4, func() { exam.submitExam(10, exam.buildAnswer(0, 1, "A"), exam.buildAnswer(1, 2, "B")) })

	assert.Exactly(t, 5.0, exam.getResult().Score)
	assert.Equal(t, 2, countAttempts(f.student))
	assert.Equal(t, 1, listWrongItems(f.student)[0].TimesWrong)
}

func TestSaveMockAnswers_RefusesAQuestionOutsideThePaper(t *testing.T) {
	f := newFixture(t)
	exam := startExam(f.student, f.publishSingles(1))
	answer := exam.buildAnswer(0, 0, "A")
	answer.QuestionID = uuid.New()

	f.student.Post(exam.getPath()+"/answers", api.MockAnswerBatch{Answers: []api.MockAnswer{answer}}).
		RequireError(http.StatusBadRequest, "invalid_request")
}

func (f fixture) startWrittenExam() sitting {
	return startExam(f.student, f.publishPaper(17, f.buildSection(5, buildSingles(1)...), f.buildSection(12, banktest.NewWritten("Prove it."))))
}

func TestSaveMockSelfMark_KeepsTheMarkApartFromTheScore(t *testing.T) {
	f := newFixture(t)
	exam := f.startWrittenExam()
	exam.submitExam(0, exam.buildAnswer(0, 0, "A"))

	exam.postSelfMark(1, 9).RequireStatus(http.StatusNoContent)

	actual := exam.getResult()
	assert.Exactly(t, 5.0, actual.Score)
	assert.Exactly(t, 9.0, actual.SelfMarkedScore)
}

func TestSaveMockSelfMark_JudgesAgainstThePapersPoints(t *testing.T) {
	f := newFixture(t)
	exam := f.startWrittenExam()
	exam.submitExam(0)

	exam.postSelfMark(1, 7).RequireStatus(http.StatusNoContent)
	assert.Len(t, listWrongItems(f.student), 1)

	exam.postSelfMark(1, 7.2).RequireStatus(http.StatusNoContent)
	assert.Empty(t, listWrongItems(f.student))
}

func TestSaveMockSelfMark_RefusesInvalidMarks(t *testing.T) {
	exam := newFixture(t).startWrittenExam()
	exam.postSelfMark(1, 5).RequireError(http.StatusConflict, "exam_not_finished")
	exam.submitExam(0)

	exam.postSelfMark(1, 12.5).RequireError(http.StatusBadRequest, "invalid_request")
	exam.postSelfMark(0, 5).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestRegradeQuestion_UpdatesMockScoresAndKeys(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	gaining, losing := startExam(f.student, paper), startExam(f.CreateUser(auth.RoleStudent), paper)
	gaining.submitExam(0, gaining.buildAnswer(0, 0, "B"))
	losing.submitExam(0, losing.buildAnswer(0, 0, "A"))
	questionID := paper.Questions[0].ID
	banktest.PublishVersion(t, f.DB, questionID, banktest.NewSingle("Stem 0", "B"))

	f.editor.Post("/staff/questions/"+questionID.String()+"/regrade", nil).RequireStatus(http.StatusOK)

	assert.Exactly(t, 5.0, gaining.getResult().Score)
	assert.Zero(t, losing.getResult().Score)
	assert.Equal(t, []string{"B"}, losing.getResult().Questions[0].Answer)
}

// submitWrongAnswers has count new students submit the paper with a score of zero.
func (f fixture) submitWrongAnswers(paper api.StaffMockPaper, count int) {
	for range count {
		exam := startExam(f.CreateUser(auth.RoleStudent), paper)
		exam.submitExam(0, exam.buildAnswer(0, 0, "B"))
	}
}

func TestGetMockResult_RanksFromTwentyStudents(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	f.submitWrongAnswers(paper, 18)
	exam := startExam(f.student, paper)
	require.Nil(t, exam.submitExam(0, exam.buildAnswer(0, 0, "A")).Rank)

	f.submitWrongAnswers(paper, 1)

	assert.Equal(t, &api.MockRank{StudentCount: 20, LowerCount: 19}, exam.getResult().Rank)
}

func TestGetMockResult_RanksNoRetakeStaffOrLateDelivery(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	f.submitWrongAnswers(paper, 19)
	first := startExam(f.student, paper)
	first.submitExam(0)
	late := startExam(f.CreateUser(auth.RoleStudent), paper)

	assert.Nil(t, startExam(f.student, paper).submitExam(0).Rank)
	assert.Nil(t, startExam(f.editor, paper).submitExam(0).Rank)
	f.setMinute(durationMin + 2)
	assert.Nil(t, late.submitExam(5).Rank)
	assert.Equal(t, 20, first.getResult().Rank.StudentCount)
}
