package table

import (
	"archive/zip"
	"bufio"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"io/fs"
	"path"
	"regexp"
	"strconv"
	"strings"

	"ashore/internal/bank/importer/problem"
)

const (
	workbookPart      = "xl/workbook.xml"
	sharedStringsPart = "xl/sharedStrings.xml"
	mediaDirectory    = "xl/media/"
)

// archive reads the parts of a workbook that excelize offers only by loading a whole sheet into
// memory: row counts, merged ranges and picture anchors.
type archive struct {
	*zip.ReadCloser
}

// partSummary is the result of one fast pass over a worksheet or the shared strings.
type partSummary struct {
	// rowCount counts the rows that hold a value. The last of them starts at lastRowOffset.
	rowCount      int
	lastRowOffset int64
	mergedRanges  []string
	// hasScripts means that some text is formatted as superscript or subscript.
	hasScripts bool
}

// anchoredPicture is a floating picture and the cell under its top left corner.
type anchoredPicture struct {
	rowNumber   int
	columnIndex int
	data        []byte
}

var mergedRangePattern = regexp.MustCompile(`mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"`)

func (a archive) checkContents() error {
	var unzippedBytes uint64
	for _, file := range a.File {
		unzippedBytes += min(file.UncompressedSize64, MaxUnzippedBytes+1)
	}
	if unzippedBytes > MaxUnzippedBytes {
		return problem.New(problem.UnzippedTooLarge, problem.Params{"limit": strconv.Itoa(MaxUnzippedBytes >> 20)})
	}
	if _, err := fs.Stat(a, workbookPart); err != nil {
		return problem.New(problem.FormatUnsupported, nil)
	}
	return nil
}

func (a archive) decodePart(name string, target any) error {
	file, err := a.Open(name)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	return xml.NewDecoder(file).Decode(target)
}

// readRelationships returns the names of the parts that a part refers to, by relationship id.
func (a archive) readRelationships(name string) (map[string]string, error) {
	var document struct {
		Relationships []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := a.decodePart(path.Join(path.Dir(name), "_rels", path.Base(name)+".rels"), &document)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	targets := map[string]string{}
	for _, relationship := range document.Relationships {
		target, isAbsolute := strings.CutPrefix(relationship.Target, "/")
		if !isAbsolute {
			target = path.Join(path.Dir(name), target)
		}
		targets[relationship.ID] = target
	}
	return targets, nil
}

// readSheetParts returns the part name of each worksheet, by sheet name.
func (a archive) readSheetParts() (map[string]string, error) {
	var document struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	if err := a.decodePart(workbookPart, &document); err != nil {
		return nil, err
	}
	targets, err := a.readRelationships(workbookPart)
	parts := map[string]string{}
	for _, sheet := range document.Sheets {
		if target := targets[sheet.RelationshipID]; strings.Contains(target, "worksheets/") {
			parts[sheet.Name] = target
		}
	}
	return parts, err
}

// summarizePart scans a part in chunks that end with endTag, without parsing its XML.
func (a archive) summarizePart(name, endTag string) (partSummary, error) {
	var summary partSummary
	file, err := a.Open(name)
	if err != nil {
		return summary, err
	}
	defer func() { _ = file.Close() }()

	scanner := bufio.NewScanner(file)
	scanner.Buffer(make([]byte, 1<<20), MaxUnzippedBytes)
	scanner.Split(func(data []byte, isAtEOF bool) (int, []byte, error) {
		if chunk, _, found := bytes.Cut(data, []byte(endTag)); found {
			return len(chunk) + len(endTag), chunk, nil
		}
		if isAtEOF {
			return 0, data, bufio.ErrFinalToken
		}
		return 0, nil, nil
	})
	var offset int64
	for scanner.Scan() && summary.rowCount <= maxRawRowCount {
		chunk := scanner.Bytes()
		if bytes.Contains(chunk, []byte("</v>")) || bytes.Contains(chunk, []byte("</is>")) {
			summary.rowCount++
			summary.lastRowOffset = offset
		}
		offset += int64(len(chunk) + len(endTag))
		summary.hasScripts = summary.hasScripts || bytes.Contains(chunk, []byte(`vertAlign val="su`))
		for _, match := range mergedRangePattern.FindAllSubmatch(chunk, -1) {
			summary.mergedRanges = append(summary.mergedRanges, string(match[1]))
		}
	}
	return summary, scanner.Err()
}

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

// readPictures returns the floating pictures of a worksheet part.
func (a archive) readPictures(sheetPart string, media map[string][]byte) ([]anchoredPicture, error) {
	sheetTargets, err := a.readRelationships(sheetPart)
	if err != nil {
		return nil, err
	}
	for _, target := range sheetTargets {
		if strings.HasPrefix(target, "xl/drawings/") && path.Ext(target) == ".xml" {
			return a.readDrawing(target, media)
		}
	}
	return nil, nil
}

func (a archive) readDrawing(drawingPart string, media map[string][]byte) ([]anchoredPicture, error) {
	var drawing struct {
		Anchors []struct {
			ColumnIndex int `xml:"from>col"`
			RowIndex    int `xml:"from>row"`
			Image       struct {
				RelationshipID string `xml:"embed,attr"`
			} `xml:"pic>blipFill>blip"`
		} `xml:",any"`
	}
	if err := a.decodePart(drawingPart, &drawing); err != nil {
		return nil, err
	}
	targets, err := a.readRelationships(drawingPart)
	var pictures []anchoredPicture
	for _, anchor := range drawing.Anchors {
		if data, ok := media[targets[anchor.Image.RelationshipID]]; ok {
			pictures = append(pictures, anchoredPicture{anchor.RowIndex + 1, anchor.ColumnIndex, data})
		}
	}
	return pictures, err
}
