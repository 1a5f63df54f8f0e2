import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { AppError } from '@/domain/AppError';
import { getMimeType } from '@/domain/fileNames';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { PDF_ITEM_KINDS, toOutgoingFile } from '@/modules/items';
import { ItemPicker } from '@/modules/itemViews';
import { usePorts } from '@/ports/PortsContext';
import { BYTES_PER_MB } from '@contracts/limits';
import { uploadScript } from '@contracts/portalScripts/browser';

import { usePageEvents } from './usePageEvents';
import type { PortalBrowserController } from './usePortalBrowser';

/** The file crosses to the page as one string. */
const MAX_UPLOAD_MB = 15;
const UPLOADABLE_KINDS = [...PDF_ITEM_KINDS, 'photo'] as const;

interface UploadSheetProps {
  browser: PortalBrowserController;
  workFileId: string | undefined;
}

/** Opens when the page asks for a file, and gives it a saved item or a file of the phone. */
export function UploadSheet({ browser, workFileId }: UploadSheetProps): ReactElement {
  const { t } = useTranslation('records');
  const { files, pickers } = usePorts();
  const showToast = useToast();
  const sourceSheet = useDisclosure();
  const itemPicker = useDisclosure();
  usePageEvents(browser.session, event => {
    if (event.type === 'upload') sourceSheet.open();
  });

  async function attachFile({ path, name }: { path: string; name: string }): Promise<void> {
    if ((await files.getSize(path)) > MAX_UPLOAD_MB * BYTES_PER_MB) {
      throw new AppError('portalUploadTooLarge', `The file exceeds ${MAX_UPLOAD_MB} MB.`, {
        limit: MAX_UPLOAD_MB,
      });
    }
    const base64 = fromByteArray(await files.read(path));
    await browser.session.run(
      uploadScript,
      { name, mimeType: getMimeType(name), base64 },
      { portalId: browser.currentPortalId },
    );
    showToast({ message: t('upload.done', { name }) });
  }

  const { mutate: attachItem } = useMutation({ mutationFn: attachFile });
  const { mutate: attachPhoneFile } = useMutation({
    mutationFn: async () => {
      const [file] = await pickers.pickFiles({ isMultiple: false });
      if (file) await attachFile(file);
    },
  });

  return (
    <>
      <ActionSheet
        isVisible={sourceSheet.isOpen}
        title={t('upload.title')}
        onClose={sourceSheet.close}
        actions={[
          { icon: Briefcase, label: t('upload.fromWorkFile'), onPress: itemPicker.open },
          { icon: Smartphone, label: t('upload.fromPhone'), onPress: () => attachPhoneFile() },
        ]}
      />
      <ItemPicker
        isVisible={itemPicker.isOpen}
        title={t('upload.title')}
        kinds={UPLOADABLE_KINDS}
        workFileId={workFileId}
        onClose={itemPicker.close}
        onPick={([item]) => item && attachItem(toOutgoingFile(item))}
      />
    </>
  );
}
