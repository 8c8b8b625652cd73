package media_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/media"
)

func encodePNG(t *testing.T) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 3, 2))))
	return encoded.Bytes()
}

func uploadFigure(t *testing.T, server *apitest.Server, fieldName string, content []byte) *apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "figure.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	request := httptest.NewRequest(http.MethodPost, "/staff/figures", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return server.CreateUser(auth.RoleEditor).Do(request)
}

func TestUploadFigure_NamesTheFileByItsContent(t *testing.T) {
	t.Parallel()
	content := encodePNG(t)

	actual := apitest.Decode[api.Figure](uploadFigure(t, apitest.NewServer(t), "file", content), http.StatusCreated)

	assert.Equal(t, api.Figure{URL: fmt.Sprintf("/figures/%x.png", sha256.Sum256(content)), Width: 3, Height: 2}, actual)
}

func TestUploadFigure_RefusesBadInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hugeGIFHeader := []byte("GIF89a\xff\xff\xff\xff\x00\x00\x00")

	uploadFigure(t, server, "file", []byte("<svg></svg>")).RequireError(http.StatusBadRequest, "figure_unsupported")
	uploadFigure(t, server, "image", encodePNG(t)).RequireError(http.StatusBadRequest, "invalid_request")
	uploadFigure(t, server, "file", make([]byte, media.MaxFigureBytes+1)).RequireError(http.StatusRequestEntityTooLarge, "figure_too_large")
	uploadFigure(t, server, "file", hugeGIFHeader).RequireError(http.StatusRequestEntityTooLarge, "figure_too_large")
}

func TestGetFigure_ServesAnImmutableImageWithoutAToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := encodePNG(t)
	figure, err := server.Media.SaveFigure(expected)
	require.NoError(t, err)

	response := server.NewClient().Get(figure.URL()).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, response.Body.Bytes())
	assert.Equal(t, "image/png", response.Header().Get("Content-Type"))
	assert.Contains(t, response.Header().Get("Cache-Control"), "immutable")
}

func TestGetFigure_ReportsAnUnknownName(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	client.Get("/figures/"+strings.Repeat("0", 64)+".png").RequireError(http.StatusNotFound, "figure_not_found")
	client.Get("/figures/notes.txt").RequireError(http.StatusNotFound, "figure_not_found")
}

func TestStore_StaysInsideItsDirectory(t *testing.T) {
	parent := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(parent, "outside.txt"), nil, 0o600))
	store := media.NewStore(filepath.Join(parent, "media"))

	writeErr := store.WriteFile("../outside.txt", strings.NewReader("text"))
	_, openErr := store.OpenFile("../outside.txt")

	assert.ErrorContains(t, writeErr, "escapes")
	assert.ErrorContains(t, openErr, "escapes")
}
