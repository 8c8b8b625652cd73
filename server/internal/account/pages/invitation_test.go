package pages_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
)

func invite(admin *apitest.Client, role auth.Role) *apitest.Response {
	return admin.Post("/staff/invitations", apitest.JSON{"email": email, "role": role, "language": "en"})
}

// inviteEditor invites the constant email and returns the inviting admin and the mailed link.
func (b *browser) inviteEditor() (admin *apitest.Client, link string) {
	b.t.Helper()
	admin = b.CreateUser(auth.RoleAdmin)
	invite(admin, auth.RoleEditor).RequireStatus(http.StatusCreated)
	return admin, b.receiveMail().ActionURL
}

func (b *browser) acceptInvitation(link, typedPassword string) *apitest.Response {
	b.t.Helper()
	return b.post(link, url.Values{"displayName": {"Lin"}, "password": {typedPassword}})
}

func listInvitations(admin *apitest.Client) []api.Invitation {
	return apitest.Decode[api.InvitationList](admin.Get("/staff/invitations"), http.StatusOK).Items
}

func TestInvitation_CreatesAnAccountWithItsRole(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	_, link := b.inviteEditor()

	b.acceptInvitation(link, password).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleEditor, b.finishFlow(b.submitSignIn(email, password)).User.Role)
}

func TestInvitation_WorksOnce(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	_, link := b.inviteEditor()
	b.acceptInvitation(link, password).RequireStatus(http.StatusOK)

	b.acceptInvitation(link, password).RequireStatus(http.StatusNotFound)
}

func TestInvitation_StaysValidAfterARefusedPassword(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	_, link := b.inviteEditor()
	b.acceptInvitation(link, "short").RequireStatus(http.StatusBadRequest)

	b.acceptInvitation(link, password).RequireStatus(http.StatusOK)
}

func TestInvitation_ExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	admin, link := b.inviteEditor()

	b.Clock.Advance(7 * 24 * time.Hour)

	b.get(link).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listInvitations(admin))
}

func TestInvitation_ReplacesTheEarlierOne(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	_, firstLink := b.inviteEditor()

	_, secondLink := b.inviteEditor()

	b.get(firstLink).RequireStatus(http.StatusNotFound)
	b.get(secondLink).RequireStatus(http.StatusOK)
}

func TestInvitation_EndsWhenRevoked(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	admin, link := b.inviteEditor()

	admin.Delete("/staff/invitations/" + listInvitations(admin)[0].ID.String()).RequireStatus(http.StatusNoContent)

	b.get(link).RequireStatus(http.StatusNotFound)
}

func TestInvitation_EndsWhenItsSenderIsSuspended(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	sender, link := b.inviteEditor()

	b.CreateUser(auth.RoleAdmin).Put(getSuspensionPath(sender), nil).RequireStatus(http.StatusNoContent)

	b.get(link).RequireStatus(http.StatusNotFound)
}

func TestInvitation_DoesNotChangeAnAccountRegisteredSince(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	_, link := b.inviteEditor()
	b.createStudent(password)

	actual := b.acceptInvitation(link, "another password").RequireStatus(http.StatusConflict)

	assert.Contains(t, actual.Body.String(), "already has an account")
}

func TestInvitation_IsDeletedWithAnAccountOfItsEmail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	admin, _ := b.inviteEditor()

	b.createStudent(password).Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listInvitations(admin))
}

func TestCreateInvitation_RefusesAnExistingAccount(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	invite(b.CreateUser(auth.RoleAdmin), auth.RoleEditor).RequireError(http.StatusBadRequest, "email_taken")
}

func TestCreateInvitation_RefusesTheStudentRole(t *testing.T) {
	t.Parallel()

	invite(newBrowser(t).CreateUser(auth.RoleAdmin), auth.RoleStudent).RequireError(http.StatusBadRequest, "role_not_staff")
}

func TestCreateInvitation_HidesAMailedLink(t *testing.T) {
	t.Parallel()

	actual := apitest.Decode[api.Invitation](invite(newBrowser(t).CreateUser(auth.RoleAdmin), auth.RoleEditor), http.StatusCreated)

	assert.Nil(t, actual.Link)
}

func TestCreateInvitation_ReturnsTheLinkWithoutMail(t *testing.T) {
	t.Parallel()
	b := newBrowser(t, apitest.WithMailSender(nil))

	actual := apitest.Decode[api.Invitation](invite(b.CreateUser(auth.RoleAdmin), auth.RoleEditor), http.StatusCreated)

	require.NotNil(t, actual.Link)
	b.acceptInvitation(*actual.Link, password).RequireStatus(http.StatusOK)
}
