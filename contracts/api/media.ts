import { z } from 'zod';

import { defineEndpoint, emptyBodySchema } from './endpoint';

/** Chunks move as octet streams, with PUT, GET and DELETE on `<api>/media/<id>`. */
export const MEDIA_PATH = 'media';

/** The kind of the refusal that the app's MediaStore reports as `QuotaFull`. */
export const QUOTA_FULL_KIND = 'quotaFull';

/** What counts against the account's backup quota. */
export const getMediaUsage = defineEndpoint(
  'getMediaUsage',
  emptyBodySchema,
  z.object({ usedBytes: z.number() }),
);
