package gateway_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/chat/gateway"
)

func TestAccessJob_DisconnectsAnExpiredToken(t *testing.T) {
	f := newFixture(t)
	student := f.join(f.AddOwner())
	require.NoError(t, f.server.DB.Exec("UPDATE auth_sessions SET expires_at = ?", f.server.Clock.Now()).Error)

	f.server.RunJob(gateway.AccessJob)

	assert.Equal(t, "unauthenticated", receiveEvent[api.Error](student, "revoked").Code)
	student.requireClosed()
}

func TestAccessJob_DisconnectsOnlyTheRemovedTeacher(t *testing.T) {
	f := newFixture(t)
	teacher, student := f.join(f.Teacher), f.join(f.AddOwner())
	require.NoError(t, f.server.DB.Exec("DELETE FROM course_teachers").Error)

	f.server.RunJob(gateway.AccessJob)

	assert.Equal(t, "course_not_owned", receiveEvent[api.Error](teacher, "revoked").Code)
	assert.Empty(t, student.send("Still here").Error.Code)
}
