package database

import (
	"github.com/jackc/pgx/v5/pgtype"

	"ashore/internal/sliceutil"
)

// Array passes values as one parameter, for `= ANY(?)` and unnest. GORM expands a plain slice into
// a parameter for each element, which is a new statement for each length and fails above 65,535.
func Array[T any](values []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1}
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// Column returns one value of each of rows as an Array.
func Column[Row, Value any](rows []Row, getValue func(Row) Value) pgtype.Array[Value] {
	return Array(sliceutil.Map(rows, getValue))
}
