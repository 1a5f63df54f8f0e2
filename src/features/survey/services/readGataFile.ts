import { strFromU8, strToU8 } from 'fflate';

import { AppError } from '@/domain/AppError';
import type { IncomingFile } from '@/ports/exchange';
import type { FileSystem } from '@/ports/files';
import { BYTES_PER_MB, MAX_GATA_LIST_BYTES } from '@contracts/limits';

/** The first bytes of a ZIP (xlsx, ods) and of a compound file (xls), read as Latin-1. */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const UTF8_BYTE_ORDER_MARK = '\xEF\xBB\xBF';

/** Returns null unless `bytes` are UTF-8 text. Hermes has no decoder that reports invalid input. */
function decodeUtf8(bytes: Uint8Array): string | null {
  if (bytes.includes(0)) return null;
  try {
    const text = strFromU8(bytes);
    const encodedBytes = strToU8(text);
    const isLossless =
      encodedBytes.length === bytes.length &&
      encodedBytes.every((byte, index) => byte === bytes[index]);
    return isLossless ? text : null;
  } catch {
    return null;
  }
}

export function decodeGataFile(bytes: Uint8Array): string {
  const signature = strFromU8(bytes.subarray(0, 4), true);
  if (WORKBOOK_SIGNATURES.includes(signature))
    throw new AppError('gataFileIsWorkbook', 'The file has the signature of a workbook.');
  const markLength = signature.startsWith(UTF8_BYTE_ORDER_MARK) ? UTF8_BYTE_ORDER_MARK.length : 0;
  const text = decodeUtf8(bytes.subarray(markLength));
  if (text === null) throw new AppError('gataFileNotUtf8', 'The file is not UTF-8 text.');
  return text;
}

/** Returns the text of a picked CSV file. An oversized file is refused before it is read. */
export async function readGataFile(files: FileSystem, file: IncomingFile): Promise<string> {
  if (file.sizeBytes > MAX_GATA_LIST_BYTES) {
    throw new AppError('gataFileTooLarge', `sizeBytes ${file.sizeBytes} exceeds the limit.`, {
      maxMegabytes: MAX_GATA_LIST_BYTES / BYTES_PER_MB,
    });
  }
  return decodeGataFile(await files.read(file.path));
}
