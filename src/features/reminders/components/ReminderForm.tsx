import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type Control, Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import {
  Button,
  ChipGroup,
  Column,
  type Option,
  Screen,
  SegmentedControl,
  TextField,
} from '@/components/ui';
import { REMINDER_KINDS } from '@/database/schema/reminders';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { KIND_ICONS, type ReminderFields } from '@/modules/reminders';
import { WorkFileField } from '@/modules/workFiles';

import { DueFields } from './DueFields';

const MAX_TEXT_LENGTH = 200;
const COMMON_COURTS = ['tehsildar', 'naibTehsildar', 'sdm', 'collector'] as const;

const formSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  title: z.string().trim().min(1),
  dueAt: z.date(),
  caseRef: z.string().trim(),
  court: z.string().trim(),
  workFileId: z.string().nullable(),
});

type FormValues = z.infer<typeof formSchema>;

function convertToFormValues(fields: ReminderFields): FormValues {
  const { kind, title, dueAt, caseRef, court, workFileId = null } = fields;
  return { kind, title, dueAt, workFileId, caseRef: caseRef ?? '', court: court ?? '' };
}

function convertToFields({ caseRef, court, ...values }: FormValues): ReminderFields {
  const isHearing = values.kind === 'hearing';
  return {
    ...values,
    caseRef: isHearing && caseRef ? caseRef : null,
    court: isHearing && court ? court : null,
  };
}

interface ReminderFormProps<Result> {
  title: string;
  initialFields: ReminderFields;
  save: (fields: ReminderFields) => Promise<Result>;
  onSaved: (result: Result, fields: ReminderFields) => unknown;
}

export function ReminderForm<Result>({
  title,
  initialFields,
  save,
  onSaved,
}: ReminderFormProps<Result>): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: convertToFormValues(initialFields),
    resolver: zodResolver(formSchema),
  });
  const kind = useWatch({ control, name: 'kind' });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const saving = useMutation({
    mutationFn: save,
    onSuccess: (result, fields) => {
      releaseGuard();
      onSaved(result, fields);
    },
  });

  const footer = (
    <Button
      label={t('common:save')}
      isBusy={saving.isPending}
      onPress={handleSubmit(values => saving.mutate(convertToFields(values)))}
    />
  );
  return (
    <Screen title={title} onBack={navigation.goBack} footer={footer}>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            options={REMINDER_KINDS.map(value => ({
              value,
              label: t(`kinds.${value}`),
              icon: KIND_ICONS[value],
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.placeholders.${kind}`)}
        maxLength={MAX_TEXT_LENGTH}
        invalidMessage={t('form.titleRequired')}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field }) => <DueFields value={field.value} onChange={field.onChange} />}
      />
      {kind === 'hearing' && <CaseFields control={control} />}
      <Controller
        control={control}
        name="workFileId"
        render={({ field }) => <WorkFileField value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}

function CaseFields({ control }: { control: Control<FormValues> }): ReactElement {
  const { t } = useTranslation('reminders');
  const courtOptions: Option<string>[] = COMMON_COURTS.map(court => t(`courts.${court}`)).map(
    label => ({
      label,
      value: label,
    }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="caseRef"
        label={t('form.caseRef')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
      />
      <Controller
        control={control}
        name="court"
        render={({ field }) => (
          <Column>
            <TextField
              label={t('form.court')}
              maxLength={MAX_TEXT_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
            />
            <ChipGroup options={courtOptions} value={field.value} onChange={field.onChange} />
          </Column>
        )}
      />
    </>
  );
}
