package database

import "strings"

// CleanText trims typed text and removes NUL, which PostgreSQL cannot store.
func CleanText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}
