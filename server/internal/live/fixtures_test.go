package live_test

import (
	"bytes"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/course/coursetest"
)

const (
	pipelineTimeout = time.Minute
	pollInterval    = 20 * time.Millisecond
	h264Arguments   = "-c:v libx264 -preset ultrafast -pix_fmt yuv420p"
)

// class is a scheduled session with its teacher and one owner.
type class struct {
	coursetest.Fixture
	t         *testing.T
	server    *apitest.Server
	sessionID uuid.UUID
	owner     *apitest.Client
}

func newClass(t *testing.T) *class {
	server := apitest.NewServer(t)
	fixture := coursetest.CreateCourse(t, server)
	return &class{Fixture: fixture, t: t, server: server, sessionID: fixture.AddSession(apitest.StartTime).ID, owner: fixture.AddOwner()}
}

func startClass(t *testing.T) *class {
	c := newClass(t)
	c.Teacher.Put(c.getStaffPath("broadcast"), nil).RequireStatus(http.StatusNoContent)
	return c
}

// switchToNewReplica sends later requests and jobs to a new application on the same database.
func (c *class) switchToNewReplica() {
	replica, err := application.New(c.server.Dependencies)
	require.NoError(c.t, err)
	c.t.Cleanup(replica.Live.Close)
	c.server.Application = replica
}

func (c *class) getSession() api.CourseSession {
	return apitest.Decode[api.CourseSession](c.owner.Get("/sessions/"+c.sessionID.String()), http.StatusOK)
}

// makeVideo returns a small generated file with video and audio.
func makeVideo(t *testing.T, fileName string, seconds int, codecArguments string) []byte {
	path := filepath.Join(t.TempDir(), fileName)
	arguments := fmt.Sprintf("-v error -f lavfi -i color=blue:s=64x36:r=10 -f lavfi -i sine -t %d %s", seconds, codecArguments)
	output, err := exec.CommandContext(t.Context(), "ffmpeg", append(strings.Fields(arguments), path)...).CombinedOutput()
	require.NoError(t, err, string(output))
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

// makeRecording returns WebM without an index or a duration, as MediaRecorder writes it.
func makeRecording(t *testing.T, seconds int) []byte {
	return makeVideo(t, "recording.webm", seconds, "-c:v libvpx -g 20 -c:a libopus -live 1 -cluster_time_limit 500")
}

func (c *class) getStaffPath(suffix string) string {
	return fmt.Sprintf("/staff/sessions/%s/%s", c.sessionID, suffix)
}

func (c *class) getMediaPath(name string) string {
	return filepath.Join(c.server.Config.MediaDir, "sessions", c.sessionID.String(), name)
}

func (c *class) sendChunk(recordingID uuid.UUID, index int, content []byte) *apitest.Response {
	path := c.getStaffPath(fmt.Sprintf("recordings/%s/chunks/%d", recordingID, index))
	request := httptest.NewRequest(http.MethodPut, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/octet-stream")
	return c.Teacher.Do(request)
}

func (c *class) storeChunk(recordingID uuid.UUID, index int, content []byte) api.ChunkReceipt {
	return apitest.Decode[api.ChunkReceipt](c.sendChunk(recordingID, index, content), http.StatusOK)
}

func (c *class) uploadReplay(content []byte) *apitest.Response {
	return c.Teacher.UploadFile(http.MethodPut, c.getStaffPath("replay"), "class.mp4", content)
}

func (c *class) getStatus() api.BroadcastStatus {
	return apitest.Decode[api.BroadcastStatus](c.Teacher.Get(c.getStaffPath("broadcast")), http.StatusOK)
}

// waitUntil runs the maintenance job between checks, as the scheduler would.
func (c *class) waitUntil(check func(assert.TestingT, api.BroadcastStatus)) {
	c.t.Helper()
	require.EventuallyWithT(c.t, func(attempt *assert.CollectT) {
		assert.NoError(attempt, c.server.Live.MaintainBroadcasts(c.t.Context()))
		check(attempt, c.getStatus())
	}, pipelineTimeout, pollInterval)
}

func (c *class) waitForRecordedSeconds(seconds int) {
	c.t.Helper()
	c.waitUntil(func(t assert.TestingT, status api.BroadcastStatus) {
		assert.GreaterOrEqual(t, status.RecordedSeconds, seconds)
	})
}

func (c *class) waitForReplay() api.PlaybackLink {
	c.t.Helper()
	c.waitUntil(func(t assert.TestingT, status api.BroadcastStatus) {
		assert.Equal(t, api.SessionStateReplayReady, status.State)
	})
	return c.createLink()
}

func (c *class) stop() {
	c.Teacher.Delete(c.getStaffPath("broadcast")).RequireStatus(http.StatusNoContent)
}

func (c *class) requestLink(client *apitest.Client) *apitest.Response {
	return client.Post(fmt.Sprintf("/sessions/%s/playback-link", c.sessionID), nil)
}

func (c *class) createLink() api.PlaybackLink {
	return apitest.Decode[api.PlaybackLink](c.requestLink(c.owner), http.StatusOK)
}

func (c *class) download(url string) []byte {
	return c.server.NewClient().Get(url).RequireStatus(http.StatusOK).Body.Bytes()
}

// assertReplayPlays decodes every frame of the stored replay.
func (c *class) assertReplayPlays(expectedSeconds float64) {
	c.t.Helper()
	link := c.waitForReplay()
	assert.InDelta(c.t, expectedSeconds, *link.DurationSeconds, 0.5)
	output, err := exec.CommandContext(c.t.Context(), "ffprobe", "-v", "error", "-count_frames", "-select_streams", "v",
		"-show_entries", "stream=nb_read_frames,duration", "-of", "csv=p=0", c.getMediaPath("replay/replay.mp4")).CombinedOutput()
	require.NoError(c.t, err, string(output))
	var actualSeconds, frameCount float64
	_, err = fmt.Sscanf(string(output), "%f,%f", &actualSeconds, &frameCount)
	require.NoError(c.t, err, string(output))
	assert.InDelta(c.t, expectedSeconds, actualSeconds, 0.3)
	assert.InDelta(c.t, expectedSeconds, frameCount/25, 0.3)
}

func assertFastStart(t *testing.T, content []byte) {
	t.Helper()
	require.Contains(t, string(content), "moov")
	assert.Less(t, bytes.Index(content, []byte("moov")), bytes.Index(content, []byte("mdat")))
}
