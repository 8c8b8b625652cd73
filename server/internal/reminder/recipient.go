package reminder

import (
	"database/sql/driver"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// recipient is a row of the mail_recipients view.
type recipient struct {
	UserID   uuid.UUID
	Email    string
	Language string
	TimeZone timeZone
	// IsReachable is false for an unconfirmed address and for a suspended account.
	IsReachable bool
	HasOptedIn  bool
}

func getRecipient(db *gorm.DB, userID uuid.UUID) (recipient, error) {
	var row recipient
	err := db.Table("mail_recipients").Take(&row, "user_id = ?", userID).Error
	return row, err
}

// timeZone is a column that holds an IANA name.
type timeZone struct {
	*time.Location
}

// locationsByName spares time.LoadLocation a file read for each of a course's owners.
var locationsByName sync.Map

// Scan implements sql.Scanner.
func (z *timeZone) Scan(value any) error {
	name := fmt.Sprint(value)
	if cached, ok := locationsByName.Load(name); ok {
		z.Location = cached.(*time.Location)
		return nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return err
	}
	locationsByName.Store(name, location)
	z.Location = location
	return nil
}

// Value implements driver.Valuer, which makes GORM treat the struct as one column.
func (z timeZone) Value() (driver.Value, error) {
	return z.String(), nil
}
