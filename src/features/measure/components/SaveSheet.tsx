import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';
import { WorkFileField } from '@/modules/workFiles';

export interface SaveTarget {
  title: string;
  workFileId: string | null;
}

interface SaveFormProps {
  initialTarget: SaveTarget;
  isSaving: boolean;
  onSave: (target: SaveTarget) => void;
}

function SaveForm({ initialTarget, isSaving, onSave }: SaveFormProps): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const { control, handleSubmit } = useForm({ defaultValues: initialTarget });
  const submit = handleSubmit(({ title, workFileId }) =>
    onSave({ title: title.trim(), workFileId }),
  );
  return (
    <>
      <Controller
        control={control}
        name="title"
        rules={{ validate: title => title.trim() !== '' || t('save.nameRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('save.name')}
            value={field.value}
            error={fieldState.error?.message}
            selectTextOnFocus
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="workFileId"
        render={({ field }) => <WorkFileField value={field.value} onChange={field.onChange} />}
      />
      <Button icon={Save} label={t('common:save')} isBusy={isSaving} onPress={submit} />
    </>
  );
}

export function SaveSheet({
  isVisible,
  onClose,
  ...formProps
}: SaveFormProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <Sheet isVisible={isVisible} title={t('save.title')} onClose={onClose} isPersistent>
      <SaveForm {...formProps} />
    </Sheet>
  );
}
