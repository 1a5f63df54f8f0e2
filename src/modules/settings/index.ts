export * from './settingsStore';
export * from './useDistrictOptions';
export * from './useUpdateSettings';
