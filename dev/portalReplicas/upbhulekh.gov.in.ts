import { createPdfResponse } from './base/createPdfResponse';

export async function handleRequest(request: Request): Promise<Response | undefined> {
  return request.url.endsWith('/extract.pdf') ? createPdfResponse('Replica extract') : undefined;
}
