package database

import "gorm.io/gorm"

const defaultPageSize = 20

// Page selects one page of a list. A nil Number is the first page, and a nil Size is 20 rows.
type Page struct {
	Number *int
	Size   *int
}

// Apply limits a query to the page.
func (p Page) Apply(db *gorm.DB) *gorm.DB {
	size := defaultPageSize
	if p.Size != nil {
		size = *p.Size
	}
	if p.Number != nil {
		db = db.Offset((*p.Number - 1) * size)
	}
	return db.Limit(size)
}
