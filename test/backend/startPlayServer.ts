import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { auth } from '@googleapis/androidpublisher';
import express from 'express';

import { createPlayStore } from '@functions/purchases/createPlayStore';

import { addCleanup } from '../harness/createTestServices';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.sihadda/purchases';
const ACCESS_TOKEN = 'test-access-token';

/** A loopback stand-in for the Play Developer API, and the real client pointed at it. */
export async function startPlayServer() {
  const purchases = new Map();
  const voidedTokens: string[] = [];
  /** A status set here answers every request of that kind. */
  const failures = { get: 0, consume: 0 };

  const sendError = (response, code: number) =>
    response.status(code).json({ error: { code, message: 'Refused', errors: [] } });
  const findPurchase = ({ productId, token }) =>
    purchases.get(token)?.orderedProductId === productId ? purchases.get(token).body : undefined;

  const server = express()
    .use((request, response, next) =>
      request.get('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : sendError(response, 401),
    )
    .get(`${PURCHASES_PATH}/products/:productId/tokens/:token`, ({ params }, response) => {
      const purchase = findPurchase(params);
      if (failures.get || !purchase) return sendError(response, failures.get || 400);
      return response.json(purchase);
    })
    .post(
      `${PURCHASES_PATH}/products/:productId/tokens/:token\\:consume`,
      ({ params }, response) => {
        const purchase = findPurchase(params);
        if (failures.consume || purchase?.consumptionState !== 0)
          return sendError(response, failures.consume || 400);
        purchase.consumptionState = 1;
        return response.status(204).end();
      },
    )
    // One purchase a page.
    .get(`${PURCHASES_PATH}/voidedpurchases`, ({ query }, response) => {
      const index = Number(query.token ?? 0);
      const purchaseToken = voidedTokens[index];
      response.json({
        ...(purchaseToken && { voidedPurchases: [{ purchaseToken }] }),
        ...(voidedTokens[index + 1] && { tokenPagination: { nextPageToken: String(index + 1) } }),
      });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());

  // With a fixed access token, the client looks for no credentials.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: ACCESS_TOKEN });

  return {
    store: createPlayStore({
      packageName: 'app.sihadda',
      auth: authClient,
      rootUrl: `http://127.0.0.1:${server.address().port}/`,
    }),
    failures,
    voidedTokens,
    isConsumed: ({ token }) => purchases.get(token).body.consumptionState === 1,
    /** Records a purchase with these fields of `ProductPurchase`, and returns its receipt. */
    addPurchase(productId: string, fields = {}) {
      const token = `${randomUUID()}.AO-J1_x`;
      const body = {
        purchaseState: 0,
        consumptionState: 0,
        purchaseTimeMillis: String(Date.now()),
        ...fields,
      };
      purchases.set(token, { orderedProductId: productId, body });
      return { store: 'play', productId, token };
    },
  };
}
