package pages

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParseFlow(f *testing.F) {
	f.Add(appRedirectURI, "state1")
	f.Add(appRedirectURI, "&code=other#\r\n")
	f.Add("ashore://auth@other.example", "state1")

	f.Fuzz(func(t *testing.T, redirectURI, state string) {
		query := url.Values{"redirectUri": {redirectURI}, "codeChallenge": {strings.Repeat("a", 43)}, "state": {state}}
		parsed, err := parseFlow(query, []string{appRedirectURI})
		if err != nil {
			return
		}

		target, rawQuery, _ := strings.Cut(parsed.buildCallbackURL("code1"), "?")
		actual, err := url.ParseQuery(rawQuery)

		require.NoError(t, err)
		assert.Equal(t, appRedirectURI, target)
		assert.Equal(t, url.Values{"code": {"code1"}, "state": {state}}, actual)
	})
}
