import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { Button, Column } from '@/components/ui';
import { VillageField } from '@/modules/villages';

export const MAX_TITLE_LENGTH = 120;

const formSchema = z.object({ title: z.string().trim().min(1), village: z.string().nullable() });

export type WorkFileFormValues = z.infer<typeof formSchema>;

interface WorkFileFormProps {
  defaultValues?: WorkFileFormValues;
  submitLabel: string;
  isSaving: boolean;
  onSubmit: (values: WorkFileFormValues) => void;
}

export function WorkFileForm({
  defaultValues = { title: '', village: null },
  submitLabel,
  isSaving,
  onSubmit,
}: WorkFileFormProps): ReactElement {
  const { t } = useTranslation('work');
  const { control, handleSubmit } = useForm({ defaultValues, resolver: zodResolver(formSchema) });
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="title"
        label={t('file.titleLabel')}
        placeholder={t('file.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        invalidMessage={t('file.titleRequired')}
      />
      <Controller
        control={control}
        name="village"
        render={({ field }) => <VillageField value={field.value} onChange={field.onChange} />}
      />
      <Button
        label={submitLabel}
        isBusy={isSaving}
        onPress={handleSubmit(values => onSubmit(values))}
      />
    </Column>
  );
}
