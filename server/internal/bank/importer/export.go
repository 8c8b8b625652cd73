package importer

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/apperror"
	"ashore/internal/bank"
	"ashore/internal/bank/importer/export"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
	"ashore/internal/media"
	"ashore/internal/sliceutil"
)

// BuildTemplate returns an empty workbook with instructions and the chapters of subject.
func BuildTemplate(subject bank.Subject, language string) (*bytes.Buffer, error) {
	workbook, err := export.NewWorkbook(language)
	if err != nil {
		return nil, err
	}
	defer workbook.Close()

	names := getChapterNames(subject.Chapters)
	var chapterPaths []string
	for _, chapter := range subject.Chapters {
		chapterPaths = append(chapterPaths, formatChapterPath(chapter, names, language))
	}
	if err := workbook.AddHelp(language, chapterPaths); err != nil {
		return nil, err
	}
	return workbook.Encode()
}

// Export returns a workbook of the questions that match filter, oldest first, with their figures.
func Export(db *gorm.DB, store *media.Store, filter bank.QuestionFilter, language string) (*bytes.Buffer, error) {
	var questions []bank.Question
	err := filter.Apply(db).Select("id, subject_code").Order("number").Limit(table.MaxRowCount + 1).Find(&questions).Error
	if err != nil {
		return nil, fmt.Errorf("list questions to export: %w", err)
	}
	if len(questions) > table.MaxRowCount {
		return nil, apperror.TooLarge(string(problem.TooManyRows), fmt.Sprintf("the filter matches more than %d questions", table.MaxRowCount))
	}
	workbook, err := export.NewWorkbook(language)
	if err != nil {
		return nil, err
	}
	defer workbook.Close()

	figureNames, err := addQuestions(db, workbook, questions, language)
	if err != nil {
		return nil, err
	}
	for _, name := range figureNames {
		if err := addFigure(store, workbook, name); err != nil {
			return nil, fmt.Errorf("export figure %s: %w", name, err)
		}
	}
	return workbook.Encode()
}

// addQuestions writes the rows and returns the names of the figures that they refer to.
func addQuestions(db *gorm.DB, workbook *export.Workbook, questions []bank.Question, language string) ([]string, error) {
	chapterPaths, err := loadChapterPaths(db, language)
	if err != nil {
		return nil, err
	}
	figureNames := map[string]bool{}
	for batch := range slices.Chunk(questions, contentBatchSize) {
		contents, err := loadContents(db, sliceutil.Map(batch, func(question bank.Question) uuid.UUID { return question.ID }))
		if err != nil {
			return nil, err
		}
		for _, question := range batch {
			content, exists := contents[question.ID]
			if !exists {
				continue // A draft was deleted since the list was read.
			}
			row := export.Question{ID: question.ID, SubjectCode: question.SubjectCode, ChapterPath: chapterPaths[content.ChapterID], Content: content}
			if err := workbook.AddQuestion(row); err != nil {
				return nil, err
			}
			for _, name := range listFigureNames(content) {
				figureNames[name] = true
			}
		}
	}
	return slices.Sorted(maps.Keys(figureNames)), nil
}

func loadChapterPaths(db *gorm.DB, language string) (map[uuid.UUID]string, error) {
	var chapters []bank.Chapter
	if err := db.Find(&chapters).Error; err != nil {
		return nil, fmt.Errorf("list chapters: %w", err)
	}
	names := getChapterNames(chapters)
	paths := make(map[uuid.UUID]string, len(chapters))
	for _, chapter := range chapters {
		paths[chapter.ID] = formatChapterPath(chapter, names, language)
	}
	return paths, nil
}

// addFigure skips a figure that was never uploaded; its reference stays in the text.
func addFigure(store *media.Store, workbook *export.Workbook, name string) error {
	file, err := store.OpenFigure(name)
	if errors.Is(err, media.ErrFigureNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	defer file.Close()

	content, err := io.ReadAll(file)
	if err != nil {
		return err
	}
	return workbook.AddFigure(content)
}
