import { toByteArray } from 'base64-js';

import type { uploadScript } from '@contracts/portalScripts/browser';

import { getPageState } from '../browser/pageState';
import type { ScriptHandler } from '../runtime/runScript';

export const handleCall: ScriptHandler<typeof uploadScript> = async ({
  name,
  mimeType,
  base64,
}) => {
  const { fileInput } = getPageState();
  if (!fileInput) throw new Error('No file input has asked for a file.');
  const transfer = new DataTransfer();
  transfer.items.add(new File([new Uint8Array(toByteArray(base64))], name, { type: mimeType }));
  fileInput.files = transfer.files;
  fileInput.dispatchEvent(new Event('input', { bubbles: true }));
  fileInput.dispatchEvent(new Event('change', { bubbles: true }));
  return null;
};
