import AtSign from 'lucide-react-native/icons/at-sign';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanText from 'lucide-react-native/icons/scan-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, IconTile, Row, Screen, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

const POINTS = [
  { name: 'storage', icon: Smartphone },
  { name: 'tracking', icon: EyeOff },
  { name: 'location', icon: MapPin },
  { name: 'text', icon: ScanText },
  { name: 'portals', icon: Landmark },
  { name: 'account', icon: AtSign },
  { name: 'purchases', icon: Ticket },
  { name: 'imagery', icon: MapIcon },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')} onBack={navigation.goBack}>
      {POINTS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <IconTile icon={icon} />
            <Column isFlexible>
              <Text role="heading" variant="label">
                {t(`privacy.points.${name}.title`)}
              </Text>
            </Column>
          </Row>
          <Text variant="detail" color="textSecondary">
            {t(`privacy.points.${name}.message`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
