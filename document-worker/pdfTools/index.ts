import type { PdfToolOperations } from '@contracts/documentWorker/pdfToolOperations';

import type { HandlerLoaders } from '../runtime/JobContext';

export const pdfToolHandlers: HandlerLoaders<PdfToolOperations> = {
  merge: async () => (await import('./arrangePages')).merge,
  split: async () => (await import('./arrangePages')).split,
  'select-pages': async () => (await import('./arrangePages')).selectPages,
  'pages-per-sheet': async () => (await import('./arrangePages')).placePagesOnSheets,
  compress: async () => (await import('./reduceSize')).compress,
  'fit-to-size': async () => (await import('./reduceSize')).fitToSize,
  'create-mark': async () => (await import('./createMark')).createMark,
  'add-marks': async () => (await import('./overlays')).addMarks,
  'number-pages': async () => (await import('./overlays')).numberPages,
  'stamp-footer': async () => (await import('./stampFooter')).stampFooter,
  watermark: async () => (await import('./overlays')).addWatermark,
  redact: async () => (await import('./redact')).redact,
  'images-to-pdf': async () => (await import('./convertImages')).convertImagesToPdf,
  'card-sheet': async () => (await import('./convertImages')).createCardSheet,
  'pdf-to-images': async () => (await import('./convertImages')).convertPdfToImages,
  'remove-password': async () => (await import('./passwords')).removePassword,
  'add-password': async () => (await import('./passwords')).addPassword,
};
