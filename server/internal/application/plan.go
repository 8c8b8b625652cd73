package application

import "ashore/internal/plan"

type planHandler = plan.Handler

func (a *Application) wirePlan() {
	a.Plans = plan.NewService(a.DB, a.Now)
	a.handlers.planHandler = plan.NewHandler(a.Plans)
}
