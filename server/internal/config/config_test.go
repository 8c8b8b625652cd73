package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/config"
)

func setRequiredSettings(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///ashore")
	t.Setenv("PUBLIC_URL", "https://ashore.test/")
	t.Setenv("SECRET_KEY", "0123456789abcdef0123456789abcdef")
	t.Setenv("MEDIA_DIR", "media")
	t.Setenv("MAIL_FROM", "")
}

func TestLoad_RemovesTrailingSlashFromPublicURL(t *testing.T) {
	setRequiredSettings(t)

	actual, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, "https://ashore.test", actual.PublicURL)
}

func TestLoad_TrimsListItems(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("AUTH_REDIRECT_URIS", "http://localhost:8081/, exp://localhost/--/auth")

	actual, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, []string{"http://localhost:8081/", "exp://localhost/--/auth"}, actual.AuthRedirectURIs)
}

func TestLoad_NamesTheInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":             "",
		"DATABASE_MAX_CONNECTIONS": "0",
		"HTTP_ADDR":                "8080",
		"METRICS_ADDR":             "9090",
		"PUBLIC_URL":               "https://ashore.test/api",
		"SECRET_KEY":               "short",
		"AUTH_REDIRECT_URIS":       "/callback",
		"SMTP_URL":                 "smtp://mail.test", // It needs MAIL_FROM.
	} {
		t.Run(name, func(t *testing.T) {
			setRequiredSettings(t)
			t.Setenv(name, value)

			_, err := config.Load()

			assert.ErrorContains(t, err, name)
		})
	}
}
