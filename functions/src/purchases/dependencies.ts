export type PurchaseDependencies = object;
