import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { openLedger, purchaseStates } from './ledger.mjs';

export const sandboxStorePath = '/sandbox-store';

const packageName = 'app.ashore';

function createRouter(ledger) {
  const router = express.Router();
  router.get('/:storeAccount', ({ params }, response) => {
    response.json(ledger.listPurchases(params.storeAccount));
  });
  router.put('/:storeAccount/:productId', ({ params, body }, response) => {
    if (!Object.hasOwn(purchaseStates, body.status)) {
      const message = `status must be one of ${Object.keys(purchaseStates).join(', ')}`;
      response.status(400).json({ code: 'invalid_request', message });
      return;
    }
    response.json(ledger.setPurchaseStatus({ ...body, ...params }));
  });
  router.post('/:storeAccount/:productId/finish', ({ params, body }, response) => {
    ledger.finishPurchase({ ...body, ...params });
    response.sendStatus(204);
  });
  return router;
}

/**
 * Starts the store that the fake Billing buys from. `settings` make the server trust its key.
 * Without `host` it listens on every interface, for a phone.
 */
export async function startSandboxStore({ host, port, ledgerFile }) {
  const ledger = openLedger({ packageName, file: ledgerFile });
  const server = express()
    .use(sandboxStorePath, cors(), express.json(), createRouter(ledger))
    .listen(port, host);
  await once(server, 'listening');
  return {
    settings: { GOOGLE_PLAY_PACKAGE_NAME: packageName, GOOGLE_PLAY_PUBLIC_KEY: ledger.publicKey },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
