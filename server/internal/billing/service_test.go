package billing_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
)

// runForEachStore runs test with a valid receipt of each store.
func runForEachStore(t *testing.T, test func(t *testing.T, f *fixture, receipt api.Receipt)) {
	t.Run("App Store", func(t *testing.T) {
		f := newFixture(t)
		test(t, f, f.buildAppleReceipt(nil))
	})
	t.Run("Google Play", func(t *testing.T) {
		f := newFixture(t)
		test(t, f, f.buildGoogleReceipt(nil))
	})
}

func TestVerifyReceipt_GrantsTheCourse(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f *fixture, receipt api.Receipt) {
		actual := apitest.Decode[api.VerifiedPurchase](f.student.Post(verifyPath, receipt), http.StatusOK)

		assert.Equal(t, f.course.ID, actual.CourseID)
		assert.True(t, f.isOwner(f.student))
	})
}

func TestVerifyReceipt_GrantsACourseWhoseProductIDChangedAfterPayment(t *testing.T) {
	f := newFixture(t)
	receipt := f.buildGoogleReceipt(nil)
	input := apitest.JSON{
		"title": "Calculus", "description": "", "subject": "maths", "productId": "course.renamed", "priceLabel": "¥99", "teacherIds": []string{},
	}
	f.server.CreateUser(auth.RoleAdmin).Put("/staff/courses/"+f.course.ID.String(), input).RequireStatus(http.StatusOK)

	f.redeemReceipt(receipt)

	assert.True(t, f.isOwner(f.student))
}

func TestVerifyReceipt_IsIdempotent(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f *fixture, receipt api.Receipt) {
		f.redeemReceipt(receipt)
		f.redeemReceipt(receipt)

		assert.Len(t, listPurchases(f.student), 1)
	})
}

func TestVerifyReceipt_RefusesAnotherAccountsReceipt(t *testing.T) {
	runForEachStore(t, func(_ *testing.T, f *fixture, receipt api.Receipt) {
		f.assertRefused(f.server.CreateUser(auth.RoleStudent), receipt, http.StatusConflict, "purchase_of_another_account")
	})
}

func TestVerifyReceipt_MovesPurchaseOfDeletedAccount(t *testing.T) {
	runForEachStore(t, func(t *testing.T, f *fixture, receipt api.Receipt) {
		f.redeemReceipt(receipt)
		newAccount := f.replaceAccount()

		newAccount.Post(verifyPath, receipt).RequireStatus(http.StatusOK)

		assert.True(t, f.isOwner(newAccount))
	})
}

func TestVerifyReceipt_MovesPurchaseToOneAccountOnly(t *testing.T) {
	f := newFixture(t)
	receipt := f.buildAppleReceipt(nil)
	f.replaceAccount().Post(verifyPath, receipt).RequireStatus(http.StatusOK)

	f.assertRefused(f.server.CreateUser(auth.RoleStudent), receipt, http.StatusConflict, "purchase_of_another_account")
}

func TestVerifyReceipt_GrantsReceiptWithoutAccountTokenToOneOfConcurrentSenders(t *testing.T) {
	f := newFixture(t)
	receipt := f.buildGoogleReceipt(apitest.JSON{"obfuscatedAccountId": nil})
	statuses := make([]int, 4)

	var requests sync.WaitGroup
	for index := range statuses {
		client := f.server.CreateUser(auth.RoleStudent)
		requests.Go(func() { statuses[index] = client.Post(verifyPath, receipt).Code })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestVerifyReceipt_KeysOnOriginalTransactionID(t *testing.T) {
	f := newFixture(t)

	f.redeemReceipt(f.buildAppleReceipt(nil))
	f.redeemReceipt(f.buildAppleReceipt(apitest.JSON{"transactionId": "2000"}))

	assert.Len(t, listPurchases(f.student), 1)
}

func TestVerifyReceipt_RefusesUnknownProduct(t *testing.T) {
	f := newFixture(t)

	f.assertRefused(f.student, f.buildAppleReceipt(apitest.JSON{"productId": "other"}), http.StatusBadRequest, "product_unknown")
}

func TestVerifyReceipt_GrantsCourseThatWasUnpublishedMeanwhile(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.server.DB.Model(&f.course.Course).Update("published", false).Error)

	f.redeemReceipt(f.buildGoogleReceipt(nil))

	assert.True(t, f.isOwner(f.student))
}

func TestVerifyReceipt_RefusesOversizedData(t *testing.T) {
	f := newFixture(t)

	f.assertRefused(f.student, api.Receipt{Store: "app_store", Data: strings.Repeat("a", 20_000)}, http.StatusBadRequest, "invalid_request")
}

func TestRestorePurchases_GrantsValidReceiptsAndReportsTheOthers(t *testing.T) {
	f := newFixture(t)
	otherBuyer := f.server.CreateUser(auth.RoleStudent)

	actual := restoreReceipts(f.student,
		f.buildAppleReceipt(apitest.JSON{"originalTransactionId": "1", "appAccountToken": otherBuyer.User.ID}),
		f.buildAppleReceipt(apitest.JSON{"originalTransactionId": "2", "bundleId": "com.example.other"}),
		f.buildAppleReceipt(nil),
		f.buildGoogleReceipt(nil),
	)

	expected := api.RestoreResult{CourseIds: []uuid.UUID{f.course.ID}, RefusalCodes: []string{"purchase_of_another_account", "receipt_invalid"}}
	assert.Equal(t, expected, actual)
	assert.True(t, f.isOwner(f.student))
}

func TestRestorePurchases_RecognisesPurchaseAfterProductIDChanged(t *testing.T) {
	f := newFixture(t)
	receipt := f.buildAppleReceipt(nil)
	f.redeemReceipt(receipt)
	require.NoError(t, f.server.DB.Model(&f.course.Course).Update("product_id", "renamed").Error)

	assert.Equal(t, []uuid.UUID{f.course.ID}, restoreReceipts(f.student, receipt).CourseIds)
}

func TestListPurchases_ListsNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.redeemReceipt(f.buildAppleReceipt(nil))
	laterTime := apitest.StartTime.Add(time.Hour)
	f.redeemReceipt(f.buildGoogleReceipt(apitest.JSON{"purchaseTime": laterTime.UnixMilli()}))

	actual := listPurchases(f.student)

	require.Len(t, actual, 2)
	assert.EqualValues(t, "google_play", actual[0].Store)
	assert.Equal(t, f.course.Title, actual[0].CourseTitle)
	assert.WithinDuration(t, laterTime, actual[0].PurchasedAt, 0)
}

func TestListPurchases_OmitsOtherUsersPurchases(t *testing.T) {
	f := newFixture(t)
	f.redeemReceipt(f.buildAppleReceipt(nil))

	assert.Empty(t, listPurchases(f.server.CreateUser(auth.RoleStudent)))
}
