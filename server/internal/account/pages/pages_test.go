package pages_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

// listPagePaths returns the paths of the hosted pages that accept method.
func (b *browser) listPagePaths(method string) []string {
	var paths []string
	for _, route := range b.Router.Routes() {
		if route.Method == method && strings.Contains(route.Handler, "account/pages") && !strings.Contains(route.Path, "/assets/") {
			paths = append(paths, route.Path)
		}
	}
	require.NotEmpty(b.t, paths)
	return paths
}

func TestPages_RefuseCrossSitePost(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)
	b.createStudent(password)

	for _, path := range b.listPagePaths(http.MethodPost) {
		// A browser without Sec-Fetch-Site still sends Origin.
		for name, value := range map[string]string{"Sec-Fetch-Site": "cross-site", "Origin": "https://other.example"} {
			request := b.buildPost(path+flowQuery, buildCredentials(email, password))
			request.Header.Set(name, value)

			assert.Equal(t, http.StatusForbidden, b.NewClient().Do(request).Code, "%s with %s", path, name)
		}
	}
}

func TestPages_ForbidInlineScriptsAndFraming(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)

	for _, path := range b.listPagePaths(http.MethodGet) {
		actual := b.get(path + flowQuery).Header().Get("Content-Security-Policy")

		assert.Regexp(t, "^default-src 'none';.* script-src 'self';.* frame-ancestors 'none';", actual, path)
	}
}

func TestPages_HandleNULAndEmojiInEveryField(t *testing.T) {
	t.Parallel()
	b := newBrowser(t)

	for _, path := range b.listPagePaths(http.MethodPost) {
		for _, name := range []string{"email", "displayName", "password", "token", "code"} {
			for _, text := range []string{"correct\x00horse", "\xff", "👩\u200d🎓"} {
				form := buildRegistrationForm()
				form.Set(name, text)

				assert.Less(t, b.post(path+flowQuery, form).Code, http.StatusInternalServerError, "%s, %q in %s", path, text, name)
			}
		}
	}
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
