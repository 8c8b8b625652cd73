package media_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/media"
)

func uploadFigure(server *apitest.Server, content []byte) *apitest.Response {
	return server.CreateUser(auth.RoleEditor).UploadFile(http.MethodPost, "/staff/figures", "figure.jpg", content)
}

func TestUploadFigure_NamesTheFileByItsContent(t *testing.T) {
	t.Parallel()
	content := apitest.EncodePNG(t)

	actual := apitest.Decode[api.Figure](uploadFigure(apitest.NewServer(t), content), http.StatusCreated)

	assert.Equal(t, api.Figure{URL: fmt.Sprintf("/figures/%x.png", sha256.Sum256(content)), Width: 3, Height: 2}, actual)
}

func TestUploadFigure_RefusesBadInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hugeGIFHeader := []byte("GIF89a\xff\xff\xff\xff\x00\x00\x00")

	uploadFigure(server, []byte("<svg></svg>")).RequireError(http.StatusBadRequest, "figure_unsupported")
	uploadFigure(server, make([]byte, media.MaxFigureBytes+1)).RequireError(http.StatusRequestEntityTooLarge, "figure_too_large")
	uploadFigure(server, hugeGIFHeader).RequireError(http.StatusRequestEntityTooLarge, "figure_too_large")
}

func TestUploadFigure_RefusesAFormWithoutAFilePart(t *testing.T) {
	t.Parallel()
	body, contentType := apitest.EncodeForm(t, "image", "figure.png", apitest.EncodePNG(t))
	request := httptest.NewRequest(http.MethodPost, "/staff/figures", body)
	request.Header.Set("Content-Type", contentType)

	apitest.NewServer(t).CreateUser(auth.RoleEditor).Do(request).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestGetFigure_ServesAnImmutableImageWithoutAToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := apitest.EncodePNG(t)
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

func TestCleanupJob_RemovesTemporaryFilesAfterADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expiredName, recentName := media.NewTemporaryName(), media.NewTemporaryName()
	for name, age := range map[string]time.Duration{expiredName: 25 * time.Hour, recentName: 23 * time.Hour} {
		require.NoError(t, server.Media.WriteFile(name, strings.NewReader("partial upload")))
		require.NoError(t, os.Chtimes(server.Media.GetPath(name), time.Time{}, server.Now().Add(-age)))
	}

	server.RunJob(media.CleanupJob)

	assert.Equal(t, []string{recentName}, server.ListMediaFiles())
}
