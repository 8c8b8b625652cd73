package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/live"
)

func TestStoreChunk_StoresARepeatedChunkOnce(t *testing.T) {
	c := startClass(t)
	recordingID, content := uuid.New(), makeRecording(t, 3)
	middle := len(content) / 2

	for index, chunk := range [][]byte{content[:middle], content[middle:]} {
		c.storeChunk(recordingID, index, chunk)
		c.storeChunk(recordingID, index, chunk)
	}
	c.stop()

	c.assertReplayPlays(3)
}

func TestStoreChunk_AcceptsAFirstChunkOfOneByte(t *testing.T) {
	c := startClass(t)
	recordingID, content := uuid.New(), makeRecording(t, 1)

	c.storeChunk(recordingID, 0, content[:1])
	c.storeChunk(recordingID, 1, content[1:])
	c.stop()

	c.assertReplayPlays(1)
}

func TestStoreChunk_RefusesAGap(t *testing.T) {
	c := startClass(t)
	recordingID := uuid.New()
	c.storeChunk(recordingID, 0, makeRecording(t, 1))

	c.sendChunk(recordingID, 2, []byte("later")).RequireError(http.StatusConflict, "chunk_out_of_order")
}

func TestStoreChunk_RefusesARecordingThatAnotherTabReplaced(t *testing.T) {
	c := startClass(t)
	firstID, content := uuid.New(), makeRecording(t, 1)
	c.storeChunk(firstID, 0, content)
	c.storeChunk(uuid.New(), 0, content)

	c.sendChunk(firstID, 1, []byte("later")).RequireError(http.StatusConflict, "recording_superseded")
}

func TestStoreChunk_RefusesAnythingButWebM(t *testing.T) {
	startClass(t).sendChunk(uuid.New(), 0, []byte("#EXTM3U")).RequireError(http.StatusBadRequest, "invalid_recording")
}

func TestStoreChunk_RefusesAnEndedSession(t *testing.T) {
	c := startClass(t)
	c.stop()

	c.sendChunk(uuid.New(), 0, makeRecording(t, 1)).RequireError(http.StatusConflict, "session_not_live")
}

func TestPipeline_SkipsARecordingThatCannotBeDecoded(t *testing.T) {
	c := startClass(t)
	content := makeRecording(t, 2)
	c.storeChunk(uuid.New(), 0, content[:20])
	c.storeChunk(uuid.New(), 0, content)

	c.stop()

	c.assertReplayPlays(2)
}

func TestMaintenance_KeepsARecordingThatWasSkipped(t *testing.T) {
	c := startClass(t)
	skippedID, content := uuid.New(), makeRecording(t, 1)
	c.storeChunk(skippedID, 0, content[:20])
	c.storeChunk(uuid.New(), 0, content)
	c.stop()
	c.waitForReplay()
	c.server.Clock.Advance(live.WorkFileRetention)

	c.server.RunJob(live.MaintenanceJob)

	assert.FileExists(t, c.getMediaPath("work/recordings/"+skippedID.String()+".webm"))
}

func TestPipeline_ResumesAfterAServerRestart(t *testing.T) {
	c := startClass(t)
	recordingID, content := uuid.New(), makeRecording(t, 8)
	middle := len(content) * 2 / 3
	c.storeChunk(recordingID, 0, content[:middle])
	c.waitForRecordedSeconds(3)

	c.server.Live.Close()
	c.switchToNewReplica()

	c.waitUntil(func(t assert.TestingT, _ api.BroadcastStatus) {
		assert.True(t, c.storeChunk(recordingID, 1, content[middle:]).NeedsNewRecording)
	})
	c.stop()
	c.assertReplayPlays(8)
}

func TestPipeline_RunsOnOneReplicaAtATime(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 3))
	c.waitForRecordedSeconds(1)

	c.switchToNewReplica()
	c.stop()

	c.assertReplayPlays(3)
}
