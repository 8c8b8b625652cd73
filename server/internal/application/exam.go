package application

import (
	"time"

	"ashore/internal/exam"
)

type examHandler = exam.Handler

const examClosingInterval = 10 * time.Second

func (a *Application) wireExam() {
	service := exam.NewService(a.DB, a.Now)
	a.Practice.AddRegradeListener(exam.RegradeResults)
	a.Scheduler.AddJob(exam.ClosingJob, examClosingInterval, service.CloseOverdueResults)
	a.handlers.examHandler = exam.NewHandler(service)
}
