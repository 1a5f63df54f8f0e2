import type { Request } from 'express';

import * as endpoints from '@contracts/api/backup';
import { BACKUP_MEDIA_PATH, chunkIdSchema } from '@contracts/api/backup';
import { getMediaUsage, MEDIA_PATH } from '@contracts/api/media';

import { ApiError } from '../core/ApiError';
import { authenticate } from '../core/authenticate';
import { addSignedInEndpoint, type ServerModule } from '../core/routing';
import { readChunkBody, sendChunk } from '../media/chunkBodies';
import { readChunk, readUsage, storeChunk } from './chunks';
import { cleanUpDueBackups, deleteBackup } from './cleanup';
import { listSnapshots, openSnapshot } from './readSnapshots';
import {
  completeSnapshot,
  createSnapshot,
  deleteSnapshot,
  saveSnapshotPage,
} from './writeSnapshots';

function parseChunkId(request: Request): string {
  const chunkId = chunkIdSchema.safeParse(request.params.chunkId).data;
  if (!chunkId) throw new ApiError(400, 'invalidRequest', 'chunkId has an invalid format.');
  return chunkId;
}

export const backupModule: ServerModule = {
  addRoutes(router, dependencies) {
    addSignedInEndpoint(router, dependencies, getMediaUsage, readUsage);
    addSignedInEndpoint(router, dependencies, endpoints.listSnapshots, listSnapshots);
    addSignedInEndpoint(router, dependencies, endpoints.createSnapshot, createSnapshot);
    addSignedInEndpoint(router, dependencies, endpoints.saveSnapshotPage, saveSnapshotPage);
    addSignedInEndpoint(router, dependencies, endpoints.completeSnapshot, completeSnapshot);
    addSignedInEndpoint(router, dependencies, endpoints.openSnapshot, openSnapshot);
    addSignedInEndpoint(router, dependencies, endpoints.deleteSnapshot, deleteSnapshot);

    router
      .route(`/${MEDIA_PATH}/${BACKUP_MEDIA_PATH}/:chunkId`)
      .put(async (request, response) => {
        const caller = await authenticate(dependencies, request);
        await storeChunk(dependencies, caller, parseChunkId(request), readChunkBody(request));
        response.json({});
      })
      .get(async (request, response) => {
        const caller = await authenticate(dependencies, request);
        sendChunk(response, await readChunk(dependencies, caller, parseChunkId(request)));
      });
  },
  deleteAccountData: deleteBackup,
  runMaintenance: cleanUpDueBackups,
};
