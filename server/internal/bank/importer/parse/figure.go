package parse

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"ashore/internal/bank/importer/problem"
)

var pictureFields = slices.Concat([]Field{FieldPassage, FieldStem, FieldFigure, FieldAnswer, FieldExplanation}, optionFields)

// appendPictures adds a reference to each picture after text.
func (r *Row) appendPictures(field Field, text string, pictures [][]byte) string {
	for _, picture := range pictures {
		extension, ok := strings.CutPrefix(http.DetectContentType(picture), "image/")
		if !ok {
			r.Reject(field, problem.New(problem.PictureUnsupported, problem.Params{"limit": "5"}))
			continue
		}
		text += fmt.Sprintf("\n![](/figures/%x.%s)", sha256.Sum256(picture), extension)
	}
	return strings.TrimSpace(text)
}

// checkPictureColumns rejects a row whose picture would be lost.
func (r *Row) checkPictureColumns() {
	for index, cell := range r.cells.Cells {
		if cell.Details == nil || len(cell.Details.Pictures) == 0 {
			continue
		}
		isInTextColumn := slices.ContainsFunc(pictureFields, func(field Field) bool {
			return r.header.has(field) && r.header.columnIndexes[field] == index
		})
		if !isInTextColumn {
			r.Reject(Field(r.header.getColumnName(index)), problem.New(problem.PictureMisplaced, nil))
		}
	}
}
