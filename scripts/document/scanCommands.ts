import { readFile } from 'node:fs/promises';

import {
  addTextLayer,
  createScanPdf,
  getTargetBytes,
  joinPageTexts,
  recognizePdf,
} from '@/modules/recognition/pipeline';
import type { DocumentWorker } from '@/ports/documents';
import type { PdfOutput } from '@contracts/documentWorker/files';
import {
  type PageLayout,
  SCAN_FILTERS,
  type ScanFilter,
  type ScanPage,
  type ScanSize,
  WHOLE_PHOTO,
} from '@contracts/documentWorker/scanOperations';
import { BYTES_PER_KB } from '@contracts/limits';

import {
  type CommandArguments,
  type DocumentCommand,
  getChoiceOption,
  getIntegerOption,
} from './command';

/** The app's steps from photos to a searchable PDF, with no draft and no queue between them. */
export async function scanPhotos(
  worker: DocumentWorker,
  photoPaths: string[],
  { filter, size }: { filter: ScanFilter; size: ScanSize },
): Promise<PdfOutput> {
  const pages: ScanPage[] = [];
  for (const path of photoPaths) {
    const { corners } = await worker.run('detect-page', { path });
    pages.push({ path, corners: corners ?? WHOLE_PHOTO, quarterTurns: 0, filter });
  }
  const scan = await createScanPdf(worker, { pages, size });
  const targetBytes = getTargetBytes(size);
  if (targetBytes !== null && scan.sizeBytes > targetBytes) {
    throw new Error(
      `The smallest size reached is ${scan.sizeBytes} bytes; the target is ${targetBytes}.`,
    );
  }
  const layouts: PageLayout[] = [];
  for (const [pageIndex, path] of scan.pageImagePaths.entries()) {
    const { layout } = await worker.run('recognize-page', { kind: 'scanPage', path });
    if (layout) layouts.push({ pageIndex, layout });
  }
  return (await addTextLayer(worker, { path: scan.path, pages: layouts, targetBytes })) ?? scan;
}

function getSizeOption(args: CommandArguments): ScanSize {
  if (args.options['target-kb'] === undefined) {
    return { kind: getChoiceOption(args, 'size', ['original', 'medium']) };
  }
  return { kind: 'target', targetBytes: getIntegerOption(args, 'target-kb') * BYTES_PER_KB };
}

export const scanCommands: Record<string, DocumentCommand> = {
  scan: {
    usage: `<photo>... [--filter ${SCAN_FILTERS.join('|')}] [--size original|medium] [--target-kb N]`,
    async run(worker, args) {
      const photoPaths = args.sources.map(source => source.path);
      const filter = getChoiceOption(args, 'filter', SCAN_FILTERS);
      return [await scanPhotos(worker, photoPaths, { filter, size: getSizeOption(args) })];
    },
  },
  'recognize-text': {
    usage: '<image or pdf>...',
    async run(worker, { sources }) {
      const pageTexts: string[] = [];
      for (const source of sources) {
        if ((await readFile(source.path)).subarray(0, 1024).includes('%PDF-')) {
          pageTexts.push(...(await recognizePdf(worker, source)).pageTexts);
        } else {
          pageTexts.push(
            (await worker.run('recognize-page', { kind: 'photo', path: source.path })).text,
          );
        }
      }
      return joinPageTexts(pageTexts);
    },
  },
};
