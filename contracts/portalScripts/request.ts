import { z } from 'zod';

/** One same-origin request, made by the page. */
export const requestScript = {
  name: 'request',
  input: z.object({
    path: z.string(),
    /** The request is a POST if it has `form` or `json`, and a GET otherwise. */
    query: z.record(z.string(), z.string()).optional(),
    form: z.record(z.string(), z.string()).optional(),
    json: z.record(z.string(), z.string()).optional(),
  }),
  output: z.object({ status: z.number(), bodyBase64: z.string() }),
};

export type PortalRequest = z.infer<typeof requestScript.input>;
