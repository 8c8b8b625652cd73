// Package billing verifies App Store and Google Play receipts and grants their courses. It uses
// configured keys only, and calls no store.
package billing

import (
	"time"

	"github.com/google/uuid"
)

// Store names the issuer of a receipt.
type Store string

// The stores.
const (
	StoreApple  Store = "app_store"
	StoreGoogle Store = "google_play"
)

// Receipt is a store's signed statement of a purchase, not yet verified.
type Receipt struct {
	Store Store
	Data  string
	// Signature is empty for StoreApple, whose Data is a JWS.
	Signature string
}

// Transaction is the content of a verified receipt.
type Transaction struct {
	Store Store
	// ID is Apple's originalTransactionId or Google's purchaseToken.
	ID        string
	ProductID string
	// AccountToken is the user id that the app passed to the store. It is empty for a purchase
	// made outside the app, such as a redeemed code.
	AccountToken string
	PurchasedAt  time.Time
	IsRevoked    bool
}

// Purchase binds a transaction to one user, until that user is deleted.
type Purchase struct {
	ID            uuid.UUID
	Store         Store
	TransactionID string
	UserID        uuid.UUID
	CourseID      uuid.UUID
	PurchasedAt   time.Time
}

type revokedTransaction struct {
	Store         Store  `gorm:"primaryKey"`
	TransactionID string `gorm:"primaryKey"`
	RevokedAt     time.Time
}
