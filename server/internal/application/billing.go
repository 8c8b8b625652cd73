package application

import "ashore/internal/billing"

type billingHandler = billing.Handler

func (a *Application) wireBilling() error {
	verifier, err := billing.NewVerifier(a.Config.AppStore, a.Config.GooglePlay)
	if err != nil {
		return err
	}
	service := billing.NewService(a.DB, a.Now, verifier, a.Courses)
	a.Courses.OnStaffRevocation(service.RevokePurchases)
	a.handlers.billingHandler = billing.NewHandler(service)
	return nil
}
