package application_test

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/database"
)

// Each directory in releasesDirectory holds what one release stored, and what it answered.
const (
	releasesDirectory  = "testdata/releases"
	dumpFileName       = "database.sql"
	mediaDirectoryName = "media"
	responsesFileName  = "responses.json"
)

// recordedResponse is a release's response to a GET request. It has either JSON or File.
type recordedResponse struct {
	OperationID string          `json:"operationId"`
	URL         string          `json:"url"`
	Token       string          `json:"token"`
	JSON        json.RawMessage `json:"json,omitempty"`
	File        []byte          `json:"file,omitempty"`
}

func TestRelease_OpensWhole(t *testing.T) {
	t.Parallel()
	releases, err := os.ReadDir(releasesDirectory)
	require.NoError(t, err)
	require.NotEmpty(t, releases)

	for _, release := range releases {
		t.Run(release.Name(), func(t *testing.T) {
			directory := filepath.Join(releasesDirectory, release.Name())
			client := upgradeRelease(t, directory).NewClient()
			for _, expected := range readRecordedResponses(t, directory) {
				client.Token = expected.Token
				assertResponseHolds(t, expected, client.Get(expected.URL).RequireStatus(http.StatusOK))
			}
		})
	}
}

// upgradeRelease restores a release's database and media, migrates them and serves them.
func upgradeRelease(t *testing.T, directory string) *apitest.Server {
	databaseURL := apitest.NewEmptyDatabaseURL(t)
	dump, err := os.ReadFile(filepath.Join(directory, dumpFileName))
	require.NoError(t, err)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), string(dump))
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))

	return apitest.NewServer(t, func(dependencies *application.Dependencies) {
		require.NoError(t, os.CopyFS(dependencies.Config.MediaDir, os.DirFS(filepath.Join(directory, mediaDirectoryName))))
		dependencies.Config.Database.URL = databaseURL
		db, err := database.Open(t.Context(), dependencies.Config.Database, slog.New(slog.DiscardHandler))
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, database.Close(db)) })
		pool, err := db.DB()
		require.NoError(t, err)
		_, err = database.Migrate(t.Context(), pool)
		require.NoError(t, err)
		dependencies.DB = db
	})
}

func readRecordedResponses(t *testing.T, directory string) []recordedResponse {
	content, err := os.ReadFile(filepath.Join(directory, responsesFileName))
	require.NoError(t, err)
	var responses []recordedResponse
	require.NoError(t, json.Unmarshal(content, &responses))
	require.NotEmpty(t, responses)
	return responses
}

func assertResponseHolds(t *testing.T, expected recordedResponse, actual *apitest.Response) {
	if expected.JSON == nil {
		assert.Equal(t, expected.File, actual.Body.Bytes(), expected.OperationID)
		return
	}
	var expectedBody any
	require.NoError(t, json.Unmarshal(expected.JSON, &expectedBody))
	actualBody := apitest.Decode[any](actual, http.StatusOK)
	removeNewFields(actualBody, expectedBody)
	assert.Equal(t, expectedBody, actualBody, expected.OperationID)
}

// removeNewFields deletes, at every depth, the fields of actual that expected does not have.
func removeNewFields(actual, expected any) {
	switch actualValue := actual.(type) {
	case map[string]any:
		expectedFields, _ := expected.(map[string]any)
		for name, value := range actualValue {
			if expectedValue, isKnown := expectedFields[name]; isKnown {
				removeNewFields(value, expectedValue)
			} else {
				delete(actualValue, name)
			}
		}
	case []any:
		expectedItems, _ := expected.([]any)
		for index := range min(len(actualValue), len(expectedItems)) {
			removeNewFields(actualValue[index], expectedItems[index])
		}
	}
}
