import type { ScanOperations } from '@contracts/documentWorker/scanOperations';

import type { HandlerLoaders } from '../runtime/JobContext';

export const scanHandlers: HandlerLoaders<ScanOperations> = {};
