package application_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Package live tests the full disk for chunks, segments and replays.
func TestUploads_ReportAFullDiskAndRecover(t *testing.T) {
	f := newFixture(t)

	for _, operationID := range []string{"uploadFigure", "uploadMaterial", "uploadHomeworkPhoto", "uploadImportFile"} {
		sample := f.buildSample(loadOperations()[operationID])
		expectedFiles := f.ListMediaFiles()
		freeSpace := f.FillMediaDisk()

		f.getCaller(sample.operation).Do(sample.encode(t)).RequireError(http.StatusServiceUnavailable, "media_disk_full")
		assert.Equal(t, expectedFiles, f.ListMediaFiles(), operationID)

		freeSpace()
		f.sendSample(operationID)
	}
}

func TestLog_NamesTheCauseOfAFullDisk(t *testing.T) {
	logPath := filepath.Join(t.TempDir(), "server.log")
	f := newFixture(t, withLogFile(t, logPath))
	f.FillMediaDisk()

	f.course.Teacher.Do(f.buildSample(loadOperations()["uploadMaterial"]).encode(t))

	actual, err := os.ReadFile(logPath)
	require.NoError(t, err)
	assert.Regexp(t, `"level":"ERROR".*no space left on device`, string(actual))
}
