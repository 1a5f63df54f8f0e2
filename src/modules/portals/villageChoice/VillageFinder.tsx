import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components/ui';
import { DISTRICTS, findDistrict } from '@/domain/districts';
import { useSettings } from '@/modules/settings';
import type { CodedVillage } from '@/modules/villages';

import type { Place } from '../bhuNaksha/placeLists';
import type { BhuNakshaClient } from '../bhuNaksha/requestBhuNaksha';
import { PlaceList, PortalPlaceList } from './PlaceList';

interface VillageFinderProps {
  request: BhuNakshaClient;
  /** Its district and tehsil are preselected. */
  lastVillage: CodedVillage | undefined;
  onSelect: (village: CodedVillage) => void;
}

/** Chooses a district, then a tehsil, then a village. */
export function VillageFinder({
  request,
  lastVillage,
  onSelect,
}: VillageFinderProps): ReactElement {
  const { t } = useTranslation('records');
  const { lang } = useSettings();
  const [district, setDistrict] = useState(findDistrict(lastVillage?.districtCode));
  const [tehsil, setTehsil] = useState<Place | undefined>(
    lastVillage && { code: lastVillage.tehsilCode, value: lastVillage.tehsilName },
  );

  if (!district) {
    const places = DISTRICTS.map(({ code, ...names }) => ({
      code,
      value: names[lang],
      description: names[lang === 'hi' ? 'en' : 'hi'],
    })).sort((first, second) => first.value.localeCompare(second.value));
    const handleSelect = ({ code }: Place): void => {
      setDistrict(findDistrict(code));
      setTehsil(undefined);
    };
    return <PlaceList label={t('village.findDistrict')} places={places} onSelect={handleSelect} />;
  }

  const changeLabel = (
    <Text variant="label" color="primary">
      {t('village.change')}
    </Text>
  );
  return (
    <>
      <ListRow
        title={district[lang]}
        subtitle={t('village.district')}
        trailing={changeLabel}
        onPress={() => setDistrict(undefined)}
      />
      {tehsil ? (
        <>
          <ListRow
            title={tehsil.value}
            subtitle={t('village.tehsil')}
            trailing={changeLabel}
            onPress={() => setTehsil(undefined)}
          />
          <PortalPlaceList
            label={t('village.findVillage')}
            request={request}
            parentCodes={[district.code, tehsil.code]}
            onSelect={({ code, value }) =>
              onSelect({
                name: value,
                districtCode: district.code,
                tehsilCode: tehsil.code,
                tehsilName: tehsil.value,
                villageCode: code,
              })
            }
          />
        </>
      ) : (
        <PortalPlaceList
          label={t('village.findTehsil')}
          request={request}
          parentCodes={[district.code]}
          onSelect={setTehsil}
        />
      )}
    </>
  );
}
