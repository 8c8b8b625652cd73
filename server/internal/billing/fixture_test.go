package billing_test

import (
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/application"
	"ashore/internal/auth"
	"ashore/internal/config"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
)

const (
	appID      = "app.ashore"
	verifyPath = "/entitlements/verify"
)

// fixture is a server that trusts both stores, with a paid course and a student who has not bought it.
type fixture struct {
	t         *testing.T
	server    *apitest.Server
	course    coursetest.Fixture
	student   *apitest.Client
	appleRoot *certifiedKey
	chain     appleChain
	googleKey *rsa.PrivateKey
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	t.Parallel()
	googleKey, err := getGoogleKey()
	require.NoError(t, err)
	publicKey, err := x509.MarshalPKIXPublicKey(googleKey.Public())
	require.NoError(t, err)
	root := issueCertificate(t, nil, "root", unrelatedOID)
	configureStores := func(dependencies *application.Dependencies) {
		dependencies.Config.AppStore = config.AppStore{BundleID: appID, RootCertificate: root.encodeCertificate()}
		dependencies.Config.GooglePlay = config.GooglePlay{PackageName: appID, PublicKey: base64.StdEncoding.EncodeToString(publicKey)}
	}
	server := apitest.NewServer(t, append([]apitest.Option{configureStores}, options...)...)
	return &fixture{
		t: t, server: server, course: coursetest.CreateCourse(t, server), student: server.CreateUser(auth.RoleStudent),
		appleRoot: root, chain: issueChain(t, root, intermediateOID, leafOID), googleKey: googleKey,
	}
}

// buildAppleReceipt signs the student's purchase of the course, with changes applied to its payload.
func (f *fixture) buildAppleReceipt(changes apitest.JSON) api.Receipt {
	payload := apitest.JSON{
		"originalTransactionId": "1000", "transactionId": "1000", "bundleId": appID, "environment": "Production",
		"productId": *f.course.ProductID, "appAccountToken": f.student.User.ID,
		"originalPurchaseDate": apitest.StartTime.UnixMilli(), "signedDate": apitest.StartTime.UnixMilli(),
	}
	maps.Copy(payload, changes)
	return api.Receipt{Store: "app_store", Data: f.chain.signPayload(f.t, payload)}
}

// buildGoogleReceipt is buildAppleReceipt for Google Play.
func (f *fixture) buildGoogleReceipt(changes apitest.JSON) api.Receipt {
	payload := apitest.JSON{
		"purchaseToken": "token-1", "packageName": appID, "purchaseState": 0, "productId": *f.course.ProductID,
		"obfuscatedAccountId": f.student.User.ID, "purchaseTime": apitest.StartTime.UnixMilli(),
	}
	maps.Copy(payload, changes)
	return signGoogleReceipt(f.t, f.googleKey, payload)
}

func (f *fixture) sendNotification(notificationType string, receipt api.Receipt) *apitest.Response {
	signedPayload := f.chain.signPayload(f.t, apitest.JSON{
		"notificationType": notificationType, "signedDate": apitest.StartTime.UnixMilli(),
		"data": apitest.JSON{"bundleId": appID, "environment": "Production", "signedTransactionInfo": receipt.Data},
	})
	return f.server.NewClient().Post("/app-store/notifications", apitest.JSON{"signedPayload": signedPayload})
}

func (f *fixture) redeemReceipt(receipt api.Receipt) {
	f.t.Helper()
	f.student.Post(verifyPath, receipt).RequireStatus(http.StatusOK)
}

func (f *fixture) isOwner(client *apitest.Client) bool {
	access, err := course.GetAccess(f.server.DB, auth.User{ID: client.User.ID}, f.course.ID)
	require.NoError(f.t, err)
	return access.IsOwned
}

// assertRefused sends receipt as client, and expects this error and no access.
func (f *fixture) assertRefused(client *apitest.Client, receipt api.Receipt, expectedStatus int, expectedCode string) {
	f.t.Helper()
	client.Post(verifyPath, receipt).RequireError(expectedStatus, expectedCode)
	assert.False(f.t, f.isOwner(client))
}

func (f *fixture) assertInvalid(receipt api.Receipt) {
	f.t.Helper()
	f.assertRefused(f.student, receipt, http.StatusBadRequest, "receipt_invalid")
}

// replaceAccount deletes the student's account and returns a new one.
func (f *fixture) replaceAccount() *apitest.Client {
	f.student.Delete("/me").RequireStatus(http.StatusNoContent)
	return f.server.CreateUser(auth.RoleStudent)
}

func listPurchases(client *apitest.Client) []api.Purchase {
	return apitest.Decode[api.PurchaseList](client.Get("/me/purchases"), http.StatusOK).Items
}

func restoreReceipts(client *apitest.Client, receipts ...api.Receipt) api.RestoreResult {
	return apitest.Decode[api.RestoreResult](client.Post("/entitlements/restore", api.RestoreInput{Receipts: receipts}), http.StatusOK)
}
