// Package banktest builds question fixtures for tests.
package banktest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/sliceutil"
)

// SubjectCode is the subject of every fixture.
const SubjectCode = "maths"

// PublishedAt is when fixtures are published, which is before the clock of a test server starts.
var PublishedAt = time.Date(2026, time.January, 1, 0, 0, 0, 0, time.UTC)

// NewSingle returns a single-choice question with four options.
func NewSingle(stem, answer string) bank.Content {
	return bank.Content{
		Type:        bank.TypeSingle,
		Stem:        stem,
		Options:     []string{"one", "two", "three", "four"},
		Answer:      []string{answer},
		Explanation: "An explanation.",
	}
}

// NewFill returns a fill-in question with one blank for each key.
func NewFill(stem string, keys ...string) bank.Content {
	return bank.Content{Type: bank.TypeFill, Stem: stem, Answer: keys, Explanation: "An explanation."}
}

// NewWritten returns a written question worth 10 points.
func NewWritten(stem string) bank.Content {
	return bank.Content{Type: bank.TypeWritten, Stem: stem, Answer: []string{"A model answer."}, Points: 10}
}

// FindChapter returns the chapter of SubjectCode with the given English name.
func FindChapter(t testing.TB, db *gorm.DB, name string) bank.Chapter {
	t.Helper()
	var chapter bank.Chapter
	require.NoError(t, db.Take(&chapter, "subject_code = ? AND name_en = ?", SubjectCode, name).Error)
	return chapter
}

// Publish publishes a new question and returns its id. The default chapter is "Matrices".
func Publish(t testing.TB, db *gorm.DB, content bank.Content) uuid.UUID {
	t.Helper()
	return PublishAll(t, db, content)[0]
}

// PublishAll is Publish for several questions.
func PublishAll(t testing.TB, db *gorm.DB, contents ...bank.Content) []uuid.UUID {
	t.Helper()
	versions := sliceutil.Map(contents, func(content bank.Content) bank.NewVersion {
		return bank.NewVersion{QuestionID: bank.NewQuestionID(), Content: content}
	})
	publishVersions(t, db, versions)
	return sliceutil.Map(versions, func(version bank.NewVersion) uuid.UUID { return version.QuestionID })
}

// PublishVersion publishes the next version of a question.
func PublishVersion(t testing.TB, db *gorm.DB, questionID uuid.UUID, content bank.Content) {
	t.Helper()
	publishVersions(t, db, []bank.NewVersion{{QuestionID: questionID, Content: content}})
}

// PublishReserved publishes a question that has never been in the practice bank.
func PublishReserved(t testing.TB, db *gorm.DB, content bank.Content) uuid.UUID {
	t.Helper()
	id := Publish(t, db, content)
	require.NoError(t, db.Model(&bank.Question{ID: id}).Update("in_practice_bank", false).Error)
	return id
}

func publishVersions(t testing.TB, db *gorm.DB, versions []bank.NewVersion) {
	t.Helper()
	defaultChapter := FindChapter(t, db, "Matrices")
	for index, version := range versions {
		content := version.Content.Normalize()
		if content.ChapterID == uuid.Nil {
			content.ChapterID = defaultChapter.ID
		}
		require.Empty(t, content.Validate())
		versions[index].Content = content
	}
	require.NoError(t, db.Transaction(func(tx *gorm.DB) error {
		return bank.PublishVersions(tx, bank.Publication{SubjectCode: SubjectCode, Versions: versions, At: PublishedAt})
	}))
}
