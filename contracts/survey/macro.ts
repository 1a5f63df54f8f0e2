import { z } from 'zod';

import { MAX_TEXT_LENGTH } from './limits';

export const pageTextSchema = z.string().max(MAX_TEXT_LENGTH);

/** Where a page shows a text: after `label`, or under that header in `table`. */
const locationSchema = z.object({
  label: pageTextSchema,
  /** The table's headers, joined. Empty outside a table. */
  table: pageTextSchema,
});
export type TextLocation = z.infer<typeof locationSchema>;

export const shownTextSchema = locationSchema.extend({ text: pageTextSchema });
export type ShownText = z.infer<typeof shownTextSchema>;

export const targetSchema = z.object({
  role: z.enum(['button', 'textbox', 'combobox', 'radiogroup', 'checkbox']),
  /** The control's label or text. */
  name: pageTextSchema,
  /** The control is number `index`, from 0, of `count` with this role and name. */
  index: z.int().min(0),
  count: z.int().min(1),
  /** The text of the dialog that holds the control. */
  dialog: pageTextSchema.nullable(),
});
export type Target = z.infer<typeof targetSchema>;

/** The table row or card that holds a control: the one that shows `text` under `label`. */
export const rowKeySchema = z.object({
  label: pageTextSchema,
  text: pageTextSchema,
  /** The list column that supplies `text`. */
  column: pageTextSchema,
});
export type RowKey = z.infer<typeof rowKeySchema>;

export const messageSchema = z.object({
  text: pageTextSchema,
  /** The user's answer to a native `confirm`. Null for every other message. */
  answer: z.boolean().nullable(),
});
export type PortalMessage = z.infer<typeof messageSchema>;

/** `submit` is the Enter key in a text field. A `toggle` has the value `yes` or `no`. */
export const actionSchema = z.enum(['click', 'submit', 'type', 'choose', 'toggle']);
export type StepAction = z.infer<typeof actionSchema>;

const bindingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('column'), column: z.string() }),
  z.object({ kind: z.literal('constant') }),
]);

/**
 * - `eachRow`: once for each of the gata's rows.
 * - `betweenRows`: before every row but the first, such as "Add another crop".
 * - `eachMatch`: on every control of that name, such as each photo's "Approve".
 */
export const STEP_REPEATS = ['once', 'eachRow', 'betweenRows', 'eachMatch'] as const;

const stepSchema = z.object({
  id: z.int(),
  action: actionSchema,
  target: targetSchema,
  row: rowKeySchema.nullable(),
  /** What the user typed or chose. Null for `click` and `submit`. */
  value: z.string().nullable(),
  /** Null until the value has been bound or confirmed. */
  binding: bindingSchema.nullable(),
  /** The choices of a short list. */
  options: z.array(z.string()),
  repeat: z.enum(STEP_REPEATS),
  /** Each row has its own copy of the control, so row N uses copy N. */
  isIndexedByRow: z.boolean(),
  /** The press reached the portal's server, and did not only change the page. */
  hasRequest: z.boolean(),
  /** What the portal said after this step. */
  messages: z.array(messageSchema),
  /** Where the page showed the gata, its values or the employee code just before this step. */
  shownTexts: z.array(shownTextSchema),
});
export type MacroStep = z.infer<typeof stepSchema>;

export const macroSchema = z.object({
  /** The path, on the portal's origin, of the page where recording began. */
  startPath: z.string().regex(/^\/(?![/\\])/),
  steps: z.array(stepSchema),
  /** Any other job must confirm the constants, which may name another village or season. */
  recordedJobId: z.string(),
  /** The gata that was done by hand. Its rows include the job's common values. */
  recordedGata: z.object({
    no: z.string(),
    code: z.string().nullable(),
    rows: z.array(z.record(z.string(), z.string())),
  }),
  lockStepId: z.int().nullable(),
  /** One of the `messages` of the lock step or of a later step. */
  success: z.object({ stepId: z.int(), text: z.string() }).nullable(),
  employeeCodeMark: shownTextSchema.extend({ stepId: z.int() }).nullable(),
  /** The locations that showed the pass's employee code, for the user to mark one. */
  employeeCodeCandidates: z.array(shownTextSchema.extend({ stepId: z.int() })),
  /** Columns that the user declared to be for information only. */
  ignoredColumns: z.array(z.string()),
  /** False until the user has accepted the steps and the marks. */
  isReviewed: z.boolean(),
});
export type Macro = z.infer<typeof macroSchema>;

export type MacroProblem =
  | { kind: 'lockUnmarked' | 'successUnmarked' | 'successBeforeLock' | 'employeeCodeUnmarked' }
  /** No step selects the gata by its number or code. */
  | { kind: 'gataUnselected' }
  /** The page before the lock does not show the gata's number or code. */
  | { kind: 'identityUnverified' }
  | { kind: 'valueUnbound'; stepId: number }
  /** The portal never showed the value after saving it. Only a fill-only run is possible. */
  | { kind: 'valueUnverified'; stepId: number }
  /** A value is entered after the lock step. */
  | { kind: 'valueAfterLock'; stepId: number }
  /** The lock was pressed before too, as after a refusal. That step must be deleted. */
  | { kind: 'lockRepeated'; stepId: number }
  /** Row steps must be consecutive, and precede the lock step. */
  | { kind: 'repeatInvalid'; stepId: number }
  /** Review mode: a choice must be bound to the `decision` column. */
  | { kind: 'decisionUnbound' };
