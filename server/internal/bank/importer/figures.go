package importer

import (
	"errors"
	"regexp"
	"slices"

	"ashore/internal/bank"
	"ashore/internal/bank/importer/parse"
	"ashore/internal/bank/importer/problem"
	"ashore/internal/media"
)

var figureReferencePattern = regexp.MustCompile(`\]\(/figures/([0-9a-f]{64}\.\w+)\)`)

// listFigureNames returns the figures that content refers to.
func listFigureNames(content bank.Content) []string {
	var names []string
	for _, text := range slices.Concat([]string{content.Passage, content.Stem, content.Explanation}, content.Options, content.Answer) {
		for _, match := range figureReferencePattern.FindAllStringSubmatch(text, -1) {
			names = append(names, match[1])
		}
	}
	return names
}

// checkFigures warns of figures that exist nowhere, and returns the workbook's pictures that rows
// refer to, by name. Rejected rows count, since the editor may correct them from the preview.
func checkFigures(store *media.Store, document *parse.Document) (map[string][]byte, error) {
	embedded := map[string][]byte{}
	for _, picture := range document.Media {
		if figure, err := media.InspectFigure(picture); err == nil {
			embedded[figure.Name] = picture
		}
	}
	referenced := map[string][]byte{}
	for _, row := range document.Rows {
		for _, name := range listFigureNames(row.Content) {
			if picture, isEmbedded := embedded[name]; isEmbedded {
				referenced[name] = picture
			} else if err := warnIfFigureMissing(store, row, name); err != nil {
				return nil, err
			}
		}
	}
	return referenced, nil
}

func warnIfFigureMissing(store *media.Store, row *parse.Row, name string) error {
	if store == nil {
		return nil
	}
	file, err := store.OpenFigure(name)
	if errors.Is(err, media.ErrFigureNotFound) {
		row.Warn("", problem.ForValue(problem.FigureMissing, name))
		return nil
	}
	if err != nil {
		return err
	}
	return file.Close()
}

func savePictures(store *media.Store, pictures map[string][]byte) error {
	if store == nil && len(pictures) > 0 {
		return errors.New("MEDIA_DIR must be set to import a workbook with pictures")
	}
	for _, picture := range pictures {
		if _, err := store.SaveFigure(picture); err != nil {
			return err
		}
	}
	return nil
}
