package application_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/account"
	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/database"
)

const (
	// The verifier and challenge are the example in RFC 7636, appendix B.
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
	flowQuery     = "?redirectUri=ashore://auth&codeChallenge=" + codeChallenge + "&state=state1"
	signInURL     = "/auth/sign-in" + flowQuery
	registerURL   = "/auth/register" + flowQuery
	password      = "correct horse"
)

func postForm(server *apitest.Server, target string, form url.Values) *apitest.Response {
	request := httptest.NewRequest(http.MethodPost, target, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return server.NewClient().Do(request)
}

// withLogFile sends every level of the server's and the database's log to logPath.
func withLogFile(t *testing.T, logPath string) apitest.Option {
	return func(dependencies *application.Dependencies) {
		logFile, err := os.Create(logPath)
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, logFile.Close()) })
		dependencies.Logger = slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{Level: slog.LevelDebug}))
		db, err := database.Open(t.Context(), dependencies.Config.Database, dependencies.Logger)
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, database.Close(db)) })
		dependencies.DB = db.Debug()
	}
}

func getQueryValue(t *testing.T, link, name string) string {
	parsed, err := url.Parse(link)
	require.NoError(t, err)
	return parsed.Query().Get(name)
}

// useCredentials resets a password, signs in and opens signed links. It returns the secrets by name.
func (f *fixture) useCredentials() map[string]string {
	email := f.student.User.Email
	invitationLink := f.DeliverMail()[0].ActionURL
	f.NewClient().Get(invitationLink).RequireStatus(http.StatusOK)
	materialLink := decodeSuccess[api.MediaLink](f.sendSample("createMaterialLink")).URL
	f.NewClient().Get(materialLink).RequireStatus(http.StatusOK)
	f.NewClient().Get(materialLink + "/unknown").RequireStatus(http.StatusNotFound)

	postForm(f.Server, account.ForgotPasswordPath, url.Values{"email": {email}}).RequireStatus(http.StatusOK)
	resetLink := f.DeliverMail()[0].ActionURL
	postForm(f.Server, resetLink, url.Values{"password": {password}}).RequireStatus(http.StatusOK)
	credentials := url.Values{"email": {email}, "password": {password}}
	code := getQueryValue(f.t, postForm(f.Server, signInURL, credentials).Header().Get("Location"), "code")
	session := decodeSuccess[api.AuthSession](f.NewClient().Post("/auth/session", object{"code": code, "codeVerifier": codeVerifier}))

	// A request that fails logs its error and its query too.
	require.NoError(f.t, f.DB.Exec("DROP TABLE users, password_resets CASCADE").Error)
	postForm(f.Server, signInURL, credentials).RequireStatus(http.StatusInternalServerError)
	f.NewClient().Get(resetLink).RequireStatus(http.StatusInternalServerError)
	f.admin.Get("/me").RequireStatus(http.StatusInternalServerError)

	return map[string]string{
		"password": password, "password hash": "$2a$", "email": email, "code": code, "code verifier": codeVerifier,
		"new bearer token": session.Token, "bearer token": f.admin.Token, "secret key": f.Config.SecretKey,
		"reset token":       getQueryValue(f.t, resetLink, "token"),
		"invitation token":  getQueryValue(f.t, invitationLink, "token"),
		"signed link token": path.Base(path.Dir(materialLink)),
	}
}

func TestLog_HoldsNoSecret(t *testing.T) {
	logPath := filepath.Join(t.TempDir(), "server.log")
	f := newFixture(t, withLogFile(t, logPath))

	secrets := f.useCredentials()

	content, err := os.ReadFile(logPath)
	require.NoError(t, err)
	require.Contains(t, string(content), `"status":500`)
	for line := range strings.Lines(string(content)) {
		for name, secret := range secrets {
			assert.NotContains(t, line, secret, name)
		}
	}
}
