package database

import "gorm.io/gorm"

const defaultPageSize = 20

// Page selects one page of a list. A nil Number is the first page, and a nil Size is 20 rows.
type Page struct {
	Number *int
	Size   *int
}

// GetSize returns the most rows that the page holds.
func (p Page) GetSize() int {
	if p.Size == nil {
		return defaultPageSize
	}
	return *p.Size
}

// GetOffset returns the number of rows before the page.
func (p Page) GetOffset() int {
	if p.Number == nil {
		return 0
	}
	return (*p.Number - 1) * p.GetSize()
}

// Apply limits a query to the page.
func (p Page) Apply(db *gorm.DB) *gorm.DB {
	return db.Offset(p.GetOffset()).Limit(p.GetSize())
}
