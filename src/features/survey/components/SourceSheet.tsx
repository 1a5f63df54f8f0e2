import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { RootRoutes } from '@/navigation/types';
import type { PassKind } from '@contracts/api/entitlements';

import { useJobCreation } from '../hooks/useJobCreation';

interface SourceSheetProps {
  sheet: Disclosure;
  passKind: PassKind;
  /** The job that gets the gatas. Without it a job is created. */
  jobId?: string;
}

/** The three ways to get gatas into a list. */
export function SourceSheet({ sheet, passKind, jobId }: SourceSheetProps): ReactElement {
  const { t } = useTranslation('survey');
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const createJob = useJobCreation(passKind);
  const { mutate: openPortalTable } = useMutation({
    mutationFn: async () => jobId ?? (await createJob()).id,
    onSuccess: id =>
      navigation.navigate(
        'SurveyJob',
        { jobId: id, portalPurpose: { kind: 'readTable' } },
        { pop: true },
      ),
  });
  const openImport = (source: 'paste' | 'file') => () =>
    navigation.navigate('SurveyImport', { passKind, jobId, source });

  return (
    <ActionSheet
      isVisible={sheet.isOpen}
      onClose={sheet.close}
      title={t(jobId ? 'sources.add' : 'jobs.new')}
      actions={[
        {
          icon: ClipboardPaste,
          label: t('sources.paste'),
          description: t('sources.pasteHint'),
          onPress: openImport('paste'),
        },
        {
          icon: FileSpreadsheet,
          label: t('sources.file'),
          description: t('sources.fileHint'),
          onPress: openImport('file'),
        },
        {
          icon: Landmark,
          label: t('sources.portal'),
          description: t('sources.portalHint'),
          onPress: openPortalTable,
        },
      ]}
    />
  );
}
