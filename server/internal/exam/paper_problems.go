package exam

import (
	"fmt"

	"github.com/google/uuid"

	"ashore/internal/bank"
)

// Problem keeps a paper from being published or started. A number is 1-based, or zero if it does not apply.
type Problem struct {
	Code           string
	SectionNumber  int
	QuestionNumber int
}

func (p Problem) getField() string {
	switch {
	case p.QuestionNumber > 0:
		return fmt.Sprintf("questions.%d", p.QuestionNumber-1)
	case p.SectionNumber > 0:
		return fmt.Sprintf("sections.%d", p.SectionNumber-1)
	default:
		return "fullMarks"
	}
}

// questionsByID holds one version of each question of a paper.
type questionsByID map[uuid.UUID]bank.PublishedQuestion

// findProblems checks a paper against the latest versions of its questions. groupSizes holds the
// number of published questions on each passage.
func findProblems(paper Paper, questions questionsByID, groupSizes map[uuid.UUID]int) []Problem {
	problems := findTotalProblems(paper)
	items := listItems(paper.Sections)
	isListed := map[uuid.UUID]bool{}
	for index, item := range items {
		code := checkQuestion(paper, item, questions[item.QuestionID])
		if isListed[item.QuestionID] {
			code = "question_repeated"
		}
		isListed[item.QuestionID] = true
		if code != "" {
			problems = append(problems, Problem{Code: code, QuestionNumber: index + 1})
		}
	}
	return append(problems, findSplitPassages(items, questions, groupSizes)...)
}

func findTotalProblems(paper Paper) []Problem {
	var problems []Problem
	var total Points
	for index, section := range paper.Sections {
		total += section.sumPoints()
		if code := checkSection(section); code != "" {
			problems = append(problems, Problem{Code: code, SectionNumber: index + 1})
		}
	}
	if total != paper.FullMarks {
		problems = append(problems, Problem{Code: "total_mismatch"})
	}
	return problems
}

func checkSection(section Section) (problemCode string) {
	switch {
	case len(section.Questions) == 0:
		return "section_empty"
	case section.ExpectedCount != 0 && section.ExpectedCount != len(section.Questions):
		return "section_count_mismatch"
	case section.ExpectedPoints != 0 && section.ExpectedPoints != section.sumPoints():
		return "section_points_mismatch"
	default:
		return ""
	}
}

func checkQuestion(paper Paper, item item, question bank.PublishedQuestion) (problemCode string) {
	switch {
	case question.State != bank.StatePublished || question.SubjectCode != paper.SubjectCode:
		return "question_unavailable"
	case question.Content.Type != item.questionType:
		return "question_type_mismatch"
	case !question.BuildAnswerKey().IsTypeable():
		return "answer_not_typeable"
	default:
		return ""
	}
}

// findSplitPassages reports each run of questions on one passage that is not the whole group.
func findSplitPassages(items []item, questions questionsByID, groupSizes map[uuid.UUID]int) []Problem {
	var problems []Problem
	for start := 0; start < len(items); {
		first := questions[items[start].QuestionID]
		end := start + 1
		for end < len(items) && questions[items[end].QuestionID].Content.Passage == first.Content.Passage {
			end++
		}
		passageID := first.Content.ComputePassageID(first.SubjectCode)
		if passageID != nil && end-start < groupSizes[*passageID] {
			problems = append(problems, Problem{Code: "passage_split", QuestionNumber: start + 1})
		}
		start = end
	}
	return problems
}
