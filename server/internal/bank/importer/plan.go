package importer

import (
	"cmp"
	"reflect"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/parse"
	"ashore/internal/bank/importer/problem"
)

// contentBatchSize bounds how many stored question bodies are in memory at once.
const contentBatchSize = 2000

// planImport decides each row's status and final content, and writes nothing.
func planImport(db *gorm.DB, subject bank.Subject, courseID *uuid.UUID, document *parse.Document) (*Report, error) {
	scope := importScope{SubjectCode: subject.Code, CourseID: courseID}
	rows := make([]*RowResult, len(document.Rows))
	for index, row := range document.Rows {
		rows[index] = &RowResult{Row: row}
	}
	resolveChapters(rows, subject.Chapters)
	groups := groupByPassage(rows, subject.Code)
	nameClozeQuestions(groups)
	if err := matchRows(db, scope, rows); err != nil {
		return nil, err
	}
	if err := assignPassageIndexes(db, scope, groups); err != nil {
		return nil, err
	}
	for batch := range slices.Chunk(rows, contentBatchSize) {
		if err := decideStatuses(db, subject.Code, batch); err != nil {
			return nil, err
		}
	}
	resolveRepeats(rows)
	return &Report{Rows: rows, FileWarnings: document.Warnings}, nil
}

func resolveChapters(rows []*RowResult, chapters []bank.Chapter) {
	index := newChapterIndex(chapters)
	for _, row := range rows {
		if row.ChapterPath == "" {
			continue
		}
		if row.Content.ChapterID = index.findChapter(row.ChapterPath); row.Content.ChapterID == uuid.Nil {
			row.Warn(parse.FieldChapter, problem.ForValue(problem.ChapterUnknown, row.ChapterPath))
		}
	}
}

// matchRows finds each row's question by its id, or else by passage, stem and options.
func matchRows(db *gorm.DB, scope importScope, rows []*RowResult) error {
	var ids, matchKeys []uuid.UUID
	for _, row := range rows {
		row.matchKey = row.Content.ComputeMatchKey(scope.SubjectCode)
		matchKeys = append(matchKeys, row.matchKey)
		if row.QuestionID != uuid.Nil {
			ids = append(ids, row.QuestionID)
		}
	}
	questions, err := findExistingQuestions(db, scope, ids, matchKeys)
	if err != nil {
		return err
	}
	questionsByID := map[uuid.UUID]*existingQuestion{}
	questionsByMatchKey := map[uuid.UUID]*existingQuestion{}
	for _, question := range slices.Backward(questions) {
		questionsByID[question.ID] = question
		if question.IsInScope {
			questionsByMatchKey[question.MatchKey] = question
		}
	}

	newIDsByMatchKey := map[uuid.UUID]uuid.UUID{}
	for _, row := range rows {
		question := cmp.Or(questionsByID[row.QuestionID], questionsByMatchKey[row.matchKey])
		switch {
		case question != nil && !question.IsInScope:
			row.Reject(parse.FieldQuestionID, problem.ForValue(problem.IDElsewhere, question.ID.String()))
		case question != nil:
			row.existing, row.QuestionID = question, question.ID
		case row.QuestionID == uuid.Nil:
			if _, isAssigned := newIDsByMatchKey[row.matchKey]; !isAssigned {
				newIDsByMatchKey[row.matchKey] = bank.NewQuestionID()
			}
			row.QuestionID = newIDsByMatchKey[row.matchKey]
		}
	}
	return nil
}

func decideStatuses(db *gorm.DB, subjectCode string, rows []*RowResult) error {
	var ids []uuid.UUID
	for _, row := range rows {
		if row.existing != nil {
			ids = append(ids, row.existing.ID)
		}
	}
	storedContents, err := loadContents(db, ids)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if row.existing != nil {
			row.keepUnstatedFields(storedContents[row.existing.ID])
		}
		row.Content = row.Content.Normalize()
		row.Status = row.decideStatus(subjectCode)
	}
	return nil
}

// keepUnstatedFields keeps what the file has no column for, so that importing a bare file again
// does not erase the chapter or explanation that an editor added since.
func (r *RowResult) keepUnstatedFields(stored bank.Content) {
	content := &r.Content
	content.ChapterID = cmp.Or(content.ChapterID, stored.ChapterID)
	content.Points = cmp.Or(content.Points, stored.Points)
	if !r.HasColumn(parse.FieldPassage) {
		content.Passage, content.PassageIndex = stored.Passage, stored.PassageIndex
	}
	if !r.HasColumn(parse.FieldExplanation) {
		content.Explanation = stored.Explanation
	}
	if !r.HasColumn(parse.FieldExamYear) {
		content.ExamYear = stored.ExamYear
	}
	if !r.HasColumn(parse.FieldSourcePaper) {
		content.SourcePaper = stored.SourcePaper
	}
	// Accepted forms belong to their key: a corrected key must not inherit them.
	if !r.HasColumn(parse.FieldAcceptedAnswers) && slices.Equal(content.Answer, stored.Answer) {
		for index := range min(len(content.AcceptedAnswers), len(stored.AcceptedAnswers)) {
			content.AcceptedAnswers[index] = slices.Concat(stored.AcceptedAnswers[index], content.AcceptedAnswers[index])
		}
	}
}

func (r *RowResult) decideStatus(subjectCode string) Status {
	if r.Error != nil {
		return StatusRejected
	}
	if r.existing != nil && r.existing.State == bank.StateRetired {
		r.Warn("", problem.New(problem.QuestionRetired, nil))
	}
	if r.existing != nil && r.Content.Summarize(subjectCode).ContentHash == r.existing.ContentHash {
		return StatusUnchanged
	}
	if problems := r.Content.Validate(); len(problems) > 0 {
		first := problems[0]
		params := problem.Params{"field": first.Field, "reason": first.Code, "value": first.Message}
		r.Reject(parse.Field(first.Field), problem.New(problem.ContentInvalid, params))
		return StatusRejected
	}
	if r.existing != nil {
		return StatusUpdated
	}
	return StatusCreated
}

// resolveRepeats imports a question that appears twice from its first valid row.
func resolveRepeats(rows []*RowResult) {
	firstRows := make(map[uuid.UUID]*RowResult, len(rows))
	for _, row := range rows {
		if row.Status == StatusRejected {
			continue
		}
		first, isRepeat := firstRows[row.QuestionID]
		if !isRepeat {
			firstRows[row.QuestionID] = row
			continue
		}
		params := problem.Params{"row": strconv.Itoa(first.Number)}
		if first.Sheet != row.Sheet {
			params["row"] = first.Sheet + "!" + params["row"]
		}
		if reflect.DeepEqual(first.Content, row.Content) {
			row.Status = StatusUnchanged
			row.Warn("", problem.New(problem.RowRepeated, params))
		} else {
			row.Status = StatusRejected
			row.Reject(parse.FieldStem, problem.New(problem.RowConflict, params))
		}
	}
}
