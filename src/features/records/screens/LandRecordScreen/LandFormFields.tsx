import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ChipGroup, Field, SegmentedControl, TextField } from '@/components/ui';
import type { LandRecordKind } from '@/domain/portals/landQuery';
import { CodedVillageField } from '@/modules/portals';
import { SEARCH_FIELDS } from '@contracts/portalScripts/lookups';

import { OfflineBanner } from '../../components/OfflineBanner';
import type { LandForm } from './useLandForm';

const MAX_SEARCH_LENGTH = 60;

interface LandFormFieldsProps {
  kind: LandRecordKind;
  form: LandForm;
  onSubmit: () => void;
}

export function LandFormFields({ kind, form, onSubmit }: LandFormFieldsProps): ReactElement {
  const { t } = useTranslation('records');
  const { searchField } = form;
  return (
    <>
      <OfflineBanner />
      <CodedVillageField
        value={form.village}
        onChange={form.setVillage}
        error={form.isVillageMissing ? t('village.required') : undefined}
      />
      {kind !== 'dispute' && (
        <Field label={t('searchBy')}>
          <SegmentedControl
            options={SEARCH_FIELDS.map(value => ({
              value,
              label: t(`searchFields.${value}.name`),
            }))}
            value={searchField}
            onChange={form.setSearchField}
          />
        </Field>
      )}
      <TextField
        label={t(`searchFields.${searchField}.label`)}
        placeholder={t(`searchFields.${searchField}.placeholder`)}
        error={form.isTextInvalid ? t(`searchFields.${searchField}.invalid`) : undefined}
        inputMode={searchField === 'khata' ? 'numeric' : 'text'}
        returnKeyType="search"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={form.text}
        onChangeText={form.setText}
        onSubmitEditing={onSubmit}
      />
      {form.suggestions.length > 0 && (
        <ChipGroup
          isWrapping
          options={form.suggestions.map(value => ({ value, label: value }))}
          value={form.text}
          onChange={form.setText}
        />
      )}
      <Banner message={t(`kinds.${kind}.hint`)} />
    </>
  );
}
