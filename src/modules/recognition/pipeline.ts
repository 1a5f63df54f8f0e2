import type { DocumentWorker, JobOptions } from '@/ports/documents';
import type { PdfOutput, PdfSource } from '@contracts/documentWorker/files';
import type {
  PageLayout,
  ScanOutput,
  ScanPage,
  ScanSize,
} from '@contracts/documentWorker/scanOperations';

/** A full page of print takes about 2,500 bytes. */
const TEXT_LAYER_BYTES_PER_PAGE = 3_000;
const MAX_TEXT_LAYER_SHARE = 0.2;

export interface ScanRequest {
  pages: ScanPage[];
  size: ScanSize;
  /** A saved scan, whose pages come first. A target applies to the whole result. */
  existingPdfPath?: string;
}

export interface RecognizedText {
  pageTexts: string[];
  /** The pages that have no usable text layer yet. */
  pageLayouts: PageLayout[];
}

export function getTargetBytes(size: ScanSize): number | null {
  return size.kind === 'target' ? size.targetBytes : null;
}

export function joinPageTexts(pageTexts: (string | null)[]): string {
  return pageTexts.filter(Boolean).join('\n\n');
}

/** Reports a step's progress as the part from `start` to `end` of the whole. */
function scaleProgress(options: JobOptions, start: number, end: number): JobOptions {
  return {
    ...options,
    onProgress: fraction => options.onProgress?.(start + (end - start) * fraction),
  };
}

/** Makes the PDF, leaving room under a target for the text layer that recognition adds later. */
export async function createScanPdf(
  worker: DocumentWorker,
  { pages, size, existingPdfPath }: ScanRequest,
  options: JobOptions = {},
): Promise<ScanOutput> {
  if (size.kind !== 'target') return worker.run('scan', { pages, size, existingPdfPath }, options);

  const reservedBytes = Math.min(
    pages.length * TEXT_LAYER_BYTES_PER_PAGE,
    size.targetBytes * MAX_TEXT_LAYER_SHARE,
  );
  const targetBytes = Math.floor(size.targetBytes - reservedBytes);
  if (!existingPdfPath)
    return worker.run('scan', { pages, size: { ...size, targetBytes } }, options);

  const merged = await worker.run(
    'scan',
    { pages, size: { kind: 'original' }, existingPdfPath },
    scaleProgress(options, 0, 0.4),
  );
  const { path, sizeBytes } = await worker.run(
    'fit-to-size',
    { path: merged.path, targetBytes, colorMode: 'color' },
    scaleProgress(options, 0.4, 1),
  );
  return { ...merged, path, sizeBytes };
}

/**
 * Adds the text layer, reducing the images if the file then exceeds `targetBytes`. Returns null if
 * no quality leaves room for the layer: the caller keeps its file, and so the target.
 */
export async function addTextLayer(
  worker: DocumentWorker,
  { targetBytes, ...input }: PdfSource & { pages: PageLayout[]; targetBytes: number | null },
  options: JobOptions = {},
): Promise<PdfOutput | null> {
  const searchable = await worker.run('add-text-layer', input, options);
  if (targetBytes === null || searchable.sizeBytes <= targetBytes) return searchable;
  const fitted = await worker.run(
    'fit-to-size',
    { path: searchable.path, targetBytes, colorMode: 'color' },
    options,
  );
  return fitted.isWithinTarget ? fitted : null;
}

/** Reads each page of a PDF, by its embedded text where that is usable. */
export async function recognizePdf(
  worker: DocumentWorker,
  source: PdfSource,
  options: JobOptions = {},
): Promise<RecognizedText> {
  const pageCount = (await worker.run('read-info', source, { signal: options.signal })).pageSizes
    .length;
  const result: RecognizedText = { pageTexts: [], pageLayouts: [] };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const { text, layout } = await worker.run(
      'recognize-page',
      { ...source, kind: 'pdfPage', pageIndex },
      scaleProgress(options, pageIndex / pageCount, (pageIndex + 1) / pageCount),
    );
    result.pageTexts.push(text);
    if (layout) result.pageLayouts.push({ pageIndex, layout });
  }
  return result;
}
