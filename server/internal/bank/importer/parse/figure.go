package parse

import (
	"slices"
	"strconv"
	"strings"

	"ashore/internal/bank/importer/problem"
	"ashore/internal/media"
)

var pictureFields = slices.Concat([]Field{FieldPassage, FieldStem, FieldFigure, FieldAnswer, FieldExplanation}, optionFields)

// appendPictures adds a reference to each picture after text.
func (r *Row) appendPictures(field Field, text string, pictures [][]byte) string {
	for _, picture := range pictures {
		figure, err := media.InspectFigure(picture)
		if err != nil {
			r.Reject(field, problem.New(problem.PictureUnsupported, problem.Params{"limit": strconv.Itoa(media.MaxFigureBytes >> 20)}))
			continue
		}
		text += "\n![](" + figure.URL() + ")"
	}
	return strings.TrimSpace(text)
}

// checkPictureColumns rejects a row whose picture would be lost.
func (r *Row) checkPictureColumns() {
	for index, cell := range r.cells.Cells {
		if cell.Details == nil {
			continue
		}
		column := Field(r.header.getColumnName(index))
		if cell.Details.IsPictureMissing {
			r.Reject(column, problem.New(problem.PictureMissing, nil))
		}
		isInTextColumn := slices.ContainsFunc(pictureFields, func(field Field) bool {
			return r.header.has(field) && r.header.columnIndexes[field] == index
		})
		if len(cell.Details.Pictures) > 0 && !isInTextColumn {
			r.Reject(column, problem.New(problem.PictureMisplaced, nil))
		}
	}
}
