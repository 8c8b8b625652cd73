// Package importer reads editors' files into the question bank and writes the bank out as XLSX.
// The import-questions command and the staff API both call Import.
package importer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/parse"
	"ashore/internal/bank/importer/table"
)

// Request describes one import.
type Request struct {
	Path        string
	Encoding    table.Encoding
	SubjectCode string
	// CourseID limits matching to one course's questions and keeps new ones out of practice.
	CourseID *uuid.UUID
	// ImporterID is nil for the command line.
	ImporterID *uuid.UUID
	IsDryRun   bool
	At         time.Time
}

// Import publishes the valid rows of a file in one transaction and reports on every row. It
// returns a *problem.Problem when the file as a whole is refused.
func Import(ctx context.Context, db *gorm.DB, request Request) (*Report, error) {
	db = db.WithContext(ctx)
	subject, err := bank.FindSubject(db, request.SubjectCode)
	if err != nil {
		return nil, err
	}
	document, err := parse.ReadFile(request.Path, request.Encoding)
	if err != nil {
		return nil, err
	}
	if request.IsDryRun {
		return planImport(db, subject, request.CourseID, document)
	}

	var report *Report
	err = db.Transaction(func(tx *gorm.DB) error {
		// The lock makes a concurrent import of the same file see this one's questions.
		if _, err := bank.LockSubject(tx, subject.Code); err != nil {
			return err
		}
		if report, err = planImport(tx, subject, request.CourseID, document); err != nil {
			return err
		}
		return publishRows(tx, request, report.Rows)
	})
	return report, err
}

func publishRows(tx *gorm.DB, request Request, rows []*RowResult) error {
	var versions []bank.NewVersion
	var unsorted bank.Chapter
	for _, row := range rows {
		if row.Status != StatusCreated && row.Status != StatusUpdated {
			continue
		}
		if row.Content.ChapterID == uuid.Nil {
			if unsorted.ID == uuid.Nil {
				var err error
				if unsorted, err = bank.EnsureUnsortedChapter(tx, request.SubjectCode); err != nil {
					return err
				}
			}
			row.Content.ChapterID = unsorted.ID
		}
		versions = append(versions, bank.NewVersion{QuestionID: row.QuestionID, Content: row.Content})
	}
	return bank.PublishVersions(tx, bank.Publication{
		SubjectCode: request.SubjectCode,
		Versions:    versions,
		PublisherID: request.ImporterID,
		CourseID:    request.CourseID,
		At:          request.At,
	})
}
