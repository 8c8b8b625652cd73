import { ApiError } from '@ashore/common/api/ApiError.js';

/**
 * @typedef {object} PurchaseResult
 * @property {'confirmed' | 'pending' | 'cancelled'} status
 * @property {string} productId
 * @property {string} [accountToken] The one that was passed to `purchase`.
 * @property {{store: string, data: string, signature?: string}} [receipt] Set when confirmed.
 * @property {() => Promise<void>} [finish] Tells the store that the app has stored this result.
 */

/**
 * A store's billing. A failure rejects with an error whose `code` is in errors.json.
 *
 * @typedef {object} Billing
 * @property {(productId: string, options: {accountToken: string}) => Promise<PurchaseResult>} purchase
 *   Shows the store's sheet. The store signs `accountToken` into the receipt.
 * @property {() => Promise<PurchaseResult[]>} restore Lists the store account's purchases.
 * @property {(listener: (result: PurchaseResult) => void) => () => void} onUpdate Reports the
 *   unfinished results, and later changes to pending ones. Returns the unsubscribe function.
 */

async function rejectAsUnavailable() {
  throw new ApiError({ code: 'store_unavailable', message: 'No store billing is connected' });
}

/** @type {Billing} The release has no billing library. docs/billing.md describes connecting one. */
export const billing = {
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onUpdate: () => () => {},
};
