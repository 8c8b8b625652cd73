package table

import (
	"archive/zip"
	"errors"
	"io/fs"
	"maps"
	"slices"

	"github.com/xuri/excelize/v2"

	"ashore/internal/bank/importer/problem"
)

// Workbook is the content of an XLSX file.
type Workbook struct {
	Sheets []Sheet
	// Media holds every embedded image, wherever it is anchored.
	Media [][]byte
}

// Excel's built-in number formats that display a value unchanged.
const (
	generalFormatID = 0
	// TextFormatID keeps whatever is typed into a cell as text.
	TextFormatID = 49
)

type workbookReader struct {
	archive    archive
	file       *excelize.File
	sheetParts map[string]string
	summaries  map[string]partSummary
	media      map[string][]byte
}

// ReadWorkbook reads the XLSX file at path. Every error that it returns is a *problem.Problem.
func ReadWorkbook(path string) (Workbook, error) {
	workbook, err := readWorkbook(path)
	if _, isProblem := errors.AsType[*problem.Problem](err); err != nil && !isProblem {
		return Workbook{}, problem.ForValue(problem.WorkbookDamaged, err.Error())
	}
	return workbook, err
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
	// Without a culture, excelize displays Chinese date formats such as m月d日 as plain numbers.
	reader.file, err = excelize.OpenFile(path, excelize.Options{
		UnzipSizeLimit: MaxUnzippedBytes,
		CultureInfo:    excelize.CultureNameZhCN,
	})
	if err != nil {
		return Workbook{}, err
	}
	defer func() { _ = reader.file.Close() }()

	workbook := Workbook{Media: slices.Collect(maps.Values(reader.media))}
	for _, name := range reader.file.GetSheetList() {
		if _, isWorksheet := reader.sheetParts[name]; !isWorksheet {
			continue
		}
		sheet, err := reader.readSheet(name)
		if err != nil {
			return Workbook{}, err
		}
		workbook.Sheets = append(workbook.Sheets, sheet)
	}
	return workbook, nil
}

// inspectArchive enforces the size limits before any cell is parsed.
func (r *workbookReader) inspectArchive() (err error) {
	if err = r.archive.checkContents(); err != nil {
		return err
	}
	if r.sheetParts, err = r.archive.readSheetParts(); err != nil {
		return err
	}
	r.summaries = map[string]partSummary{}
	rowCount := 0
	for _, part := range r.sheetParts {
		if r.summaries[part], err = r.archive.summarizePart(part, "</row>"); err != nil {
			return err
		}
		if rowCount += r.summaries[part].rowCount; rowCount > maxRawRowCount {
			return NewTooManyRowsError()
		}
	}
	r.summaries[sharedStringsPart], err = r.archive.summarizePart(sharedStringsPart, "</si>")
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return err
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
	if err := r.readRows(&sheet); err != nil {
		return Sheet{}, err
	}
	part := r.sheetParts[name]
	if r.summaries[part].hasScripts || r.summaries[sharedStringsPart].hasScripts {
		if err := applyScripts(r.file, &sheet); err != nil {
			return Sheet{}, err
		}
	}
	if len(r.media) > 0 {
		pictures, err := r.archive.readPictures(part, r.media)
		if err != nil {
			return Sheet{}, err
		}
		if err := attachCellPictures(r.file, &sheet); err != nil {
			return Sheet{}, err
		}
		attachFloatingPictures(&sheet, pictures)
	}
	return sheet, fillMergedRanges(&sheet, r.summaries[part].mergedRanges)
}

func (r *workbookReader) readRows(sheet *Sheet) error {
	err := r.visitRows(sheet.Name, excelize.Options{}, func(number int, texts []string) error {
		if row := newRow(number, texts); !row.isEmpty() {
			sheet.Rows = append(sheet.Rows, row)
		}
		if len(sheet.Rows) > maxRawRowCount {
			return NewTooManyRowsError()
		}
		return nil
	})
	if err != nil || !r.hasNumberFormats() {
		return err
	}
	// excelize streams either displayed or stored values, so comparing them takes a second pass.
	return r.visitRows(sheet.Name, excelize.Options{RawCellValue: true}, func(number int, storedTexts []string) error {
		if row := sheet.findRow(number); row != nil {
			for index := range min(len(row.Cells), len(storedTexts)) {
				row.Cells[index] = newFormattedCell(storedTexts[index], row.Cells[index].Text)
			}
		}
		return nil
	})
}

func (r *workbookReader) visitRows(name string, options excelize.Options, visit func(int, []string) error) error {
	rows, err := r.file.Rows(name)
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()

	for number := 1; rows.Next(); number++ {
		texts, err := rows.Columns(options)
		if err != nil {
			return err
		}
		if err := visit(number, texts); err != nil {
			return err
		}
	}
	return rows.Error()
}

// hasNumberFormats reports whether any style can make a cell's display differ from its value.
func (r *workbookReader) hasNumberFormats() bool {
	for styleID := 0; ; styleID++ {
		style, err := r.file.GetStyle(styleID)
		if err != nil {
			return false
		}
		if style.CustomNumFmt != nil || (style.NumFmt != generalFormatID && style.NumFmt != TextFormatID) {
			return true
		}
	}
}
