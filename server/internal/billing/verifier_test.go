package billing_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/apperror"
	"ashore/internal/application"
	"ashore/internal/billing"
	"ashore/internal/billing/billingtest"
	"ashore/internal/config"
)

func TestVerifyAppleReceipt_RefusesAnotherChain(t *testing.T) {
	for name, buildChain := range map[string]func(*fixture) billingtest.AppleChain{
		"another root": func(f *fixture) billingtest.AppleChain {
			return billingtest.IssueChain(f.t, billingtest.IssueCertificate(f.t, nil, "root", billingtest.UnrelatedOID), billingtest.IntermediateOID, billingtest.LeafOID)
		},
		"leaf without its extension": func(f *fixture) billingtest.AppleChain {
			return billingtest.IssueChain(f.t, f.AppleRoot, billingtest.IntermediateOID, billingtest.UnrelatedOID)
		},
		"intermediate without its extension": func(f *fixture) billingtest.AppleChain {
			return billingtest.IssueChain(f.t, f.AppleRoot, billingtest.UnrelatedOID, billingtest.LeafOID)
		},
		"two certificates": func(f *fixture) billingtest.AppleChain { return f.Chain[:2] },
		"leaf issued by the root": func(f *fixture) billingtest.AppleChain {
			return billingtest.AppleChain{billingtest.IssueCertificate(f.t, f.AppleRoot, "leaf", billingtest.LeafOID), f.Chain[1], f.AppleRoot}
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.Chain = buildChain(f)

			f.assertInvalid(f.buildAppleReceipt(nil))
		})
	}
}

func TestVerifyAppleReceipt_RefusesPayload(t *testing.T) {
	for name, changes := range map[string]apitest.JSON{
		"of another app":             {"bundleId": "com.example.other"},
		"from the sandbox":           {"environment": "Sandbox"},
		"from Xcode":                 {"environment": "Xcode"},
		"without a transaction id":   {"originalTransactionId": ""},
		"without a signing date":     {"signedDate": nil},
		"signed after leaf's expiry": {"signedDate": apitest.StartTime.AddDate(2, 0, 0).UnixMilli()},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			f.assertInvalid(f.buildAppleReceipt(changes))
		})
	}
}

func TestVerifyAppleReceipt_RefusesAlteredPayload(t *testing.T) {
	f := newFixture(t)
	parts := strings.Split(f.buildAppleReceipt(nil).Data, ".")
	parts[2] = strings.Split(f.buildAppleReceipt(apitest.JSON{"productId": "cheaper"}).Data, ".")[2]

	f.assertInvalid(api.Receipt{Store: "app_store", Data: strings.Join(parts, ".")})
}

