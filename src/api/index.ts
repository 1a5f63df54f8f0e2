export * from './createMediaStore';
export * from './sendApiRequest';
