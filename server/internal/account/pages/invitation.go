package pages

func (h *handler) showInvitation(p *page) {
	h.renderInvitation(p, nil)
}

func (h *handler) submitInvitation(p *page) {
	err := h.accounts.AcceptInvitation(p.getContext(), p.getToken(), p.getPosted("displayName"), p.getPosted("password"), p.Language)
	if err != nil {
		h.renderInvitation(p, err)
		return
	}
	p.ConsoleURL = h.accounts.GetConsoleURL()
	p.render("invitation_accepted", nil)
}

func (h *handler) renderInvitation(p *page, formErr error) {
	invitation, err := h.accounts.GetInvitation(p.getContext(), p.getToken())
	if err != nil {
		p.renderError(err)
		return
	}
	p.Email = invitation.Email
	p.render("accept_invitation", formErr)
}
