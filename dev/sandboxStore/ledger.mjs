import { createPublicKey, generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** Google Play's `purchaseState` for each status. */
export const purchaseStates = { confirmed: 0, cancelled: 1, pending: 4 };

function createContent() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return { privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }), purchases: [] };
}

/**
 * The purchases of every store account, with receipts in Google Play's format. `file` keeps them
 * and the signing key between runs; without it they last as long as the process.
 */
export function openLedger({ packageName, file }) {
  const content = file && existsSync(file) ? JSON.parse(readFileSync(file)) : createContent();
  saveContent();

  function saveContent() {
    if (file) writeFileSync(file, JSON.stringify(content, null, 2), { mode: 0o600 });
  }

  function describePurchase({ storeAccount, purchaseToken, purchaseTime, ...purchase }) {
    const data = JSON.stringify({
      packageName,
      productId: purchase.productId,
      purchaseTime,
      purchaseState: purchaseStates[purchase.status],
      purchaseToken,
      obfuscatedAccountId: purchase.accountToken,
    });
    const signature = sign('sha1', Buffer.from(data), content.privateKey).toString('base64');
    return { ...purchase, receipt: { store: 'google_play', data, signature } };
  }

  function findPurchase(storeAccount, productId) {
    return content.purchases.findLast(
      (purchase) => purchase.storeAccount === storeAccount && purchase.productId === productId,
    );
  }

  /** Buys a product or settles its pending purchase. An account that owns it gets its receipt. */
  function setPurchaseStatus({ storeAccount, productId, status, accountToken }) {
    let purchase = findPurchase(storeAccount, productId);
    if (!purchase || purchase.status === 'cancelled') {
      content.purchases = content.purchases.filter((other) => other !== purchase);
      purchase = { storeAccount, productId, accountToken, purchaseToken: randomUUID() };
      content.purchases.push(purchase);
    }
    if (purchase.status !== 'confirmed') {
      Object.assign(purchase, { status, purchaseTime: Date.now(), isFinished: false });
      saveContent();
    }
    return describePurchase(purchase);
  }

  /** Ignores a `status` that is out of date, so that the newer one is still reported. */
  function finishPurchase({ storeAccount, productId, status }) {
    const purchase = findPurchase(storeAccount, productId);
    if (purchase?.status !== status) return;
    purchase.isFinished = true;
    saveContent();
  }

  return {
    publicKey: createPublicKey(content.privateKey)
      .export({ type: 'spki', format: 'der' })
      .toString('base64'),
    listPurchases: (storeAccount) =>
      content.purchases
        .filter((purchase) => purchase.storeAccount === storeAccount)
        .map(describePurchase),
    setPurchaseStatus,
    finishPurchase,
  };
}
