import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/database/schema/items';
import { useConfirm } from '@/hooks/useConfirm';
import { formatByteSize } from '@/i18n/quantities';
import { createScanPdf, getTargetBytes } from '@/modules/recognition/pipeline';
import { useServices } from '@/modules/services';
import { useToolJob } from '@/modules/toolFlow';
import type { JobOptions } from '@/ports/documents';
import type { ScanSize } from '@contracts/documentWorker/scanOperations';

import { commitScan, readPdfPath, resolvePages, type SaveTarget } from '../services/saveScan';
import type { DraftPage } from '../services/scanDraft';
import { useCornerDetector } from './useCornerDetector';
import { SAVE_SCAN_MUTATION_KEY } from './useRecognitionQueue';

interface SaveRequest {
  pages: DraftPage[];
  size: ScanSize;
  target: SaveTarget;
}

export interface ScanSaver {
  save(request: SaveRequest): void;
  cancel(): void;
  /** From 0 to 1 while saving. */
  progress: number | undefined;
}

export function useSaveScan(onSaved: (item: Item) => void): ScanSaver {
  const { t } = useTranslation('scanner');
  const services = useServices();
  const confirm = useConfirm();
  const detectCorners = useCornerDetector();

  /** Resolves to null if the target cannot be met and the user prefers to change something. */
  async function saveScan({
    pages,
    size,
    target,
    ...options
  }: SaveRequest & JobOptions): Promise<Item | null> {
    const request = {
      pages: await resolvePages(pages, detectCorners),
      size,
      existingPdfPath:
        'itemId' in target ? await readPdfPath(services.database, target.itemId) : undefined,
    };
    const scan = await createScanPdf(services.ports.documentWorker, request, options);
    const targetBytes = getTargetBytes(size);
    if (targetBytes === null || scan.sizeBytes <= targetBytes)
      return commitScan(services, scan, target, targetBytes);

    const isAccepted = await confirm({
      title: t('save.tooLargeTitle', { target: formatByteSize(targetBytes) }),
      message: t('save.tooLargeMessage', { size: formatByteSize(scan.sizeBytes) }),
      confirmLabel: t('save.saveAnyway'),
      cancelLabel: t('save.changeSize'),
    });
    return isAccepted ? commitScan(services, scan, target, null) : null;
  }

  // The key pauses the recognition queue. The job around the mutation shows its errors.
  const { mutateAsync } = useMutation({
    mutationKey: SAVE_SCAN_MUTATION_KEY,
    mutationFn: saveScan,
    meta: { isErrorShownInline: true },
  });
  const { start, cancel, progress } = useToolJob<Item | null>(item => item && onSaved(item));
  return {
    save: request => start(options => mutateAsync({ ...request, ...options })),
    cancel,
    progress,
  };
}
