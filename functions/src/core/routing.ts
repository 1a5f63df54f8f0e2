import type { Request, Router } from 'express';

import type { Endpoint } from '@contracts/api/endpoint';

import { ApiError } from './ApiError';
import { authenticate, type Caller } from './authenticate';
import type { Dependencies } from './dependencies';

/** One area of the server. */
export interface ServerModule {
  addRoutes(router: Router, dependencies: Dependencies): void;
  /** Removes what the area holds for an account. Must be safe to run again after a failure. */
  deleteAccountData(dependencies: Dependencies, uid: string): Promise<void>;
  /** Runs every hour. */
  runMaintenance?(dependencies: Dependencies): Promise<void>;
}

function parseBody<Body>(endpoint: Endpoint<Body>, request: Request): Body {
  const parsed = endpoint.request.safeParse(request.body);
  if (parsed.success) return parsed.data;
  const paths = parsed.error.issues.map(issue => issue.path.join('.') || 'body').join(', ');
  throw new ApiError(400, 'invalidRequest', `${endpoint.name} has invalid fields: ${paths}.`);
}

export function addPublicEndpoint<Body, Result>(
  router: Router,
  endpoint: Endpoint<Body, Result>,
  handleRequest: (body: Body, request: Request) => Promise<NoInfer<Result>>,
): void {
  router.post(`/${endpoint.name}`, async (request, response) => {
    response.json(await handleRequest(parseBody(endpoint, request), request));
  });
}

export function addSignedInEndpoint<Body, Result>(
  router: Router,
  dependencies: Dependencies,
  endpoint: Endpoint<Body, Result>,
  handleRequest: (
    dependencies: Dependencies,
    caller: Caller,
    body: Body,
  ) => Promise<NoInfer<Result>>,
): void {
  router.post(`/${endpoint.name}`, async (request, response) => {
    const caller = await authenticate(dependencies, request);
    response.json(await handleRequest(dependencies, caller, parseBody(endpoint, request)));
  });
}
