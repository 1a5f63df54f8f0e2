import { z } from 'zod';

export const SEARCH_FIELDS = ['gata', 'khata', 'holder'] as const;
export const LOOKUP_STEPS = [
  'portal',
  'district',
  'tehsil',
  'village',
  'search',
  'result',
] as const;

const progressSchema = z.object({
  step: z.enum(LOOKUP_STEPS),
  /** What the user must deal with before the script continues. */
  blocker: z.enum(['captcha', 'message']).nullable(),
});

const outcomeSchema = z.enum([
  'resultShown',
  'chooseRow',
  'enterCaptcha',
  'portalMessage',
  /** The known steps are done, and the rest is the user's. */
  'manual',
  /** The page differs from what the script expects. */
  'stopped',
]);

export type LookupProgress = z.infer<typeof progressSchema>;
export type LookupOutcome = z.infer<typeof outcomeSchema>;

export const bhulekhScript = {
  name: 'bhulekh',
  input: z.object({
    service: z.enum(['khatauni', 'dispute', 'certified']),
    districtNames: z.array(z.string()),
    tehsilName: z.string(),
    villageCode: z.string(),
    searchField: z.enum(SEARCH_FIELDS),
    searchText: z.string(),
    /** Time under the preloader, or spent waiting for the user, does not count. */
    stepTimeoutMs: z.number(),
  }),
  event: progressSchema,
  output: outcomeSchema,
};

export type BhulekhInput = z.infer<typeof bhulekhScript.input>;

/** Fills a plain form, and submits it unless it has a captcha. */
export const fillFormScript = {
  name: 'fillForm',
  input: z.object({
    fields: z.array(z.object({ selector: z.string(), value: z.string() })),
    submitLabel: z.string().optional(),
    stepTimeoutMs: z.number(),
  }),
  output: outcomeSchema,
};

export type FormPlan = Omit<z.infer<typeof fillFormScript.input>, 'stepTimeoutMs'>;

/** Returns the text of the cell after the first one that has one of `labels`. */
export const readCellScript = {
  name: 'readCell',
  input: z.object({ labels: z.array(z.string()) }),
  output: z.string().nullable(),
};
