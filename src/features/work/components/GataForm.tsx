import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { Button, Row } from '@/components/ui';
import type { GataEntry } from '@/database/schema/workFiles';
import { normalizeDigits } from '@/domain/numbers';
import { formatHectares, parseAreaM2 } from '@/domain/units';
import { useBighaM2 } from '@/modules/units';

import type { EntryFormProps } from './EntrySection';

export function GataForm({ entry, onSubmit }: EntryFormProps<GataEntry>): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const bighaM2 = useBighaM2();
  const parseArea = (text: string): number | null => parseAreaM2(text, 'hectare', bighaM2);
  const schema = z.object({
    gata: z.string().trim().min(1).transform(normalizeDigits),
    khata: z.string().trim().transform(normalizeDigits),
    area: z
      .string()
      .trim()
      .refine(text => text === '' || (parseArea(text) ?? 0) > 0),
    holder: z.string().trim(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...entry, area: entry.areaM2 === null ? '' : formatHectares(entry.areaM2) },
  });
  return (
    <>
      <Row align="flex-start">
        <FormTextField
          isFlexible
          control={control}
          name="gata"
          label={t('gatas.gata')}
          invalidMessage={t('gatas.gataRequired')}
        />
        <FormTextField
          isFlexible
          control={control}
          name="khata"
          label={t('gatas.khata')}
          inputMode="numeric"
        />
      </Row>
      <FormTextField
        control={control}
        name="area"
        label={t('gatas.area')}
        hint={t('gatas.areaHint')}
        invalidMessage={t('gatas.areaInvalid')}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad'}
      />
      <FormTextField control={control} name="holder" label={t('gatas.holder')} />
      <Button
        label={t('common:save')}
        onPress={handleSubmit(({ area, ...fields }) =>
          onSubmit({ ...fields, areaM2: parseArea(area) }),
        )}
      />
    </>
  );
}
