export * from './accountTime';
export * from './activePass';
export * from './DailyUses';
export * from './dailyUsage';
export * from './entitlement';
export * from './ProBenefits';
export * from './ProLockSheet';
export * from './useDailyLimit';
