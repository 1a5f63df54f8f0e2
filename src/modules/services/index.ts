export * from './services';
export * from './useDatabaseQuery';
