import type { SurveyGata } from '@/database/schema/survey';
import type { PassKind } from '@contracts/api/entitlements';
import type { Entry, PortalGata, StaffPortal } from '@dev/portalReplicas/staff/StaffPortal';

export interface Audit {
  /** Gata numbers, by the replica's own record. */
  wronglyLocked: string[];
  lockedTwice: string[];
  /** The app and the replica disagree on whether it is locked, or the app never settled it. */
  lost: string[];
}

/** The decision of the scripted reviewer. */
export function getSampleDecision({ position }: SurveyGata): string {
  return position % 4 === 3 ? 'Reassign' : 'Approve survey';
}

export function findPortalGata(portal: StaffPortal, { no, code }: SurveyGata): PortalGata {
  const gata = portal.gatas.find(candidate =>
    code ? candidate.code === code : candidate.no === no,
  );
  if (!gata) throw new Error(`The replica has no gata ${no}.`);
  return gata;
}

/** What the replica must hold for the gata. It uses none of the engine's comparisons. */
function getExpectedEntry(passKind: PassKind, gata: SurveyGata, { photoCount }: PortalGata): Entry {
  if (passKind === 'ansh') return { rows: gata.rows, fields: {} };
  if (passKind === 'reviewer') {
    const decision = getSampleDecision(gata);
    const approvedPhotoCount = String(decision === 'Reassign' ? 0 : photoCount);
    return { rows: [], fields: { decision, approvedPhotoCount } };
  }
  return {
    rows: gata.rows.map(row => ({
      crop: row.crop ?? '',
      area: row.area ?? '',
      irrigated: row.सिंचित ?? '',
      source: row.साधन ?? '',
    })),
    fields: { remark: gata.rows[0]?.टिप्पणी ?? '' },
  };
}

function serializeEntry({ rows, fields }: Entry): string {
  return JSON.stringify([rows.map(row => JSON.stringify(row)).sort(), fields]);
}

export function auditLocks(portal: StaffPortal, passKind: PassKind, gatas: SurveyGata[]): Audit {
  const audit: Audit = { wronglyLocked: [], lockedTwice: [], lost: [] };
  const gatasByCode = new Map(gatas.map(gata => [findPortalGata(portal, gata).code, gata]));
  for (const portalGata of portal.gatas) {
    const gata = gatasByCode.get(portalGata.code);
    const [lock, secondLock] = portal.locks.filter(({ code }) => code === portalGata.code);
    const expected = gata && serializeEntry(getExpectedEntry(passKind, gata, portalGata));
    if (lock && serializeEntry(lock) !== expected) audit.wronglyLocked.push(portalGata.no);
    if (secondLock) audit.lockedTwice.push(portalGata.no);
    if (gata && (gata.state !== (lock ? 'locked' : 'failed') || gata.isLockPending))
      audit.lost.push(gata.no);
  }
  return audit;
}
