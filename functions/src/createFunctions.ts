import type { Express } from 'express';
import { logger } from 'firebase-functions';
import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Dependencies } from './core/dependencies';
import { createApi, SERVER_MODULES } from './createApi';

/** Mumbai. */
const REGION = 'asia-south1';
const MAINTENANCE_TIMEOUT_SECONDS = 1_800;

/** Dependencies are created on first use, because secrets are not readable at deployment. */
export function createFunctions(
  createDependencies: () => Dependencies,
  secrets: HttpsOptions['secrets'] = [],
): { api: HttpsFunction; maintenance: ScheduleFunction } {
  let api: Express | undefined;
  const options = { region: REGION, memory: '512MiB', secrets } as const;
  return {
    api: onRequest({ ...options, timeoutSeconds: 540 }, (request, response) => {
      api ??= createApi(createDependencies());
      api(request, response);
    }),
    maintenance: onSchedule(
      { ...options, schedule: 'every 1 hours', timeoutSeconds: MAINTENANCE_TIMEOUT_SECONDS },
      async () => {
        const dependencies = createDependencies();
        // A store or bucket that is unreachable must not stop the other modules.
        for (const serverModule of SERVER_MODULES)
          await serverModule.runMaintenance?.(dependencies).catch(error => logger.error(error));
      },
    ),
  };
}
