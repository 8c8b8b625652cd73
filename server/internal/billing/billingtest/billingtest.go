// Package billingtest signs receipts in the formats of the two stores.
package billingtest

import (
	"crypto"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha1"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/json"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/config"
)

// The certificate extensions of Apple's receipt chain, and one that marks another chain.
var (
	LeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	IntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	UnrelatedOID    = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 1, 4}
)

// getGoogleKey shares one key, because generating an RSA key is slow.
var getGoogleKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// CertifiedKey is a key with a certificate that is valid for a year either side of StartTime.
type CertifiedKey struct {
	key         *ecdsa.PrivateKey
	certificate *x509.Certificate
}

// IssueCertificate returns a self-signed root when issuer is nil.
func IssueCertificate(t testing.TB, issuer *CertifiedKey, name string, oid asn1.ObjectIdentifier) *CertifiedKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:   pkix.Name{CommonName: name},
		NotBefore: apitest.StartTime.AddDate(-1, 0, 0), NotAfter: apitest.StartTime.AddDate(1, 0, 0),
		IsCA: name != "leaf", BasicConstraintsValid: true,
		ExtraExtensions: []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &CertifiedKey{key: key, certificate: template}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &CertifiedKey{key: key, certificate: certificate}
}

func (c *CertifiedKey) encodeCertificate() string {
	return base64.StdEncoding.EncodeToString(c.certificate.Raw)
}

// AppleChain lists the leaf first.
type AppleChain []*CertifiedKey

// IssueChain returns an intermediate and a leaf under root, with the given extensions.
func IssueChain(t testing.TB, root *CertifiedKey, intermediateOID, leafOID asn1.ObjectIdentifier) AppleChain {
	intermediate := IssueCertificate(t, root, "intermediate", intermediateOID)
	return AppleChain{IssueCertificate(t, intermediate, "leaf", leafOID), intermediate, root}
}

// SignPayload returns payload as a JWS.
func (c AppleChain) SignPayload(t testing.TB, payload apitest.JSON) string {
	x5c := make([]string, len(c))
	for index, link := range c {
		x5c[index] = link.encodeCertificate()
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(payload))
	token.Header["x5c"] = x5c
	jws, err := token.SignedString(c[0].key)
	require.NoError(t, err)
	return jws
}

// SignGoogleReceipt returns payload as a Google Play receipt.
func SignGoogleReceipt(t testing.TB, key *rsa.PrivateKey, payload apitest.JSON) api.Receipt {
	// Indentation fails a verifier that encodes the JSON again before it checks the signature.
	data, err := json.MarshalIndent(payload, "", " ")
	require.NoError(t, err)
	digest := sha1.Sum(data)
	signature, err := rsa.SignPKCS1v15(nil, key, crypto.SHA1, digest[:])
	require.NoError(t, err)
	return api.Receipt{Store: "google_play", Data: string(data), Signature: new(base64.StdEncoding.EncodeToString(signature))}
}

// AppID is the bundle id and package name that Stores.Configure sets.
const AppID = "app.ashore"

// Stores holds the signing keys of both stores.
type Stores struct {
	AppleRoot *CertifiedKey
	Chain     AppleChain
	GoogleKey *rsa.PrivateKey

	googlePublicKey string
}

// NewStores issues the keys.
func NewStores(t testing.TB) Stores {
	googleKey, err := getGoogleKey()
	require.NoError(t, err)
	publicKey, err := x509.MarshalPKIXPublicKey(googleKey.Public())
	require.NoError(t, err)
	root := IssueCertificate(t, nil, "root", UnrelatedOID)
	return Stores{
		AppleRoot: root, Chain: IssueChain(t, root, IntermediateOID, LeafOID),
		GoogleKey: googleKey, googlePublicKey: base64.StdEncoding.EncodeToString(publicKey),
	}
}

// Configure is an apitest.Option that makes the server trust the keys.
func (s Stores) Configure(dependencies *application.Dependencies) {
	dependencies.Config.AppStore = config.AppStore{BundleID: AppID, RootCertificate: s.AppleRoot.encodeCertificate()}
	dependencies.Config.GooglePlay = config.GooglePlay{PackageName: AppID, PublicKey: s.googlePublicKey}
}
