import type { ArchiveRecord } from './recordFiles';

export type MergeOutcome = 'insert' | 'keep' | 'replace' | 'conflict';

/**
 * Decides by version history, not by which clock is later: a side that has already seen the
 * other's version is its descendant. If neither has, both were edited.
 */
export function resolveMerge(
  local: ArchiveRecord | undefined,
  incoming: ArchiveRecord,
): MergeOutcome {
  if (!local) return 'insert';
  const localVersion = local.row.updatedAt.getTime();
  const incomingVersion = incoming.row.updatedAt.getTime();
  if (localVersion === incomingVersion || local.versions.includes(incomingVersion)) return 'keep';
  if (incoming.versions.includes(localVersion)) return 'replace';
  // An edit wins over a concurrent deletion, so that no work is lost.
  if (incoming.row.deletedAt) return 'keep';
  return local.row.deletedAt ? 'replace' : 'conflict';
}
