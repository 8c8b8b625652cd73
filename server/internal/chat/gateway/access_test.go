package gateway_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/chat"
	"ashore/internal/chat/gateway"
	"ashore/internal/course/coursetest"
)

// sample is a valid payload of an event, with the event's access rule. Hosts may emit every event.
type sample struct {
	payload      apitest.JSON
	admitsOwners bool
}

// buildSamples returns a sample for each event. Their ids name another student and their message.
func (f fixture) buildSamples() map[string]sample {
	message := f.join(f.AddOwner()).send("Why?").Message
	samples := map[string]sample{
		"join":           {payload: apitest.JSON{"sessionId": f.session.ID, "acceptsBatches": true}, admitsOwners: true},
		"message":        {payload: apitest.JSON{"id": uuid.New(), "text": "Hello", "isQuestion": true}, admitsOwners: true},
		"mark_answered":  {payload: apitest.JSON{"messageId": message.ID}},
		"delete_message": {payload: apitest.JSON{"messageId": message.ID}},
		"mute":           {payload: apitest.JSON{"userId": message.UserID, "isMuted": true}},
	}
	require.Equal(f.t, gateway.ListEventNames(), slices.Sorted(maps.Keys(samples)), "every event needs an access rule")
	return samples
}

// assertUnchanged checks that the session's chat holds only what buildSamples stored.
func (f fixture) assertUnchanged() {
	f.t.Helper()
	actual := f.replica.connect(f.Teacher).request("join", apitest.JSON{"sessionId": f.session.ID})
	head, err := f.server.Chat.GetHead(f.t.Context(), f.session.ID)
	require.NoError(f.t, err)
	assert.EqualValues(f.t, 1, head.Sequence)
	assert.Equal(f.t, []chat.Mute{}, actual.Mutes)
}

func TestConnect_RefusesAMissingInvalidOrRevokedToken(t *testing.T) {
	f := newFixture(t)
	signedOut := f.AddOwner()
	signedOut.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	for _, token := range []any{nil, "", "invalid", "a\x00b", 1, buildNestedArray(4000), signedOut.Token} {
		assert.Contains(t, f.replica.dial(token).readPacket("44"), `"code":"unauthenticated"`, "%.20v", token)
	}
}

func TestEvents_CloseAConnectionWithoutAToken(t *testing.T) {
	f := newFixture(t)

	for eventName, sample := range f.buildSamples() {
		client := f.replica.dial(nil)
		client.readPacket("44")

		client.emit(eventName, sample.payload)

		client.requireClosed()
	}
	f.assertUnchanged()
}

func TestEvents_RefuseATokenThatWasRevokedWithoutANotice(t *testing.T) {
	f := newFixture(t)
	samples := f.buildSamples()
	admin := f.server.CreateUser(auth.RoleAdmin)
	client := f.join(admin)
	require.NoError(t, f.server.DB.Exec("DELETE FROM auth_sessions WHERE user_id = ?", admin.User.ID).Error)

	for eventName, sample := range samples {
		assert.Equal(t, "unauthenticated", client.request(eventName, sample.payload).Error.Code, eventName)
	}
	f.assertUnchanged()
}

func TestEvents_RefuseEveryRoleOutsideTheCourse(t *testing.T) {
	f := newFixture(t)
	samples := f.buildSamples()
	otherCourse := coursetest.CreateCourse(t, f.server)

	for _, outsider := range []*apitest.Client{otherCourse.AddOwner(), otherCourse.Teacher, f.server.CreateUser(auth.RoleEditor)} {
		client := f.replica.connect(outsider)
		for eventName, sample := range samples {
			actual := client.request(eventName, sample.payload).Error.Code

			assert.Contains(t, []string{"course_not_owned", "course_not_taught", "not_joined"}, actual, "%s as %s", eventName, outsider.User.Role)
		}
	}
	f.assertUnchanged()
}

func TestHostEvents_RefuseOwnersOfEveryRole(t *testing.T) {
	f := newFixture(t)
	samples := f.buildSamples()

	for _, role := range []auth.Role{auth.RoleStudent, auth.RoleTeacher, auth.RoleEditor} {
		owner := f.server.CreateUser(role)
		f.Grant(owner)
		client := f.join(owner)
		for eventName, sample := range samples {
			if !sample.admitsOwners {
				assert.Equal(t, "course_not_taught", client.request(eventName, sample.payload).Error.Code, "%s as %s", eventName, role)
			}
		}
	}
	f.assertUnchanged()
}

func TestHostEvents_RefuseTheIDsOfAnotherCourse(t *testing.T) {
	f := newFixture(t)
	otherCourse := coursetest.CreateCourse(t, f.server)
	otherHost := f.replica.connect(otherCourse.Teacher)
	require.True(t, otherHost.request("join", apitest.JSON{"sessionId": otherCourse.AddSession(f.session.StartAt).ID}).IsHost)

	for eventName, sample := range f.buildSamples() {
		if !sample.admitsOwners {
			actual := otherHost.request(eventName, sample.payload).Error.Code

			assert.Contains(t, []string{"course_not_taught", "user_not_found"}, actual, eventName)
		}
	}
	f.assertUnchanged()
}

func TestMessage_IgnoresAnotherUsersIDInThePayload(t *testing.T) {
	f := newFixture(t)
	owner := f.AddOwner()

	actual := f.join(owner).request("message", apitest.JSON{"text": "Hello", "userId": f.Teacher.User.ID, "isTeacher": true}).Message

	assert.Equal(t, owner.User.ID, actual.UserID)
	assert.False(t, actual.IsTeacher)
}

// The other tests prove a refusal only if the samples are valid.
func TestEvents_AdmitWhomTheirRuleNames(t *testing.T) {
	f := newFixture(t)
	owner := f.join(f.AddOwner())
	hosts := []*socketClient{f.join(f.Teacher), f.join(f.server.CreateUser(auth.RoleAdmin))}

	for _, eventName := range gateway.ListEventNames() {
		for _, host := range hosts {
			assert.Empty(t, host.request(eventName, f.buildSamples()[eventName].payload).Error.Code, eventName)
		}
		if sample := f.buildSamples()[eventName]; sample.admitsOwners {
			assert.Empty(t, owner.request(eventName, sample.payload).Error.Code, eventName)
		}
	}
}
