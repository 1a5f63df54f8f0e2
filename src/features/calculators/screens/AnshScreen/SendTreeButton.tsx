import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { createFileName, getMimeType } from '@/domain/fileNames';
import { formatDate } from '@/i18n/dates';
import { composeDocument } from '@/modules/documents';
import { createFamilyTreeBlocks, type FamilyTree } from '@/modules/familyTrees';
import { useSettings } from '@/modules/settings';
import { usePorts } from '@/ports/PortsContext';

interface SendTreeButtonProps {
  tree: FamilyTree;
  title: string;
  isDisabled: boolean;
}

export function SendTreeButton({ tree, title, isDisabled }: SendTreeButtonProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { clock, documentWorker, shareSheet } = usePorts();
  const { lang: language } = useSettings();
  const send = useMutation({
    mutationFn: async () => {
      const content = createFamilyTreeBlocks(tree, language);
      const { path } = await composeDocument(documentWorker, {
        language,
        title,
        content,
        dateLine: formatDate(clock.now()),
      });
      await shareSheet.sendFiles([
        { path, name: createFileName(title, 'pdf'), mimeType: getMimeType(path) },
      ]);
    },
  });
  return (
    <Button
      variant="secondary"
      isFlexible
      icon={Send}
      label={t('familyTree.sendPdf')}
      isDisabled={isDisabled}
      isBusy={send.isPending}
      onPress={send.mutate}
    />
  );
}
