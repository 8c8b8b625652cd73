package pages

import (
	"net/http"
	"net/url"

	"ashore/internal/account"
)

func showRegister(p *page) {
	p.render("register", nil)
}

func (h *handler) submitRegister(p *page) {
	input := account.NewUser{
		Email:       p.getPosted("email"),
		DisplayName: p.getPosted("displayName"),
		Password:    p.getPosted("password"),
		Language:    p.Language,
	}
	if !h.accounts.IsMailEnabled() {
		h.registerWithoutMail(p, input)
		return
	}
	token, err := h.accounts.StartRegistration(p.getContext(), input, p.c.ClientIP())
	if err != nil {
		p.render("register", err)
		return
	}
	// The redirect gives the page a URL that survives a reload while the user reads the mail.
	p.c.Redirect(http.StatusSeeOther, p.buildURL(confirmEmailPath, url.Values{"language": {p.Language}, "token": {token}}))
}

func (h *handler) registerWithoutMail(p *page, input account.NewUser) {
	user, err := h.accounts.RegisterWithoutMail(p.getContext(), input, p.c.ClientIP())
	if err != nil {
		p.render("register", err)
		return
	}
	h.redirectToClient(p, user)
}

func (h *handler) showConfirmEmail(p *page) {
	h.renderConfirmEmail(p, nil)
}

func (h *handler) submitConfirmEmail(p *page) {
	if p.getPosted("intent") == "resend" {
		h.resendConfirmation(p)
		return
	}
	user, err := h.accounts.ConfirmRegistration(p.getContext(), p.getToken(), p.getPosted("code"))
	if err != nil {
		h.renderConfirmEmail(p, err)
		return
	}
	h.redirectToClient(p, user)
}

func (h *handler) resendConfirmation(p *page) {
	err := h.accounts.ResendConfirmation(p.getContext(), p.getToken(), p.c.ClientIP())
	if err == nil {
		p.Notice = p.Text["resentNotice"]
	}
	h.renderConfirmEmail(p, err)
}

func (h *handler) renderConfirmEmail(p *page, formErr error) {
	email, err := h.accounts.GetRegistrationEmail(p.getContext(), p.getToken())
	if err != nil {
		p.renderError(err)
		return
	}
	p.Email = email
	p.render("confirm_email", formErr)
}
