package billing_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
	"ashore/internal/auth"
	"ashore/internal/billing/billingtest"
)

func (f *fixture) refundReceipt(receipt api.Receipt) {
	f.sendNotification("REFUND", receipt).RequireStatus(http.StatusNoContent)
}

func (f *fixture) revokeAsStaff() {
	path := fmt.Sprintf("/staff/courses/%s/roster/%s", f.course.ID, f.student.User.ID)
	f.server.CreateUser(auth.RoleAdmin).Delete(path).RequireStatus(http.StatusNoContent)
}

// newPurchasedFixture returns a fixture whose student has bought the course with the receipt.
func newPurchasedFixture(t *testing.T) (*fixture, api.Receipt) {
	f := newFixture(t)
	receipt := f.buildAppleReceipt(nil)
	f.redeemReceipt(receipt)
	return f, receipt
}

func TestNotification_RevokesTheCourse(t *testing.T) {
	for _, notificationType := range []string{"REFUND", "REVOKE"} {
		t.Run(notificationType, func(t *testing.T) {
			f, receipt := newPurchasedFixture(t)

			f.sendNotification(notificationType, receipt).RequireStatus(http.StatusNoContent)

			assert.False(t, f.isOwner(f.student))
			assert.True(t, listPurchases(f.student)[0].IsRevoked)
		})
	}
}

func TestNotification_IgnoresOtherTypes(t *testing.T) {
	f, receipt := newPurchasedFixture(t)

	f.sendNotification("REFUND_DECLINED", receipt).RequireStatus(http.StatusNoContent)

	assert.True(t, f.isOwner(f.student))
}

func TestNotification_RefusesAnotherSigner(t *testing.T) {
	f, receipt := newPurchasedFixture(t)
	f.Chain = billingtest.IssueChain(t, billingtest.IssueCertificate(t, nil, "root", billingtest.UnrelatedOID), billingtest.IntermediateOID, billingtest.LeafOID)

	f.sendNotification("REFUND", receipt).RequireError(http.StatusBadRequest, "receipt_invalid")

	assert.True(t, f.isOwner(f.student))
}

func TestNotification_RefusesAnotherAppsTransaction(t *testing.T) {
	f, _ := newPurchasedFixture(t)

	f.sendNotification("REFUND", f.buildAppleReceipt(apitest.JSON{"bundleId": "com.example.other"})).
		RequireError(http.StatusBadRequest, "receipt_invalid")

	assert.True(t, f.isOwner(f.student))
}

func TestRefund_IsNotUndoneByRestore(t *testing.T) {
	f, receipt := newPurchasedFixture(t)
	f.refundReceipt(receipt)

	actual := restoreReceipts(f.student, receipt)

	assert.Equal(t, []string{"purchase_revoked"}, actual.RefusalCodes)
	assert.False(t, f.isOwner(f.student))
}

func TestRefund_IsNotUndoneByNewAccount(t *testing.T) {
	f, receipt := newPurchasedFixture(t)
	f.refundReceipt(receipt)

	f.assertRefused(f.replaceAccount(), receipt, http.StatusConflict, "purchase_revoked")
}

func TestRefund_MayArriveBeforeTheReceipt(t *testing.T) {
	f := newFixture(t)
	receipt := f.buildAppleReceipt(nil)
	f.refundReceipt(receipt)

	f.assertRefused(f.student, receipt, http.StatusConflict, "purchase_revoked")
}

func TestRefund_WinsOverConcurrentVerification(t *testing.T) {
	f := newFixture(t)
	for index := range 10 {
		receipt := f.buildAppleReceipt(apitest.JSON{"originalTransactionId": fmt.Sprint(index)})

		var verification sync.WaitGroup
		verification.Go(func() { f.student.Post(verifyPath, receipt) })
		f.refundReceipt(receipt)
		verification.Wait()

		assert.False(t, f.isOwner(f.student))
	}
}

func TestRefund_SentAgainKeepsLaterPurchase(t *testing.T) {
	f, receipt := newPurchasedFixture(t)
	f.refundReceipt(receipt)
	f.redeemReceipt(f.buildAppleReceipt(apitest.JSON{"originalTransactionId": "2000"}))

	f.refundReceipt(receipt)

	assert.True(t, f.isOwner(f.student))
}

func TestRefund_KeepsCourseThatStaffGranted(t *testing.T) {
	f := newFixture(t)
	f.course.Grant(f.student)
	receipt := f.buildAppleReceipt(nil)
	f.redeemReceipt(receipt)

	f.refundReceipt(receipt)

	assert.True(t, f.isOwner(f.student))
}

func TestVerifyReceipt_RevokesTheCourseOnRevocationDate(t *testing.T) {
	f, _ := newPurchasedFixture(t)
	revokedReceipt := f.buildAppleReceipt(apitest.JSON{"revocationDate": apitest.StartTime.UnixMilli()})

	f.assertRefused(f.student, revokedReceipt, http.StatusConflict, "purchase_revoked")
}

func TestStaffRevocation_VoidsTheReceipt(t *testing.T) {
	runForEachStore(t, func(_ *testing.T, f *fixture, receipt api.Receipt) {
		f.redeemReceipt(receipt)

		f.revokeAsStaff()

		f.assertRefused(f.student, receipt, http.StatusConflict, "purchase_revoked")
	})
}

func TestStaffRevocation_IsNotUndoneByNewAccount(t *testing.T) {
	f, receipt := newPurchasedFixture(t)
	f.revokeAsStaff()

	f.assertRefused(f.replaceAccount(), receipt, http.StatusConflict, "purchase_revoked")
}

func TestStaffRevocation_AllowsNewPurchase(t *testing.T) {
	f, _ := newPurchasedFixture(t)
	f.revokeAsStaff()

	f.redeemReceipt(f.buildGoogleReceipt(nil))

	assert.True(t, f.isOwner(f.student))
}
