package application

import (
	"context"

	"github.com/google/uuid"

	"ashore/internal/account"
	"ashore/internal/chat"
	"ashore/internal/chat/gateway"
	"ashore/internal/course"
	"ashore/internal/live"
)

type chatHandler = chat.Handler

func (a *Application) wireChat() {
	relay := chat.NewRelay(a.DB, a.Config.Database.URL, a.Logger)
	a.Chat = chat.NewService(a.DB, a.Now, relay)
	a.Gateway = gateway.New(gateway.Options{Service: a.Chat, Relay: relay, Logger: a.Logger, Authenticate: a.Accounts.Authenticate})
	a.Scheduler.AddJob(gateway.AccessJob, gateway.AccessJobInterval, a.Gateway.CheckAllAccess)
	a.handlers.chatHandler = chat.NewHandler(a.Chat, func(ctx context.Context, sessionID uuid.UUID) (chat.Timeline, error) {
		return live.GetTimeline(a.DB.WithContext(ctx), sessionID)
	})

	a.Courses.OnSessionChange(func(ctx context.Context, change course.SessionChange) {
		relay.Publish(ctx, chat.Notice{Kind: chat.NoticeSession, SessionID: change.Current.ID})
	})
	a.Courses.OnEntitlementChange(func(ctx context.Context, change course.EntitlementChange) {
		if !change.IsActive {
			relay.Publish(ctx, chat.Notice{Kind: chat.NoticeAccess, UserID: change.UserID})
		}
	})
	a.Accounts.OnRevocation(func(ctx context.Context, revocation account.Revocation) {
		relay.Publish(ctx, chat.Notice{Kind: chat.NoticeAccess, UserID: revocation.UserID})
	})
}
