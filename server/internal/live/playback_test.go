package live_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ashore/internal/auth"
	"ashore/internal/live"
)

const accessCacheLifetime = 10 * time.Second

func newClassWithReplay(t *testing.T) *class {
	c := newClass(t)
	c.uploadReplay(makeVideo(t, "class.mp4", 1, h264Arguments)).RequireStatus(http.StatusNoContent)
	return c
}

func TestPlaybackLink_IsForOwnersAndTheCoursesTeachers(t *testing.T) {
	c := newClassWithReplay(t)

	c.requestLink(c.owner).RequireStatus(http.StatusOK)
	c.requestLink(c.Teacher).RequireStatus(http.StatusOK)
	for _, role := range []auth.Role{auth.RoleStudent, auth.RoleTeacher, auth.RoleEditor} {
		c.requestLink(c.server.CreateUser(role)).RequireError(http.StatusForbidden, "course_not_owned")
	}
}

func TestPlaybackLink_RefusesAScheduledSession(t *testing.T) {
	c := newClass(t)

	c.requestLink(c.owner).RequireError(http.StatusConflict, "no_video")
}

func TestPlaybackLink_RefusesAStreamWithoutSegments(t *testing.T) {
	c := startClass(t)

	c.requestLink(c.owner).RequireError(http.StatusServiceUnavailable, "stream_not_ready")
}

func TestPlaybackLink_ServesRanges(t *testing.T) {
	c := newClassWithReplay(t)
	request := httptest.NewRequest(http.MethodGet, c.createLink().URL, nil)
	request.Header.Set("Range", "bytes=4-7")

	actual := c.server.NewClient().Do(request).RequireStatus(http.StatusPartialContent)

	assert.Equal(t, "ftyp", actual.Body.String())
}

func TestPlaybackLink_LastsAClass(t *testing.T) {
	c := newClassWithReplay(t)
	link := c.createLink()

	c.server.Clock.Advance(90 * time.Minute)
	assert.Len(t, c.download(link.URL), int(*link.ByteCount))

	c.server.Clock.Advance(live.LinkMargin)
	c.server.NewClient().Get(link.URL).RequireError(http.StatusForbidden, "link_expired")
}

func TestPlaybackLink_EndsWithTheEntitlement(t *testing.T) {
	c := newClassWithReplay(t)
	link := c.createLink()
	c.download(link.URL)

	c.server.CreateUser(auth.RoleAdmin).Delete("/staff/courses/" + c.ID.String() + "/roster/" + c.owner.User.ID.String()).RequireStatus(http.StatusNoContent)
	c.server.Clock.Advance(accessCacheLifetime)

	c.server.NewClient().Get(link.URL).RequireError(http.StatusForbidden, "link_revoked")
}

func TestPlaybackLink_EndsAtSignOut(t *testing.T) {
	c := newClassWithReplay(t)
	link := c.createLink()
	c.download(link.URL)

	c.owner.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	c.server.Clock.Advance(accessCacheLifetime)

	c.server.NewClient().Get(link.URL).RequireError(http.StatusForbidden, "link_revoked")
}
