package application

import (
	"ashore/internal/audit"
)

type auditHandler = audit.Handler

func (a *Application) wireAudit() {
	a.handlers.auditHandler = audit.NewHandler(a.DB)
}
