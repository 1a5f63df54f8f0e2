import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/dates';
import { useDailyLimit } from '@/modules/entitlements';
import type { VillageMap } from '@/modules/map';
import { useServices } from '@/modules/services';

import { sendVillageKmz } from '../services/sendVillageKmz';

/** Returns the function that sends the KMZ, or opens the break screen if no use is left. */
export function useKmzExport(villageMap: VillageMap): () => void {
  const { t } = useTranslation('villageMaps');
  const services = useServices();
  const limit = useDailyLimit('exportKmz');
  const { mutate } = useMutation({
    mutationFn: async () => {
      if (!(await limit.requestUse())) return;
      const description = t('kmz.description', {
        villageCode: villageMap.villageSheet.villageCode,
        date: formatDate(villageMap.createdAt),
      });
      await sendVillageKmz(services, villageMap, description);
      limit.recordUse();
    },
  });
  return () => mutate();
}
