package billing

import (
	"context"
	"database/sql"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ashore/internal/account"
	"ashore/internal/apperror"
	"ashore/internal/course"
	"ashore/internal/database"
)

var (
	errProductUnknown = apperror.Invalid("product_unknown", "no course has the receipt's productId")
	errOtherAccount   = apperror.Conflict("purchase_of_another_account", "the purchase belongs to another account")
	errRevoked        = apperror.Conflict("purchase_revoked", "the purchase was refunded or revoked")
)

// Service holds the use cases of purchases.
type Service struct {
	db       *gorm.DB
	now      func() time.Time
	verifier Verifier
	courses  *course.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time, verifier Verifier, courses *course.Service) *Service {
	return &Service{db: db, now: now, verifier: verifier, courses: courses}
}

// RedeemReceipt verifies a receipt, grants its course and returns the course's id. It is idempotent.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receipt Receipt) (uuid.UUID, error) {
	transaction, err := s.verifier.verifyReceipt(receipt)
	if err != nil {
		return uuid.Nil, err
	}
	if transaction.IsRevoked {
		if err := s.revokeTransaction(ctx, transaction); err != nil {
			return uuid.Nil, err
		}
		return uuid.Nil, errRevoked
	}
	var change course.EntitlementChange
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		purchase, err := claimTransaction(tx, userID, transaction)
		if err != nil {
			return err
		}
		if change, err = course.GrantEntitlement(tx, userID, purchase.CourseID, course.SourceStore, s.now()); err != nil {
			return err
		}
		// GrantEntitlement has locked the entitlement, so this check sees a concurrent revocation by staff.
		return requireNotRevoked(tx, transaction)
	})
	if err != nil {
		return uuid.Nil, err
	}
	s.courses.NotifyEntitlementChange(ctx, change)
	return change.CourseID, nil
}

// RestorePurchases redeems each receipt. It returns the distinct courses granted and codes of refusal.
func (s *Service) RestorePurchases(ctx context.Context, userID uuid.UUID, receipts []Receipt) (courseIDs []uuid.UUID, refusalCodes []string, err error) {
	courseIDs, refusalCodes = []uuid.UUID{}, []string{}
	for _, receipt := range receipts {
		courseID, err := s.RedeemReceipt(ctx, userID, receipt)
		var refusal *apperror.Error
		switch {
		case err == nil:
			courseIDs = appendDistinct(courseIDs, courseID)
		case errors.As(err, &refusal):
			refusalCodes = appendDistinct(refusalCodes, refusal.Code)
		default:
			return nil, nil, err
		}
	}
	return courseIDs, refusalCodes, nil
}

// PurchaseSummary is a row of a user's list of purchases.
type PurchaseSummary struct {
	Purchase
	IsRevoked   bool
	CourseTitle string
	SubjectCode string
	CoverURL    *string
}

// ListPurchases returns a user's purchases, newest first.
func (s *Service) ListPurchases(ctx context.Context, userID uuid.UUID) ([]PurchaseSummary, error) {
	var summaries []PurchaseSummary
	err := s.db.WithContext(ctx).Raw(`
		SELECT purchases.*, revoked_at IS NOT NULL AS is_revoked, title AS course_title, subject_code, cover_url
		FROM purchases
		JOIN courses ON courses.id = course_id
		LEFT JOIN revoked_transactions USING (store, transaction_id)
		WHERE user_id = ?
		ORDER BY purchased_at DESC, purchases.id`, userID).Scan(&summaries).Error
	return summaries, err
}

// lockPurchase serialises the grants and refunds of one transaction until tx ends, and returns its
// purchase or nil. The lock is advisory, because the purchase may have no row yet.
func lockPurchase(tx *gorm.DB, transaction Transaction) (*Purchase, error) {
	err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", string(transaction.Store)+"/"+transaction.ID).Error
	if err != nil {
		return nil, err
	}
	var purchase Purchase
	err = tx.Take(&purchase, "store = ? AND transaction_id = ?", transaction.Store, transaction.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	return &purchase, err
}

// claimTransaction returns the user's purchase of transaction, and creates it if nobody holds it.
func claimTransaction(tx *gorm.DB, userID uuid.UUID, transaction Transaction) (*Purchase, error) {
	purchase, err := lockPurchase(tx, transaction)
	switch {
	case err != nil:
		return nil, err
	case purchase == nil:
		return createPurchase(tx, userID, transaction)
	case purchase.UserID != userID:
		return nil, errOtherAccount
	default:
		return purchase, nil
	}
}

func createPurchase(tx *gorm.DB, userID uuid.UUID, transaction Transaction) (*Purchase, error) {
	if err := requireNoOtherBuyer(tx, userID, transaction.AccountToken); err != nil {
		return nil, err
	}
	var product course.Course
	err := tx.Raw(`
		SELECT id FROM courses WHERE product_id = @productID OR @productID = ANY (former_product_ids)
		ORDER BY product_id = @productID DESC NULLS LAST, created_at DESC LIMIT 1`,
		sql.Named("productID", transaction.ProductID)).Take(&product).Error
	if err != nil {
		return nil, database.ReplaceNotFound(err, errProductUnknown)
	}
	purchase := &Purchase{
		ID: uuid.New(), Store: transaction.Store, TransactionID: transaction.ID,
		UserID: userID, CourseID: product.ID, PurchasedAt: transaction.PurchasedAt,
	}
	return purchase, tx.Create(purchase).Error
}

// requireNoOtherBuyer refuses an accountToken that names another user who still exists.
func requireNoOtherBuyer(tx *gorm.DB, userID uuid.UUID, accountToken string) error {
	buyerID, err := uuid.Parse(accountToken)
	if isUserID := err == nil; !isUserID {
		return nil
	}
	return refuseIfAny(tx.Model(&account.User{}).Where("id = ? AND id <> ?", buyerID, userID), errOtherAccount)
}

func requireNotRevoked(tx *gorm.DB, transaction Transaction) error {
	return refuseIfAny(tx.Model(&revokedTransaction{}).Where("store = ? AND transaction_id = ?", transaction.Store, transaction.ID), errRevoked)
}

func refuseIfAny(query *gorm.DB, refusal error) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil || rowCount == 0 {
		return err
	}
	return refusal
}

func appendDistinct[T comparable](values []T, value T) []T {
	if slices.Contains(values, value) {
		return values
	}
	return append(values, value)
}
