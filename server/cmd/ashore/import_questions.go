package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"ashore/internal/bank/importer"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/bank/importer/table"
	"ashore/internal/media"
)

type importOutput struct {
	CreatedCount   int                `json:"createdCount"`
	UpdatedCount   int                `json:"updatedCount"`
	UnchangedCount int                `json:"unchangedCount"`
	Errors         []*problem.Problem `json:"errors"`
	Warnings       []*problem.Problem `json:"warnings,omitempty"`
	// Rows is printed by a dry run only.
	Rows []importRowOutput `json:"rows,omitempty"`
}

type importRowOutput struct {
	problem.Location
	Status importer.Status `json:"status"`
}

func newImportQuestionsCommand() *cobra.Command {
	var request importer.Request
	command := &cobra.Command{
		Use:   "import-questions --subject CODE [--dry-run] [--encoding utf-8|gb18030] FILE",
		Short: "Publish the valid rows of an XLSX, CSV, TSV or numbered text file",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			request.Path, request.FileName, request.At = arguments[0], filepath.Base(arguments[0]), time.Now()
			return runImportQuestions(command, request)
		},
	}
	flags := command.Flags()
	flags.StringVar(&request.SubjectCode, "subject", "", "subject code, such as maths")
	flags.BoolVar(&request.IsDryRun, "dry-run", false, "report each row's status and change nothing")
	flags.StringVar((*string)(&request.Encoding), "encoding", string(table.UTF8), "encoding of a text file: utf-8, or gb18030 for GBK")
	cobra.CheckErr(command.MarkFlagRequired("subject"))
	return command
}

func runImportQuestions(command *cobra.Command, request importer.Request) error {
	// MEDIA_DIR is optional here: only a workbook with pictures needs it.
	var store *media.Store
	if directory := os.Getenv("MEDIA_DIR"); directory != "" {
		store = media.NewStore(directory)
	}
	return withDatabase(command.Context(), func(db *gorm.DB) error {
		report, err := importer.Import(command.Context(), db, store, request)
		if refusal, ok := errors.AsType[*problem.Problem](err); ok {
			return errors.Join(refusal, printImportOutput(command.OutOrStdout(), importOutput{Errors: []*problem.Problem{refusal}}))
		}
		if err != nil {
			return err
		}
		output := toImportOutput(report, request.IsDryRun)
		if err := printImportOutput(command.OutOrStdout(), output); err != nil {
			return err
		}
		if len(output.Errors) > 0 {
			return fmt.Errorf("%d of %d rows were rejected", len(output.Errors), len(report.Rows))
		}
		return nil
	})
}

func toImportOutput(report *importer.Report, isDryRun bool) importOutput {
	output := importOutput{
		CreatedCount:   report.CountRows(importer.StatusCreated),
		UpdatedCount:   report.CountRows(importer.StatusUpdated),
		UnchangedCount: report.CountRows(importer.StatusUnchanged),
		Errors:         []*problem.Problem{},
		Warnings:       report.FileWarnings,
	}
	for _, row := range report.Rows {
		if row.Error != nil {
			output.Errors = append(output.Errors, row.Error)
		}
		output.Warnings = append(output.Warnings, row.Warnings...)
		if isDryRun {
			location := problem.Location{Sheet: row.Sheet, RowNumber: row.Number}
			output.Rows = append(output.Rows, importRowOutput{Location: location, Status: row.Status})
		}
	}
	return output
}

func printImportOutput(writer io.Writer, output importOutput) error {
	encoder := json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	return encoder.Encode(output)
}
