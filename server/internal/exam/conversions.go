package exam

import (
	"fmt"
	"strings"

	"ashore/internal/api"
	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/database"
	"ashore/internal/sliceutil"
)

// fromAPIAnswer drops NUL, which PostgreSQL cannot store. Refusing it would lose the whole
// submission, because the student can no longer edit it.
func fromAPIAnswer(answer api.MockAnswer) Answer {
	response := sliceutil.Map(answer.Response, database.RemoveNUL)
	return Answer{QuestionID: answer.QuestionID, Response: response, AnsweredAt: answer.AnsweredAt.UTC()}
}

// fromAPIPaper refuses marks with more than two decimal places instead of rounding them.
func fromAPIPaper(input api.MockPaperInput) (Paper, error) {
	var err error
	convertMarks := func(field string, marks *float64) Points {
		if marks == nil {
			return 0
		}
		if toPoints(*marks).toMarks() != *marks {
			err = apperror.InvalidField("invalid_request", field, "must have at most two decimal places")
		}
		return toPoints(*marks)
	}
	paper := Paper{
		SubjectCode: input.Subject, Variant: input.Variant, Title: strings.TrimSpace(input.Title),
		DurationMin: input.DurationMin, FullMarks: convertMarks("fullMarks", &input.FullMarks), Sections: []Section{},
	}
	for index, section := range input.Sections {
		path := fmt.Sprintf("sections.%d.", index)
		paper.Sections = append(paper.Sections, Section{
			Name:           strings.TrimSpace(section.Name),
			Type:           bank.QuestionType(section.Type),
			Points:         convertMarks(path+"points", &section.Points),
			ExpectedCount:  section.ExpectedCount,
			ExpectedPoints: convertMarks(path+"expectedPoints", section.ExpectedPoints),
			Questions: sliceutil.Map(section.Questions, func(question api.MockQuestionInput) SectionQuestion {
				return SectionQuestion{ID: question.ID, Points: convertMarks(path+"questions", question.Points)}
			}),
		})
	}
	return paper, err
}

func toOptionalMarks(points Points) *float64 {
	if points == 0 {
		return nil
	}
	return new(points.toMarks())
}

func toAPISectionInput(section Section) api.MockSectionInput {
	return api.MockSectionInput{
		Name: section.Name, Type: api.QuestionType(section.Type), Points: section.Points.toMarks(),
		ExpectedCount: section.ExpectedCount, ExpectedPoints: toOptionalMarks(section.ExpectedPoints),
		Questions: sliceutil.Map(section.Questions, func(question SectionQuestion) api.MockQuestionInput {
			return api.MockQuestionInput{ID: question.ID, Points: toOptionalMarks(question.Points)}
		}),
	}
}

func toAPIStaffPaper(detail PaperDetail) api.StaffMockPaper {
	converted := api.StaffMockPaper{
		ID: detail.ID, Revision: detail.Revision, Published: detail.Published,
		Content: api.MockPaperInput{
			Title: detail.Title, Subject: detail.SubjectCode, Variant: detail.Variant, DurationMin: detail.DurationMin,
			FullMarks: detail.FullMarks.toMarks(), Sections: sliceutil.Map(detail.Sections, toAPISectionInput),
		},
		Questions: []api.MockPaperQuestion{},
		Problems: sliceutil.Map(detail.Problems, func(problem Problem) api.MockPaperProblem {
			return api.MockPaperProblem{Code: problem.Code, SectionNumber: problem.SectionNumber, QuestionNumber: problem.QuestionNumber}
		}),
	}
	for _, item := range listItems(detail.Sections) {
		if question, exists := detail.questions[item.QuestionID]; exists {
			converted.Questions = append(converted.Questions, api.MockPaperQuestion{ID: item.QuestionID, Content: bank.ToAPIContent(question.Content)})
		}
	}
	return converted
}

func toAPISectionSummary(section Section) api.MockSectionSummary {
	return api.MockSectionSummary{
		Name: section.Name, Type: api.QuestionType(section.Type),
		QuestionCount: len(section.Questions), TotalPoints: section.sumPoints().toMarks(),
	}
}

func toAPIPaper(paper Paper) api.MockPaper {
	return api.MockPaper{
		ID: paper.ID, Title: paper.Title, Subject: paper.SubjectCode, Variant: paper.Variant, DurationMin: paper.DurationMin,
		FullMarks: paper.FullMarks.toMarks(), Sections: sliceutil.Map(paper.Sections, toAPISectionSummary),
	}
}

func toAPIResultSummary(result Result) api.MockResultSummary {
	summary := api.MockResultSummary{
		ID: result.ID, PaperID: result.PaperID, Title: result.Title, Subject: result.SubjectCode,
		State: api.MockResultState(result.State), StartedAt: result.StartedAt.UTC(), DeadlineAt: result.DeadlineAt.UTC(),
		FullMarks: result.FullMarks.toMarks(), Score: result.Score.toMarks(), SelfMarkedScore: result.SelfMarkedScore.toMarks(),
	}
	if result.SubmittedAt != nil {
		summary.SubmittedAt = new(result.SubmittedAt.UTC())
	}
	return summary
}

func toAPIResult(detail ResultDetail) api.MockResult {
	summary := toAPIResultSummary(detail.Result)
	converted := api.MockResult{
		ID: summary.ID, PaperID: summary.PaperID, Title: summary.Title, Subject: summary.Subject, State: summary.State,
		StartedAt: summary.StartedAt, DeadlineAt: summary.DeadlineAt, SubmittedAt: summary.SubmittedAt,
		FullMarks: summary.FullMarks, Score: summary.Score, SelfMarkedScore: summary.SelfMarkedScore,
		Sections:      sliceutil.Map(detail.Sections, toAPISectionSummary),
		SectionScores: sliceutil.Map(detail.computeSectionScores(), Points.toMarks),
		Answers:       []api.MockAnswer{},
		SelfMarks:     []api.MockSelfMark{},
	}
	for _, item := range listItems(detail.Sections) {
		id := item.QuestionID
		converted.Questions = append(converted.Questions, toAPIQuestion(detail.questions[id], item.points))
		if answer, exists := detail.Answers[id]; exists {
			converted.Answers = append(converted.Answers, api.MockAnswer{QuestionID: id, Response: answer.Response, AnsweredAt: answer.AnsweredAt})
		}
		if mark, exists := detail.SelfMarks[id]; exists {
			converted.SelfMarks = append(converted.SelfMarks, api.MockSelfMark{QuestionID: id, Points: mark.Points.toMarks(), MarkedAt: mark.MarkedAt})
		}
	}
	if detail.Rank != nil {
		converted.Rank = &api.MockRank{StudentCount: detail.Rank.StudentCount, LowerCount: detail.Rank.LowerCount}
	}
	return converted
}

// toAPIQuestion sends the key that the server grades by, so the app's score agrees after a regrade.
func toAPIQuestion(question bank.PublishedQuestion, points Points) api.Question {
	converted := bank.ToAPIQuestionWithGradingKey(question)
	converted.Points = points.toMarks()
	return converted
}
