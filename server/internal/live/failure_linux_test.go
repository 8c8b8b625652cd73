package live_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/live"
)

// failWrites makes every write to path fail as on a full disk, until the link is removed.
func failWrites(t *testing.T, path string) {
	require.NoError(t, os.MkdirAll(filepath.Dir(path), 0o750))
	require.NoError(t, os.Symlink("/dev/full", path))
}

// killEncoder kills the only child process of the test.
func killEncoder(t *testing.T) {
	childLists, err := filepath.Glob("/proc/self/task/*/children")
	require.NoError(t, err)
	var childIDs []string
	for _, childList := range childLists {
		content, err := os.ReadFile(childList)
		require.NoError(t, err)
		childIDs = append(childIDs, strings.Fields(string(content))...)
	}
	require.Len(t, childIDs, 1)
	processID, err := strconv.Atoi(childIDs[0])
	require.NoError(t, err)
	require.NoError(t, syscall.Kill(processID, syscall.SIGKILL))
}

func TestPipeline_LosesNothingWhenFFmpegCrashes(t *testing.T) {
	c := startClass(t)
	recordingID, content := uuid.New(), makeRecording(t, 6)
	middle := len(content) / 2
	c.storeChunk(recordingID, 0, content[:middle])
	c.waitForRecordedSeconds(1)

	killEncoder(t)

	c.waitUntil(func(t assert.TestingT, _ api.BroadcastStatus) {
		assert.True(t, c.storeChunk(recordingID, 1, content[middle:]).NeedsNewRecording)
	})
	assert.Equal(t, live.EncoderHealth{FailureCount: 1}, c.server.Live.GetEncoderHealth())
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	c.stop()
	c.assertReplayPlays(7)
}

func TestStoreChunk_RefusesOnAFullDiskAndRecovers(t *testing.T) {
	c := startClass(t)
	recordingID, content := uuid.New(), makeRecording(t, 2)
	recordingPath := c.getMediaPath("work/recordings/" + recordingID.String() + ".webm")
	failWrites(t, recordingPath)

	c.sendChunk(recordingID, 0, content).RequireError(http.StatusServiceUnavailable, "media_disk_full")

	require.NoError(t, os.Remove(recordingPath))
	c.storeChunk(recordingID, 0, content)
	c.stop()
	c.assertReplayPlays(2)
}

func TestPipeline_ReportsAFullDiskAndRecovers(t *testing.T) {
	c := startClass(t)
	segmentPath := c.getMediaPath("work/stream/1.ts")
	failWrites(t, segmentPath)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 3))
	c.stop()

	c.waitUntil(func(t assert.TestingT, actual api.BroadcastStatus) {
		assert.Equal(t, new(api.BroadcastStatusProblemMediaDiskFull), actual.Problem)
	})

	require.NoError(t, os.Remove(segmentPath))
	c.assertReplayPlays(3)
}
