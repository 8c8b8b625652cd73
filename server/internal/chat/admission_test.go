package chat_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/chat"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
	"ashore/internal/sliceutil"
)

func (f fixture) buildAdmissionRequest(client *apitest.Client, sessionID uuid.UUID) chat.AdmissionRequest {
	user, err := f.server.Accounts.Authenticate(f.t.Context(), client.Token)
	require.NoError(f.t, err)
	return chat.AdmissionRequest{User: user, SessionID: sessionID}
}

func (f fixture) listAdmissions(requests ...chat.AdmissionRequest) []chat.Admission {
	admissions, err := f.server.Chat.ListAdmissions(f.t.Context(), requests)
	require.NoError(f.t, err)
	return admissions
}

func TestListAdmissions_RefusesEachRequestOfABatchOnItsOwn(t *testing.T) {
	f := newFixture(t)
	otherSession := coursetest.CreateCourse(t, f.server).AddSession(f.session.StartAt)

	actual := f.listAdmissions(
		f.buildAdmissionRequest(f.student, otherSession.ID),
		f.buildAdmissionRequest(f.student, f.session.ID),
		f.buildAdmissionRequest(f.student, uuid.New()),
		f.buildAdmissionRequest(f.Teacher, f.session.ID))

	expected := []error{course.ErrNotOwned, nil, course.ErrSessionNotFound, nil}
	assert.Equal(t, expected, sliceutil.Map(actual, func(admission chat.Admission) error { return admission.Refusal }))
}

func TestListAdmissions_ShowsAMuteToHostsAndTheStudentInItsSessionOnly(t *testing.T) {
	f := newFixture(t)
	mute, err := f.server.Chat.SetMute(t.Context(), toUser(f.Teacher), f.session.ID, f.student.User.ID, true)
	require.NoError(t, err)

	actual := f.listAdmissions(
		f.buildAdmissionRequest(f.Teacher, f.session.ID),
		f.buildAdmissionRequest(f.student, f.session.ID),
		f.buildAdmissionRequest(f.AddOwner(), f.session.ID),
		f.buildAdmissionRequest(f.student, f.AddSession(f.session.StartAt).ID))

	expected := [][]chat.Mute{{mute}, {mute}, {}, {}}
	assert.Equal(t, expected, sliceutil.Map(actual, func(admission chat.Admission) []chat.Mute { return admission.Mutes }))
}
