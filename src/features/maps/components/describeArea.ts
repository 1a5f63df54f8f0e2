import type { TFunction } from 'i18next';

import { getBoundsSizeM } from '@/domain/maps/mercator';
import type { GeoBounds } from '@/domain/maps/types';
import { formatDistance } from '@/modules/map';

/** Such as "1.2 km × 850 m". */
export function describeArea(t: TFunction<'maps'>, bounds: GeoBounds): string {
  const { width, height } = getBoundsSizeM(bounds);
  return `${formatDistance(t, Math.round(width))} × ${formatDistance(t, Math.round(height))}`;
}
