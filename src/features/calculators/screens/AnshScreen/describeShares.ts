import {
  apportionTotal,
  formatShare,
  getRemainingShare,
  type MemberShare,
  parseShare,
} from '@/domain/ansh';
import { formatTrimmedNumber, roundToInteger } from '@/domain/numbers';
import { formatHectares } from '@/domain/units';
import { distributeFamilyTree, type FamilyTree, getTotalArea } from '@/modules/familyTrees';
import type { UnitFormatter } from '@/modules/units';

import type { CalculatorResult, CalculatorTranslator } from '../../calculatorResult';

export function describeSingleShare(
  t: CalculatorTranslator,
  units: UnitFormatter,
  totalAreaM2: number | null,
  shareText: string,
): CalculatorResult | null {
  const share = parseShare(shareText);
  if (totalAreaM2 === null || share === null) return null;
  const remainingShare = getRemainingShare([share]);
  const [areaM2 = 0, remainingAreaM2 = 0] = apportionTotal(roundToInteger(totalAreaM2), [
    share,
    remainingShare,
  ]);
  // Bigha are truncated from the unrounded area, so that half of 2 bigha is exactly 1 bigha.
  const exactAreaM2 = totalAreaM2 * share.valueOf();
  return {
    figure: formatHectares(areaM2),
    unit: units.getUnitName('hectare').toLowerCase(),
    detail: units.formatBighaParts(exactAreaM2),
    rows: [
      { label: units.getUnitName('squareMetre'), value: formatTrimmedNumber(exactAreaM2, 2) },
      { label: t('ansh.percent'), value: `${formatTrimmedNumber(share.mul(100).valueOf(), 4)}%` },
      {
        label: `${t('ansh.remainder')} (${formatShare(remainingShare)})`,
        value: units.formatArea(remainingAreaM2, 'hectare'),
      },
    ],
    steps: [
      `${units.formatArea(totalAreaM2, 'hectare')} × ${formatShare(share)} = ${units.formatArea(areaM2, 'hectare')}`,
    ],
  };
}

/** `1/3 × 1/2 = 1/6`, or the share alone when there is nothing to multiply. */
export function formatShareProduct({ factors, share }: MemberShare): string {
  const partialFactors = factors.filter(factor => factor.lt(1));
  return partialFactors.length > 1
    ? `${partialFactors.map(formatShare).join(' × ')} = ${formatShare(share)}`
    : formatShare(share);
}

/** Returns null while the tree is empty or its shares exceed the whole. */
export function describeFamilyTree(
  t: CalculatorTranslator,
  units: UnitFormatter,
  tree: FamilyTree,
): CalculatorResult | null {
  const { rows, overallocatedParents, unallocatedShare } = distributeFamilyTree(tree);
  if (rows.length === 0 || overallocatedParents.length > 0) return null;
  const totalArea = getTotalArea(tree);
  const holderRows = rows.filter(row => row.isHolder);
  const steps = holderRows.map(row => {
    const areaSuffix = row.area ? `, ${units.formatArea(row.area.areaM2, 'hectare')}` : '';
    return `${row.member.name}: ${formatShareProduct(row)}${areaSuffix}`;
  });
  return {
    figure: t('familyTree.holderCount', { count: holderRows.length }),
    detail: totalArea
      ? `${t('ansh.totalArea')}: ${units.formatArea(totalArea.areaM2, 'hectare')}`
      : undefined,
    steps: unallocatedShare.gt(0)
      ? [...steps, `${t('familyTree.unallocated')}: ${formatShare(unallocatedShare)}`]
      : steps,
    note: t('familyTree.caution'),
  };
}
