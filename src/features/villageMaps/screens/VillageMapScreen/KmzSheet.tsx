import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/ui';
import { RemainingUses } from '@/modules/entitlements';
import type { VillageMap } from '@/modules/map';

import { useKmzExport } from '../../hooks/useKmzExport';

interface KmzSheetProps {
  villageMap: VillageMap;
  isVisible: boolean;
  onClose: () => void;
}

export function KmzSheet({ villageMap, isVisible, onClose }: KmzSheetProps): ReactElement {
  const { t } = useTranslation('villageMaps');
  const exportKmz = useKmzExport(villageMap);
  const hasOffset = villageMap.offsetEastM !== 0 || villageMap.offsetNorthM !== 0;
  const handleSend = (): void => {
    onClose();
    exportKmz();
  };
  return (
    <Sheet isVisible={isVisible} title={t('kmz.title')} onClose={onClose}>
      <Text color="textSecondary">{t('kmz.hint')}</Text>
      {hasOffset && <Text color="textSecondary">{t('kmz.offsetHint')}</Text>}
      <Button icon={Share2} label={t('kmz.send')} onPress={handleSend} />
      <RemainingUses tool="exportKmz" />
    </Sheet>
  );
}
