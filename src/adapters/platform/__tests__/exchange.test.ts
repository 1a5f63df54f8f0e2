import { AppState, Platform } from 'react-native';

import { mockNativeModule } from '@test/native/mockNativeModule';

import type * as OutgoingFilesModule from '../outgoingFiles';
import type * as PickersModule from '../pickers';
import type * as SharingModule from '../sharing';
import { createNativeError, fileManager, platformSupport } from './fileModules';

const documentPicker = mockNativeModule('RNDocumentPicker', [
  'isKnownType',
  'keepLocalCopy',
  'pick',
  'writeDocuments',
]);
const imagePicker = mockNativeModule('ImagePicker', ['launchImageLibrary']);
const share = mockNativeModule('RNShare', ['isBase64File', 'open']);

const { sweepOutgoingFiles }: typeof OutgoingFilesModule = require('../outgoingFiles');
const { pickers }: typeof PickersModule = require('../pickers');
const { shareReceiver, shareSheet }: typeof SharingModule = require('../sharing');

const PDF = { path: 'items/a.pdf', name: 'माप #1.pdf', mimeType: 'application/pdf' };

afterEach(() => jest.restoreAllMocks());

describe('pickers', () => {
  it('moves a picked document under tmp/ without using its name as a path', async () => {
    documentPicker.pick.mockResolvedValue([{ uri: 'content://a', name: '../खतौनी.PDF' }]);
    documentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/a%20b/file' },
    ]);
    expect(await pickers.pickFiles({ isMultiple: false })).toEqual([
      { path: 'tmp/uuid.pdf', name: '../खतौनी.PDF', sizeBytes: 42 },
    ]);
    expect(fileManager.moveFile.mock.calls[0].slice(0, 2)).toEqual([
      '/cache/a b/file',
      '/documents/data/tmp/uuid.pdf',
    ]);
  });

  it('hands on an empty document, which Android refuses to copy', async () => {
    documentPicker.pick.mockResolvedValue([{ uri: 'content://a', name: 'empty.csv' }]);
    documentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied to the destination file' },
    ]);
    expect(await pickers.pickFiles({ isMultiple: false })).toEqual([
      { path: 'tmp/uuid.csv', name: 'empty.csv', sizeBytes: 0 },
    ]);
  });

  it('leaves a HEIC on Android to the subsampling resizer', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    imagePicker.launchImageLibrary.mockImplementation((_options, respond) => respond({}));
    await pickers.pickImages({ isMultiple: false });
    expect(imagePicker.launchImageLibrary.mock.calls[0][0].assetRepresentationMode).toBe('current');
  });

  it('resolves to no files when the document picker is cancelled', async () => {
    documentPicker.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickers.pickFiles({ isMultiple: true })).toEqual([]);
  });

  it('offers every file on iOS for a MIME type that it does not know', async () => {
    documentPicker.isKnownType.mockReturnValue({ isKnown: false, UTType: null });
    documentPicker.pick.mockResolvedValue([]);
    await pickers.pickFiles({ mimeTypes: ['application/gpx+xml'], isMultiple: false });
    expect(documentPicker.pick.mock.calls[0][0].type).toEqual(['public.item']);
  });

  it('resolves to no files when the gallery is cancelled', async () => {
    imagePicker.launchImageLibrary.mockImplementation((_options, respond) =>
      respond({ didCancel: true }),
    );
    expect(await pickers.pickImages({ isMultiple: true })).toEqual([]);
  });

  it('resolves to false when saving is cancelled', async () => {
    documentPicker.writeDocuments.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
    expect(await pickers.saveFile(PDF)).toBe(false);
  });

  it('rejects when the chosen location cannot be written', async () => {
    documentPicker.writeDocuments.mockResolvedValue([{ uri: 'file:///a', error: 'read-only' }]);
    await expect(pickers.saveFile(PDF)).rejects.toThrow('read-only');
  });
});

describe('shareSheet', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    share.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  });

  it("sends a cached copy under the recipient's file name", async () => {
    await shareSheet.sendFiles([PDF]);
    expect(share.open.mock.calls[0][0]).toMatchObject({
      url: 'file:///cache/outgoing/uuid/%E0%A4%AE%E0%A4%BE%E0%A4%AA%20%231.pdf',
      type: 'application/pdf',
    });
  });

  it('shortens a name to 255 bytes and keeps its extension', async () => {
    await shareSheet.sendFiles([{ ...PDF, name: `${'क'.repeat(100)}.pdf` }]);
    expect(platformSupport.copyFile.mock.calls[0][1]).toBe(
      `/cache/outgoing/uuid/${'क'.repeat(83)}.pdf`,
    );
  });

  it('sweeps only the copies that are over a day old', async () => {
    fileManager.readDir.mockResolvedValue([
      { path: '/cache/outgoing/old', mtime: Date.parse('2027-01-12T10:00Z') / 1000 },
      { path: '/cache/outgoing/recent', mtime: Date.parse('2027-01-14T09:00Z') / 1000 },
    ]);
    await sweepOutgoingFiles(new Date('2027-01-14T10:00Z'));
    expect(fileManager.unlink.mock.calls).toEqual([['/cache/outgoing/old']]);
  });
});

describe('shareReceiver', () => {
  const sharedFiles = [{ path: '/cache/shared-1', name: 'order.pdf' }];
  const expectedFiles = [{ path: 'tmp/uuid.pdf', name: 'order.pdf', sizeBytes: 42 }];

  it('delivers the files that launched the app', async () => {
    platformSupport.takeSharedFiles.mockResolvedValue(sharedFiles);
    expect(await new Promise(resolve => shareReceiver.subscribe(resolve))).toEqual(expectedFiles);
  });

  it('delivers files when the app returns to the foreground', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    platformSupport.takeSharedFiles.mockResolvedValueOnce([]).mockResolvedValue(sharedFiles);
    const delivery = new Promise(resolve => shareReceiver.subscribe(resolve));
    addListener.mock.lastCall![1]('active');
    expect(await delivery).toEqual(expectedFiles);
  });
});
