import Fraction from 'fraction.js';

import { apportionTotal } from './apportionTotal';
import { type FamilyMember, listHeirs } from './familyTree';
import { getRemainingShare, normalizeShares, parseShare } from './shares';

/** An area in the smallest step of each notation. Both are whole numbers. */
export interface RecordedArea {
  /** One square metre is 0.0001 ha. */
  areaM2: number;
  biswansiCount: number;
}

export interface MemberShare {
  member: FamilyMember;
  /** 0 for a recorded holder, 1 for that holder's heirs, and so on. */
  depth: number;
  /** One fraction per generation; their product is `share`. */
  factors: Fraction[];
  share: Fraction;
  /** False once the member's share has passed to heirs. */
  isHolder: boolean;
  /** Null unless the member is a holder and a total area is given. */
  area: RecordedArea | null;
}

export interface ShareDistribution {
  /** Every member, each followed by the member's descendants. */
  rows: MemberShare[];
  /** What the typed shares leave to nobody. */
  unallocatedShare: Fraction;
  unallocatedArea: RecordedArea | null;
  /** Parents whose heirs' typed shares exceed the whole; null stands for the recorded holders. */
  overallocatedParents: (FamilyMember | null)[];
}

/** Returns null if the typed shares exceed 1, or leave nothing for a sibling with no typed share. */
function resolveSiblingShares(siblings: readonly FamilyMember[]): Fraction[] | null {
  const typedShares = siblings.map(sibling => parseShare(sibling.shareText));
  const fixedShares = typedShares.filter(share => share !== null);
  const remainingShare = getRemainingShare(fixedShares);
  const equalShareCount = siblings.length - fixedShares.length;
  if (equalShareCount === 0) {
    return normalizeShares(fixedShares) ?? (remainingShare.gt(0) ? fixedShares : null);
  }
  return remainingShare.gt(0)
    ? typedShares.map(share => share ?? remainingShare.div(equalShareCount))
    : null;
}

function apportionArea(totalArea: RecordedArea, shares: Fraction[]): RecordedArea[] {
  const biswansiCounts = apportionTotal(totalArea.biswansiCount, shares);
  return apportionTotal(totalArea.areaM2, shares).map((areaM2, index) => ({
    areaM2,
    biswansiCount: biswansiCounts[index] ?? 0,
  }));
}

/** Multiplies shares down the tree exactly, then apportions `totalArea` so that the parts add up. */
export function distributeShares(
  members: readonly FamilyMember[],
  totalArea: RecordedArea | null,
): ShareDistribution {
  const overallocatedParents: (FamilyMember | null)[] = [];

  function listRows(parent: FamilyMember | null, parentFactors: Fraction[]): MemberShare[] {
    const heirs = listHeirs(members, parent?.id ?? null);
    const heirShares = resolveSiblingShares(heirs);
    if (!heirShares) {
      overallocatedParents.push(parent);
    }
    return heirs.flatMap((member, index) => {
      const factors = [...parentFactors, heirShares?.[index] ?? new Fraction(0)];
      const descendantRows = listRows(member, factors);
      const row = {
        member,
        depth: parentFactors.length,
        factors,
        share: factors.reduce((product, factor) => product.mul(factor)),
        isHolder: descendantRows.length === 0,
        area: null,
      };
      return [row, ...descendantRows];
    });
  }

  const rows = listRows(null, []);
  const holderRows = rows.filter(row => row.isHolder);
  const holderShares = holderRows.map(row => row.share);
  const unallocatedShare = getRemainingShare(holderShares);
  const areas = totalArea ? apportionArea(totalArea, [...holderShares, unallocatedShare]) : [];
  return {
    rows: rows.map(row => ({ ...row, area: areas[holderRows.indexOf(row)] ?? null })),
    unallocatedShare,
    unallocatedArea: areas.at(-1) ?? null,
    overallocatedParents,
  };
}
