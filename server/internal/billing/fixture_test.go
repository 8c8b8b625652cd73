package billing_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/billing/billingtest"
	"ashore/internal/course"
	"ashore/internal/course/coursetest"
)

const verifyPath = "/entitlements/verify"

// fixture is a server that trusts both stores, with a paid course and a student who has not bought it.
type fixture struct {
	billingtest.Stores
	t       *testing.T
	server  *apitest.Server
	course  coursetest.Fixture
	student *apitest.Client
}

func newFixture(t *testing.T, options ...apitest.Option) *fixture {
	t.Parallel()
	stores := billingtest.NewStores(t)
	server := apitest.NewServer(t, append([]apitest.Option{stores.Configure}, options...)...)
	return &fixture{Stores: stores, t: t, server: server, course: coursetest.CreateCourse(t, server), student: server.CreateUser(auth.RoleStudent)}
}

// buildAppleReceipt signs the student's purchase of the course, with changes applied to its payload.
func (f *fixture) buildAppleReceipt(changes apitest.JSON) api.Receipt {
	payload := apitest.JSON{
		"originalTransactionId": "1000", "transactionId": "1000", "bundleId": billingtest.AppID, "environment": "Production",
		"productId": *f.course.ProductID, "appAccountToken": f.student.User.ID,
		"originalPurchaseDate": apitest.StartTime.UnixMilli(), "signedDate": apitest.StartTime.UnixMilli(),
	}
	maps.Copy(payload, changes)
	return api.Receipt{Store: "app_store", Data: f.Chain.SignPayload(f.t, payload)}
}

// buildGoogleReceipt is buildAppleReceipt for Google Play.
func (f *fixture) buildGoogleReceipt(changes apitest.JSON) api.Receipt {
	payload := apitest.JSON{
		"purchaseToken": "token-1", "packageName": billingtest.AppID, "purchaseState": 0, "productId": *f.course.ProductID,
		"obfuscatedAccountId": f.student.User.ID, "purchaseTime": apitest.StartTime.UnixMilli(),
	}
	maps.Copy(payload, changes)
	return billingtest.SignGoogleReceipt(f.t, f.GoogleKey, payload)
}

func (f *fixture) sendNotification(notificationType string, receipt api.Receipt) *apitest.Response {
	signedPayload := f.Chain.SignPayload(f.t, apitest.JSON{
		"notificationType": notificationType, "signedDate": apitest.StartTime.UnixMilli(),
		"data": apitest.JSON{"bundleId": billingtest.AppID, "environment": "Production", "signedTransactionInfo": receipt.Data},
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
