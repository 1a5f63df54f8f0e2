/** Limits on what a portal page may send. Page scripts import them without zod. */
export const MAX_TEXT_LENGTH = 2000;
export const MAX_SHOWN_TEXT_COUNT = 5000;
export const MAX_OPTION_COUNT = 12;
