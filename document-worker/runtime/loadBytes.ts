import { AppError } from '@/domain/AppError';

/**
 * Reads a file by URI, or a bundled asset by name. Android's WebView rejects `fetch()` of `file:`
 * URLs but allows XMLHttpRequest.
 */
export function loadBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(new Uint8Array(request.response as ArrayBuffer));
    request.onerror = () => reject(new AppError('fileMissing', `Cannot read "${uri}".`));
    request.send();
  });
}
