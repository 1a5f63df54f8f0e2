import type { TFunction } from 'i18next';

import type { WorkFile } from '@/database/schema/workFiles';

const MAX_LISTED_GATA_COUNT = 4;

/** The village and the first gata numbers on one line; empty if the work file has neither. */
export function describeWorkFile(t: TFunction<'work'>, { village, gatas }: WorkFile): string {
  const numbers = gatas.slice(0, MAX_LISTED_GATA_COUNT).map(entry => entry.gata);
  const ellipsis = gatas.length > MAX_LISTED_GATA_COUNT ? '…' : '';
  return [
    village && t('village.named', { name: village }),
    numbers.length > 0 && t('gatas.numbered', { numbers: numbers.join(', ') + ellipsis }),
  ]
    .filter(Boolean)
    .join(' · ');
}
