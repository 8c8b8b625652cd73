//go:build release

package application_test

import (
	"encoding/json"
	"flag"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
)

var releaseVersion = flag.String("version", "", "the name of the directory to write in "+releasesDirectory)

// psqlCommandPattern matches the lines of a dump that only psql understands.
var psqlCommandPattern = regexp.MustCompile(`(?m)^\\(un)?restrict .*\n`)

// TestRecordRelease stores the fixture and its responses for TestRelease_OpensWhole. It needs
// pg_dump and ffmpeg.
func TestRecordRelease(t *testing.T) {
	require.NotEmpty(t, *releaseVersion, "pass -version")
	f := newFixture(t)
	for _, operationID := range []string{"saveChatReply", "saveMockAnswers", "saveMockSelfMark", "saveQuestionDraft", "uploadFigure"} {
		f.sendSample(operationID)
	}
	f.fillRemainingTables()
	f.Clock.Advance(apitest.StartTime.Sub(f.Clock.Now()))
	replay := f.recordReplay()

	responses, err := json.MarshalIndent(append(f.recordResponses(), replay), "", "  ")
	require.NoError(t, err)
	dump, err := exec.Command("pg_dump", "--no-owner", "--no-privileges", "--rows-per-insert=100", f.Config.Database.URL).Output()
	require.NoError(t, err)

	directory := filepath.Join(releasesDirectory, *releaseVersion)
	require.NoError(t, os.CopyFS(filepath.Join(directory, mediaDirectoryName), os.DirFS(f.Config.MediaDir)))
	require.NoError(t, os.WriteFile(filepath.Join(directory, dumpFileName), psqlCommandPattern.ReplaceAll(dump, nil), 0o644))
	require.NoError(t, os.WriteFile(filepath.Join(directory, responsesFileName), responses, 0o644))
}

// recordResponses sends every GET sample and keeps the responses that are JSON or a stored file.
func (f *fixture) recordResponses() []recordedResponse {
	var recorded []recordedResponse
	for _, sample := range f.listSamples() {
		if sample.method != http.MethodGet {
			continue
		}
		caller, request := f.getCaller(sample.operation), sample.encode(f.t)
		response := caller.Do(request)
		if response.Code != http.StatusOK {
			continue
		}
		entry := recordedResponse{OperationID: sample.id, URL: request.URL.String(), Token: caller.Token}
		switch contentType := response.Header().Get("Content-Type"); {
		case strings.HasPrefix(contentType, jsonType):
			entry.JSON = response.Body.Bytes()
		case contentType == "application/pdf" || strings.HasPrefix(contentType, "image/"):
			entry.File = response.Body.Bytes()
		default:
			continue
		}
		recorded = append(recorded, entry)
	}
	return recorded
}

// recordReplay uploads a one-second replay and returns the response to its playback link.
func (f *fixture) recordReplay() recordedResponse {
	f.sendSample("uploadReplay")

	link := decodeSuccess[struct{ URL string }](f.sendSample("createPlaybackLink"))
	response := f.student.Get(link.URL).RequireStatus(http.StatusOK)
	return recordedResponse{OperationID: "createPlaybackLink", URL: link.URL, File: response.Body.Bytes()}
}
