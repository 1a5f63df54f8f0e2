export const entitlements = {} as const;
