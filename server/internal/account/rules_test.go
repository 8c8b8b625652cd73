package account

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzParseEmail(f *testing.F) {
	for _, input := range []string{" Ｌin＠Example。com ", `"a b"@example.com`, "a@example.com\r\nBcc: b@example.com", "a@b", "\xff@example.com"} {
		f.Add(input)
	}

	f.Fuzz(func(t *testing.T, input string) {
		if email, err := parseEmail(input); err == nil {
			assert.Equal(t, email, NormalizeEmail(email))
			assert.Regexp(t, `^[ -~]+@[ -~]+$`, email)
		}
	})
}
