import type { PurchaseDependencies } from '@functions/purchases/dependencies';

export function createDevPurchaseDependencies(): PurchaseDependencies {
  return {};
}
