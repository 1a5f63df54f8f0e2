import { z } from 'zod';

import { parseCount } from '@/domain/numbers';
import { useStoredState } from '@/hooks/useStoredState';
import type { ScanSize } from '@contracts/documentWorker/scanOperations';
import { BYTES_PER_KB, MAX_PDF_BYTES } from '@contracts/limits';

export const SIZE_KINDS = ['original', 'medium', 'target'] as const;
export const MIN_TARGET_KB = 10;
export const MAX_TARGET_KB = MAX_PDF_BYTES / BYTES_PER_KB;

const choiceSchema = z.object({ kind: z.enum(SIZE_KINDS), targetText: z.string() });
export type SizeChoice = z.infer<typeof choiceSchema>;

/** Null if the typed target is not a whole number of kilobytes within the limits. */
export function parseSizeChoice({ kind, targetText }: SizeChoice): ScanSize | null {
  if (kind !== 'target') return { kind };
  const targetKb = parseCount(targetText);
  if (targetKb === null || targetKb < MIN_TARGET_KB || targetKb > MAX_TARGET_KB) return null;
  return { kind, targetBytes: targetKb * BYTES_PER_KB };
}

/** Remembered, because a user uploads to the same portal again and again. */
export function useSizeChoice(): [SizeChoice, (choice: SizeChoice) => void, boolean] {
  return useStoredState<SizeChoice>('scanSize', choiceSchema, {
    kind: 'medium',
    targetText: '200',
  });
}
