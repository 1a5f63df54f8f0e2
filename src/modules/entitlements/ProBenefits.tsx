import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileLock from 'lucide-react-native/icons/file-lock';
import Images from 'lucide-react-native/icons/images';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text } from '@/components/ui';

const BENEFITS = [
  { icon: CloudUpload, key: 'backup' },
  { icon: InfinityIcon, key: 'noLimits' },
  { icon: Share2, key: 'sharing' },
  { icon: FileLock, key: 'pdfExtras' },
  { icon: Images, key: 'batchResize' },
  { icon: Smartphone, key: 'phones' },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation('entitlements');
  return (
    <Column gap="md">
      {BENEFITS.map(({ icon, key }) => (
        <Row key={key} gap="md">
          <IconTile icon={icon} tone="warning" />
          <Text variant="label" style={styles.benefit}>
            {t(`benefits.${key}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ benefit: { flex: 1 } });
