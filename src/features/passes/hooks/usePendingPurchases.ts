export function usePendingPurchases(): void {}
