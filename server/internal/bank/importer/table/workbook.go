package table

import (
	"archive/zip"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"slices"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"

	"ashore/internal/bank/importer/problem"
)

// Workbook is the content of an XLSX file.
type Workbook struct {
	Sheets []Sheet
	// Media holds every embedded image, wherever it is anchored.
	Media [][]byte
}

type workbookReader struct {
	archive archive
	file    *excelize.File
	// storedFile is a second handle for reading stored values, or nil when no style needs them.
	storedFile *excelize.File
	sheetParts map[string]string
	summaries  map[string]partSummary
	media      map[string][]byte
}

// ReadWorkbook reads the XLSX file at path. Every error that it returns is a *problem.Problem.
func ReadWorkbook(path string) (Workbook, error) {
	workbook, err := readWorkbook(path)
	if refusal, ok := errors.AsType[*problem.Problem](err); ok {
		return Workbook{}, refusal
	}
	if err != nil {
		return Workbook{}, problem.ForValue(problem.WorkbookDamaged, err.Error())
	}
	return workbook, nil
}

func readWorkbook(path string) (Workbook, error) {
	zipReader, err := zip.OpenReader(path)
	if err != nil {
		return Workbook{}, err
	}
	defer func() { _ = zipReader.Close() }()

	reader := workbookReader{archive: archive{zipReader}}
	if err := reader.inspectArchive(); err != nil {
		return Workbook{}, err
	}
	var syntaxCheck errgroup.Group
	syntaxCheck.Go(reader.archive.checkSharedStrings)
	syntaxCheck.Go(reader.checkSheetEnds)
	sheets, err := reader.readSheets(path)
	return Workbook{Sheets: sheets, Media: slices.Collect(maps.Values(reader.media))}, errors.Join(err, syntaxCheck.Wait())
}

// recoverAsError stores a panic in err. Defer it on each goroutine that calls excelize, which
// panics on some damaged files.
func recoverAsError(err *error) {
	if recovered := recover(); recovered != nil {
		*err = fmt.Errorf("panic: %v", recovered)
	}
}

func (r *workbookReader) readSheets(path string) (sheets []Sheet, err error) {
	defer recoverAsError(&err)
	if r.file, err = openFile(path); err != nil {
		return nil, err
	}
	defer func() { _ = r.file.Close() }()
	if hasNumberFormats(r.file) {
		if r.storedFile, err = openFile(path); err != nil {
			return nil, err
		}
		defer func() { _ = r.storedFile.Close() }()
	}
	for _, name := range r.file.GetSheetList() {
		if _, isWorksheet := r.sheetParts[name]; !isWorksheet {
			continue
		}
		sheet, err := r.readSheet(name)
		if err != nil {
			return nil, err
		}
		sheets = append(sheets, sheet)
	}
	return sheets, nil
}

func openFile(path string) (*excelize.File, error) {
	// Without a culture, excelize displays Chinese date formats such as m月d日 as plain numbers.
	file, err := excelize.OpenFile(path, excelize.Options{
		UnzipSizeLimit:    MaxUnzippedBytes,
		UnzipXMLSizeLimit: maxBufferedPartBytes,
		CultureInfo:       excelize.CultureNameZhCN,
	})
	if err != nil && file != nil {
		_ = file.Close() // Removes the temporary files of large parts.
	}
	return file, err
}

// inspectArchive enforces the size limits before any cell is parsed.
func (r *workbookReader) inspectArchive() (err error) {
	if err = r.archive.checkContents(); err != nil {
		return err
	}
	if r.sheetParts, err = r.archive.readSheetParts(); err != nil {
		return err
	}
	sharedStrings, err := r.archive.summarizePart(sharedStringsPart, "</si>", 0)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	r.summaries = map[string]partSummary{sharedStringsPart: sharedStrings}
	rowCount := 0
	for _, part := range r.sheetParts {
		if r.summaries[part], err = r.archive.summarizePart(part, "</row>", sharedStrings.stringCount); err != nil {
			return err
		}
		// excelize never returns from formatting NaN as a fraction.
		if r.summaries[part].hasNonFiniteNumber {
			return fmt.Errorf("a number cell in %s stores NaN or an infinity", part)
		}
		if rowCount += r.summaries[part].rowCount; rowCount > maxRawRowCount {
			return NewTooManyRowsError()
		}
	}
	r.media, err = r.archive.readMedia()
	return err
}

func (r *workbookReader) readSheet(name string) (Sheet, error) {
	isVisible, err := r.file.GetSheetVisible(name)
	if err != nil {
		return Sheet{}, err
	}
	sheet := Sheet{Name: name, IsHidden: !isVisible}
	if sheet.Rows, err = readRows(r.file, r.storedFile, name); err != nil {
		return Sheet{}, err
	}
	part := r.sheetParts[name]
	summary := r.summaries[part]
	if err := r.archive.checkRowCount(part, summary, len(sheet.Rows)); err != nil {
		return Sheet{}, err
	}
	if err := r.checkStringIndex(name, summary); err != nil {
		return Sheet{}, err
	}
	if summary.hasScripts || r.summaries[sharedStringsPart].hasScripts {
		if err := applyScripts(r.file, &sheet); err != nil {
			return Sheet{}, err
		}
	}
	if err := markErrorCells(&sheet, summary.errorCellNames); err != nil {
		return Sheet{}, err
	}
	if err := r.attachCellPictures(&sheet, summary); err != nil {
		return Sheet{}, err
	}
	if err := r.attachFloatingPictures(&sheet, part); err != nil {
		return Sheet{}, err
	}
	return sheet, fillMergedRanges(&sheet, summary.mergedRanges)
}
