import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { Button, ChipGroup } from '@/components/ui';
import { type Party, PARTY_ROLES } from '@/database/schema/workFiles';
import { normalizeDigits } from '@/domain/numbers';

import type { EntryFormProps } from './EntrySection';

const schema = z.object({
  role: z.enum(PARTY_ROLES),
  name: z.string().trim().min(1),
  guardianName: z.string().trim(),
  phone: z.string().trim().transform(normalizeDigits),
});

export function PartyForm({ entry, onSubmit }: EntryFormProps<Party>): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: entry,
  });
  const roleOptions = PARTY_ROLES.map(role => ({ value: role, label: t(`parties.roles.${role}`) }));
  return (
    <>
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <ChipGroup
            isWrapping
            options={roleOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('parties.name')}
        invalidMessage={t('parties.nameRequired')}
      />
      <FormTextField control={control} name="guardianName" label={t('parties.guardianName')} />
      <FormTextField control={control} name="phone" label={t('parties.phone')} inputMode="tel" />
      <Button label={t('common:save')} onPress={handleSubmit(party => onSubmit(party))} />
    </>
  );
}
