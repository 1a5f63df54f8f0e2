import { z } from 'zod';

import { defineEndpoint, emptyBodySchema } from '@contracts/api/endpoint';
import { preparePurchase, redeemReceipt, startTrial } from '@contracts/api/purchases';

import { readAccount } from '../accounts/readAccount';
import { addPublicEndpoint, addSignedInEndpoint, type ServerModule } from '../core/routing';
import { recordCheckout } from './checkout';
import { consumeRemainingPurchases } from './consuming';
import { grantPurchase } from './granting';
import { getPurchaseCollection } from './purchaseRecords';
import { revokePurchase, revokeVoidedPurchases } from './refunds';
import { grantTrial } from './trials';

/** Called by the App Store, whose signature is the only authority. */
export const appStoreNotifications = defineEndpoint(
  'appStoreNotifications',
  z.object({ signedPayload: z.string() }),
  emptyBodySchema,
);

export const purchasesModule: ServerModule = {
  addRoutes(router, dependencies) {
    addSignedInEndpoint(router, dependencies, preparePurchase, recordCheckout);

    addSignedInEndpoint(router, dependencies, startTrial, async (_dependencies, caller, body) => {
      await grantTrial(dependencies, caller, body);
      return readAccount(dependencies, caller);
    });

    addSignedInEndpoint(
      router,
      dependencies,
      redeemReceipt,
      async (_dependencies, caller, receipt) => {
        const entitlementId = await grantPurchase(dependencies, caller, receipt);
        return { entitlementId, account: await readAccount(dependencies, caller) };
      },
    );

    addPublicEndpoint(router, appStoreNotifications, async ({ signedPayload }) => {
      const storeId = await dependencies.stores.appStore.readRefundNotification(signedPayload);
      if (storeId) await revokePurchase(dependencies, 'appStore', storeId);
      return {};
    });
  },

  // An old receipt cannot be granted again, because a new account has another accountToken.
  async deleteAccountData({ firestore }, uid) {
    const { docs } = await getPurchaseCollection(firestore).where('uid', '==', uid).get();
    await Promise.all(docs.map(snapshot => snapshot.ref.delete()));
  },

  async runMaintenance(dependencies) {
    await consumeRemainingPurchases(dependencies);
    await revokeVoidedPurchases(dependencies);
  },
};
