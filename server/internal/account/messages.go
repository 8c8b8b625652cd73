package account

import (
	"net/url"
	"time"

	"ashore/internal/account/locales"
	"ashore/internal/mail"
)

// The paths of the hosted pages that mail links to.
const (
	ForgotPasswordPath = "/auth/forgot-password"
	ResetPasswordPath  = "/auth/reset-password"
)

// buildConfirmationMessage omits the display name, which a stranger may have typed.
func buildConfirmationMessage(pending registration, code string) mail.Message {
	text := locales.Get(pending.Language)
	return mail.Message{
		To:        pending.Email,
		Language:  pending.Language,
		Subject:   text["confirmationMailSubject"],
		Body:      text["confirmationMailBody"],
		Code:      code,
		Footer:    text["mailFooter"],
		ExpiresAt: pending.ExpiresAt,
	}
}

func buildAccountExistsMessage(user User, publicURL string, expiresAt time.Time) mail.Message {
	link := publicURL + ForgotPasswordPath + "?" + url.Values{"language": {user.Language}}.Encode()
	return buildLinkMessage(user, "accountExistsMail", link, expiresAt)
}

func buildPasswordResetMessage(user User, publicURL, token string, expiresAt time.Time) mail.Message {
	link := publicURL + ResetPasswordPath + "?" + url.Values{"language": {user.Language}, "token": {token}}.Encode()
	return buildLinkMessage(user, "resetMail", link, expiresAt)
}

func buildLinkMessage(user User, keyPrefix, link string, expiresAt time.Time) mail.Message {
	text := locales.Get(user.Language)
	return mail.Message{
		To:          user.Email,
		Language:    user.Language,
		Subject:     text[keyPrefix+"Subject"],
		Body:        text[keyPrefix+"Body"],
		ActionLabel: text[keyPrefix+"Action"],
		ActionURL:   link,
		Footer:      text["mailFooter"],
		UserID:      &user.ID,
		ExpiresAt:   expiresAt,
	}
}
