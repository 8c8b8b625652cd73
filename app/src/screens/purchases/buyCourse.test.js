import { buildCourse, createFakeServer } from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { billing as productionBilling } from '../../services/billing';
import { buildPurchaseResult } from '../../testing/billing';
import { changeAppState } from '../../testing/device';
import { openTab, press, renderApp } from '../../testing/renderApp';

const verifyRoute = 'POST /entitlements/verify';

const listVerifications = (server) => server.requests.filter(({ route }) => route === verifyRoute);

async function openCourse(services) {
  const app = await renderApp({ server: createFakeServer({ courses: [buildCourse()] }), services });
  await openTab('Courses');
  await press(/Calculus/);
  await screen.findByRole('button', { name: 'Buy' });
  return { ...app, billing: app.services.billing };
}

async function leavePurchasePending() {
  const app = await openCourse();
  app.billing.purchase.mockResolvedValueOnce(buildPurchaseResult('pending'));
  await press('Buy');
  await screen.findByRole('button', { name: 'Check payment' });
  return app;
}

/** Buys the course while verification fails. `recoverServer()` ends the failure. */
async function buyDuringOutage() {
  const app = await openCourse();
  const recoverServer = app.server.fail(verifyRoute, 503);
  await press('Buy');
  await screen.findByRole('button', { name: 'Unlock', busy: false });
  return { ...app, recoverServer };
}

describe('Buy', () => {
  it('makes the course owned once the store confirms', async () => {
    await openCourse();

    await press('Buy');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  });

  it('gives the store the user id as its account token', async () => {
    const { billing, server } = await openCourse();

    await press('Buy');

    await screen.findByText('Owned');
    const accountToken = server.state.user.id;
    expect(billing.purchase).toHaveBeenCalledWith('course.calculus', { accountToken });
  });

  it('changes nothing when the purchase is cancelled', async () => {
    const { billing, server } = await openCourse();
    billing.purchase.mockResolvedValueOnce(buildPurchaseResult('cancelled'));

    await press('Buy');

    expect(await screen.findByRole('button', { name: 'Buy', busy: false })).toBeEnabled();
    expect(listVerifications(server)).toEqual([]);
  });

  it('says that the store is unavailable with the production Billing', async () => {
    await openCourse({ billing: productionBilling });

    await press('Buy');

    expect(await screen.findByText('The store isn’t available on this device.')).toBeOnTheScreen();
  });

  it('explains a receipt that belongs to another account', async () => {
    const { server } = await openCourse();
    server.fail(verifyRoute, 409, 'purchase_of_another_account');

    await press('Buy');

    expect(await screen.findByText(/belongs to another Ashore account/)).toBeOnTheScreen();
  });

  it('works again after a refusal', async () => {
    const { server } = await openCourse();
    const recoverServer = server.fail(verifyRoute, 409, 'purchase_revoked');
    await press('Buy');
    await screen.findByText(/refunded or revoked/);
    recoverServer();

    await press('Buy');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  it('shows Pending in the course list after a restart', async () => {
    const { restartApp } = await leavePurchasePending();

    await restartApp();
    await openTab('Courses');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('grants the course when the store confirms it later', async () => {
    const { billing } = await leavePurchasePending();

    await billing.emitUpdate(buildPurchaseResult('confirmed'));

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  it('offers Buy again when the store declines it', async () => {
    const { billing } = await leavePurchasePending();

    await billing.emitUpdate(buildPurchaseResult('cancelled'));

    expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
  });
});

describe('a receipt that did not reach the server', () => {
  it('is granted on the next launch', async () => {
    const { recoverServer, restartApp } = await buyDuringOutage();
    recoverServer();

    await restartApp();
    await openTab('Courses');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  it('is granted when the app returns to the foreground', async () => {
    const { recoverServer } = await buyDuringOutage();
    await changeAppState('background');
    recoverServer();

    await changeAppState('active');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  it('is granted on reconnect', async () => {
    const { server, billing } = await openCourse();
    await act(async () => server.setOnline(false));
    await billing.emitUpdate(buildPurchaseResult('confirmed'));
    await screen.findByText(/Payment received/);

    await act(async () => server.setOnline(true));

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });

  it('is sent by Unlock without a second payment', async () => {
    const { recoverServer, billing } = await buyDuringOutage();
    recoverServer();

    await press('Unlock');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('an update from the store', () => {
  it('is sent once, and not again after a restart', async () => {
    const { billing, server, restartApp } = await openCourse();
    await billing.emitUpdate(buildPurchaseResult('confirmed'));
    await screen.findByText(/The course is yours/);

    await restartApp();
    await openTab('Courses');

    await waitFor(() => expect(listVerifications(server)).toHaveLength(1));
  });

  it('is left unfinished when another user made the purchase', async () => {
    const { billing, server } = await openCourse();
    const result = buildPurchaseResult('confirmed', { accountToken: 'another-user' });

    await billing.emitUpdate(result);

    expect(result.finish).not.toHaveBeenCalled();
    expect(listVerifications(server)).toEqual([]);
  });
});
