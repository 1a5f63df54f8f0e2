import type * as FilesModule from '../files';
import type * as ImageResizerModule from '../imageResizer';
import { createNativeError, fileManager, platformSupport } from './fileModules';

const { appendRanges, files }: typeof FilesModule = require('../files');
const { imageResizer }: typeof ImageResizerModule = require('../imageResizer');

describe('files', () => {
  it('writes bytes as base64 under the data root', async () => {
    await files.write('items/a.bin', Uint8Array.of(0, 255, 16));
    expect(fileManager.writeFile.mock.calls[0].slice(0, 2)).toEqual([
      '/documents/data/items/a.bin',
      'AP8Q',
    ]);
  });

  it('creates the parent directory of a new file', async () => {
    await files.append('items/2027/a.bin', new Uint8Array());
    expect(fileManager.mkdir.mock.calls[0][0]).toBe('/documents/data/items/2027');
  });

  it('reads a range beyond 2 GB', async () => {
    platformSupport.readFileRange.mockResolvedValue('AP8Q');
    expect(await files.readRange('tiles/a', 3e9, 3)).toEqual(Uint8Array.of(0, 255, 16));
    expect(platformSupport.readFileRange).toHaveBeenCalledWith('/documents/data/tiles/a', 3e9, 3);
  });

  it('reads a whole file as one range of its size', async () => {
    platformSupport.readFileRange.mockResolvedValue('AP8Q');
    await files.read('items/a');
    expect(platformSupport.readFileRange).toHaveBeenCalledWith('/documents/data/items/a', 0, 42);
  });

  it('replaces a file by renaming, without removing the target first', async () => {
    await files.move('tmp/a', 'items/a');
    expect(platformSupport.renameFile).toHaveBeenCalledWith(
      '/documents/data/tmp/a',
      '/documents/data/items/a',
    );
    expect(fileManager.unlink).not.toHaveBeenCalled();
  });

  it.each(['../database/sihadda.db', 'items/../../x', '/etc/hosts'])('refuses %s', async path => {
    await expect(files.read(path)).rejects.toThrow('must be relative to the data root');
  });

  it('reports a missing file although Android gives the error no code', async () => {
    fileManager.stat.mockRejectedValue(new Error('File does not exist'));
    fileManager.exists.mockResolvedValue(false);
    await expect(files.getSize('items/a')).rejects.toMatchObject({ kind: 'fileMissing' });
  });

  it('reports a full disk from the ENOSPC message on Android', async () => {
    platformSupport.copyFile.mockRejectedValue(new Error('ENOSPC (No space left on device)'));
    await expect(files.copy('tmp/a', 'items/a')).rejects.toMatchObject({ kind: 'storageFull' });
  });

  it('reports a full disk that iOS describes as ENOENT', async () => {
    fileManager.writeFile.mockRejectedValue(createNativeError('ENOENT'));
    fileManager.getFSInfo.mockResolvedValue({ freeSpace: 100 });
    await expect(files.write('a', new Uint8Array(200))).rejects.toMatchObject({
      kind: 'storageFull',
    });
  });

  it('passes any other failure on unchanged', async () => {
    const error = createNativeError('EACCES');
    fileManager.writeFile.mockRejectedValue(error);
    await expect(files.write('a', new Uint8Array())).rejects.toBe(error);
  });

  it('does not unlink a missing path', async () => {
    fileManager.exists.mockResolvedValue(false);
    await files.remove('tmp');
    expect(fileManager.unlink).not.toHaveBeenCalled();
  });

  it('lists nested files by relative path', async () => {
    fileManager.readDir
      .mockResolvedValueOnce([
        { name: 'a.pdf', size: 5, type: 0 },
        { name: 'nested', size: 4096, type: 1 },
      ])
      .mockResolvedValueOnce([{ name: 'b.jpg', size: 7, type: 0 }]);
    expect(await files.list('items')).toEqual([
      { path: 'items/a.pdf', sizeBytes: 5 },
      { path: 'items/nested/b.jpg', sizeBytes: 7 },
    ]);
  });

  it('percent-encodes a URI', () => {
    expect(files.getUri('items/a #1.pdf')).toBe('file:///documents/data/items/a%20%231.pdf');
  });
});

describe('appendRanges', () => {
  const ranges = [
    { path: 'items/a', offset: 5, byteCount: 10 },
    { path: 'items/b', offset: 3e9, byteCount: 20 },
  ];

  it('passes the ranges as parallel arrays of absolute paths, offsets and sizes', async () => {
    await appendRanges('tmp/merged', ranges);
    expect(platformSupport.appendFileRanges).toHaveBeenCalledWith(
      '/documents/data/tmp/merged',
      ['/documents/data/items/a', '/documents/data/items/b'],
      [5, 3e9],
      [10, 20],
    );
  });

  it('reports any missing source as fileMissing', async () => {
    platformSupport.appendFileRanges.mockRejectedValue(createNativeError('EIO'));
    fileManager.exists.mockImplementation(async path => !path.endsWith('items/b'));
    await expect(appendRanges('tmp/merged', ranges)).rejects.toMatchObject({ kind: 'fileMissing' });
  });
});

describe('imageResizer', () => {
  it('reports undecodable data as imageUnreadable', async () => {
    platformSupport.writeJpeg.mockRejectedValue(createNativeError('EIMAGE'));
    await expect(imageResizer.writeJpeg('tmp/a', 'tmp/b', 100)).rejects.toMatchObject({
      kind: 'imageUnreadable',
    });
  });

  it('reports a missing image as fileMissing', async () => {
    platformSupport.getImageSize.mockRejectedValue(createNativeError('EIMAGE'));
    fileManager.exists.mockResolvedValue(false);
    await expect(imageResizer.getSize('tmp/a')).rejects.toMatchObject({ kind: 'fileMissing' });
  });
});
