// Package importer reads editors' files into the question bank and writes the bank out as XLSX.
// The import-questions command and the staff API both call Import.
package importer

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/audit"
	"ashore/internal/bank"
	"ashore/internal/bank/importer/parse"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
	"ashore/internal/media"
)

// Request describes one import.
type Request struct {
	Path string
	// FileName is the editor's name for the file, for the audit log.
	FileName    string
	Encoding    table.Encoding
	SubjectCode string
	// CourseID limits matching to one course's questions and keeps new ones out of practice.
	CourseID *uuid.UUID
	// ImporterID is nil for the command line.
	ImporterID *uuid.UUID
	IsDryRun   bool
	// SavesPreviewPictures makes a dry run store the workbook's pictures, so that a preview can show them.
	SavesPreviewPictures bool
	At                   time.Time
}

// Import publishes the valid rows of a file in one transaction and reports on every row. It
// returns a *problem.Problem when the file as a whole is refused. With a nil store, figures are
// not checked and a workbook with pictures cannot be imported.
func Import(ctx context.Context, db *gorm.DB, store *media.Store, request Request) (*Report, error) {
	db = db.WithContext(ctx)
	subject, err := bank.FindSubject(db, request.SubjectCode)
	if err != nil {
		return nil, err
	}
	document, err := parse.ReadFile(request.Path, request.Encoding)
	if err != nil {
		return nil, err
	}
	if err := skipOtherSubjects(db, subject.Code, document); err != nil {
		return nil, err
	}
	pictures, err := checkFigures(store, document)
	if err != nil {
		return nil, err
	}
	if !request.IsDryRun || request.SavesPreviewPictures {
		if err := savePictures(store, pictures); err != nil {
			return nil, err
		}
	}
	if request.IsDryRun {
		return planImport(db, subject, request.CourseID, document)
	}
	return applyImport(db, request, document)
}

// skipOtherSubjects removes the rows that an export of several subjects marks with another code.
func skipOtherSubjects(db *gorm.DB, subjectCode string, document *parse.Document) error {
	var otherCodes []string
	if err := db.Model(&bank.Subject{}).Where("code <> ?", subjectCode).Order("position").Pluck("code", &otherCodes).Error; err != nil {
		return fmt.Errorf("list subject codes: %w", err)
	}
	for _, code := range otherCodes {
		rowCount := len(document.Rows)
		document.Rows = slices.DeleteFunc(document.Rows, func(row *parse.Row) bool { return row.SubjectCode == code })
		skipped := problem.ForValue(problem.SubjectSkipped, code)
		if len(document.Rows) == 0 {
			return skipped
		}
		if len(document.Rows) < rowCount {
			document.Warnings = append(document.Warnings, skipped)
		}
	}
	return nil
}

func applyImport(db *gorm.DB, request Request, document *parse.Document) (report *Report, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		// The lock makes a concurrent import of the same file see this one's questions.
		subject, err := bank.LockSubject(tx, request.SubjectCode)
		if err != nil {
			return err
		}
		if report, err = planImport(tx, subject, request.CourseID, document); err != nil {
			return err
		}
		if err := publishRows(tx, request, report.Rows); err != nil {
			return err
		}
		return recordImport(tx, request, report)
	})
	return report, err
}

func recordImport(tx *gorm.DB, request Request, report *Report) error {
	createdCount, updatedCount := report.CountRows(StatusCreated), report.CountRows(StatusUpdated)
	if createdCount+updatedCount == 0 {
		return nil
	}
	return audit.Record(tx, audit.Entry{
		ActorID:  request.ImporterID,
		Action:   "question.import",
		TargetID: request.SubjectCode,
		At:       request.At,
		Details: audit.Details{
			"fileName":      request.FileName,
			"createdCount":  createdCount,
			"updatedCount":  updatedCount,
			"rejectedCount": report.CountRows(StatusRejected),
		},
	})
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
