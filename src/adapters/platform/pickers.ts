import {
  type DocumentPickerResponse,
  errorCodes,
  isKnownType,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { IncomingFile, Pickers } from '@/ports/exchange';

import { getErrorCode, guardWrite } from './fileErrors';
import { createEmptyIncomingFile, moveIncomingFile } from './incomingFiles';
import { removeOutgoingFile, stageOutgoingFile } from './outgoingFiles';
import { convertUriToPath } from './paths';

const UNNAMED_FILE = 'file';
/** On Android the library refuses to copy an empty file, which the importer has to explain. */
const EMPTY_FILE_ERROR = 'No data was copied';

function ignoreCancellation(error: unknown): [] {
  if (getErrorCode(error) !== errorCodes.OPERATION_CANCELED) throw error;
  return [];
}

/** iOS filters by uniform type identifier. A MIME type that it does not know offers every file. */
function getPickerType(mimeType: string): string {
  if (Platform.OS === 'android') return mimeType;
  if (mimeType === 'image/*') return 'public.image';
  return isKnownType({ kind: 'mimeType', value: mimeType }).UTType ?? 'public.item';
}

async function importDocument({ uri, name }: DocumentPickerResponse): Promise<IncomingFile> {
  const localUri = await guardWrite(async () => {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: UNNAMED_FILE }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'success') return copy.localUri;
    if (copy.copyError.startsWith(EMPTY_FILE_ERROR)) return null;
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  });
  return localUri === null
    ? createEmptyIncomingFile(name ?? UNNAMED_FILE)
    : moveIncomingFile(convertUriToPath(localUri), name ?? UNNAMED_FILE);
}

function importImage({ uri, fileName }: Asset): Promise<IncomingFile> {
  if (!uri) throw new Error('launchImageLibrary returned an asset with no uri.');
  return moveIncomingFile(convertUriToPath(uri), fileName ?? UNNAMED_FILE);
}

export const pickers: Pickers = {
  async pickFiles({ mimeTypes, isMultiple }) {
    const documents = await pick({
      type: mimeTypes?.map(getPickerType),
      allowMultiSelection: isMultiple,
    }).catch(ignoreCancellation);
    return Promise.all(documents.map(importDocument));
  },

  async pickImages({ isMultiple }) {
    // No maxWidth or quality: either makes the library decode at full size and drop EXIF data.
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: isMultiple ? 0 : 1,
      // On Android the library would also convert a HEIC at full size. iOS converts it itself.
      assetRepresentationMode: Platform.OS === 'android' ? 'current' : 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`launchImageLibrary failed: ${response.errorCode} ${response.errorMessage}`);
    }
    return Promise.all((response.assets ?? []).map(importImage));
  },

  async saveFile(file) {
    const uri = await stageOutgoingFile(file);
    try {
      const [result] = await saveDocuments({
        sourceUris: [uri],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }).catch(ignoreCancellation);
      if (result?.error) throw new Error(`saveDocuments failed: ${result.error}`);
      return result !== undefined;
    } finally {
      await removeOutgoingFile(uri);
    }
  },
};
