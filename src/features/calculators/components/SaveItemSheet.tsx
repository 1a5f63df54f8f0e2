import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { Button, Sheet, type SheetProps } from '@/components/ui';
import { MAX_TITLE_LENGTH, WorkFileField } from '@/modules/workFiles';

const formSchema = z.object({ title: z.string().trim().min(1), workFileId: z.string().nullable() });

export type ItemDestination = z.infer<typeof formSchema>;

interface SaveItemFormProps {
  defaultValues: ItemDestination;
  isSaving: boolean;
  onSubmit: (destination: ItemDestination) => void;
}

/** Asks for a new item's name and work file. */
export function SaveItemSheet({
  isVisible,
  title,
  onClose,
  ...formProps
}: SaveItemFormProps & Pick<SheetProps, 'isVisible' | 'title' | 'onClose'>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} isPersistent>
      <SaveItemForm {...formProps} />
    </Sheet>
  );
}

function SaveItemForm({ defaultValues, isSaving, onSubmit }: SaveItemFormProps): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const { control, handleSubmit } = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('name')}
        maxLength={MAX_TITLE_LENGTH}
        invalidMessage={t('nameRequired')}
      />
      <Controller
        control={control}
        name="workFileId"
        render={({ field }) => <WorkFileField value={field.value} onChange={field.onChange} />}
      />
      <Button
        label={t('common:save')}
        isBusy={isSaving}
        onPress={handleSubmit(values => onSubmit(values))}
      />
    </>
  );
}
