export * from './area';
export * from './bigha';
export * from './length';
