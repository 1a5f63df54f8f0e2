import Fraction from 'fraction.js';

import { roundToInteger } from '../numbers';
import { apportionTotal } from './apportionTotal';
import { type FamilyMember, listHeirs } from './familyTree';
import { getRemainingShare, normalizeShares, parseShare } from './shares';

export interface MemberShare {
  member: FamilyMember;
  /** 0 for a recorded holder, 1 for that holder's heirs, and so on. */
  depth: number;
  /** One fraction per generation; their product is `share`. */
  factors: Fraction[];
  share: Fraction;
  /** False once the member's share has passed to heirs. */
  isHolder: boolean;
  /** Whole square metres, which is 0.0001 ha. Null unless the member is a holder and an area is given. */
  areaM2: number | null;
}

export interface ShareDistribution {
  /** Every member, each followed by the member's descendants. */
  rows: MemberShare[];
  /** What the typed shares leave to nobody. */
  unallocatedShare: Fraction;
  unallocatedAreaM2: number | null;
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

/** Multiplies shares down the tree exactly, then apportions `totalAreaM2` so that the parts add up. */
export function distributeShares(
  members: readonly FamilyMember[],
  totalAreaM2: number | null,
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
        areaM2: null,
      };
      return [row, ...descendantRows];
    });
  }

  const rows = listRows(null, []);
  const holderRows = rows.filter(row => row.isHolder);
  const holderShares = holderRows.map(row => row.share);
  const unallocatedShare = getRemainingShare(holderShares);
  const areasM2 =
    totalAreaM2 === null
      ? []
      : apportionTotal(roundToInteger(totalAreaM2), [...holderShares, unallocatedShare]);
  return {
    rows: rows.map(row => ({ ...row, areaM2: areasM2[holderRows.indexOf(row)] ?? null })),
    unallocatedShare,
    unallocatedAreaM2: areasM2.at(-1) ?? null,
    overallocatedParents,
  };
}
