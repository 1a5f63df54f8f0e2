export * from './createMediaStore';
export * from './encryptedChunks';
export * from './sendApiRequest';
