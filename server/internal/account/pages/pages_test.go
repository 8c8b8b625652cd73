package pages_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/account"
)

func TestPages_RenderCompletelyInBothLanguages(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)

	for _, path := range []string{"/auth/sign-in", "/auth/register", account.ForgotPasswordPath, "/terms", "/privacy"} {
		for language, expectedTag := range map[string]string{"en": "en", "zh": "zh-CN"} {
			actual := b.get(path + flowQuery + "&language=" + language).RequireStatus(http.StatusOK).Body.String()

			assert.Regexp(t, `(?s)<html lang="`+expectedTag+`">.*</html>`, actual, path)
		}
	}
}

func TestPages_FollowAcceptLanguageByDefault(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequest(http.MethodGet, signInURL, nil)
	request.Header.Set("Accept-Language", "zh-CN,zh;q=0.9,en;q=0.8")

	actual := newBrowser(t).NewClient().Do(request)

	assert.Contains(t, actual.Body.String(), "<h1>登录</h1>")
}

func TestPages_KeepTypedTextEscapedAndOmitThePassword(t *testing.T) {
	t.Parallel()

	actual := newBrowser(t).submitSignIn(`"><b>`, password).Body.String()

	assert.Contains(t, actual, `value="&#34;&gt;&lt;b&gt;"`)
	assert.NotContains(t, actual, password)
}

func TestPages_AllowFormsToRedirectToTheApp(t *testing.T) {
	t.Parallel()

	actual := newBrowser(t).get(signInURL).Header().Get("Content-Security-Policy")

	assert.Contains(t, actual, "form-action 'self' ashore:")
}

func TestPages_RefuseCrossSitePost(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)
	request := b.buildPost(signInURL, buildCredentials(email, password))
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	b.NewClient().Do(request).RequireStatus(http.StatusForbidden)
}

func TestPages_RefuseOversizedForm(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	request := b.buildPost(signInURL, buildCredentials(email, strings.Repeat("x", 20_000)))
	request.ContentLength = -1

	b.NewClient().Do(request).RequireStatus(http.StatusRequestEntityTooLarge)
}

func TestAssets_ServeTheFont(t *testing.T) {
	t.Parallel()

	actual := newBrowser(t).get("/auth/assets/inter.woff2").RequireStatus(http.StatusOK)

	assert.Equal(t, "font/woff2", actual.Header().Get("Content-Type"))
}
