import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Sheet, Text } from '@/components/ui';

import { ProBenefits } from './ProBenefits';

interface ProLockSheetProps {
  isVisible: boolean;
  /** The title of the tool that was asked for. */
  featureName: string;
  onClose: () => void;
}

export function ProLockSheet({ isVisible, featureName, onClose }: ProLockSheetProps): ReactElement {
  const { t } = useTranslation('entitlements');
  const navigation = useNavigation();
  // The tool's screen stays under the Pro screen, so that a buyer returns to it unlocked.
  const isFocused = useIsFocused();
  return (
    <Sheet
      isVisible={isVisible && isFocused}
      title={t('lock.title', { feature: featureName })}
      onClose={onClose}
    >
      <Column gap="md">
        <Text variant="detail" color="textSecondary">
          {t('lock.message')}
        </Text>
        <ProBenefits />
        <Column>
          <Button label={t('lock.showPrices')} onPress={() => navigation.navigate('Pro')} />
          <Button variant="text" label={t('lock.dismiss')} onPress={onClose} />
        </Column>
      </Column>
    </Sheet>
  );
}
