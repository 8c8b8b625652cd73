package billing

import (
	"context"

	"ashore/internal/api"
	"ashore/internal/auth"
	"ashore/internal/sliceutil"
)

// Handler implements the operations in openapi/billing.yaml.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// VerifyReceipt handles POST /entitlements/verify.
func (h *Handler) VerifyReceipt(ctx context.Context, request api.VerifyReceiptRequestObject) (api.VerifyReceiptResponseObject, error) {
	courseID, err := h.service.RedeemReceipt(ctx, auth.CurrentUser(ctx).ID, toReceipt(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.VerifyReceipt200JSONResponse{CourseID: courseID}, nil
}

// RestorePurchases handles POST /entitlements/restore.
func (h *Handler) RestorePurchases(ctx context.Context, request api.RestorePurchasesRequestObject) (api.RestorePurchasesResponseObject, error) {
	courseIDs, refusalCodes, err := h.service.RestorePurchases(ctx, auth.CurrentUser(ctx).ID, sliceutil.Map(request.Body.Receipts, toReceipt))
	if err != nil {
		return nil, err
	}
	return api.RestorePurchases200JSONResponse{CourseIds: courseIDs, RefusalCodes: refusalCodes}, nil
}

// ListPurchases handles GET /me/purchases.
func (h *Handler) ListPurchases(ctx context.Context, _ api.ListPurchasesRequestObject) (api.ListPurchasesResponseObject, error) {
	summaries, err := h.service.ListPurchases(ctx, auth.CurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListPurchases200JSONResponse{Items: sliceutil.Map(summaries, toAPIPurchase)}, nil
}

// ReceiveAppStoreNotification handles POST /app-store/notifications.
func (h *Handler) ReceiveAppStoreNotification(ctx context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	if err := h.service.ApplyAppStoreNotification(ctx, request.Body.SignedPayload); err != nil {
		return nil, err
	}
	return api.ReceiveAppStoreNotification204Response{}, nil
}

func toReceipt(input api.Receipt) Receipt {
	receipt := Receipt{Store: Store(input.Store), Data: input.Data}
	if input.Signature != nil {
		receipt.Signature = *input.Signature
	}
	return receipt
}

func toAPIPurchase(summary PurchaseSummary) api.Purchase {
	return api.Purchase{
		ID:          summary.ID,
		Store:       api.StoreName(summary.Store),
		PurchasedAt: summary.PurchasedAt,
		IsRevoked:   summary.IsRevoked,
		CourseID:    summary.CourseID,
		CourseTitle: summary.CourseTitle,
		Subject:     summary.SubjectCode,
		CoverURL:    summary.CoverURL,
	}
}
