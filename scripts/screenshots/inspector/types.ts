export type FindingKind =
  | 'no accessible name'
  | 'target under 48 dp'
  | 'text truncated'
  | 'text clipped'
  | 'word broken across lines';

export interface Finding {
  kind: FindingKind;
  /** The name of the control, or the text. */
  subject: string;
  detail?: string;
}

/** Runs in the page, as `window.inspector`. */
export interface Inspector {
  waitForRendering(quietPeriodMs: number): Promise<void>;
  listFindings(): Finding[];
  scrollToEnd(): void;
}

declare global {
  interface Window {
    inspector: Inspector;
  }
}
