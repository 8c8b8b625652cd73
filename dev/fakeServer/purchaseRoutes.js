import { HttpError } from './HttpError';

/** An App Store purchase of `course`, with `fields` replaced. */
export function buildPurchase(course, fields = {}) {
  return {
    id: `purchase-${course.id}`,
    store: 'app_store',
    purchasedAt: '2026-06-01T12:00:00Z',
    isRevoked: false,
    courseId: course.id,
    courseTitle: course.title,
    subject: course.subject,
    ...fields,
  };
}

function redeemReceipt(state, receipt) {
  const course = state.courses.find(({ productId }) => productId === receipt.data);
  if (!course) throw new HttpError(400, 'product_unknown');
  if (!course.isOwned) state.purchases.unshift(buildPurchase(course));
  course.isOwned = true;
  return course.id;
}

/** A receipt's `data` is the product id itself. */
export const purchaseRoutes = {
  createState: () => ({ purchases: [] }),
  handlers: {
    'POST /entitlements/verify': ({ state, body }) => ({ courseId: redeemReceipt(state, body) }),
    'POST /entitlements/restore': ({ state, body }) => ({
      courseIds: body.receipts.map((receipt) => redeemReceipt(state, receipt)),
      refusalCodes: [],
    }),
    'GET /me/purchases': ({ state }) => ({ items: state.purchases }),
  },
};
