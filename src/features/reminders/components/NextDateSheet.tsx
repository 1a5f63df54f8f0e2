import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { Button, Column, Sheet } from '@/components/ui';
import type { Reminder } from '@/database/schema/reminders';
import { carryHearingForward } from '@/modules/reminders';
import { useServices } from '@/modules/services';

import { DueFields } from './DueFields';

const MAX_OUTCOME_LENGTH = 1000;

interface NextDateFormProps {
  hearing: Reminder;
  onSaved: (nextReminderId: string) => void;
}

interface NextDateSheetProps extends NextDateFormProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NextDateSheet({
  isVisible,
  onClose,
  ...formProps
}: NextDateSheetProps): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Sheet isVisible={isVisible} isPersistent title={t('nextDate.title')} onClose={onClose}>
      <NextDateForm {...formProps} />
    </Sheet>
  );
}

function NextDateForm({ hearing, onSaved }: NextDateFormProps): ReactElement {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const schema = z.object({
    dueAt: z.date().refine(dueAt => dueAt > hearing.dueAt),
    outcome: z.string().trim(),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { dueAt: addWeeks(hearing.dueAt, 1), outcome: hearing.outcome ?? '' },
    resolver: zodResolver(schema),
  });
  const saving = useMutation({
    mutationFn: ({ dueAt, outcome }: z.infer<typeof schema>) =>
      carryHearingForward(services, hearing, { dueAt, outcome: outcome || null }),
    onSuccess: nextReminderId => onSaved(nextReminderId),
  });

  return (
    <Column gap="md">
      <Controller
        control={control}
        name="dueAt"
        render={({ field, fieldState }) => (
          <DueFields
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('nextDate.tooEarly')}
          />
        )}
      />
      <FormTextField
        control={control}
        name="outcome"
        label={t('nextDate.outcome')}
        multiline
        maxLength={MAX_OUTCOME_LENGTH}
      />
      <Button
        label={t('nextDate.save')}
        isBusy={saving.isPending}
        onPress={handleSubmit(values => saving.mutate(values))}
      />
    </Column>
  );
}
