package billing_test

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
)

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 1, 4}

	// getGoogleKey shares one key, because generating an RSA key is slow.
	getGoogleKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

// certifiedKey is a key with a certificate that is valid for a year either side of StartTime.
type certifiedKey struct {
	key         *ecdsa.PrivateKey
	certificate *x509.Certificate
}

// issueCertificate returns a self-signed root when issuer is nil.
func issueCertificate(t *testing.T, issuer *certifiedKey, name string, oid asn1.ObjectIdentifier) *certifiedKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:   pkix.Name{CommonName: name},
		NotBefore: apitest.StartTime.AddDate(-1, 0, 0), NotAfter: apitest.StartTime.AddDate(1, 0, 0),
		IsCA: name != "leaf", BasicConstraintsValid: true,
		ExtraExtensions: []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &certifiedKey{key: key, certificate: template}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &certifiedKey{key: key, certificate: certificate}
}

func (c *certifiedKey) encodeCertificate() string {
	return base64.StdEncoding.EncodeToString(c.certificate.Raw)
}

// appleChain lists the leaf first.
type appleChain []*certifiedKey

func issueChain(t *testing.T, root *certifiedKey, intermediateOID, leafOID asn1.ObjectIdentifier) appleChain {
	intermediate := issueCertificate(t, root, "intermediate", intermediateOID)
	return appleChain{issueCertificate(t, intermediate, "leaf", leafOID), intermediate, root}
}

func (c appleChain) signPayload(t *testing.T, payload apitest.JSON) string {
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

func signGoogleReceipt(t *testing.T, key *rsa.PrivateKey, payload apitest.JSON) api.Receipt {
	// Indentation fails a verifier that encodes the JSON again before it checks the signature.
	data, err := json.MarshalIndent(payload, "", " ")
	require.NoError(t, err)
	digest := sha1.Sum(data)
	signature, err := rsa.SignPKCS1v15(nil, key, crypto.SHA1, digest[:])
	require.NoError(t, err)
	return api.Receipt{Store: "google_play", Data: string(data), Signature: new(base64.StdEncoding.EncodeToString(signature))}
}
