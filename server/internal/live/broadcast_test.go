package live_test

import (
	"context"
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/course"
	"ashore/internal/live"
)

func TestBroadcast_ServesSegmentsWhileLive(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 5))
	c.waitForRecordedSeconds(3)

	link := c.createLink()

	assert.Equal(t, api.PlaybackLinkKindLive, link.Kind)
	assert.Contains(t, string(c.download(link.URL)), "#EXTINF:1.520,\n1.ts\n")
	assert.NotEmpty(t, c.download(path.Dir(link.URL)+"/1.ts"))
}

func TestBroadcast_ReportsEachStateOnce(t *testing.T) {
	c := newClass(t)
	states := make(chan course.State, 10)
	c.server.Courses.OnSessionChange(func(_ context.Context, change course.SessionChange) { states <- change.Current.State })

	for range 2 {
		c.Teacher.Put(c.getStaffPath("broadcast"), nil).RequireStatus(http.StatusNoContent)
	}
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	c.stop()
	c.stop()

	actual := []course.State{<-states, <-states, <-states}
	assert.ElementsMatch(t, []course.State{course.StateLive, course.StateEnded, course.StateReplayReady}, actual)
}

func TestBroadcast_RefusesATeacherOfAnotherCourse(t *testing.T) {
	c := startClass(t)
	c.Teacher = c.server.CreateUser(auth.RoleTeacher)

	c.Teacher.Get(c.getStaffPath("broadcast")).RequireError(http.StatusForbidden, "course_not_taught")
	c.Teacher.Put(c.getStaffPath("broadcast"), nil).RequireError(http.StatusForbidden, "course_not_taught")
	c.Teacher.Delete(c.getStaffPath("broadcast")).RequireError(http.StatusForbidden, "course_not_taught")
	c.sendChunk(uuid.New(), 0, nil).RequireError(http.StatusForbidden, "course_not_taught")
	c.uploadReplay(nil).RequireError(http.StatusForbidden, "course_not_taught")
}

func TestStart_ReportsMissingFFmpeg(t *testing.T) {
	t.Setenv("PATH", t.TempDir())
	c := newClass(t)

	c.Teacher.Put(c.getStaffPath("broadcast"), nil).RequireError(http.StatusServiceUnavailable, "encoder_missing")

	assert.Equal(t, api.BroadcastStatus{State: api.SessionStateScheduled, CanUploadReplay: true}, c.getStatus())
}

func TestStop_BuildsAFastStartReplay(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 3))

	c.stop()

	c.assertReplayPlays(3)
	assertFastStart(t, c.download(c.createLink().URL))
}

func TestStop_EndsThePlaylistWithADiscontinuityBetweenRecordings(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 3))
	c.storeChunk(uuid.New(), 0, makeRecording(t, 2))
	c.waitForRecordedSeconds(3)
	link := c.createLink()

	c.stop()

	c.assertReplayPlays(5)
	assert.Regexp(t, `(?s)\.ts\n#EXT-X-DISCONTINUITY\n.*#EXT-X-ENDLIST\n$`, string(c.download(link.URL)))
}

func TestStop_ReportsThatNothingWasRecorded(t *testing.T) {
	c := startClass(t)

	c.stop()

	c.waitUntil(func(t assert.TestingT, actual api.BroadcastStatus) {
		assert.Equal(t, new(api.BroadcastStatusProblemNothingRecorded), actual.Problem)
	})
	c.uploadReplay(makeVideo(t, "class.mp4", 1, h264Arguments)).RequireStatus(http.StatusNoContent)
}

func TestStop_MarksTheReplayMissingUntilOneIsUploaded(t *testing.T) {
	c := startClass(t)

	c.stop()

	c.waitUntil(func(t assert.TestingT, _ api.BroadcastStatus) {
		assert.Equal(t, new(true), c.getSession().IsReplayMissing)
	})
	c.uploadReplay(makeVideo(t, "class.mp4", 1, h264Arguments)).RequireStatus(http.StatusNoContent)
	assert.Nil(t, c.getSession().IsReplayMissing)
}

func TestMaintenance_DoesNotCountTheServersDowntime(t *testing.T) {
	c := startClass(t)
	c.server.Clock.Advance(2 * live.AbandonTimeout)
	c.switchToNewReplica()

	c.server.RunJob(live.MaintenanceJob)

	assert.Equal(t, api.SessionStateLive, c.getStatus().State)
}

func TestMaintenance_LeavesALivePipelineToTheReplicaThatReceivesChunks(t *testing.T) {
	c := startClass(t)

	c.server.RunJob(live.MaintenanceJob)

	c.server.Live.Close()
	assert.NoDirExists(t, c.getMediaPath("work"))
}

func TestMaintenance_EndsAnAbandonedSessionWithItsReplay(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 2))

	c.server.Clock.Advance(live.AbandonTimeout)

	c.assertReplayPlays(2)
}

func TestMaintenance_CountsTheTimeoutFromTheLastChunk(t *testing.T) {
	c := startClass(t)
	c.server.Clock.Advance(live.AbandonTimeout - time.Second)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	c.server.Clock.Advance(live.AbandonTimeout - time.Second)

	c.server.RunJob(live.MaintenanceJob)

	assert.Equal(t, api.SessionStateLive, c.getStatus().State)
}

func TestMaintenance_DeletesWorkingFilesAndKeepsTheReplay(t *testing.T) {
	c := startClass(t)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 1))
	c.stop()
	c.waitForReplay()
	c.server.Clock.Advance(live.WorkFileRetention)

	c.server.RunJob(live.MaintenanceJob)

	assert.NoDirExists(t, c.getMediaPath("work"))
	c.assertReplayPlays(1)
}

func TestTimeline_LeavesOutTheGapBetweenRecordings(t *testing.T) {
	c := startClass(t)
	startedAt := c.server.Clock.Now()
	c.storeChunk(uuid.New(), 0, makeRecording(t, 2))
	c.server.Clock.Advance(time.Minute)
	c.storeChunk(uuid.New(), 0, makeRecording(t, 2))
	c.stop()
	c.waitForReplay()

	timeline, err := live.GetTimeline(c.server.DB, c.sessionID)

	require.NoError(t, err)
	expectedByOffset := map[time.Duration]*int{
		-time.Second: new(0), time.Second: new(1), 30 * time.Second: new(2), 61 * time.Second: new(3), time.Hour: nil,
	}
	for offset, expected := range expectedByOffset {
		assert.Equal(t, expected, timeline.FindReplaySeconds(startedAt.Add(offset)), offset)
	}
}
