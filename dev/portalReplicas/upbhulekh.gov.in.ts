import { createPdfResponse } from './base/createPdfResponse';
import { handleAnshRequest } from './staff/anshPages';
import type { StaffPortal } from './staff/StaffPortal';

export async function handleRequest(
  request: Request,
  portal: StaffPortal,
): Promise<Response | undefined> {
  if (new URL(request.url).pathname.startsWith('/ansh/')) return handleAnshRequest(request, portal);
  return request.url.endsWith('/extract.pdf') ? createPdfResponse('Replica extract') : undefined;
}
