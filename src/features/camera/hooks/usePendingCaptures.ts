export function usePendingCaptures(): void {}
