import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openLedger } from './ledger.mjs';

const packageName = 'app.ashore';
const order = { storeAccount: 'tester', productId: 'course.calculus', accountToken: 'user-1' };

test('keeps its key and purchases between runs', () => {
  const directory = mkdtempSync(join(tmpdir(), 'ashore-ledger-'));
  const options = { packageName, file: join(directory, 'ledger.json') };
  const expected = openLedger(options).setPurchaseStatus({ ...order, status: 'confirmed' });

  const actual = openLedger(options).listPurchases('tester');
  rmSync(directory, { recursive: true });

  expect(actual).toEqual([expected]);
});

test('returns the first receipt when a store account buys a product again', () => {
  const ledger = openLedger({ packageName });
  const expected = ledger.setPurchaseStatus({ ...order, status: 'confirmed' });

  const actual = ledger.setPurchaseStatus({ ...order, accountToken: 'user-2', status: 'pending' });

  expect(actual).toEqual(expected);
});

test('leaves a confirmed purchase unfinished when its pending result is finished late', () => {
  const ledger = openLedger({ packageName });
  ledger.setPurchaseStatus({ ...order, status: 'pending' });
  ledger.setPurchaseStatus({ ...order, status: 'confirmed' });

  ledger.finishPurchase({ ...order, status: 'pending' });

  expect(ledger.listPurchases('tester')).toMatchObject([{ isFinished: false }]);
});
