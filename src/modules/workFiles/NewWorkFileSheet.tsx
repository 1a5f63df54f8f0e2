import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { WorkFile } from '@/database/schema/workFiles';
import { useServices } from '@/modules/services';

import { WorkFileForm, type WorkFileFormValues } from './WorkFileForm';
import { createWorkFile } from './workFileService';

interface NewWorkFileSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (workFile: WorkFile) => void;
}

export function NewWorkFileSheet({
  isVisible,
  onClose,
  onCreated,
}: NewWorkFileSheetProps): ReactElement {
  const { t } = useTranslation('work');
  const services = useServices();
  const create = useMutation({
    mutationFn: (values: WorkFileFormValues) => createWorkFile(services, values),
    onSuccess: workFile => {
      onClose();
      onCreated(workFile);
    },
  });
  return (
    <Sheet isVisible={isVisible} title={t('file.new')} onClose={onClose} isPersistent>
      <WorkFileForm
        submitLabel={t('file.create')}
        isSaving={create.isPending}
        onSubmit={create.mutate}
      />
    </Sheet>
  );
}
