import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, Router } from 'express';
import { logger } from 'firebase-functions';

import { deleteAccount } from '@contracts/api/accounts';
import { MediaStoreError } from '@contracts/mediaStore';

import { accountsModule } from './accounts';
import { backupModule } from './backup';
import { ApiError } from './core/ApiError';
import type { Dependencies } from './core/dependencies';
import { addSignedInEndpoint } from './core/routing';
import { purchasesModule } from './purchases';
import { sharesModule } from './shares';

/** Accounts come last, so that a deletion that fails midway can be requested again. */
export const SERVER_MODULES = [sharesModule, backupModule, purchasesModule, accountsModule];

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logger.error(error);
  return error instanceof MediaStoreError
    ? new ApiError(503, 'serverUnavailable', `The media store failed with ${error.kind}.`)
    : new ApiError(500, 'serverUnavailable', 'The request failed unexpectedly.');
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, kind, message, details } = toApiError(error);
  response.status(status).json({ error: { kind, message, details } });
};

/** The Functions runtime has already parsed the body: JSON, or a Buffer for an octet stream. */
export function createApi(dependencies: Dependencies): Express {
  const router = Router();
  router.get('/health', (_request, response) => void response.json({}));
  SERVER_MODULES.forEach(serverModule => serverModule.addRoutes(router, dependencies));
  addSignedInEndpoint(router, dependencies, deleteAccount, async (_dependencies, { uid }) => {
    for (const serverModule of SERVER_MODULES)
      await serverModule.deleteAccountData(dependencies, uid);
    return {};
  });
  // Any origin may call, because authority comes from a bearer token and never from a cookie.
  return express().disable('x-powered-by').use(cors(), router, sendError);
}
