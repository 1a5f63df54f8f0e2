import type { ReplicaOptions } from '../base/replica';
import { createSampleGatas, SAMPLE_EMPLOYEE_CODE, type SampleGata } from './sampleGatas';

const DEFAULT_GATA_COUNT = 60;
const DEFAULT_DELAY_MS = 150;

export const FAULTS = [
  'expiry',
  'expiryAtLock',
  'rejection',
  'rejectionAtLock',
  'alteredValue',
  'alteredRemark',
  'extraRow',
  'droppedRow',
  'otherGata',
  'notice',
  'captcha',
  'lostReply',
] as const;
export type Fault = (typeof FAULTS)[number];

export type EntryRow = Record<string, string>;

/** What has been entered for a gata. */
export interface Entry {
  rows: EntryRow[];
  fields: Record<string, string>;
}

export interface PortalGata extends SampleGata, Entry {
  isLocked: boolean;
}

/** A request that the portal refuses. */
export class PortalRefusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Park and Miller's generator, so that a seed always gives the same faults. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** The server behind the staff replicas: one login, one village, and a record of what it was sent. */
export class StaffPortal {
  /** Null while nobody is logged in. */
  employeeCode: string | null = null;
  readonly saves: ({ code: string } & Entry)[] = [];
  /** Every lock that took effect, and every attempt to lock a gata again. */
  readonly locks: ({ code: string } & Entry)[] = [];
  /** By unique code. Each fault happens once. */
  readonly faults = new Map<string, Fault>();
  /** Called as each request arrives, and awaited. */
  onRequest: ((operation: string) => unknown) | null = null;
  private allGatas: PortalGata[] | null = null;

  constructor(readonly options: ReplicaOptions) {}

  /** Created on first use, since the preview sets its options after start-up. */
  get gatas(): PortalGata[] {
    this.allGatas ??= createSampleGatas(Number(this.options.gataCount ?? DEFAULT_GATA_COUNT)).map(
      gata => ({
        ...gata,
        rows: [],
        fields: {},
        isLocked: false,
      }),
    );
    return this.allGatas;
  }

  /** Gives each unlocked gata, with probability `rate`, one of `faults`. */
  injectFaults(seed: number, rate: number, faults: readonly Fault[] = FAULTS): void {
    const getRandom = createRandom(seed);
    const chosenGatas = this.gatas.filter(gata => getRandom() < rate && !gata.isLocked);
    chosenGatas.forEach(({ code }, index) =>
      this.faults.set(code, faults[index % faults.length] as Fault),
    );
  }

  async receiveRequest(operation: string): Promise<void> {
    await this.onRequest?.(operation);
    const delayMs = Number(this.options.delayMs ?? DEFAULT_DELAY_MS);
    if (delayMs > 0) await new Promise(resolve => setTimeout(resolve, delayMs));
  }

  /** Any password is accepted. */
  logIn(userName: string): void {
    this.employeeCode = userName.trim() || SAMPLE_EMPLOYEE_CODE;
  }

  requireSession(): string {
    if (!this.employeeCode) throw new PortalRefusal(401, 'Session expired');
    return this.employeeCode;
  }

  searchGatas(text: string): PortalGata[] {
    return this.gatas.filter(({ no }) => no.startsWith(text.trim()));
  }

  getGata(code: string): PortalGata {
    const gata = this.gatas.find(candidate => candidate.code === code);
    if (!gata) throw new PortalRefusal(404, 'गाटा नहीं मिला।');
    return gata;
  }

  openGata(code: string): { gata: PortalGata; hasNotice: boolean; hasCaptcha: boolean } {
    const gata = this.getGata(code);
    const otherGata = this.gatas[(this.gatas.indexOf(gata) + 1) % this.gatas.length] ?? gata;
    return {
      gata: this.takeFault(code, 'otherGata') ? otherGata : gata,
      hasNotice: this.takeFault(code, 'notice'),
      hasCaptcha: this.takeFault(code, 'captcha'),
    };
  }

  /** The faults that alter an entry strike only the final save, just before the lock. */
  save(code: string, changes: Partial<Entry>, isFinal: boolean): PortalGata {
    const gata = this.getGata(code);
    if (this.takeFault(code, 'expiry')) this.expireSession();
    if (this.takeFault(code, 'rejection'))
      throw new PortalRefusal(422, 'प्रविष्टि अमान्य है: खतौनी से मिलान नहीं हुआ।');
    if (gata.isLocked) return gata;
    gata.rows = changes.rows ?? gata.rows;
    gata.fields = { ...gata.fields, ...changes.fields };
    if (isFinal) this.alterEntry(gata);
    this.saves.push({ code, rows: gata.rows, fields: gata.fields });
    return gata;
  }

  lock(code: string, fields: Entry['fields'] = {}): PortalGata {
    const gata = this.getGata(code);
    if (this.takeFault(code, 'expiryAtLock')) this.expireSession();
    if (this.takeFault(code, 'rejectionAtLock'))
      throw new PortalRefusal(422, 'गाटा वादग्रस्त है, लॉक नहीं हो सकता।');
    this.locks.push({ code, rows: gata.rows, fields: { ...gata.fields, ...fields } });
    if (gata.isLocked) throw new PortalRefusal(409, 'गाटा पहले से लॉक है।');
    gata.isLocked = true;
    if (this.takeFault(code, 'lostReply')) throw new PortalRefusal(504, 'Gateway timeout error');
    return gata;
  }

  private alterEntry(gata: PortalGata): void {
    const [firstRow = {}, ...otherRows] = gata.rows;
    if (this.takeFault(gata.code, 'alteredValue')) {
      gata.rows = [
        { ...firstRow, ...('share' in firstRow ? { share: '1/7' } : { area: '0.333' }) },
        ...otherRows,
      ];
    }
    if ('remark' in gata.fields && this.takeFault(gata.code, 'alteredRemark'))
      gata.fields = { ...gata.fields, remark: 'पूर्व प्रविष्टि' };
    if (this.takeFault(gata.code, 'extraRow')) gata.rows = [...gata.rows, firstRow];
    if (this.takeFault(gata.code, 'droppedRow')) gata.rows = otherRows;
  }

  private expireSession(): void {
    this.employeeCode = null;
    this.requireSession();
  }

  private takeFault(code: string, fault: Fault): boolean {
    return this.faults.get(code) === fault && this.faults.delete(code);
  }
}
