import { mockNativeModule } from '@test/native/mockNativeModule';

// These libraries are bindings to native code throughout.
jest.mock('react-native-quick-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('react-native-quick-base64', () => require('base64-js'));

export const fileManager = mockNativeModule(
  'RNFSManager',
  [
    'appendFile',
    'exists',
    'getFSInfo',
    'mkdir',
    'moveFile',
    'readDir',
    'stat',
    'unlink',
    'writeFile',
  ],
  {
    RNFSDocumentDirectoryPath: '/documents',
    RNFSCachesDirectoryPath: '/cache',
    RNFSFileTypeRegular: 0,
    RNFSFileTypeDirectory: 1,
  },
);

export const platformSupport = mockNativeModule('PlatformSupport', [
  'appendFileRanges',
  'copyFile',
  'getImageSize',
  'readFileRange',
  'renameFile',
  'takeSharedFiles',
  'writeJpeg',
]);

beforeEach(() => {
  fileManager.exists.mockResolvedValue(true);
  fileManager.getFSInfo.mockResolvedValue({ freeSpace: 1_000_000_000 });
  fileManager.stat.mockResolvedValue({ size: 42, type: 0 });
});

export function createNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}
