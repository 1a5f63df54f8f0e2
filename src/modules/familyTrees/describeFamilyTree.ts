import type { TFunction } from 'i18next';

import {
  distributeShares,
  type FamilyMember,
  formatShare,
  type RecordedArea,
  type ShareDistribution,
} from '@/domain/ansh';
import { roundToInteger } from '@/domain/numbers';
import { countBiswansi, parseAreaM2 } from '@/domain/units';

import type { FamilyTree } from './familyTreeService';

/** A person who holds land once every share has been passed down. */
export interface ShareHolder {
  name: string;
  /** `Son of Ram`, or empty for a recorded holder. */
  relation: string;
  /** An exact fraction, such as `1/6`. */
  share: string;
  areaM2: number | null;
}

export function getTotalArea({ areaText, areaUnit, bighaM2 }: FamilyTree): RecordedArea | null {
  const areaM2 = parseAreaM2(areaText, areaUnit, bighaM2);
  if (areaM2 === null) return null;
  return { areaM2: roundToInteger(areaM2), biswansiCount: countBiswansi(areaM2, bighaM2) };
}

export function distributeFamilyTree(tree: FamilyTree): ShareDistribution {
  return distributeShares(tree.members, getTotalArea(tree));
}

/** The member's relation to the person from whom the share comes. */
export function describeRelation(
  t: TFunction<'calculators'>,
  members: readonly FamilyMember[],
  member: FamilyMember,
): string {
  const parent = members.find(({ id }) => id === member.parentId);
  return parent
    ? t(`familyTree.relationOf.${member.relation ?? 'heir'}`, { name: parent.name })
    : '';
}

export function listShareHolders(t: TFunction<'calculators'>, tree: FamilyTree): ShareHolder[] {
  return distributeFamilyTree(tree)
    .rows.filter(row => row.isHolder)
    .map(({ member, share, area }) => ({
      name: member.name,
      relation: describeRelation(t, tree.members, member),
      share: formatShare(share),
      areaM2: area?.areaM2 ?? null,
    }));
}
