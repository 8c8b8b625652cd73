package billing

import (
	"ashore/internal/apperror"
	"ashore/internal/config"
)

const codeReceiptInvalid = "receipt_invalid"

var errStoreNotConfigured = apperror.Unavailable("store_not_configured", "the server has no key for this store")

func newInvalidReceiptError(reason string) error {
	return apperror.InvalidField(codeReceiptInvalid, "data", reason)
}

// Verifier checks what the stores sign. A store without settings has a nil field.
type Verifier struct {
	appStore   *appStoreVerifier
	googlePlay *googlePlayVerifier
}

// NewVerifier parses the stores' keys. Its error names the invalid setting.
func NewVerifier(appStore config.AppStore, googlePlay config.GooglePlay) (verifier Verifier, err error) {
	if appStore != (config.AppStore{}) {
		if verifier.appStore, err = newAppStoreVerifier(appStore); err != nil {
			return Verifier{}, err
		}
	}
	if googlePlay != (config.GooglePlay{}) {
		verifier.googlePlay, err = newGooglePlayVerifier(googlePlay)
	}
	return verifier, err
}

func (v Verifier) verifyReceipt(receipt Receipt) (Transaction, error) {
	switch {
	case receipt.Store == StoreApple && v.appStore != nil:
		return v.appStore.verifyTransaction(receipt.Data)
	case receipt.Store == StoreGoogle && v.googlePlay != nil:
		return v.googlePlay.verifyPurchase(receipt.Data, receipt.Signature)
	default:
		return Transaction{}, errStoreNotConfigured
	}
}
