import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import { captureScript } from '@contracts/portalScripts/browser';

import { usePageEvents } from '../browser/usePageEvents';
import type { PortalBrowserController } from '../browser/usePortalBrowser';
import { type DownloadedFile, DownloadReceiver } from './DownloadReceiver';
import { type PortalSource, savePortalPdf } from './portalPdfService';
import { PRINT_STYLE_SHEET, printCapture } from './printCapture';

const CAPTURE_TIMEOUT_MS = 30_000;

/** What the page on display is about. */
export type RecordSubject = Pick<PortalSource, 'query' | 'lookupKind' | 'villageCode'> & {
  title: string;
};

export interface RecordDestination {
  title: string;
  workFileId: string | null;
}

export interface RecordSaving {
  isSheetOpen: boolean;
  /** The file that awaits saving; null when it is the page itself. */
  download: DownloadedFile | null;
  isDownloading: boolean;
  isSaving: boolean;
  saveError: Error | null;
  openSheet(): void;
  closeSheet(): void;
  save(destination: RecordDestination): void;
}

/** Saves the displayed page, or a PDF that the page downloads, as a portal record. */
export function useRecordSaving(
  browser: PortalBrowserController,
  { query, lookupKind, villageCode }: RecordSubject,
): RecordSaving {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [receiver] = useState(() => new DownloadReceiver(services));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDownloading, setIsDownloading] = useState(false);
  const [download, setDownload] = useState<(DownloadedFile & { fetchedAt: Date }) | null>(null);

  async function saveRecord(destination: RecordDestination) {
    const sourcePortal = browser.currentPortalId;
    if (!sourcePortal) throw new AppError('portalPageChanged', 'No listed portal is displayed.');
    const source: PortalSource = {
      ...{ sourcePortal, query, lookupKind, villageCode },
      sourceUrl: download?.sourceUrl ?? browser.url,
      fetchedAt: download?.fetchedAt ?? browser.navigatedAt,
      isOriginal: download !== null,
    };
    if (download) return savePortalPdf(services, { ...destination, source, path: download.path });
    const capture = await browser.session.run(
      captureScript,
      { styleSheet: PRINT_STYLE_SHEET },
      { portalId: sourcePortal, timeoutMs: CAPTURE_TIMEOUT_MS },
    );
    if (!capture.text) throw new AppError('portalPageEmpty', 'The page has no text.');
    const path = await printCapture(services, t, capture, source);
    return savePortalPdf(services, { ...destination, source, path, pageText: capture.text });
  }

  const saving = useMutation({
    mutationFn: saveRecord,
    meta: { isErrorShownInline: true },
    onSuccess: item => {
      setIsSheetOpen(false);
      const onPress = (): void => navigation.navigate('PdfViewer', { itemId: item.id });
      showToast({ message: t('save.done'), action: { label: t('save.open'), onPress } });
    },
  });

  function openSheet(file: DownloadedFile | null): void {
    saving.reset();
    setDownload(file && { ...file, fetchedAt: services.ports.clock.now() });
    setIsSheetOpen(true);
  }

  // A download ends with its document.
  useEffect(() => setIsDownloading(false), [browser.loadCount]);

  usePageEvents(browser.session, async event => {
    if (event.type === 'print') return openSheet(null);
    if (event.type === 'downloadStart') setIsDownloading(true);
    try {
      const file = await receiver.handleEvent(event);
      if (!file) return;
      openSheet(file);
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
    setIsDownloading(false);
  });

  return {
    isSheetOpen,
    download,
    isDownloading,
    isSaving: saving.isPending,
    saveError: saving.error,
    openSheet: () => openSheet(null),
    closeSheet: () => setIsSheetOpen(false),
    save: saving.mutate,
  };
}
