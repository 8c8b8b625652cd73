package billing

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ashore/internal/apperror"
	"ashore/internal/course"
)

// ApplyAppStoreNotification revokes the transaction of a REFUND or REVOKE notification, and ignores
// other types. It is idempotent, and may arrive before the receipt does.
func (s *Service) ApplyAppStoreNotification(ctx context.Context, signedPayload string) error {
	appStore := s.verifier.appStore
	if appStore == nil {
		return errStoreNotConfigured
	}
	notification, err := appStore.verifyPayload(signedPayload)
	if err != nil {
		return apperror.InvalidField(codeReceiptInvalid, "signedPayload", err.Error())
	}
	if notification.NotificationType != "REFUND" && notification.NotificationType != "REVOKE" {
		return nil
	}
	transaction, err := appStore.verifyTransaction(notification.Data.SignedTransactionInfo)
	if err != nil {
		return err
	}
	return s.revokeTransaction(ctx, transaction)
}

// RevokePurchases is the hook for a revocation by staff. It voids the user's purchases of the
// course, so that RestorePurchases cannot bring the course back.
func (s *Service) RevokePurchases(tx *gorm.DB, change course.EntitlementChange) error {
	return tx.Exec(`
		INSERT INTO revoked_transactions (store, transaction_id, revoked_at)
		SELECT store, transaction_id, ? FROM purchases WHERE user_id = ? AND course_id = ?
		ON CONFLICT DO NOTHING`, s.now(), change.UserID, change.CourseID).Error
}

// revokeTransaction voids a transaction, and ends the access that depended on it.
func (s *Service) revokeTransaction(ctx context.Context, transaction Transaction) error {
	var change course.EntitlementChange
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		purchase, err := lockPurchase(tx, transaction)
		if err != nil {
			return err
		}
		if purchase != nil {
			if change, err = revokeDependentAccess(tx, *purchase); err != nil {
				return err
			}
		}
		revoked := revokedTransaction{Store: transaction.Store, TransactionID: transaction.ID, RevokedAt: s.now()}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&revoked).Error
	})
	if err != nil {
		return err
	}
	s.courses.NotifyEntitlementChange(ctx, change)
	return nil
}

// revokeDependentAccess keeps a course that staff granted, or that another purchase pays for.
func revokeDependentAccess(tx *gorm.DB, purchase Purchase) (course.EntitlementChange, error) {
	var entitlement course.Entitlement
	err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).
		Take(&entitlement, "user_id = ? AND course_id = ?", purchase.UserID, purchase.CourseID).Error
	if err != nil || entitlement.Source != course.SourceStore {
		return course.EntitlementChange{}, err
	}
	var otherPurchaseCount int64
	err = tx.Model(&Purchase{}).Joins("LEFT JOIN revoked_transactions USING (store, transaction_id)").
		Where("user_id = ? AND course_id = ? AND id <> ? AND revoked_at IS NULL", purchase.UserID, purchase.CourseID, purchase.ID).
		Count(&otherPurchaseCount).Error
	if err != nil || otherPurchaseCount > 0 {
		return course.EntitlementChange{}, err
	}
	return course.RevokeEntitlement(tx, purchase.UserID, purchase.CourseID)
}
