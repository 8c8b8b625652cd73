package export

import (
	"errors"
	"path"
	"strconv"

	"github.com/xuri/excelize/v2"

	"ashore/internal/bank/importer/parse"
	"ashore/internal/media"
)

const (
	figureRowHeightPoints = 120
	figureMaxHeightPixels = 150
	figureNameColumnWidth = 84
)

// AddFigure embeds a picture on the figures sheet, beside the URL that question text uses for it.
func (w *Workbook) AddFigure(content []byte) error {
	figure, err := media.InspectFigure(content)
	if err != nil {
		return err
	}
	const sheet = parse.FiguresSheetName
	if w.figureCount == 0 {
		if _, err := w.file.NewSheet(sheet); err != nil {
			return err
		}
		if err := w.file.SetColWidth(sheet, "A", "A", figureNameColumnWidth); err != nil {
			return err
		}
	}
	w.figureCount++
	rowName := strconv.Itoa(w.figureCount)

	// excelize has no WebP part type. The importer names an image by its content, not its extension.
	extension := path.Ext(figure.Name)
	if extension == ".webp" {
		extension = ".png"
	}
	scale := min(1, figureMaxHeightPixels/float64(figure.Height))
	return errors.Join(
		w.file.SetCellStr(sheet, "A"+rowName, figure.URL()),
		w.file.SetRowHeight(sheet, w.figureCount, figureRowHeightPoints),
		w.file.AddPictureFromBytes(sheet, "B"+rowName, &excelize.Picture{
			Extension: extension,
			File:      content,
			Format:    &excelize.GraphicOptions{ScaleX: scale, ScaleY: scale, Positioning: "oneCell"},
		}),
	)
}
