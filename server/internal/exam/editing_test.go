package exam_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/bank"
	"ashore/internal/bank/banktest"
)

func TestPublishMockPaper_RefusesEachProblem(t *testing.T) {
	// Each section is for a paper with 10 full marks.
	sectionBuilders := map[string]func(f fixture) api.MockSectionInput{
		"total_mismatch": func(f fixture) api.MockSectionInput { return f.buildSection(4, buildSingles(2)...) },
		"answer_not_typeable": func(f fixture) api.MockSectionInput {
			return f.buildSection(10, banktest.NewFill("y = ____", `$\sqrt[3]{x}$`))
		},
		"section_count_mismatch": func(f fixture) api.MockSectionInput {
			section := f.buildSection(5, buildSingles(2)...)
			section.ExpectedCount = 3
			return section
		},
		"section_points_mismatch": func(f fixture) api.MockSectionInput {
			section := f.buildSection(5, buildSingles(2)...)
			section.ExpectedPoints = new(12.0)
			return section
		},
		"question_repeated": func(f fixture) api.MockSectionInput {
			section := f.buildSection(5, buildSingles(2)...)
			section.Questions[1] = section.Questions[0]
			return section
		},
		"question_unavailable": func(f fixture) api.MockSectionInput {
			section := f.buildSection(10, buildSingles(1)...)
			section.Questions[0].ID = bank.NewQuestionID()
			return section
		},
		"question_type_mismatch": func(f fixture) api.MockSectionInput {
			return f.buildSection(5, banktest.NewSingle("A stem", "A"), banktest.NewWritten("Prove it."))
		},
		"passage_split": func(f fixture) api.MockSectionInput {
			group := buildSingles(3)
			for index := range group {
				group[index].Passage, group[index].PassageIndex = "A passage.", index+1
			}
			section := f.buildSection(5, group...)
			section.Questions = section.Questions[:2]
			return section
		},
	}
	for expectedCode, buildSection := range sectionBuilders {
		t.Run(expectedCode, func(t *testing.T) {
			f := newFixture(t)
			paper := f.createPaper(10, buildSection(f))

			require.Len(t, paper.Problems, 1)
			assert.Equal(t, expectedCode, paper.Problems[0].Code)
			f.editor.Put(getStaffPath(paper)+"/publication", nil).RequireError(http.StatusBadRequest, "mock_paper_incomplete")
		})
	}
}

func TestCreateMockPaper_RefusesAThirdDecimalPlace(t *testing.T) {
	f := newFixture(t)

	actual := f.editor.Post("/staff/mock-papers", buildPaper(1, f.buildSection(0.125, buildSingles(8)...))).
		RequireError(http.StatusBadRequest, "invalid_request")

	assert.Contains(t, *actual.Fields, "sections.0.points")
}

func TestUpdateMockPaper_KeepsAPublishedPaperComplete(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	paper.Content.FullMarks = 150

	f.editor.Put(getStaffPath(paper), api.MockPaperUpdate{Revision: paper.Revision, Content: paper.Content}).
		RequireError(http.StatusBadRequest, "mock_paper_incomplete")
}

func TestUpdateMockPaper_RefusesAStaleRevision(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	update := api.MockPaperUpdate{Revision: paper.Revision, Content: paper.Content}
	f.editor.Put(getStaffPath(paper), update).RequireStatus(http.StatusOK)

	f.editor.Put(getStaffPath(paper), update).RequireError(http.StatusConflict, "stale_revision")
}

func TestUnpublishMockPaper_HidesThePaperAndLetsAnOpenExamFinish(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	exam := startExam(f.student, paper)

	f.editor.Delete(getStaffPath(paper) + "/publication").RequireStatus(http.StatusNoContent)

	assert.Empty(t, apitest.Decode[api.MockPaperList](f.student.Get("/mock-papers"), http.StatusOK).Items)
	assert.Exactly(t, 5.0, exam.submitExam(0, exam.buildAnswer(0, 0, "A")).Score)
}

func TestDeleteMockPaper_RefusesAPaperWithResults(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	startExam(f.student, paper)

	f.editor.Delete(getStaffPath(paper)).RequireError(http.StatusConflict, "mock_paper_has_results")
}

func TestListStaffMockPapers_FiltersAndCountsResults(t *testing.T) {
	f := newFixture(t)
	startExam(f.student, f.publishSingles(1))
	f.createPaper(5, f.buildSection(5, buildSingles(1)...))

	actual := apitest.Decode[api.StaffMockPaperPage](f.editor.Get("/staff/mock-papers?published=true"), http.StatusOK)

	require.Equal(t, 1, actual.TotalCount)
	assert.Equal(t, 1, actual.Items[0].ResultCount)
}

func TestListStaffMockPapers_MarksAPaperThatAQuestionEditMadeInvalid(t *testing.T) {
	f := newFixture(t)
	edited := f.publishSingles(1)
	f.publishSingles(1)
	banktest.PublishVersion(t, f.DB, edited.Questions[0].ID, banktest.NewWritten("Prove it."))

	actual := apitest.Decode[api.StaffMockPaperPage](f.editor.Get("/staff/mock-papers"), http.StatusOK).Items

	require.Len(t, actual, 2)
	for _, row := range actual {
		assert.Equal(t, row.Paper.ID == edited.ID, row.HasProblems)
	}
}

func TestListMockBlueprints_SumToEachSubjectsFullMarks(t *testing.T) {
	f := newFixture(t)

	blueprints := apitest.Decode[api.MockBlueprintList](f.editor.Get("/staff/mock-blueprints"), http.StatusOK).Items

	require.NotEmpty(t, blueprints)
	for _, blueprint := range blueprints {
		subject, err := bank.FindSubject(f.DB, blueprint.Subject)
		require.NoError(t, err)
		var actual float64
		for _, section := range blueprint.Sections {
			actual += section.TotalPoints
		}
		assert.Exactly(t, float64(subject.FullMarks), actual, blueprint.Subject)
	}
}

func TestGetMockScoreDistribution_CountsFirstResultsOnly(t *testing.T) {
	f := newFixture(t)
	paper := f.publishSingles(1)
	f.submitWrongAnswers(paper, 3)
	for range 2 {
		exam := startExam(f.student, paper)
		exam.submitExam(0, exam.buildAnswer(0, 0, "A"))
	}

	actual := apitest.Decode[api.MockScoreDistribution](f.editor.Get(getStaffPath(paper)+"/scores"), http.StatusOK)

	expected := api.MockScoreDistribution{StudentCount: 4, MeanScore: 1.25, HighestScore: 5, BucketCounts: []int{3, 0, 0, 0, 0, 0, 0, 0, 0, 1}}
	assert.Equal(t, expected, actual)
}

func TestListMockPaperQuestions_ListsOnlyPublishedPapers(t *testing.T) {
	f := newFixture(t)
	expectedID := f.publishSingles(1).Questions[0].ID
	f.createPaper(5, f.buildSection(5, banktest.NewSingle("In a draft", "A")))

	response := f.CreateUser(auth.RoleTeacher).Get("/staff/mock-paper-questions?subject=" + banktest.SubjectCode)

	assert.Equal(t, []uuid.UUID{expectedID}, apitest.Decode[api.MockPaperQuestionIds](response, http.StatusOK).Ids)
}
