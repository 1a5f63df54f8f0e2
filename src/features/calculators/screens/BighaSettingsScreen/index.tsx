import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Icon, ListRow, RowGroup, Screen, SectionHeader, SelectField, Text } from '@/components/ui';
import { BIGHA_PRESET_IDS, BIGHA_PRESET_M2 } from '@/domain/units';
import { useServices } from '@/modules/services';
import { useDistrictOptions, useSettings, useUpdateSettings } from '@/modules/settings';
import { createUnitFormatter, saveBighaM2, useBighaM2, useBighaTable } from '@/modules/units';
import type { ScreenProps } from '@/navigation/types';

import { CustomBighaForm } from './CustomBighaForm';

export function BighaSettingsScreen({ navigation }: ScreenProps<'BighaSettings'>): ReactElement {
  const { t } = useTranslation('calculators');
  const { t: translateUnits } = useTranslation('units');
  const services = useServices();
  const { districtCode } = useSettings();
  const updateSettings = useUpdateSettings();
  const districtOptions = useDistrictOptions();
  const bighaTable = useBighaTable();
  const bighaM2 = useBighaM2();
  const save = useMutation({
    mutationFn: (areaM2: number) => saveBighaM2(services, districtCode, areaM2),
  });
  // A typed value is listed after the presets.
  const choicesM2 = [
    ...new Set([...BIGHA_PRESET_IDS.map(presetId => BIGHA_PRESET_M2[presetId]), bighaM2]),
  ];

  const renderChoice = (areaM2: number): ReactElement => {
    const units = createUnitFormatter(translateUnits, areaM2);
    return (
      <ListRow
        key={areaM2}
        role="radio"
        aria-checked={areaM2 === bighaM2}
        title={units.getBighaName()}
        subtitle={units.formatBighaDefinition()}
        trailing={areaM2 === bighaM2 ? <Icon icon={Check} color="primary" /> : null}
        onPress={() => save.mutate(areaM2)}
      />
    );
  };

  return (
    <Screen title={t('bigha.title')} onBack={navigation.goBack}>
      <SelectField
        label={t('bigha.district')}
        placeholder={t('bigha.noDistrict')}
        options={districtOptions}
        value={districtCode}
        onChange={code => updateSettings({ districtCode: code })}
      />
      <Text variant="caption" color="textSecondary">
        {t('bigha.note')}
      </Text>
      <SectionHeader title={t('bigha.presets')} />
      <QueryView query={bighaTable}>
        {() => <RowGroup>{choicesM2.map(renderChoice)}</RowGroup>}
      </QueryView>
      <CustomBighaForm key={districtCode} onSubmit={save.mutate} />
    </Screen>
  );
}
