import type { PurchaseDependencies } from './dependencies';

export const PURCHASE_SECRETS = [];

export function createPurchaseDependencies(): PurchaseDependencies {
  return {};
}
