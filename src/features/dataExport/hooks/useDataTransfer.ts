import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArchiveJobOptions, ImportSummary } from '@/modules/archive';
import { useServices } from '@/modules/services';
import { useToolJob } from '@/modules/toolFlow';

import { type ExportPart, type ExportSummary, exportZipFiles } from '../services/exportZipFiles';
import { importZipFiles } from '../services/importZipFiles';

export type TransferDirection = 'export' | 'import';

export type TransferOutcome =
  | { kind: 'exported'; summary: ExportSummary }
  | { kind: 'imported'; summary: ImportSummary }
  | { kind: 'failed'; error: unknown };

export interface DataTransfer {
  /** Of the running or the latest transfer. */
  direction: TransferDirection;
  /** From 0 to 1 while a transfer runs, otherwise undefined. */
  progress: number | undefined;
  exportPart: ExportPart | null;
  outcome: TransferOutcome | null;
  start: (direction: TransferDirection) => void;
  cancel: () => void;
  dismissOutcome: () => void;
}

export function useDataTransfer(): DataTransfer {
  const { t } = useTranslation('archive');
  const services = useServices();
  const [direction, setDirection] = useState<TransferDirection>('export');
  const [exportPart, setExportPart] = useState<ExportPart | null>(null);
  const [outcome, setOutcome] = useState<TransferOutcome | null>(null);
  const job = useToolJob<TransferOutcome | null>(setOutcome);

  async function runExport(options: ArchiveJobOptions): Promise<TransferOutcome> {
    return {
      kind: 'exported',
      summary: await exportZipFiles(services, { ...options, onPartStart: setExportPart }),
    };
  }

  async function runImport(options: ArchiveJobOptions): Promise<TransferOutcome | null> {
    // No type filter: messaging apps and drives label ZIP files with several MIME types.
    const zipFiles = await services.ports.pickers.pickFiles({ isMultiple: true });
    if (zipFiles.length === 0) return null;
    const formatCopyTitle = (title: string): string => t('copyTitle', { title });
    return {
      kind: 'imported',
      summary: await importZipFiles(services, zipFiles, { ...options, formatCopyTitle }),
    };
  }

  function start(newDirection: TransferDirection): void {
    setDirection(newDirection);
    setExportPart(null);
    setOutcome(null);
    const run = newDirection === 'export' ? runExport : runImport;
    job.start(options =>
      run(options).catch((error): TransferOutcome => ({ kind: 'failed', error })),
    );
  }

  return {
    direction,
    exportPart,
    outcome,
    start,
    progress: job.progress,
    cancel: job.cancel,
    dismissOutcome: () => setOutcome(null),
  };
}
