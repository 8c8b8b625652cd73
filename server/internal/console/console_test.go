package console_test

import (
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/console"
)

const indexHTML = "<!doctype html><title>Ashore</title>"

func newClient(t *testing.T) *apitest.Client {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"console/index.html":        {Data: []byte(indexHTML)},
		"console/assets/index-1.js": {Data: []byte("export {};")},
		"secret.txt":                {Data: []byte("secret")},
	}))
	return apitest.NewServer(t, func(dependencies *application.Dependencies) {
		dependencies.Config.ConsoleDir = directory + "/console"
	}).NewClient()
}

func TestConsole_AnswersAPagePathWithTheUncachedIndex(t *testing.T) {
	actual := newClient(t).Get("/console/syllabus/maths").RequireStatus(http.StatusOK)

	assert.Equal(t, indexHTML, actual.Body.String())
	assert.Equal(t, "no-store", actual.Header().Get("Cache-Control"))
}

func TestConsole_RedirectsToTheTrailingSlash(t *testing.T) {
	actual := newClient(t).Get("/console").RequireStatus(http.StatusMovedPermanently)

	assert.Equal(t, console.Path, actual.Header().Get("Location"))
}

func TestConsole_AllowsOnlyItsOwnScripts(t *testing.T) {
	actual := newClient(t).Get("/console/").Header().Get("Content-Security-Policy")

	assert.Contains(t, actual, "default-src 'self';")
	assert.NotContains(t, actual, "script-src")
}

func TestConsole_CachesAnAssetForever(t *testing.T) {
	actual := newClient(t).Get("/console/assets/index-1.js").RequireStatus(http.StatusOK)

	assert.Contains(t, actual.Header().Get("Cache-Control"), "immutable")
}

func TestConsole_RefusesAnAssetOfAnotherBuild(t *testing.T) {
	newClient(t).Get("/console/assets/index-0.js").RequireError(http.StatusNotFound, "not_found")
}

func TestConsole_ServesNoFileOutsideItsDirectory(t *testing.T) {
	actual := newClient(t).Get("/console/../secret.txt")

	assert.NotContains(t, actual.Body.String(), "secret")
}

func TestSignIn_AllowsTheConsoleCallbackByDefault(t *testing.T) {
	query := url.Values{
		"redirectUri":   {apitest.PublicURL + console.CallbackPath},
		"codeChallenge": {strings.Repeat("a", 43)},
		"state":         {"state"},
	}

	newClient(t).Get("/auth/sign-in?" + query.Encode()).RequireStatus(http.StatusOK)
}

func TestRegister_NamesTheSettingWhenTheBuildIsMissing(t *testing.T) {
	t.Parallel()

	assert.ErrorContains(t, console.Register(gin.New(), t.TempDir()), "CONSOLE_DIR")
}
