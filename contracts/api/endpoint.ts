import { z } from 'zod';

/** One function of the server, called with `POST <api>/<name>` and a JSON body. */
export interface Endpoint<Request = unknown, Response = unknown> {
  name: string;
  request: z.ZodType<Request>;
  response: z.ZodType<Response>;
}

export function defineEndpoint<Request, Response>(
  name: string,
  request: z.ZodType<Request>,
  response: z.ZodType<Response>,
): Endpoint<Request, Response> {
  return { name, request, response };
}

export const emptyBodySchema = z.object({});

/** The body of every refusal. `kind` and `details` become those of the app's `AppError`. */
export const errorBodySchema = z.object({
  error: z.object({
    kind: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});
