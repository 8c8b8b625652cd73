package billing

import (
	"crypto"
	"crypto/rsa"
	"crypto/sha1"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"ashore/internal/apperror"
	"ashore/internal/config"
)

// The values of purchaseState in the signed JSON. They differ from the Billing Library's constants.
const (
	googleStatePurchased = 0
	googleStatePending   = 4
)

var errPurchasePending = apperror.Conflict("purchase_pending", "the store has not confirmed the payment")

type googlePlayVerifier struct {
	packageName string
	publicKey   *rsa.PublicKey
}

type googlePlayPayload struct {
	PackageName         string `json:"packageName"`
	ProductID           string `json:"productId"`
	PurchaseToken       string `json:"purchaseToken"`
	PurchaseState       *int   `json:"purchaseState"`
	PurchaseTimeMs      int64  `json:"purchaseTime"`
	ObfuscatedAccountID string `json:"obfuscatedAccountId"`
}

func newGooglePlayVerifier(settings config.GooglePlay) (*googlePlayVerifier, error) {
	if settings.PackageName == "" {
		return nil, errors.New("GOOGLE_PLAY_PACKAGE_NAME is required with GOOGLE_PLAY_PUBLIC_KEY")
	}
	publicKey, err := parseRSAPublicKey(settings.PublicKey)
	if err != nil {
		return nil, fmt.Errorf("GOOGLE_PLAY_PUBLIC_KEY must be a Base64 RSA public key: %w", err)
	}
	return &googlePlayVerifier{packageName: settings.PackageName, publicKey: publicKey}, nil
}

// verifyPurchase checks Google's SHA1withRSA signature over the exact bytes of originalJSON.
func (v *googlePlayVerifier) verifyPurchase(originalJSON, encodedSignature string) (Transaction, error) {
	digest := sha1.Sum([]byte(originalJSON))
	signature, err := base64.StdEncoding.DecodeString(encodedSignature)
	if err != nil || rsa.VerifyPKCS1v15(v.publicKey, crypto.SHA1, digest[:], signature) != nil {
		return Transaction{}, newInvalidReceiptError("signature does not match data")
	}
	var payload googlePlayPayload
	err = json.Unmarshal([]byte(originalJSON), &payload)
	switch {
	case err != nil || payload.PurchaseToken == "" || payload.PurchaseState == nil:
		return Transaction{}, newInvalidReceiptError("data is not a purchase")
	case payload.PackageName != v.packageName:
		return Transaction{}, newInvalidReceiptError("packageName names another app")
	case *payload.PurchaseState == googleStatePending:
		return Transaction{}, errPurchasePending
	case *payload.PurchaseState != googleStatePurchased:
		return Transaction{}, newInvalidReceiptError(fmt.Sprintf("purchaseState is %d", *payload.PurchaseState))
	}
	return Transaction{
		Store:        StoreGoogle,
		ID:           payload.PurchaseToken,
		ProductID:    payload.ProductID,
		AccountToken: payload.ObfuscatedAccountID,
		PurchasedAt:  time.UnixMilli(payload.PurchaseTimeMs),
	}, nil
}

func parseRSAPublicKey(encoded string) (*rsa.PublicKey, error) {
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	key, err := x509.ParsePKIXPublicKey(der)
	if err != nil {
		return nil, err
	}
	rsaKey, isRSA := key.(*rsa.PublicKey)
	if !isRSA {
		return nil, fmt.Errorf("the key is a %T", key)
	}
	return rsaKey, nil
}
