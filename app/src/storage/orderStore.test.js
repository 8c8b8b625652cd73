import { buildPurchaseResult } from '../testing/billing';
import { createMemoryStore } from '../testing/services';
import { openOrderStore } from './orderStore';
import { createUserStore } from './userStore';

const createStore = () => createUserStore(createMemoryStore(), 'user-1');

it('stores a receipt before it finishes the purchase', async () => {
  const store = createStore();
  const result = buildPurchaseResult('confirmed');
  let storedOrders;
  result.finish.mockImplementation(async () => {
    storedOrders = (await openOrderStore(store)).getState().orders;
  });

  await (await openOrderStore(store)).record(result);

  expect(storedOrders).toMatchObject([{ receipt: result.receipt }]);
});

it('leaves a pending purchase unfinished', async () => {
  const orderStore = await openOrderStore(createStore());
  const result = buildPurchaseResult('pending');

  await orderStore.record(result);

  expect(result.finish).not.toHaveBeenCalled();
});

it('keeps a receipt in memory and unfinished when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const store = { ...createStore(), set: () => Promise.reject(new Error('Disk is full')) };
  const orderStore = await openOrderStore(store);
  const result = buildPurchaseResult('confirmed');

  await orderStore.record(result);

  expect(orderStore.getState().orders).toMatchObject([{ receipt: result.receipt }]);
  expect(result.finish).not.toHaveBeenCalled();
});

it.each(['pending', 'cancelled'])('keeps an unsent receipt after a %s result', async (status) => {
  const orderStore = await openOrderStore(createStore());
  await orderStore.record(buildPurchaseResult('confirmed'));

  await orderStore.record(buildPurchaseResult(status));

  expect(orderStore.getState().orders).toMatchObject([{ status: 'confirmed' }]);
});
