import { DOMParser, type Document } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';

import { AppError } from '@/domain/AppError';

import { assertGeoFileSize, createDamagedFileError, createFormatError } from './errors';

export interface KmlDocument {
  document: Document;
  /** Where the document lies in its archive: empty, or ending in a slash. */
  directory: string;
}

export type GeoFile =
  | { format: 'geojson'; content: unknown }
  | { format: 'gpx'; document: Document }
  | { format: 'kml'; documents: KmlDocument[]; entries: Map<string, Uint8Array> };

function runParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof AppError ? error : createDamagedFileError(error);
  }
}

/** `trim` also removes a byte order mark. */
function decodeText(bytes: Uint8Array): string {
  return runParser(() => strFromU8(bytes)).trim();
}

function parseXml(text: string): Document {
  // Recoverable faults, such as a bare "&" in a name, are common in hand-edited files.
  const parser = new DOMParser({ locator: false, onError: () => undefined });
  return runParser(() => parser.parseFromString(text, 'text/xml'));
}

function openKmz(bytes: Uint8Array): GeoFile {
  let unzippedByteCount = 0;
  const unzipped = runParser(() =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        unzippedByteCount += originalSize;
        assertGeoFileSize(unzippedByteCount);
        return !name.startsWith('__MACOSX/');
      },
    }),
  );
  const entries = new Map(Object.entries(unzipped));
  const documents = [...entries]
    .filter(([name]) => /\.kml$/i.test(name))
    .map(([name, content]) => ({
      document: parseXml(decodeText(content)),
      directory: name.slice(0, name.lastIndexOf('/') + 1),
    }));
  if (documents.length === 0) throw createFormatError();
  return { format: 'kml', documents, entries };
}

/** Recognises the format by content, because messaging apps rename files and drop extensions. */
export function openGeoFile(bytes: Uint8Array): GeoFile {
  assertGeoFileSize(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 2));
  if (signature === 'PK') return openKmz(bytes);
  if (signature === '\xFF\xFE' || signature === '\xFE\xFF') {
    throw new AppError('geoEncodingUnsupported', 'The text is UTF-16; only UTF-8 is supported.');
  }

  const text = decodeText(bytes);
  if (text === '') throw new AppError('geoFileEmpty', 'The file has no content.');
  if (text.startsWith('{'))
    return { format: 'geojson', content: runParser(() => JSON.parse(text)) };
  if (!text.startsWith('<')) throw createFormatError();

  const document = parseXml(text);
  switch (document.documentElement?.localName) {
    case 'gpx':
      return { format: 'gpx', document };
    case 'kml':
    case 'Document':
      return { format: 'kml', documents: [{ document, directory: '' }], entries: new Map() };
    default:
      throw createFormatError();
  }
}

export function hasKmlElement(file: GeoFile, tagName: string): boolean {
  return (
    file.format === 'kml' &&
    file.documents.some(({ document }) => document.getElementsByTagNameNS('*', tagName).length > 0)
  );
}
