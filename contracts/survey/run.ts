export type PauseReason =
  | 'user'
  | 'sessionExpired'
  | 'offline'
  /** The portal failed to load, or did not answer in time. */
  | 'portalUnavailable'
  /** A captcha or an OTP field is on the page. */
  | 'captcha'
  | 'unknownPage'
  | 'unexpectedDialog'
  /** The gata has also been marked failed, so resuming continues with the next one. */
  | 'rowCountMismatch'
  | 'passEnded'
  | 'wrongEmployee'
  | 'repeatedFailures'
  /** The gata's lock was sent and its outcome is unknown. Only the user can settle it. */
  | 'lockUncertain'
  /** The gata's macro was recorded for another job, and the user has not confirmed the constants. */
  | 'constantsUnconfirmed'
  /** The gata's kind of land has no macro. */
  | 'macroMissing'
  /** Its macro is not reviewed, or has a problem that forbids this run. */
  | 'macroInvalid';

/** A value of the list beside the portal's own rendering of it. */
export interface CheckedValue {
  label: string;
  expected: string;
  shown: string;
}
