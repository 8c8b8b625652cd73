package account

import (
	"context"
	"crypto/rand"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/account/locales"
	"ashore/internal/apperror"
	"ashore/internal/audit"
	"ashore/internal/auth"
	"ashore/internal/database"
	"ashore/internal/mail"
)

// AcceptInvitationPath is the hosted page that an invitation links to.
const AcceptInvitationPath = "/auth/accept-invitation"

const invitationLifetime = 7 * 24 * time.Hour

var (
	errRoleNotStaff       = apperror.InvalidField("role_not_staff", "role", "must be teacher, editor or admin")
	errInvitationNotFound = apperror.NotFound("invitation_not_found", "the invitation is unknown, accepted, revoked or expired")
)

// Invitation offers a staff account to the holder of its link.
type Invitation struct {
	ID        uuid.UUID
	TokenHash string
	Email     string
	Role      auth.Role
	Language  string
	InvitedBy uuid.UUID
	ExpiresAt time.Time
}

// CreateInvitation stores an invitation from the current user, in place of any earlier one to that address,
// and mails its link.
func (s *Service) CreateInvitation(ctx context.Context, emailInput string, role auth.Role, language string) (invitation Invitation, link string, err error) {
	email, err := parseEmail(emailInput)
	if err != nil {
		return Invitation{}, "", err
	}
	if role == auth.RoleStudent {
		return Invitation{}, "", errRoleNotStaff
	}
	token, now := rand.Text(), s.options.Now()
	invitation = Invitation{
		ID: uuid.New(), TokenHash: hashToken(token), Email: email, Role: role, Language: language,
		InvitedBy: auth.CurrentUser(ctx).ID, ExpiresAt: now.Add(invitationLifetime),
	}
	link = s.options.PublicURL + AcceptInvitationPath + "?" + url.Values{"language": {language}, "token": {token}}.Encode()

	defer s.options.Outbox.TriggerSend()
	err = audit.RunChange(ctx, s.options.DB, "invitation.create", now, func(tx *gorm.DB, entry *audit.Entry) error {
		_, isTaken, err := findUserByEmail(tx, email)
		if err != nil {
			return err
		}
		if isTaken {
			return errEmailTaken
		}
		replaceEarlier := clause.OnConflict{
			Columns:   []clause.Column{{Name: "email"}},
			DoUpdates: clause.AssignmentColumns([]string{"id", "token_hash", "role", "language", "invited_by", "expires_at"}),
		}
		if err := tx.Clauses(replaceEarlier).Create(&invitation).Error; err != nil {
			return err
		}
		invitation.fillAuditEntry(entry)
		return s.options.Outbox.Enqueue(tx, invitation.buildMessage(link))
	})
	return invitation, link, err
}

// ListInvitations returns the invitations that can still be accepted, newest first.
func (s *Service) ListInvitations(ctx context.Context) ([]Invitation, error) {
	var invitations []Invitation
	err := s.db(ctx).Order("expires_at DESC, email").
		Find(&invitations, "expires_at > ? AND NOT EXISTS (SELECT FROM users WHERE email = invitations.email)", s.options.Now()).Error
	return invitations, err
}

// RevokeInvitation ends an invitation's link.
func (s *Service) RevokeInvitation(ctx context.Context, invitationID uuid.UUID) error {
	return audit.RunChange(ctx, s.options.DB, "invitation.revoke", s.options.Now(), func(tx *gorm.DB, entry *audit.Entry) error {
		invitation, err := deleteInvitation(tx, "id = ?", invitationID)
		invitation.fillAuditEntry(entry)
		return err
	})
}

// GetInvitation returns the invitation of a valid token and leaves the token valid, since mail
// scanners open links.
func (s *Service) GetInvitation(ctx context.Context, token string) (Invitation, error) {
	var invitation Invitation
	err := s.db(ctx).Take(&invitation, "token_hash = ? AND expires_at > ?", hashToken(token), s.options.Now()).Error
	return invitation, database.ReplaceNotFound(err, errInvitationNotFound)
}

// AcceptInvitation consumes a token and creates its staff account.
func (s *Service) AcceptInvitation(ctx context.Context, token, displayName, password, language string) error {
	invitation, err := s.GetInvitation(ctx, token)
	if err != nil {
		return err
	}
	input := NewUser{Email: invitation.Email, DisplayName: displayName, Password: password, Role: invitation.Role, Language: language}
	user, err := buildUser(input, s.options.PasswordCost, s.options.Now())
	if err != nil {
		return err
	}
	// Without mail the admin passed the link on, which proves nothing about the address.
	user.EmailConfirmed = s.IsMailEnabled()
	return s.db(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := deleteInvitation(tx, "token_hash = ?", invitation.TokenHash); err != nil {
			return err
		}
		if err := insertVerifiedUser(tx, user); err != nil {
			return err
		}
		entry := audit.Entry{ActorID: &user.ID, Action: "invitation.accept", At: user.CreatedAt}
		invitation.fillAuditEntry(&entry)
		return audit.Record(tx, entry)
	})
}

// GetConsoleURL returns the console's address, or "" when this server does not serve it.
func (s *Service) GetConsoleURL() string {
	return s.options.ConsoleURL
}

func deleteInvitation(tx *gorm.DB, condition string, value any) (Invitation, error) {
	var deleted Invitation
	result := tx.Clauses(clause.Returning{}).Delete(&deleted, condition, value)
	if result.Error == nil && result.RowsAffected == 0 {
		return Invitation{}, errInvitationNotFound
	}
	return deleted, result.Error
}

func (i Invitation) fillAuditEntry(entry *audit.Entry) {
	entry.TargetID = i.ID.String()
	entry.Details = audit.Details{"email": i.Email, "role": i.Role}
}

func (i Invitation) buildMessage(link string) mail.Message {
	text := locales.Get(i.Language)
	return mail.Message{
		To:          i.Email,
		Language:    i.Language,
		Subject:     text["invitationMailSubject"],
		Body:        text["invitationMailBody_"+string(i.Role)],
		ActionLabel: text["invitationMailAction"],
		ActionURL:   link,
		Footer:      text["invitationMailFooter"],
		ExpiresAt:   i.ExpiresAt,
	}
}
