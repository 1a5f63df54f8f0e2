import type { Request } from 'express';
import { z } from 'zod';

import { MEDIA_PATH } from '@contracts/api/media';
import * as endpoints from '@contracts/api/shares';
import { SHARE_TICKET_HEADER } from '@contracts/shareAccess';

import { ApiError } from '../core/ApiError';
import { authenticate } from '../core/authenticate';
import { addPublicEndpoint, addSignedInEndpoint, type ServerModule } from '../core/routing';
import { readChunkBody, sendChunk } from '../media/chunkBodies';
import { deleteAccountShares, removeEndedShares } from './cleanup';
import { listCallerShares, resetWrongPins, revokeOwnedShare } from './managing';
import { grantAccess, loadChunk } from './opening';
import { activateShare, reserveShare, resolveColleague, storeChunk } from './sending';
import { addViewerPage } from './viewerPage';

const CHUNK_ROUTE = `/${MEDIA_PATH}/shares/:shareId/:index`;
const chunkAddressSchema = z.object({ shareId: z.uuid(), index: z.coerce.number().int().min(0) });

function parseChunkAddress({ params }: Request): z.infer<typeof chunkAddressSchema> {
  const address = chunkAddressSchema.safeParse(params).data;
  if (!address) throw new ApiError(400, 'invalidRequest', 'The shareId or index is invalid.');
  return address;
}

export const sharesModule: ServerModule = {
  addRoutes(router, dependencies) {
    addSignedInEndpoint(router, dependencies, endpoints.createShare, reserveShare);
    addSignedInEndpoint(router, dependencies, endpoints.finishShare, activateShare);
    addSignedInEndpoint(router, dependencies, endpoints.revokeShare, revokeOwnedShare);
    addSignedInEndpoint(router, dependencies, endpoints.enableShare, resetWrongPins);
    addSignedInEndpoint(router, dependencies, endpoints.listShares, listCallerShares);
    addSignedInEndpoint(
      router,
      dependencies,
      endpoints.findColleague,
      async (_dependencies, caller, { code }) => ({
        name: (await resolveColleague(dependencies, caller, code)).name,
      }),
    );
    addPublicEndpoint(router, endpoints.openShare, (body, request) =>
      grantAccess(dependencies, body, async () => (await authenticate(dependencies, request)).uid),
    );

    router.put(CHUNK_ROUTE, async (request, response) => {
      const caller = await authenticate(dependencies, request);
      const chunk = { ...parseChunkAddress(request), bytes: readChunkBody(request) };
      await storeChunk(dependencies, caller, chunk);
      response.json({});
    });
    router.get(CHUNK_ROUTE, async (request, response) => {
      const ticket = request.get(SHARE_TICKET_HEADER) ?? '';
      sendChunk(response, await loadChunk(dependencies, { ...parseChunkAddress(request), ticket }));
    });

    addViewerPage(router, dependencies.viewerDirectory);
  },
  deleteAccountData: deleteAccountShares,
  runMaintenance: removeEndedShares,
};
