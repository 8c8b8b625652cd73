package table

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io/fs"
	"path"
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
// memory: row counts, merged ranges, cell types and picture anchors.
type archive struct {
	*zip.ReadCloser
}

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
