import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen, StateView } from '@/components/ui';
import { type Measurement, useMeasurement } from '@/modules/measurements';
import type { ScreenProps } from '@/navigation/types';

import { usePlotAnalysis } from '../../hooks/usePlotAnalysis';
import { StakeOutView } from './StakeOutView';

interface LoadedStakeOutProps {
  measurement: Measurement;
  initialLabel: string;
  onBack: () => void;
}

function LoadedStakeOut({ measurement, initialLabel, onBack }: LoadedStakeOutProps): ReactElement {
  const { t } = useTranslation('partition');
  const { division, formatter } = usePlotAnalysis(measurement.plot, measurement.bighaM2);
  const [label, setLabel] = useState(initialLabel);
  const corner = division?.newCorners.find(candidate => candidate.label === label);
  if (!division || !corner?.position) {
    return (
      <Screen title={t('stakeOut.title')} onBack={onBack}>
        <StateView icon={MapPinOff} tone="warning" title={t('stakeOut.missing')} />
      </Screen>
    );
  }
  return (
    <StakeOutView
      division={division}
      formatter={formatter}
      corner={corner}
      target={corner.position}
      onSelect={setLabel}
    />
  );
}

export function StakeOutScreen({ route, navigation }: ScreenProps<'StakeOut'>): ReactElement {
  const { t } = useTranslation('partition');
  const { itemId, cornerLabel } = route.params;
  const query = useMeasurement(itemId);
  return (
    <QueryScreen query={query} title={t('stakeOut.title')} onBack={navigation.goBack}>
      {measurement => (
        <LoadedStakeOut
          measurement={measurement}
          initialLabel={cornerLabel}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  );
}
