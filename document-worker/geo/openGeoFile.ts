import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/index-native.js';

import { AppError } from '@/domain/AppError';

import { assertGeoFileSize, createDamagedFileError, createFormatError } from './errors';
import { type ElementHandlers, type ProgressReporter, streamXml } from './streamXml';

/** Comments hide tags, and declarations begin with "?" or "!". */
const COMMENT_OR_START_TAG = /<!--[^]*?(?:-->|$)|<(?:[\w.-]+:)?(\w+)/g;

export interface KmlFile {
  format: 'kml';
  /** `directory` is where the document lies in its archive: empty, or ending in a slash. */
  documents: { xml: string; directory: string }[];
  entries: Map<string, Uint8Array>;
}

export type GeoFile = KmlFile | { format: 'geojson' | 'gpx'; text: string };

function decodeText(bytes: Uint8Array): string {
  if (/^(\xFF\xFE|\xFE\xFF)/.test(String.fromCharCode(...bytes.subarray(0, 2)))) {
    throw new AppError('geoEncodingUnsupported', 'The text is UTF-16; only UTF-8 is supported.');
  }
  const text = new TextDecoder().decode(bytes).trim();
  if (text === '') throw new AppError('geoFileEmpty', 'The file has no content.');
  return text;
}

function findRootName(xml: string): string | null {
  for (const [, localName] of xml.matchAll(COMMENT_OR_START_TAG)) {
    if (localName) return localName;
  }
  return null;
}

/** Without the checksum, a damaged entry can inflate to well-formed XML with other digits. */
async function unzipEntries(bytes: Uint8Array): Promise<Map<string, Uint8Array>> {
  // Streaming writers leave local headers that differ from the central directory.
  const options = { useWebWorkers: false, checkCrc32: true, strictness: 'tolerant' } as const;
  const entries = await new ZipReader(new Uint8ArrayReader(bytes), options).getEntries();
  assertGeoFileSize(entries.reduce((total, entry) => total + entry.uncompressedSize, 0));
  const contents = new Map<string, Uint8Array>();
  for (const entry of entries) {
    if (entry.directory || entry.filename.startsWith('__MACOSX/')) continue;
    contents.set(entry.filename, await entry.getData(new Uint8ArrayWriter()));
  }
  return contents;
}

async function openKmz(bytes: Uint8Array): Promise<KmlFile> {
  const entries = await unzipEntries(bytes).catch((error: unknown) => {
    throw error instanceof AppError ? error : createDamagedFileError(error);
  });
  const documents = [...entries]
    .filter(([name]) => /\.kml$/i.test(name))
    .map(([name, content]) => ({
      xml: decodeText(content),
      directory: name.slice(0, name.lastIndexOf('/') + 1),
    }));
  if (documents.length === 0) throw createFormatError();
  return { format: 'kml', documents, entries };
}

/** Recognises the format by content, because messaging apps rename files and drop extensions. */
export async function openGeoFile(bytes: Uint8Array): Promise<GeoFile> {
  if (String.fromCharCode(...bytes.subarray(0, 2)) === 'PK') return openKmz(bytes);
  const text = decodeText(bytes);
  if (text.startsWith('{')) return { format: 'geojson', text };
  switch (text.startsWith('<') && findRootName(text)) {
    case 'gpx':
      return { format: 'gpx', text };
    case 'kml':
    case 'Document':
      return { format: 'kml', documents: [{ xml: text, directory: '' }], entries: new Map() };
    default:
      throw createFormatError();
  }
}

/** Streams each document of `file` through the handlers that are created for its directory. */
export async function streamKmlFile(
  { documents }: KmlFile,
  createHandlers: (directory: string) => ElementHandlers,
  reportProgress: ProgressReporter,
): Promise<void> {
  for (const [index, { xml, directory }] of documents.entries()) {
    await streamXml(xml, createHandlers(directory), fraction =>
      reportProgress((index + fraction) / documents.length),
    );
  }
}
