import { buildCourse, createFakeServer } from '@ashore/dev/fakeServer';
import { buildPurchase } from '@ashore/dev/fakeServer/purchaseRoutes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPurchaseResult } from '../../testing/billing';
import { pressBackButton } from '../../testing/device';
import { openTab, press, renderApp } from '../../testing/renderApp';

async function openMe(state) {
  const app = await renderApp({ server: createFakeServer({ courses: [buildCourse()], ...state }) });
  await openTab('Me');
  return { ...app, billing: app.services.billing };
}

describe('Purchases', () => {
  it('lists a purchase with its date and store', async () => {
    await openMe({ purchases: [buildPurchase(buildCourse())] });

    await press('Purchases');

    expect(await screen.findByText('1 June 2026 · App Store')).toBeOnTheScreen();
  });

  it('marks a revoked purchase', async () => {
    await openMe({ purchases: [buildPurchase(buildCourse(), { isRevoked: true })] });

    await press('Purchases');

    expect(await screen.findByText('Refunded or revoked')).toBeOnTheScreen();
  });

  it('lists a pending purchase', async () => {
    const { billing } = await openMe();
    await billing.emitUpdate(buildPurchaseResult('pending'));

    await press('Purchases');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('says when there are none', async () => {
    await openMe();

    await press('Purchases');

    expect(await screen.findByRole('heading', { name: 'No purchases yet' })).toBeOnTheScreen();
  });

  it('loads on Try again after a failure', async () => {
    const { server } = await openMe({ purchases: [buildPurchase(buildCourse())] });
    const recoverServer = server.fail('GET /me/purchases');
    await press('Purchases');
    await screen.findByText('Couldn’t load your purchases');
    recoverServer();

    await press('Try again');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('grants the confirmed purchases of the store account', async () => {
    const { billing } = await openMe();
    billing.restore.mockResolvedValue([
      buildPurchaseResult('confirmed'),
      buildPurchaseResult('pending', { productId: 'course.other' }),
    ]);

    await press('Restore purchases');
    await screen.findByText('1 course restored');
    await press('Done');
    await openTab('Courses');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  it('explains a purchase of another account', async () => {
    const { server } = await openMe();
    server.override('POST /entitlements/restore', () => ({
      courseIds: [],
      refusalCodes: ['purchase_of_another_account'],
    }));

    await press('Restore purchases');

    expect(await screen.findByText(/belongs to another Ashore account/)).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    const { server, billing } = await openMe();
    await act(async () => server.setOnline(false));

    await press('Restore purchases');

    expect(await screen.findByText('Restoring purchases needs a connection.')).toBeOnTheScreen();
    expect(billing.restore).not.toHaveBeenCalled();
  });

  it('closes its result on the back button', async () => {
    await openMe();
    await press('Restore purchases');
    await screen.findByText('Nothing to restore');

    await pressBackButton();

    await waitFor(() => expect(screen.queryByText('Nothing to restore')).toBeNull());
  });
});
