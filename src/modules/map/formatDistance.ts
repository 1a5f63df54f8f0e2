import type { TFunction } from 'i18next';

import { formatTrimmedNumber } from '@/domain/numbers';

export function formatDistance(t: TFunction<'maps'>, distanceM: number): string {
  return distanceM < 1000
    ? t('metres', { value: formatTrimmedNumber(distanceM, distanceM < 100 ? 1 : 0) })
    : t('kilometres', { value: formatTrimmedNumber(distanceM / 1000, 1) });
}
