package pages_test

import (
	"cmp"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ashore/internal/account"
	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/mail"
)

const (
	// The verifier and challenge are the example in RFC 7636, appendix B.
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
	flowQuery     = "?redirectUri=ashore://auth&codeChallenge=" + codeChallenge + "&state=state1"
	signInURL     = "/auth/sign-in" + flowQuery
	registerURL   = "/auth/register" + flowQuery

	email    = "lin@example.com"
	password = "correct horse"
)

// browser requests the hosted pages of a test server.
type browser struct {
	*apitest.Server
	t        *testing.T
	clientIP string
}

func newBrowser(t *testing.T, options ...apitest.Option) *browser {
	t.Helper()
	return &browser{Server: apitest.NewServer(t, options...), t: t}
}

func (b *browser) get(target string) *apitest.Response {
	b.t.Helper()
	return b.NewClient().Get(target)
}

func (b *browser) post(target string, form url.Values) *apitest.Response {
	b.t.Helper()
	return b.NewClient().Do(b.buildPost(target, form))
}

func (b *browser) buildPost(target string, form url.Values) *http.Request {
	request := httptest.NewRequest(http.MethodPost, target, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	request.RemoteAddr = cmp.Or(b.clientIP, "192.0.2.1") + ":1234"
	return request
}

// createStudent returns a signed-in client for a student with the constant email.
func (b *browser) createStudent(studentPassword string) *apitest.Client {
	b.t.Helper()
	input := account.NewUser{Email: email, DisplayName: "Lin", Password: studentPassword, Role: auth.RoleStudent, Language: "en"}
	user, err := b.Accounts.RegisterWithoutMail(b.t.Context(), input, "")
	require.NoError(b.t, err)
	return b.SignIn(user)
}

func (b *browser) submitSignIn(typedEmail, typedPassword string) *apitest.Response {
	b.t.Helper()
	return b.post(signInURL, buildCredentials(typedEmail, typedPassword))
}

func (b *browser) exchangeCode(code, verifier string) *apitest.Response {
	b.t.Helper()
	return b.NewClient().Post("/auth/session", apitest.JSON{"code": code, "codeVerifier": verifier})
}

// finishFlow exchanges the code in a redirect to the app.
func (b *browser) finishFlow(redirect *apitest.Response) api.AuthSession {
	b.t.Helper()
	return apitest.Decode[api.AuthSession](b.exchangeCode(b.getCode(redirect), codeVerifier), http.StatusOK)
}

func (b *browser) getCode(redirect *apitest.Response) string {
	b.t.Helper()
	location, err := url.Parse(getLocation(redirect))
	require.NoError(b.t, err)
	return location.Query().Get("code")
}

func (b *browser) receiveMail() mail.Message {
	b.t.Helper()
	messages := b.DeliverMail()
	require.Len(b.t, messages, 1)
	return messages[0]
}

func buildCredentials(typedEmail, typedPassword string) url.Values {
	return url.Values{"email": {typedEmail}, "password": {typedPassword}}
}

func getLocation(redirect *apitest.Response) string {
	return redirect.RequireStatus(http.StatusSeeOther).Header().Get("Location")
}
