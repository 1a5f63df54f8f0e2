import { z } from 'zod';

/**
 * What is done with a POST form, in case it answers with a file:
 * - `remember`: its body is kept in the page, for the `download` script to send again.
 * - `fetch`: it is sent by `fetch`, because its captcha is valid only once.
 * - `ignore`: it is neither read nor sent again, because it may be a login or a lock.
 */
const FORM_MODES = ['remember', 'fetch', 'ignore'] as const;
export type FormMode = (typeof FORM_MODES)[number];

/** Takes over downloads, printing, pop-ups and file inputs, and reports them as page events. */
export const pageHooksScript = {
  name: 'pageHooks',
  input: z.object({ formMode: z.enum(FORM_MODES) }),
  output: z.null(),
};

export const DOWNLOAD_FAILURES = ['notPdf', 'tooLarge', 'unreachable'] as const;

export const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('print') }),
  z.object({ type: z.literal('upload') }),
  z.object({ type: z.literal('downloadStart') }),
  z.object({ type: z.literal('downloadChunk'), base64: z.string() }),
  z.object({ type: z.literal('downloadEnd'), sourceUrl: z.string() }),
  z.object({ type: z.literal('downloadFailure'), reason: z.enum(DOWNLOAD_FAILURES) }),
]);

export type PageEvent = z.infer<typeof pageEventSchema>;

/** Fetches a file with the page's cookies, and reports it as page events. */
export const downloadScript = {
  name: 'download',
  input: z.object({ url: z.string() }),
  output: z.null(),
};

/** Gives a file to the input that raised the latest `upload` event. */
export const uploadScript = {
  name: 'upload',
  input: z.object({ name: z.string(), mimeType: z.string(), base64: z.string() }),
  output: z.null(),
};

export const pageLayoutScript = {
  name: 'pageLayout',
  input: z.object({ zoom: z.number(), isDesktop: z.boolean() }),
  output: z.null(),
};

export const captureScript = {
  name: 'capture',
  input: z.object({ styleSheet: z.string() }),
  output: z.object({
    /** Sanitised markup of the visible content. */
    html: z.string(),
    text: z.string(),
    /** The narrowest width at which `html`, under `styleSheet`, breaks no word. */
    minWidthPx: z.number(),
  }),
};

export type PageCapture = z.infer<typeof captureScript.output>;
