import type { PdfToolOperations } from '@contracts/documentWorker/pdfToolOperations';

import type { Handler } from '../runtime/JobContext';

export type ToolHandler<Name extends keyof PdfToolOperations> = Handler<PdfToolOperations[Name]>;
