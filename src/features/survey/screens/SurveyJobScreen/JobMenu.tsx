import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { ActionSheet } from '@/components/ui';
import type { SurveyJob } from '@/database/schema/survey';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { type JobChanges, updateJob } from '../../engine';
import { MAX_JOB_TITLE_LENGTH } from '../../hooks/useJobCreation';
import { SummarySheet } from './SummarySheet';

export function JobMenu({ menu, job }: { menu: Disclosure; job: SurveyJob }): ReactElement {
  const { t } = useTranslation(['survey', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const summarySheet = useDisclosure();
  const renameSheet = useDisclosure();
  const { mutate: change } = useMutation({
    mutationFn: (changes: JobChanges) => updateJob(services, job.id, changes),
  });
  const handleDeleted = (): void => {
    navigation.goBack();
    showToast({
      message: t('jobs.deleted'),
      action: { label: t('common:undo'), onPress: () => change({ deletedAt: null }) },
    });
  };

  return (
    <>
      <ActionSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        title={job.title}
        actions={[
          { icon: FileText, label: t('summary.action'), onPress: summarySheet.open },
          {
            icon: Layers,
            label: t('commonValues.title'),
            onPress: () => navigation.navigate('SurveyValues', { jobId: job.id }),
          },
          {
            icon: ListOrdered,
            label: t('macros.title'),
            onPress: () => navigation.navigate('SurveyMacros', { passKind: job.passKind }),
          },
          { icon: TextCursorInput, label: t('common:rename'), onPress: renameSheet.open },
          {
            icon: Trash,
            label: t('job.delete'),
            isDestructive: true,
            onPress: () =>
              change({ deletedAt: services.ports.clock.now() }, { onSuccess: handleDeleted }),
          },
        ]}
      />
      <SummarySheet sheet={summarySheet} job={job} />
      <TextPromptSheet
        isVisible={renameSheet.isOpen}
        onClose={renameSheet.close}
        title={t('common:rename')}
        label={t('import.name')}
        initialText={job.title}
        maxLength={MAX_JOB_TITLE_LENGTH}
        onSubmit={title => change({ title })}
      />
    </>
  );
}
