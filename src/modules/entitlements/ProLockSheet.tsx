import FileLock from 'lucide-react-native/icons/file-lock';
import Images from 'lucide-react-native/icons/images';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, IconTile, Row, Sheet, Text } from '@/components/ui';

const BENEFITS = [
  { icon: FileLock, key: 'pdfExtras' },
  { icon: Images, key: 'batchResize' },
  { icon: InfinityIcon, key: 'noLimits' },
] as const;

interface ProLockSheetProps {
  isVisible: boolean;
  /** The title of the tool that was asked for. */
  featureName: string;
  onClose: () => void;
}

export function ProLockSheet({ isVisible, featureName, onClose }: ProLockSheetProps): ReactElement {
  const { t } = useTranslation('entitlements');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('lock.title', { feature: featureName })}
      onClose={onClose}
    >
      <Column gap="md">
        <Text variant="detail" color="textSecondary">
          {t('lock.message')}
        </Text>
        {BENEFITS.map(({ icon, key }) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} tone="warning" />
            <Text variant="label" style={styles.benefit}>
              {t(`lock.${key}`)}
            </Text>
          </Row>
        ))}
        <Banner message={t('lock.notOnSale')} />
        <Button label={t('lock.dismiss')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ benefit: { flex: 1 } });
