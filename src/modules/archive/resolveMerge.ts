import type { RecordRow } from './archiveTables';
import type { ArchiveRecord } from './recordFiles';

/** `trash`: the archive has the row live, in a version that this phone has deleted since. */
export type MergeOutcome = 'insert' | 'keep' | 'replace' | 'conflict' | 'trash';

export interface LocalRecord {
  row: RecordRow | undefined;
  /** They outlive the row, so they also tell a row that was emptied from the trash from a new one. */
  versions: number[];
}

/**
 * Decides by version history, not by which clock is later: a side that has already seen the
 * other's version is its descendant. If neither has, both were edited.
 */
export function resolveMerge(
  local: LocalRecord,
  incoming: ArchiveRecord,
  hasTrash: boolean,
): MergeOutcome {
  const incomingVersion = incoming.row.updatedAt.getTime();
  const isKnownVersion = local.versions.includes(incomingVersion);
  const isLiveHere = local.row?.deletedAt === null;
  if (hasTrash && isKnownVersion && !isLiveHere && !incoming.row.deletedAt) return 'trash';
  if (!local.row) return 'insert';

  const localVersion = local.row.updatedAt.getTime();
  if (localVersion === incomingVersion || isKnownVersion) return 'keep';
  if (incoming.versions.includes(localVersion)) return 'replace';
  // An edit wins over a concurrent deletion, so that no work is lost.
  if (incoming.row.deletedAt) return 'keep';
  return isLiveHere ? 'conflict' : 'replace';
}
