package mail_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/auth"
	"ashore/internal/mail"
)

// failingSender counts its calls and fails each with err.
type failingSender struct {
	err       error
	callCount int
}

func (s *failingSender) Send(context.Context, mail.Message) error {
	s.callCount++
	return s.err
}

func buildMessage() mail.Message {
	return mail.Message{To: "lin@example.com", Subject: "上岸", Body: "Body", ExpiresAt: apitest.StartTime.Add(time.Hour)}
}

func newServerWithMessage(t *testing.T, options ...apitest.Option) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, options...)
	require.NoError(t, server.Outbox.Enqueue(server.DB, buildMessage()))
	return server
}

func TestSendJob_SendsAMessageOnce(t *testing.T) {
	t.Parallel()
	server := newServerWithMessage(t)

	assert.Len(t, server.DeliverMail(), 1)
	assert.Empty(t, server.DeliverMail())
}

func TestSendJob_SendsEachMessageOnceFromConcurrentRuns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const messageCount = 50
	for range messageCount {
		require.NoError(t, server.Outbox.Enqueue(server.DB, buildMessage()))
	}
	var replicas sync.WaitGroup

	for range 3 {
		replicas.Go(func() { assert.NoError(t, server.Scheduler.RunJob(t.Context(), mail.SendJob)) })
	}
	replicas.Wait()

	assert.Len(t, server.DeliverMail(), messageCount)
}

func TestSendJob_RetriesAfterADelay(t *testing.T) {
	t.Parallel()
	sender := &failingSender{err: errors.New("451 try later")}
	server := newServerWithMessage(t, apitest.WithMailSender(sender))
	server.RunJob(mail.SendJob)
	server.RunJob(mail.SendJob)
	assert.Equal(t, 1, sender.callCount)

	server.Clock.Advance(15 * time.Second)
	server.RunJob(mail.SendJob)

	assert.Equal(t, 2, sender.callCount)
}

func TestSendJob_DoesNotRetryRejectedMessage(t *testing.T) {
	t.Parallel()
	sender := &failingSender{err: fmt.Errorf("%w: no such user", mail.ErrRejected)}
	server := newServerWithMessage(t, apitest.WithMailSender(sender))
	server.RunJob(mail.SendJob)

	server.Clock.Advance(time.Minute)
	server.RunJob(mail.SendJob)

	assert.Equal(t, 1, sender.callCount)
}

func TestSendJob_DropsExpiredMessage(t *testing.T) {
	t.Parallel()
	server := newServerWithMessage(t)

	server.Clock.Advance(time.Hour)

	assert.Empty(t, server.DeliverMail())
}

func TestEnqueue_RollsBackWithItsTransaction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.ErrorIs(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, server.Outbox.Enqueue(tx, buildMessage()))
		return assert.AnError
	}), assert.AnError)

	assert.Empty(t, server.DeliverMail())
}

func TestDeleteAccount_DeletesUnsentMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	student := server.CreateUser(auth.RoleStudent)
	message := buildMessage()
	message.UserID = &student.User.ID
	require.NoError(t, server.Outbox.Enqueue(server.DB, message))

	student.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, server.DeliverMail())
}

func TestSendJob_EndsAtTheFirstFailedConnection(t *testing.T) {
	t.Parallel()
	sender := &failingSender{err: mail.ErrUnreachable}
	server := newServerWithMessage(t, apitest.WithMailSender(sender))
	require.NoError(t, server.Outbox.Enqueue(server.DB, buildMessage()))

	require.ErrorIs(t, server.Scheduler.RunJob(t.Context(), mail.SendJob), mail.ErrUnreachable)

	assert.Equal(t, 1, sender.callCount)
}

func TestSendJob_NamesAnUnreachableServerAndDeliversWhenItReturns(t *testing.T) {
	t.Parallel()
	smtpServer := startSMTPServer(t, listenWithoutTLS)
	smtpServer.isDown.Store(true)
	server := newServerWithMessage(t, apitest.WithMailSender(newSender(t, "smtp://"+smtpServer.address)))
	require.ErrorContains(t, server.Scheduler.RunJob(t.Context(), mail.SendJob), "SMTP_URL")

	smtpServer.isDown.Store(false)
	server.RunJob(mail.SendJob)

	assert.Len(t, smtpServer.received, 1)
}

func TestSendJob_LogsARejectionWithoutTheAddress(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	smtpServer := startSMTPServer(t, listenWithoutTLS)
	smtpServer.recipientCode.Store(550)
	server := newServerWithMessage(t, func(dependencies *application.Dependencies) {
		dependencies.MailSender = newSender(t, "smtp://"+smtpServer.address)
		dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil))
	})

	server.RunJob(mail.SendJob)

	assert.Contains(t, log.String(), "550")
	assert.NotContains(t, log.String(), buildMessage().To)
}
