package table

import (
	"errors"
	"io"
	"path"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

// excelPictureValue is the error value that Excel stores in a cell that holds a picture.
const excelPictureValue = "#VALUE!"

// readMedia returns the content of every embedded image, by part name.
func (a archive) readMedia() (map[string][]byte, error) {
	media := map[string][]byte{}
	for _, file := range a.File {
		if !strings.HasPrefix(file.Name, mediaDirectory) || file.FileInfo().IsDir() {
			continue
		}
		reader, err := file.Open()
		if err != nil {
			return nil, err
		}
		data, err := io.ReadAll(reader)
		if err = errors.Join(err, reader.Close()); err != nil {
			return nil, err
		}
		media[file.Name] = data
	}
	return media, nil
}

// attachFloatingPictures adds each floating picture to the cell under its top left corner.
func (r *workbookReader) attachFloatingPictures(sheet *Sheet, sheetPart string) error {
	sheetTargets, err := r.archive.readRelationships(sheetPart)
	if err != nil {
		return err
	}
	for _, target := range sheetTargets {
		if strings.HasPrefix(target, "xl/drawings/") && path.Ext(target) == ".xml" {
			return r.attachDrawing(sheet, target)
		}
	}
	return nil
}

func (r *workbookReader) attachDrawing(sheet *Sheet, drawingPart string) error {
	type image struct {
		RelationshipID string `xml:"embed,attr"`
	}
	var drawing struct {
		Anchors []struct {
			ColumnIndex   int     `xml:"from>col"`
			RowIndex      int     `xml:"from>row"`
			Images        []image `xml:"pic>blipFill>blip"`
			GroupedImages []image `xml:"grpSp>pic>blipFill>blip"`
		} `xml:",any"`
	}
	if err := r.archive.decodePart(drawingPart, &drawing); err != nil {
		return err
	}
	targets, err := r.archive.readRelationships(drawingPart)
	for _, anchor := range drawing.Anchors {
		position := cellPosition{rowNumber: anchor.RowIndex + 1, columnIndex: anchor.ColumnIndex}
		for _, image := range slices.Concat(anchor.Images, anchor.GroupedImages) {
			if data, ok := r.media[targets[image.RelationshipID]]; ok {
				sheet.ensureCell(position).addPicture(data)
			}
		}
	}
	return err
}

// attachCellPictures replaces the value that stands for a picture placed in a cell. Without its
// picture, Excel's cell stays an error and WPS's is marked.
func (r *workbookReader) attachCellPictures(sheet *Sheet, summary partSummary) error {
	for _, name := range summary.errorCellNames {
		cell, err := sheet.ensureNamedCell(name)
		if err == nil && cell.Text == excelPictureValue {
			err = r.replaceWithPicture(cell, sheet.Name, name)
		}
		if err != nil {
			return err
		}
	}
	for _, name := range summary.wpsPictureCellNames {
		cell, err := sheet.ensureNamedCell(name)
		if err != nil {
			return err
		}
		*cell = Cell{Details: &CellDetails{IsPictureMissing: true}}
		if err := r.replaceWithPicture(cell, sheet.Name, name); err != nil {
			return err
		}
	}
	return nil
}

// replaceWithPicture leaves cell as it is unless it holds a picture. excelize loads the whole sheet
// to find one.
func (r *workbookReader) replaceWithPicture(cell *Cell, sheetName, cellName string) error {
	if len(r.media) == 0 {
		return nil
	}
	pictures, err := r.file.GetPictures(sheetName, cellName)
	for _, picture := range pictures {
		if picture.InsertType != excelize.PictureInsertTypePlaceOverCells {
			*cell = Cell{Details: &CellDetails{Pictures: [][]byte{picture.File}}}
		}
	}
	return err
}

func (c *Cell) addPicture(data []byte) {
	if c.Details == nil {
		c.Details = &CellDetails{}
	}
	c.Details.Pictures = append(c.Details.Pictures, data)
}
