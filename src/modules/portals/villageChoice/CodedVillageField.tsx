import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type FieldProps, ListRow, OptionList, PressableField, Sheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/modules/services';
import { type CodedVillage, rememberCodedVillage, useCodedVillages } from '@/modules/villages';

import type { BhuNakshaClient } from '../bhuNaksha/requestBhuNaksha';
import { useBhuNaksha } from '../bhuNaksha/useBhuNaksha';
import { useDescribeVillage } from './useDescribeVillage';
import { VillageFinder } from './VillageFinder';

interface VillageChoiceProps {
  value: CodedVillage | null;
  onChange: (village: CodedVillage) => void;
}

/** Offers the user's villages, and adds one from the portal's lists. */
export function CodedVillageField({
  value,
  onChange,
  ...fieldProps
}: VillageChoiceProps & Partial<FieldProps>): ReactElement {
  const { t } = useTranslation('records');
  const services = useServices();
  const sheet = useDisclosure();
  const describeVillage = useDescribeVillage();
  const { request, webView } = useBhuNaksha();
  const remember = useMutation({
    mutationFn: (village: CodedVillage) => rememberCodedVillage(services, village),
  });
  const handleChange = (village: CodedVillage): void => {
    remember.mutate(village);
    sheet.close();
    onChange(village);
  };
  return (
    <>
      <PressableField
        label={t('village.label')}
        valueText={value && `${value.name} · ${describeVillage(value)}`}
        onPress={sheet.open}
        {...fieldProps}
      />
      <Sheet
        isVisible={sheet.isOpen}
        title={t('village.mine')}
        onClose={sheet.close}
        isTall
        isFlush
      >
        <VillageChoices value={value} onChange={handleChange} request={request} />
      </Sheet>
      {webView}
    </>
  );
}

function VillageChoices({
  value,
  onChange,
  request,
}: VillageChoiceProps & { request: BhuNakshaClient }): ReactElement | null {
  const { t } = useTranslation('records');
  const describeVillage = useDescribeVillage();
  const { data: villages } = useCodedVillages();
  const [isAdding, setIsAdding] = useState(false);
  if (!villages) return null;
  if (isAdding || villages.length === 0) {
    return <VillageFinder request={request} lastVillage={villages[0]} onSelect={onChange} />;
  }
  const handleChange = (villageCode: string): void => {
    const village = villages.find(candidate => candidate.villageCode === villageCode);
    if (village) onChange(village);
  };
  return (
    <>
      <ListRow icon={Plus} title={t('village.add')} onPress={() => setIsAdding(true)} />
      <OptionList
        value={value?.villageCode ?? null}
        onChange={handleChange}
        options={villages.map(village => ({
          value: village.villageCode,
          label: village.name,
          description: `${describeVillage(village)} · ${village.villageCode}`,
        }))}
      />
    </>
  );
}
