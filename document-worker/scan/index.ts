import type { ScanOperations } from '@contracts/documentWorker/scanOperations';

import type { HandlerLoaders } from '../runtime/JobContext';

export const scanHandlers: HandlerLoaders<ScanOperations> = {
  'detect-page': async () => (await import('./pageOperations')).detectPageCorners,
  'preview-page': async () => (await import('./pageOperations')).previewPage,
  scan: async () => (await import('./createScanPdf')).createScanPdf,
  'recognize-page': async () => (await import('../ocr/recognizePage')).recognizePage,
  'add-text-layer': async () => (await import('../ocr/addTextLayer')).addTextLayer,
};
