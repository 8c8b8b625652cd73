import { act } from '@testing-library/react-native';

/** A PurchaseResult whose receipt the fake server accepts. */
export function buildPurchaseResult(status, fields = {}) {
  const productId = fields.productId ?? 'course.calculus';
  const receipt = status === 'confirmed' ? { store: 'app_store', data: productId } : undefined;
  return { status, productId, receipt, finish: jest.fn(async () => {}), ...fields };
}

/** A Billing whose purchases are confirmed. `emitUpdate(result)` calls the onUpdate listeners. */
export function createTestBilling() {
  const listeners = new Set();
  return {
    purchase: jest.fn(async (productId) => buildPurchaseResult('confirmed', { productId })),
    restore: jest.fn(async () => []),
    onUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUpdate: (result) => act(async () => listeners.forEach((listener) => listener(result))),
  };
}
