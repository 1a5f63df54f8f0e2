import { z } from 'zod';

import { MAX_OPTION_COUNT, MAX_SHOWN_TEXT_COUNT } from '../survey/limits';
import {
  actionSchema,
  messageSchema,
  pageTextSchema,
  rowKeySchema,
  shownTextSchema,
  targetSchema,
} from '../survey/macro';

const shownTextsSchema = z.array(shownTextSchema).max(MAX_SHOWN_TEXT_COUNT);

/** Watches native dialogs and requests. It is idle unless a recording or a run is under way. */
export const surveyHooksScript = { name: 'surveyHooks', input: z.null(), output: z.null() };

/** Hands native dialogs back to the user. */
export const surveyReleaseScript = { name: 'surveyRelease', input: z.null(), output: z.null() };

/** Loads a page of the portal by GET, in a new document. */
export const surveyOpenScript = {
  name: 'surveyOpen',
  input: z.object({ path: z.string() }),
  output: z.null(),
};

export const surveyTableScript = {
  name: 'surveyTable',
  input: z.null(),
  output: z.array(
    z.object({
      no: pageTextSchema,
      code: pageTextSchema.nullable(),
      area: pageTextSchema.nullable(),
    }),
  ),
};

const recordedActionSchema = z.object({
  action: actionSchema,
  target: targetSchema,
  row: rowKeySchema.nullable(),
  value: pageTextSchema.nullable(),
  options: z.array(pageTextSchema).max(MAX_OPTION_COUNT),
  /** The whole page, just before a press. */
  shownTexts: shownTextsSchema,
});
export type RecordedAction = z.infer<typeof recordedActionSchema>;

const recordEventSchema = z.discriminatedUnion('type', [
  /** While `secret` is set, the script reports nothing else. */
  z.object({ type: z.literal('page'), secret: z.enum(['login', 'captcha']).nullable() }),
  z.object({ type: z.literal('action'), action: recordedActionSchema, path: pageTextSchema }),
  /** The page has sent a request, or a new document has loaded. */
  z.object({ type: z.literal('request') }),
  z.object({ type: z.literal('message'), message: messageSchema }),
]);
export type RecordEvent = z.infer<typeof recordEventSchema>;

const rowCandidateSchema = rowKeySchema.omit({ label: true });
export type RowCandidate = z.infer<typeof rowCandidateSchema>;

/** Reports the user's actions until it is cancelled or the document is replaced. */
export const surveyRecordScript = {
  name: 'surveyRecord',
  /** `rowCandidates` are the gata's values by which a table row can be recognised. */
  input: z.object({ rowCandidates: z.array(rowCandidateSchema) }),
  output: z.null(),
  event: recordEventSchema,
};

const rowQuerySchema = rowKeySchema.extend({
  /** Selects among the rows that show `text`, if they show unique codes. */
  code: z.string().nullable(),
  /** A row that shows no code is not accepted. */
  isCodeRequired: z.boolean(),
});
export type RowQuery = z.infer<typeof rowQuerySchema>;

const controlQuerySchema = z.object({
  role: targetSchema.shape.role,
  /** Any of them matches. */
  names: z.array(z.string()),
  /** A negative index counts from the end. */
  index: z.int(),
  /** The number of matches that the page must have. Null accepts any. */
  count: z.int().nullable(),
  /** The accepted texts of the open dialog. Null if none may be open. */
  dialogs: z.array(z.string()).nullable(),
  row: rowQuerySchema.nullable(),
  /** A page at rest without this control is not an obstacle. */
  isOptional: z.boolean(),
});
export type ControlQuery = z.infer<typeof controlQuerySchema>;

const waitSchema = z.object({
  /** Messages that are no obstacle, because the recording saw them too. */
  knownMessages: z.array(z.string()),
  timeoutMs: z.number(),
  /** How long the page must stay unchanged before a missing row or option counts as absent. */
  idleTimeoutMs: z.number(),
});
export type WaitOptions = z.infer<typeof waitSchema>;

const obstacleSchema = z.object({
  status: z.literal('obstacle'),
  kind: z.enum([
    'login',
    'captcha',
    'unreachable',
    'dialog',
    'rejected',
    // An error message after a 5xx answer, which does not say whether the request took effect.
    'serverError',
    'controlMissing',
    'countMismatch',
    'rowMissing',
    'rowAmbiguous',
    'rowUnavailable',
    'optionMissing',
    'valueRefused',
    'pageChanged',
  ]),
  /** What the page shows: a message, a row, a count or a control's value. */
  text: pageTextSchema,
  /** For `valueRefused`: the index in `heldValues`, or null for the step's own control. */
  heldIndex: z.int().nullable(),
});
export type Obstacle = z.infer<typeof obstacleSchema>;

const locationsSchema = z.array(shownTextSchema.omit({ text: true }));
const readingSchema = z.object({
  shownTexts: shownTextsSchema,
  /** The unique codes on the page, other than those in a list of several. */
  codes: z.array(pageTextSchema),
});
export type PageReading = z.infer<typeof readingSchema>;

/** Waits for the control, then reads the texts at `locations`. */
export const surveyReadScript = {
  name: 'surveyRead',
  isResident: true,
  input: z.object({
    control: controlQuerySchema,
    wait: waitSchema,
    locations: locationsSchema,
    /** If given, waits until the reading differs from this one or the page is idle. */
    previousReading: readingSchema.nullable(),
  }),
  output: z.union([
    obstacleSchema,
    z.object({ status: z.literal('read'), reading: readingSchema }),
  ]),
};

/** Waits for the control, then acts on it. The event is sent just before a press, which must not be repeated. */
export const surveyActScript = {
  name: 'surveyAct',
  isResident: true,
  input: z.object({
    control: controlQuerySchema,
    wait: waitSchema,
    action: actionSchema,
    value: z.string().nullable(),
    /** The answers to the native `confirm`s that this action may raise. */
    confirms: z.array(messageSchema),
    /** Values that their controls must still hold. */
    heldValues: z.array(z.object({ control: controlQuerySchema, value: z.string() })),
    /** If given, the action is taken only if the page still reads like this. */
    precondition: z.object({ locations: locationsSchema, reading: readingSchema }).nullable(),
  }),
  output: z.union([obstacleSchema, z.object({ status: z.literal('done'), matchCount: z.int() })]),
  event: z.literal('acting'),
};
export type ActInput = z.infer<typeof surveyActScript.input>;

/** Waits for the page to come to rest, and finds the first of `controls` that it offers. */
export const surveyEntryScript = {
  name: 'surveyEntry',
  isResident: true,
  input: z.object({ controls: z.array(controlQuerySchema), wait: waitSchema }),
  output: z.union([
    obstacleSchema,
    z.object({ status: z.literal('found'), index: z.int().nullable(), path: pageTextSchema }),
  ]),
};

/** Waits for one of `messages` to appear. One that was on display before the last action is stale. */
export const surveySuccessScript = {
  name: 'surveySuccess',
  isResident: true,
  input: z.object({ messages: z.array(z.string()), wait: waitSchema }),
  output: z.union([obstacleSchema, z.object({ status: z.literal('shown') })]),
};
