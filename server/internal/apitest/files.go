package apitest

import (
	"bytes"
	"image"
	"image/png"
	"io/fs"
	"mime/multipart"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// EncodeForm returns a multipart form with one file.
func EncodeForm(t testing.TB, fieldName, fileName string, content []byte) (body *bytes.Buffer, contentType string) {
	t.Helper()
	body = &bytes.Buffer{}
	form := multipart.NewWriter(body)
	part, err := form.CreateFormFile(fieldName, fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return body, form.FormDataContentType()
}

// EncodePNG returns a black image of 3×2 pixels.
func EncodePNG(t testing.TB) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 3, 2))))
	return content.Bytes()
}

// ListMediaFiles returns the name of every file under MEDIA_DIR.
func (s *Server) ListMediaFiles() []string {
	s.t.Helper()
	var names []string
	require.NoError(s.t, fs.WalkDir(os.DirFS(s.Config.MediaDir), ".", func(name string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, name)
		}
		return err
	}))
	return names
}
