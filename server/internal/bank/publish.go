package bank

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"ashore/internal/database"
)

// publishBatchSize is the number of versions in one statement. The database is idle while the first
// batch is encoded, so a batch is small.
const publishBatchSize = 200

// NewVersion is normalized, valid content for an existing question, or for a new one under an id
// from NewQuestionID.
type NewVersion struct {
	QuestionID uuid.UUID
	Content    Content
}

// Publication is a set of new versions in one subject, at most one for each question.
type Publication struct {
	SubjectCode string
	Versions    []NewVersion
	// PublisherID is nil for the command line.
	PublisherID *uuid.UUID
	// CourseID makes the new questions belong to a course, outside the practice bank.
	CourseID *uuid.UUID
	At       time.Time
}

// NewQuestionID returns a time-ordered id, which keeps a bulk insert on few index pages.
func NewQuestionID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// PublishVersions is the only way in which versions are written. A new question or a draft becomes
// published, a retired question stays retired, and a pending draft is left as it is. tx must be a
// transaction; a caller that reads questions first calls LockSubject before it reads.
func PublishVersions(tx *gorm.DB, publication Publication) error {
	var insertion errgroup.Group
	for batch := range slices.Chunk(publication.Versions, publishBatchSize) {
		// This batch is encoded while the database inserts the previous one.
		rows, err := encodeVersions(publication.SubjectCode, batch)
		if err := errors.Join(insertion.Wait(), err); err != nil {
			return err
		}
		insertion.Go(func() error { return insertVersions(tx, publication, rows) })
	}
	return insertion.Wait()
}

// versionRow is a NewVersion in the form that is stored.
type versionRow struct {
	Summary
	questionID     uuid.UUID
	content        json.RawMessage
	derivedAnswers json.RawMessage
}

func encodeVersions(subjectCode string, versions []NewVersion) ([]versionRow, error) {
	rows := make([]versionRow, len(versions))
	for index, version := range versions {
		content, contentErr := json.Marshal(version.Content)
		derivedAnswers, answersErr := json.Marshal(version.Content.DeriveAnswers())
		if err := errors.Join(contentErr, answersErr); err != nil {
			return nil, fmt.Errorf("encode question %s: %w", version.QuestionID, err)
		}
		rows[index] = versionRow{
			Summary: version.Content.Summarize(subjectCode), questionID: version.QuestionID,
			content: content, derivedAnswers: derivedAnswers,
		}
	}
	return rows, nil
}

const insertVersionsSQL = `
WITH input AS (
    SELECT * FROM unnest(CAST(@ids AS uuid[]), CAST(@contents AS jsonb[]), CAST(@derivedAnswers AS jsonb[]),
        CAST(@chapterIDs AS uuid[]), CAST(@types AS text[]), CAST(@examYears AS integer[]),
        CAST(@passageIDs AS uuid[]), CAST(@hasExplanations AS boolean[]), CAST(@searchTexts AS text[]),
        CAST(@matchKeys AS uuid[]), CAST(@contentHashes AS uuid[]))
    WITH ORDINALITY AS input (id, content, derived_answers, chapter_id, type, exam_year,
                              passage_id, has_explanation, search_text, match_key, content_hash, ordinal)
), saved AS (
    INSERT INTO questions (id, subject_code, state, version, revision, in_practice_bank, course_id,
                           syllabus_year, sync_sequence, chapter_id, type, exam_year, passage_id,
                           has_explanation, search_text, match_key, content_hash, updated_at)
    SELECT id, @subjectCode, 'published', 1, 1, CAST(@courseID AS uuid) IS NULL, @courseID,
           (SELECT syllabus_year FROM subjects WHERE code = @subjectCode), @previousSequence + ordinal,
           chapter_id, type, exam_year, passage_id, has_explanation, search_text, match_key, content_hash, @at
    FROM input ORDER BY ordinal
    ON CONFLICT (id) DO UPDATE SET
        state = CASE questions.state WHEN 'retired' THEN 'retired' ELSE 'published' END,
        version = questions.version + 1, revision = questions.revision + 1,
        syllabus_year = excluded.syllabus_year, sync_sequence = excluded.sync_sequence,
        chapter_id = excluded.chapter_id, type = excluded.type, exam_year = excluded.exam_year,
        passage_id = excluded.passage_id, has_explanation = excluded.has_explanation,
        search_text = excluded.search_text, match_key = excluded.match_key,
        content_hash = excluded.content_hash, updated_at = excluded.updated_at
    RETURNING id, version, syllabus_year
)
INSERT INTO question_versions (question_id, version, content, derived_answers, syllabus_year, published_at, published_by)
SELECT id, version, content, derived_answers, syllabus_year, @at, @publisherID FROM saved JOIN input USING (id)`

func insertVersions(tx *gorm.DB, publication Publication, rows []versionRow) error {
	previousSequence, err := reserveSyncSequences(tx, publication.SubjectCode, len(rows))
	if err != nil {
		return err
	}
	return tx.Exec(insertVersionsSQL, map[string]any{
		"ids":              database.Column(rows, func(r versionRow) uuid.UUID { return r.questionID }),
		"contents":         database.Column(rows, func(r versionRow) json.RawMessage { return r.content }),
		"derivedAnswers":   database.Column(rows, func(r versionRow) json.RawMessage { return r.derivedAnswers }),
		"chapterIDs":       database.Column(rows, func(r versionRow) uuid.UUID { return r.ChapterID }),
		"types":            database.Column(rows, func(r versionRow) string { return string(r.Type) }),
		"examYears":        database.Column(rows, func(r versionRow) *int { return r.ExamYear }),
		"passageIDs":       database.Column(rows, func(r versionRow) *uuid.UUID { return r.PassageID }),
		"hasExplanations":  database.Column(rows, func(r versionRow) bool { return r.HasExplanation }),
		"searchTexts":      database.Column(rows, func(r versionRow) string { return r.SearchText }),
		"matchKeys":        database.Column(rows, func(r versionRow) uuid.UUID { return r.MatchKey }),
		"contentHashes":    database.Column(rows, func(r versionRow) uuid.UUID { return r.ContentHash }),
		"subjectCode":      publication.SubjectCode,
		"courseID":         publication.CourseID,
		"previousSequence": previousSequence,
		"at":               publication.At,
		"publisherID":      publication.PublisherID,
	}).Error
}

// reserveSyncSequences locks the subject, reserves count sequence values and returns the value
// before the first of them. The values are at least the time in microseconds, so that after a
// restore from a backup they still exceed the cursors that devices hold.
func reserveSyncSequences(tx *gorm.DB, subjectCode string, count int) (int64, error) {
	var lastSequence int64
	err := tx.Raw(`
		UPDATE subjects
		SET sync_sequence = greatest(sync_sequence, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint) + ?
		WHERE code = ? RETURNING sync_sequence`, count, subjectCode).Scan(&lastSequence).Error
	return lastSequence - int64(count), err
}
