package application

import (
	"context"

	"ashore/internal/counts"
)

func (a *Application) wireCounts() {
	a.Scheduler.AddJob(counts.MergeJob, counts.MergeInterval, func(ctx context.Context) error {
		return counts.MergeRows(ctx, a.DB)
	})
}
