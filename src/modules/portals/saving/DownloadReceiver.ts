import { toByteArray } from 'base64-js';

import { AppError } from '@/domain/AppError';
import { createTemporaryPath, type Services } from '@/modules/services';
import type { PageEvent } from '@contracts/portalScripts/browser';

export interface DownloadedFile {
  path: string;
  sourceUrl: string;
}

const FAILURE_KINDS = {
  notPdf: 'portalFileNotPdf',
  tooLarge: 'portalFileTooLarge',
  unreachable: 'portalDownloadFailed',
};

/** Writes the chunks of a page's download, in order, to a temporary file. */
export class DownloadReceiver {
  private path: string | null = null;
  private writes: Promise<void> = Promise.resolve();

  constructor(private readonly services: Services) {}

  /** Resolves to the file after its last event. Rejects if the download or a write failed. */
  async handleEvent(event: PageEvent): Promise<DownloadedFile | undefined> {
    const { path } = this;
    if (event.type === 'downloadStart') {
      this.path = createTemporaryPath(this.services, 'pdf');
      this.writes = Promise.resolve();
    } else if (event.type === 'downloadChunk' && path) {
      const { files } = this.services.ports;
      this.writes = this.writes.then(() => files.append(path, toByteArray(event.base64)));
      // A failed write is reported once, by the last event.
      await this.writes.catch(() => undefined);
    } else if (event.type === 'downloadEnd' && path) {
      this.path = null;
      await this.writes;
      return { path, sourceUrl: event.sourceUrl };
    } else if (event.type === 'downloadFailure') {
      this.path = null;
      throw new AppError(FAILURE_KINDS[event.reason], `The download failed: ${event.reason}.`);
    }
    return undefined;
  }
}
