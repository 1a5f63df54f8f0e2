import type { CoreOperations } from '@contracts/documentWorker/coreOperations';

import type { HandlerLoaders } from './runtime/JobContext';

const loadReader = () => import('./pdfium/readOperations');

export const coreHandlers: HandlerLoaders<CoreOperations> = {
  'lay-out': async () => (await import('./layout/layOutDocument')).layOutDocument,
  'read-info': async () => (await loadReader()).readInfo,
  'render-page': async () => (await loadReader()).renderPage,
  'extract-text': async () => (await loadReader()).extractText,
};
