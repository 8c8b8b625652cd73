package pages

import (
	"net/http"

	"ashore/internal/account"
)

func showSignIn(p *page) {
	p.render("sign_in", nil)
}

func (h *handler) submitSignIn(p *page) {
	user, err := h.accounts.CheckCredentials(p.getContext(), p.getPosted("email"), p.getPosted("password"), p.c.ClientIP())
	if err != nil {
		p.render("sign_in", err)
		return
	}
	h.redirectToClient(p, user)
}

// redirectToClient ends the flow with a one-time code for user.
func (h *handler) redirectToClient(p *page, user account.User) {
	code, err := h.accounts.IssueCode(p.getContext(), user, p.flow.codeChallenge, p.c.ClientIP())
	if err != nil {
		p.renderError(err)
		return
	}
	p.c.Redirect(http.StatusSeeOther, p.flow.buildCallbackURL(code))
}
