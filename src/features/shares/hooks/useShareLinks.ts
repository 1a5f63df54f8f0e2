export function useShareLinks(): void {}
