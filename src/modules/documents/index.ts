export * from './blocks';
export * from './composeDocument';
