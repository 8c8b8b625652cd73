package database

import (
	"errors"

	"gorm.io/gorm"
)

// ReplaceNotFound returns replacement if err is gorm.ErrRecordNotFound, and otherwise err.
func ReplaceNotFound(err, replacement error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}
