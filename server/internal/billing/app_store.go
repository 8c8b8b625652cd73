package billing

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"ashore/internal/config"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple's root also certifies keys that developers hold. These extensions mark the receipt chain.
var (
	oidReceiptSigning     = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	oidDeveloperRelations = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

type appStoreVerifier struct {
	bundleID     string
	roots        *x509.CertPool
	environments []string
}

// appStorePayload holds the fields in use of both a signed transaction and a notification. Dates
// are epoch milliseconds.
type appStorePayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`

	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	OriginalPurchaseDate  int64  `json:"originalPurchaseDate"`
	RevocationDate        *int64 `json:"revocationDate"`

	NotificationType string `json:"notificationType"`
	Data             struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

func newAppStoreVerifier(settings config.AppStore) (*appStoreVerifier, error) {
	if settings.BundleID == "" {
		return nil, errors.New("APP_STORE_BUNDLE_ID is required with the other APP_STORE_ settings")
	}
	root, err := parseCertificate(settings.RootCertificate)
	if err != nil {
		return nil, fmt.Errorf("APP_STORE_ROOT_CERTIFICATE must be a Base64 DER certificate: %w", err)
	}
	verifier := &appStoreVerifier{bundleID: settings.BundleID, roots: x509.NewCertPool(), environments: []string{"Production"}}
	verifier.roots.AddCert(root)
	if settings.AcceptsSandbox {
		verifier.environments = append(verifier.environments, "Sandbox")
	}
	return verifier, nil
}

func (v *appStoreVerifier) verifyTransaction(signedTransaction string) (Transaction, error) {
	payload, err := v.verifyPayload(signedTransaction)
	switch {
	case err != nil:
		return Transaction{}, newInvalidReceiptError(err.Error())
	case payload.OriginalTransactionID == "":
		return Transaction{}, newInvalidReceiptError("it has no originalTransactionId")
	case payload.BundleID != v.bundleID:
		return Transaction{}, newInvalidReceiptError("bundleId names another app")
	case !slices.Contains(v.environments, payload.Environment):
		return Transaction{}, newInvalidReceiptError(fmt.Sprintf("environment %q is not accepted", payload.Environment))
	}
	return Transaction{
		Store:        StoreApple,
		ID:           payload.OriginalTransactionID,
		ProductID:    payload.ProductID,
		AccountToken: payload.AppAccountToken,
		PurchasedAt:  time.UnixMilli(payload.OriginalPurchaseDate),
		IsRevoked:    payload.RevocationDate != nil,
	}, nil
}

func (v *appStoreVerifier) verifyPayload(jws string) (appStorePayload, error) {
	var payload appStorePayload
	// The parser decodes payload before it asks for the key.
	getKey := func(token *jwt.Token) (any, error) {
		chain, _ := token.Header["x5c"].([]any)
		leaf, err := v.verifyChain(chain, time.UnixMilli(payload.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	if _, err := jwt.ParseWithClaims(jws, &payload, getKey, jwt.WithValidMethods([]string{"ES256"})); err != nil {
		return appStorePayload{}, err
	}
	return payload, nil
}

// verifyChain returns the leaf of an x5c header. It checks validity at signedAt, because a receipt
// outlives its certificate. The header's own root is ignored in favour of the configured one.
func (v *appStoreVerifier) verifyChain(x5c []any, signedAt time.Time) (*x509.Certificate, error) {
	if len(x5c) != chainLength {
		return nil, fmt.Errorf("x5c must hold %d certificates, got %d", chainLength, len(x5c))
	}
	encodedLeaf, _ := x5c[0].(string)
	encodedIntermediate, _ := x5c[1].(string)
	leaf, leafErr := parseCertificate(encodedLeaf)
	intermediate, intermediateErr := parseCertificate(encodedIntermediate)
	if err := errors.Join(leafErr, intermediateErr); err != nil {
		return nil, err
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots: v.roots, Intermediates: intermediates, CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(chains, isReceiptChain) {
		return nil, errors.New("x5c is not Apple's receipt signing chain")
	}
	return leaf, nil
}

func isReceiptChain(chain []*x509.Certificate) bool {
	return len(chain) == chainLength && hasExtension(chain[0], oidReceiptSigning) && hasExtension(chain[1], oidDeveloperRelations)
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(oid) })
}

func parseCertificate(encoded string) (*x509.Certificate, error) {
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	return x509.ParseCertificate(der)
}
