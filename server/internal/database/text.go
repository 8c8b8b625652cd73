package database

import "strings"

// RemoveNUL removes the one character that PostgreSQL cannot store.
func RemoveNUL(text string) string {
	return strings.ReplaceAll(text, "\x00", "")
}

// CleanText trims typed text and removes NUL.
func CleanText(text string) string {
	return strings.TrimSpace(RemoveNUL(text))
}
