import { createArchivePorts } from '..';

const mockNativeModule = {
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));

require('react-native').NativeModules.RNZipArchive = mockNativeModule;

const { zipArchiver } = createArchivePorts();
const { signal } = new AbortController();

describe('zipArchiver', () => {
  it('zips a directory under the data root without compression', async () => {
    await zipArchiver.zipDirectory('tmp/part', 'tmp/part.zip', signal);

    expect(mockNativeModule.zipFolder).toHaveBeenCalledWith(
      '/documents/data/tmp/part',
      '/documents/data/tmp/part.zip',
      0,
    );
  });

  it.each([
    ['ERR_UNZIP', 'Zip headers not found', 'archiveDamaged'],
    ['ERR_UNSAFE_PATH', 'Entry is outside of the target directory', 'archiveDamaged'],
    ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)', 'storageFull'],
  ])('maps %s "%s" to %s', async (code, message, kind) => {
    mockNativeModule.unzip.mockRejectedValue(Object.assign(new Error(message), { code }));

    await expect(zipArchiver.unzip('tmp/a.zip', 'tmp/a', signal)).rejects.toMatchObject({ kind });
  });

  it('reports an abort as cancelled', async () => {
    const controller = new AbortController();
    mockNativeModule.unzip.mockReturnValue(new Promise(() => {}));

    const result = zipArchiver.unzip('tmp/a.zip', 'tmp/a', controller.signal);
    controller.abort();

    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
  });
});
