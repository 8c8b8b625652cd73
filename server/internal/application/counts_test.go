package application_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/counts"
)

// readCountRows returns the rows of each table whose name ends in _counts, in no order.
func (f *fixture) readCountRows() (rows []string) {
	var tableNames []string
	require.NoError(f.t, f.DB.Raw(`SELECT tablename FROM pg_tables WHERE tablename LIKE '%\_counts'`).Scan(&tableNames).Error)
	for _, tableName := range tableNames {
		var tableRows []string
		require.NoError(f.t, f.DB.Raw("SELECT ? || stored::text FROM "+tableName+" stored", tableName).Scan(&tableRows).Error)
		rows = append(rows, tableRows...)
	}
	return rows
}

func TestCounts_EqualARecountAfterEachWriteOperation(t *testing.T) {
	f := newTransactionFixture(t)

	for id, target := range loadOperations() {
		if target.method == http.MethodGet {
			continue
		}
		f.runAndRollBack(func() {
			f.getCaller(target).Do(f.buildSample(target).encode(t))
			f.RunJob(counts.MergeJob)
			actual := f.readCountRows()

			require.NoError(t, f.DB.Exec("SELECT rebuild_counts()").Error)

			assert.ElementsMatch(t, f.readCountRows(), actual, id)
		})
	}
}
