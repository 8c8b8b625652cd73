package pages

func (h *handler) requireMail(handle func(*page)) func(*page) {
	return func(p *page) {
		if !h.accounts.IsMailEnabled() {
			p.render("mail_disabled", nil)
			return
		}
		handle(p)
	}
}

func showForgotPassword(p *page) {
	p.render("forgot_password", nil)
}

func (h *handler) submitForgotPassword(p *page) {
	email := p.getPosted("email")
	if err := h.accounts.RequestPasswordReset(p.getContext(), email, p.c.ClientIP()); err != nil {
		p.render("forgot_password", err)
		return
	}
	p.Email = email
	p.render("reset_sent", nil)
}

func (h *handler) showResetPassword(p *page) {
	h.renderResetPassword(p, nil)
}

func (h *handler) submitResetPassword(p *page) {
	if err := h.accounts.ResetPassword(p.getContext(), p.getToken(), p.getPosted("password"), p.c.ClientIP()); err != nil {
		h.renderResetPassword(p, err)
		return
	}
	p.render("reset_done", nil)
}

func (h *handler) renderResetPassword(p *page, formErr error) {
	user, err := h.accounts.GetPasswordResetUser(p.getContext(), p.getToken())
	if err != nil {
		p.renderError(err)
		return
	}
	p.Email = user.Email
	p.render("reset_password", formErr)
}
