import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Field, Row, SelectField, Sheet, TextField } from '@/components/ui';
import { normalizeGataNumber } from '@/domain/gata';
import { PLOT_LENGTH_UNITS, type PlotDetails } from '@/domain/measurement/plot';
import { type AreaUnit, formatHectares, parseAreaM2 } from '@/domain/units';
import { useUnitFormatter } from '@/modules/units';
import { useWorkFile } from '@/modules/workFiles';

import { getGataDetails } from '../services/measureDraft';

const RECORDED_AREA_UNITS: AreaUnit[] = ['hectare', 'bigha', 'squareMetre', 'acre'];

interface DetailsFormProps {
  details: PlotDetails;
  bighaM2: number;
  workFileId: string | null;
  onSubmit: (details: PlotDetails) => void;
}

interface FormValues extends Omit<PlotDetails, 'recordedAreaM2'> {
  areaText: string;
  areaUnit: AreaUnit;
}

function toFormValues({ gataNumber, holderName, recordedAreaM2, lengthUnit }: PlotDetails) {
  const areaText = recordedAreaM2 === null ? '' : formatHectares(recordedAreaM2);
  return { gataNumber, holderName, lengthUnit, areaText, areaUnit: 'hectare' } as const;
}

function DetailsForm({ details, bighaM2, workFileId, onSubmit }: DetailsFormProps): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const units = useUnitFormatter(bighaM2);
  const gatas = useWorkFile(workFileId).data?.gatas ?? [];
  const { control, handleSubmit, reset, watch } = useForm<FormValues>({
    defaultValues: toFormValues(details),
  });
  const values = watch();
  const parseArea = ({ areaText, areaUnit }: FormValues) =>
    parseAreaM2(areaText, areaUnit, bighaM2) || null;
  const toUnitOption = <Unit extends FormValues['areaUnit' | 'lengthUnit']>(value: Unit) => ({
    value,
    label: units.getUnitName(value),
  });

  const submit = handleSubmit(submitted =>
    onSubmit({
      gataNumber: normalizeGataNumber(submitted.gataNumber),
      holderName: submitted.holderName.trim(),
      recordedAreaM2: parseArea(submitted),
      lengthUnit: submitted.lengthUnit,
    }),
  );

  return (
    <>
      {gatas.length > 0 && (
        <Field label={t('details.gatas')}>
          <ChipGroup
            options={gatas.map(({ gata }, index) => ({
              value: index,
              label: t('gata', { number: gata }),
            }))}
            value={gatas.findIndex(({ gata }) => gata === values.gataNumber)}
            onChange={index => {
              const gata = gatas[index];
              if (gata) reset(toFormValues({ ...values, ...getGataDetails(gata) }));
            }}
          />
        </Field>
      )}
      <Row align="flex-start">
        {(['gataNumber', 'holderName'] as const).map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <TextField
                isFlexible
                label={t(name === 'gataNumber' ? 'details.gata' : 'details.holder')}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
        ))}
      </Row>
      <Row align="flex-start">
        <Controller
          control={control}
          name="areaText"
          rules={{ validate: (text, all) => text.trim() === '' || parseArea(all) !== null }}
          render={({ field, fieldState }) => (
            <TextField
              isFlexible
              label={t('details.recordedArea')}
              value={field.value}
              error={fieldState.invalid ? t('details.recordedAreaInvalid') : undefined}
              // The 2-13-10 notation needs a hyphen.
              inputMode={values.areaUnit === 'bigha' ? 'text' : 'decimal'}
              onChangeText={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="areaUnit"
          render={({ field }) => (
            <SelectField
              isFlexible
              label={t('details.areaUnit')}
              options={RECORDED_AREA_UNITS.map(toUnitOption)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Row>
      <Controller
        control={control}
        name="lengthUnit"
        render={({ field }) => (
          <Field label={t('details.lengthUnit')}>
            <ChipGroup
              isWrapping
              options={PLOT_LENGTH_UNITS.map(toUnitOption)}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Button label={t('common:done')} onPress={submit} />
    </>
  );
}

/** The gata, its holder, the Khatauni area and the unit of length. It closes on submission. */
export function PlotDetailsSheet({
  isVisible,
  onClose,
  onSubmit,
  ...formProps
}: DetailsFormProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('measure');
  const handleSubmit = (details: PlotDetails): void => {
    onClose();
    onSubmit(details);
  };
  return (
    <Sheet isVisible={isVisible} title={t('details.title')} onClose={onClose} isPersistent>
      <DetailsForm {...formProps} onSubmit={handleSubmit} />
    </Sheet>
  );
}