func TestVerifyAppleReceipt_RefusesUnsignedToken(t *testing.T) {
	f := newFixture(t)
	header := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"none"}`))
	payload := strings.Split(f.buildAppleReceipt(nil).Data, ".")[1]

	f.assertInvalid(api.Receipt{Store: "app_store", Data: header + "." + payload + "."})
}

func TestVerifyAppleReceipt_AcceptsCertificateThatExpiredAfterSigning(t *testing.T) {
	f := newFixture(t)
	f.server.Clock.Set(apitest.StartTime.AddDate(2, 0, 0))
	f.student = f.server.SignIn(f.student.User)

	f.redeemReceipt(f.buildAppleReceipt(nil))

	assert.True(t, f.isOwner(f.student))
}

func TestVerifyAppleReceipt_AcceptsSandboxWhenConfigured(t *testing.T) {
	f := newFixture(t, func(dependencies *application.Dependencies) { dependencies.Config.AppStore.AcceptsSandbox = true })

	f.redeemReceipt(f.buildAppleReceipt(apitest.JSON{"environment": "Sandbox"}))

	assert.True(t, f.isOwner(f.student))
}

func TestVerifyGoogleReceipt_RefusesPayload(t *testing.T) {
	for name, changes := range map[string]apitest.JSON{
		"of another app":  {"packageName": "com.example.other"},
		"cancelled":       {"purchaseState": 1},
		"without a state": {"purchaseState": nil},
		"without a token": {"purchaseToken": ""},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			f.assertInvalid(f.buildGoogleReceipt(changes))
		})
	}
}

func TestVerifyGoogleReceipt_RefusesPendingPurchase(t *testing.T) {
	f := newFixture(t)

	f.assertRefused(f.student, f.buildGoogleReceipt(apitest.JSON{"purchaseState": 4}), http.StatusConflict, "purchase_pending")
}

func TestVerifyGoogleReceipt_RefusesAlteredData(t *testing.T) {
	f := newFixture(t)
	receipt := f.buildGoogleReceipt(apitest.JSON{"purchaseState": 4})
	receipt.Data = f.buildGoogleReceipt(nil).Data

	f.assertInvalid(receipt)
}

func TestVerifyGoogleReceipt_RefusesAnotherKey(t *testing.T) {
	f := newFixture(t)
	otherKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	f.GoogleKey = otherKey

	f.assertInvalid(f.buildGoogleReceipt(nil))
}

func TestVerifyReceipt_RefusesMalformedData(t *testing.T) {
	f := newFixture(t)

	f.assertInvalid(api.Receipt{Store: "app_store", Data: "not a receipt"})
	f.assertInvalid(api.Receipt{Store: "google_play", Data: "not a receipt"})
}

func TestVerifyReceipt_GrantsNothingWithoutConfiguredStore(t *testing.T) {
	f := newFixture(t, func(dependencies *application.Dependencies) {
		dependencies.Config.AppStore, dependencies.Config.GooglePlay = config.AppStore{}, config.GooglePlay{}
	})

	f.assertRefused(f.student, f.buildAppleReceipt(nil), http.StatusServiceUnavailable, "store_not_configured")
	f.assertRefused(f.student, f.buildGoogleReceipt(nil), http.StatusServiceUnavailable, "store_not_configured")
}

func TestNewVerifier_NamesTheInvalidSetting(t *testing.T) {
	for name, settings := range map[string]config.Config{
		"APP_STORE_BUNDLE_ID":        {AppStore: config.AppStore{RootCertificate: "AAAA"}},
		"APP_STORE_ROOT_CERTIFICATE": {AppStore: config.AppStore{BundleID: billingtest.AppID}},
		"GOOGLE_PLAY_PACKAGE_NAME":   {GooglePlay: config.GooglePlay{PublicKey: "AAAA"}},
		"GOOGLE_PLAY_PUBLIC_KEY":     {GooglePlay: config.GooglePlay{PackageName: billingtest.AppID, PublicKey: "AAAA"}},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := billing.NewVerifier(settings.AppStore, settings.GooglePlay)

			assert.ErrorContains(t, err, name)
		})
	}
}

func FuzzVerifyReceipt(f *testing.F) {
	stores := billingtest.NewStores(f)
	server := apitest.NewServer(f, stores.Configure)
	verifier, err := billing.NewVerifier(server.Config.AppStore, server.Config.GooglePlay)
	require.NoError(f, err)
	service := billing.NewService(server.DB, server.Now, verifier, server.Courses)
	f.Add(`{"originalTransactionId":"1","purchaseToken":"1","purchaseState":0,"productId":"unknown"}`)
	f.Add(`{"originalTransactionId":"1","purchaseToken":"1","purchaseState":0,"obfuscatedAccountId":"urn:uuid:` + uuid.Nil.String() + `"}`)
	f.Add(`{"signedDate":1e300,"purchaseState":[],"revocationDate":"never"}`)

	// No course exists, so every payload must be refused, whether it is signed or sent as it is.
	f.Fuzz(func(t *testing.T, text string) {
		payload := apitest.JSON{
			"bundleId": billingtest.AppID, "packageName": billingtest.AppID, "environment": "Production", "signedDate": apitest.StartTime.UnixMilli(),
		}
		if json.Unmarshal([]byte(text), &payload) != nil || strings.Contains(text, `\u0000`) {
			payload = nil
		}
		google := billingtest.SignGoogleReceipt(t, stores.GoogleKey, payload)

		for _, receipt := range []billing.Receipt{
			{Store: billing.StoreApple, Data: text},
			{Store: billing.StoreApple, Data: stores.Chain.SignPayload(t, payload)},
			{Store: billing.StoreGoogle, Data: google.Data, Signature: *google.Signature},
		} {
			_, err := service.RedeemReceipt(t.Context(), uuid.Nil, receipt)
			assert.ErrorAs(t, err, new(*apperror.Error))
		}
	})
}
