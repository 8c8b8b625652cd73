package live_test

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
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

// interceptRemux runs a shell command, with $output set, before each ffmpeg process that writes an MP4.
func interceptRemux(t *testing.T, command string) {
	ffmpegPath, err := exec.LookPath("ffmpeg")
	require.NoError(t, err)
	script := fmt.Sprintf(`#!/bin/sh
for argument; do output=${argument#file:}; done
case "$*" in *faststart*) %s;; esac
exec %s "$@"
`, command, ffmpegPath)
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "ffmpeg"), []byte(script), 0o700))
	t.Setenv("PATH", directory+":"+os.Getenv("PATH"))
}

// failFirstRemux is interceptRemux for the first such process only.
func failFirstRemux(t *testing.T, command string) {
	interceptRemux(t, `[ -e "$0.failed" ] || { touch "$0.failed"; `+command+`; }`)
}

const (
	crashCommand    = "kill -KILL $$"
	fullDiskCommand = `ln -s /dev/full "$output"`
)

func TestStop_BuildsTheReplayAgainWhenFFmpegCrashes(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	failFirstRemux(t, crashCommand)

	c.stop()

	c.assertReplayPlays(1)
}

func TestStop_ReportsAFailedReplayWhenFFmpegAlwaysCrashes(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	interceptRemux(t, crashCommand)

	c.stop()

	c.waitUntil(func(t assert.TestingT, actual api.BroadcastStatus) {
		assert.Equal(t, new(api.BroadcastStatusProblemReplayFailed), actual.Problem)
		assert.True(t, actual.CanUploadReplay)
	})
}

func TestStop_BuildsTheReplayOnceTheDiskHasSpace(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	markerPath := filepath.Join(t.TempDir(), "has-space")
	interceptRemux(t, "[ -e '"+markerPath+"' ] || "+fullDiskCommand)

	c.stop()
	c.waitUntil(func(t assert.TestingT, actual api.BroadcastStatus) {
		assert.Equal(t, new(api.BroadcastStatusProblemMediaDiskFull), actual.Problem)
	})

	require.NoError(t, os.WriteFile(markerPath, nil, 0o600))
	c.assertReplayPlays(1)
}

func TestUploadReplay_ReportsAFaultOfTheServerAndRecovers(t *testing.T) {
	content := makeVideo(t, "class.mp4", 1, h264Arguments)
	for expectedCode, command := range map[string]string{"encoder_failed": crashCommand, "media_disk_full": fullDiskCommand} {
		t.Run(expectedCode, func(t *testing.T) {
			c := newClass(t)
			failFirstRemux(t, command)

			c.uploadReplay(content).RequireError(http.StatusServiceUnavailable, expectedCode)
			assert.Empty(t, c.server.ListMediaFiles())

			c.uploadReplay(content).RequireStatus(http.StatusNoContent)
		})
	}
}

func TestUploadReplay_KeepsTheEarlierReplayOnAFullDisk(t *testing.T) {
	c := newClassWithReplay(t)
	expected := c.download(c.createLink().URL)
	c.server.FillMediaDisk()

	c.uploadReplay(expected).RequireError(http.StatusServiceUnavailable, "media_disk_full")

	assert.Equal(t, expected, c.download(c.createLink().URL))
}
