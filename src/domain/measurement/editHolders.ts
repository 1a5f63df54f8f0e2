import type Fraction from 'fraction.js';

import { formatShare, getRemainingShare, normalizeShares, parseShare } from '../ansh';
import type { PartitionPlan } from './plot';

export type Holder = PartitionPlan['holders'][number];

export type ShareBalance =
  | { status: 'complete' | 'missing' }
  /** `share` is positive: what is left over, or by how much the sum exceeds 1. */
  | { status: 'left' | 'over'; share: Fraction };

export function getShareBalance(holders: Holder[]): ShareBalance {
  const shares = holders.flatMap(holder => parseShare(holder.share) ?? []);
  if (normalizeShares(shares)) {
    return { status: shares.length === holders.length ? 'complete' : 'missing' };
  }
  const remainingShare = getRemainingShare(shares);
  return { status: remainingShare.gt(0) ? 'left' : 'over', share: remainingShare.abs() };
}

export function equalizeShares(holders: Holder[]): Holder[] {
  return holders.map(holder => ({ ...holder, share: `1/${holders.length}` }));
}

function hasEqualShares(holders: Holder[]): boolean {
  return holders.every(holder => parseShare(holder.share)?.mul(holders.length).equals(1));
}

/** Equal shares stay equal; otherwise the new holder gets what is left over, if anything. */
export function appendHolder(holders: Holder[]): Holder[] {
  if (hasEqualShares(holders)) return equalizeShares([...holders, { name: '', share: '' }]);
  const balance = getShareBalance(holders);
  const share = balance.status === 'left' ? formatShare(balance.share) : '';
  return [...holders, { name: '', share }];
}

/** Equal shares stay equal. */
export function removeHolder(holders: Holder[], index: number): Holder[] {
  const remainingHolders = holders.filter((_, holderIndex) => holderIndex !== index);
  return hasEqualShares(holders) ? equalizeShares(remainingHolders) : remainingHolders;
}

export function swapHolders(holders: Holder[], first: number, second: number): Holder[] {
  const sourceIndexes: Partial<Record<number, number>> = { [first]: second, [second]: first };
  return holders.map((holder, index) => holders[sourceIndexes[index] ?? index] ?? holder);
}
