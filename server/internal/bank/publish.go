package bank

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// publishBatchSize bounds the memory that one statement's parameters take.
const publishBatchSize = 1000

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
	for batch := range slices.Chunk(publication.Versions, publishBatchSize) {
		if err := publishBatch(tx, publication, batch); err != nil {
			return fmt.Errorf("publish %d versions in subject %q: %w", len(batch), publication.SubjectCode, err)
		}
	}
	return nil
}

const publishBatchSQL = `
WITH input AS (
    SELECT * FROM unnest($1::uuid[], $2::jsonb[], $3::jsonb[], $4::uuid[], $5::text[], $6::integer[],
                         $7::uuid[], $8::boolean[], $9::text[], $10::uuid[], $11::uuid[])
    WITH ORDINALITY AS input (id, content, derived_answers, chapter_id, type, exam_year,
                              passage_id, has_explanation, search_text, match_key, content_hash, ordinal)
), saved AS (
    INSERT INTO questions (id, subject_code, state, version, revision, in_practice_bank, course_id,
                           syllabus_year, sync_sequence, chapter_id, type, exam_year, passage_id,
                           has_explanation, search_text, match_key, content_hash, updated_at)
    SELECT id, $12, 'published', 1, 1, $13::uuid IS NULL, $13,
           (SELECT syllabus_year FROM subjects WHERE code = $12), $14::bigint + ordinal, chapter_id, type,
           exam_year, passage_id, has_explanation, search_text, match_key, content_hash, $15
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
SELECT id, version, content, derived_answers, syllabus_year, $15, $16::uuid FROM saved JOIN input USING (id)`

func publishBatch(tx *gorm.DB, publication Publication, batch []NewVersion) error {
	var columns versionColumns
	for _, version := range batch {
		if err := columns.appendVersion(publication.SubjectCode, version); err != nil {
			return err
		}
	}
	previousSequence, err := reserveSyncSequences(tx, publication.SubjectCode, len(batch))
	if err != nil {
		return err
	}
	// The statement bypasses GORM's builder, which would expand each array into a list of values.
	_, err = tx.Statement.ConnPool.ExecContext(tx.Statement.Context, publishBatchSQL,
		columns.ids, columns.contents, columns.derivedAnswers, columns.chapterIDs, columns.types,
		columns.examYears, columns.passageIDs, columns.hasExplanations, columns.searchTexts,
		columns.matchKeys, columns.contentHashes,
		publication.SubjectCode, publication.CourseID, previousSequence, publication.At, publication.PublisherID)
	return err
}

// reserveSyncSequences locks the subject, reserves count sequence values and returns the value
// before the first of them.
func reserveSyncSequences(tx *gorm.DB, subjectCode string, count int) (int64, error) {
	var lastSequence int64
	err := tx.Raw(`UPDATE subjects SET sync_sequence = sync_sequence + ? WHERE code = ? RETURNING sync_sequence`,
		count, subjectCode).Scan(&lastSequence).Error
	return lastSequence - int64(count), err
}

// versionColumns holds a batch as one array per column. pgx encodes [16]byte directly, but a
// uuid.UUID through its text form.
type versionColumns struct {
	ids, chapterIDs, matchKeys, contentHashes [][16]byte
	passageIDs                                []*[16]byte
	contents, derivedAnswers                  []json.RawMessage
	types, searchTexts                        []string
	examYears                                 []*int
	hasExplanations                           []bool
}

func (c *versionColumns) appendVersion(subjectCode string, version NewVersion) error {
	content, err := json.Marshal(version.Content)
	if err != nil {
		return err
	}
	derivedAnswers, err := json.Marshal(version.Content.DeriveAnswers())
	if err != nil {
		return err
	}
	summary := version.Content.Summarize(subjectCode)

	c.ids = append(c.ids, version.QuestionID)
	c.contents = append(c.contents, content)
	c.derivedAnswers = append(c.derivedAnswers, derivedAnswers)
	c.chapterIDs = append(c.chapterIDs, summary.ChapterID)
	c.types = append(c.types, string(summary.Type))
	c.examYears = append(c.examYears, summary.ExamYear)
	c.passageIDs = append(c.passageIDs, (*[16]byte)(summary.PassageID))
	c.hasExplanations = append(c.hasExplanations, summary.HasExplanation)
	c.searchTexts = append(c.searchTexts, summary.SearchText)
	c.matchKeys = append(c.matchKeys, summary.MatchKey)
	c.contentHashes = append(c.contentHashes, summary.ContentHash)
	return nil
}
