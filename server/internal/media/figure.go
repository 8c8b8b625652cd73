package media

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"image"
	_ "image/gif"  // Registers the format.
	_ "image/jpeg" // Registers the format.
	_ "image/png"  // Registers the format.
	"io/fs"
	"os"
	"path"
	"regexp"

	_ "golang.org/x/image/webp" // Registers the format.

	"ashore/internal/apperror"
)

const (
	// MaxFigureBytes is the size limit of a figure's file.
	MaxFigureBytes = 5 << 20
	// maxFigurePixels keeps a decoded figure within the 100 MB that Android will draw.
	maxFigurePixels = 25_000_000
	figureDirectory = "figures"
)

// ErrFigureNotFound is returned for a name that no stored figure has.
var ErrFigureNotFound = apperror.NotFound("figure_not_found", "no figure has this name")

var (
	figureNamePattern = regexp.MustCompile(`^[0-9a-f]{64}\.(png|jpg|gif|webp)$`)
	extensionByFormat = map[string]string{"png": "png", "jpeg": "jpg", "gif": "gif", "webp": "webp"}
)

// Figure is an image that question text can refer to.
type Figure struct {
	// Name is the SHA-256 of the file and the extension of its format.
	Name   string
	Width  int
	Height int
}

// URL returns the path that question text uses for the figure.
func (f Figure) URL() string {
	return "/figures/" + f.Name
}

// InspectFigure checks and names an image without storing it. The format is read from the content.
func InspectFigure(content []byte) (Figure, error) {
	if len(content) > MaxFigureBytes {
		return Figure{}, apperror.TooLarge("figure_too_large", fmt.Sprintf("the image exceeds %d bytes", MaxFigureBytes))
	}
	config, format, err := image.DecodeConfig(bytes.NewReader(content))
	extension, isSupported := extensionByFormat[format]
	if err != nil || !isSupported {
		return Figure{}, apperror.Invalid("figure_unsupported", "the file is not a PNG, JPEG, GIF or WebP image")
	}
	if config.Width*config.Height > maxFigurePixels {
		return Figure{}, apperror.TooLarge("figure_too_large",
			fmt.Sprintf("the image is %d×%d; the limit is %d pixels", config.Width, config.Height, maxFigurePixels))
	}
	name := fmt.Sprintf("%x.%s", sha256.Sum256(content), extension)
	return Figure{Name: name, Width: config.Width, Height: config.Height}, nil
}

// SaveFigure checks and stores an image. The same content always gets the same name.
func (s *Store) SaveFigure(content []byte) (Figure, error) {
	figure, err := InspectFigure(content)
	if err != nil {
		return Figure{}, err
	}
	return figure, s.WriteFile(path.Join(figureDirectory, figure.Name), bytes.NewReader(content))
}

// OpenFigure opens a stored figure, or returns ErrFigureNotFound.
func (s *Store) OpenFigure(name string) (*os.File, error) {
	if !figureNamePattern.MatchString(name) {
		return nil, ErrFigureNotFound
	}
	file, err := s.OpenFile(path.Join(figureDirectory, name))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrFigureNotFound
	}
	return file, err
}
