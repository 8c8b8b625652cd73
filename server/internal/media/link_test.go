package media

import (
	"context"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/auth"
)

func FuzzVerifyToken(f *testing.F) {
	now := func() time.Time { return time.Unix(0, 0) }
	links := NewLinks(nil, "secret", now, func(context.Context, Holder) (bool, error) { return true, nil })
	link, err := links.Sign(auth.User{}, Target{Name: "materials/1/material.pdf", Lifetime: time.Hour})
	require.NoError(f, err)
	signedToken := path.Base(path.Dir(link.URL))
	for _, token := range []string{signedToken, signedToken + "=", signedToken + ".", "e30.", ""} {
		f.Add(token)
	}

	f.Fuzz(func(t *testing.T, token string) {
		_, err := links.verifyToken(t.Context(), token)

		assert.Equal(t, token == signedToken, err == nil)
	})
}
