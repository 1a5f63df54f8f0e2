import type { StaffPortal } from '../staff/StaffPortal';

/**
 * A replica is `<host>.html`, served for every page of that host, and optionally `<host>.ts`,
 * whose `handleRequest` answers first.
 */
export interface ReplicaModule {
  handleRequest(request: Request, staffPortal: StaffPortal): Promise<Response | undefined>;
}

/** Variations such as a slow or changed page. A replica page reads `window.replicaOptions`. */
export type ReplicaOptions = Record<string, string | number | boolean>;

export function createHtmlResponse(html: string): Response {
  return new Response(html, { headers: { 'Content-Type': 'text/html; charset=utf-8' } });
}

export async function answerRequest(
  request: Request,
  replica: { html?: string; module?: ReplicaModule },
  staffPortal: StaffPortal,
): Promise<Response> {
  const { host } = new URL(request.url);
  const fallbackHtml = `<!doctype html><body style="font-family:sans-serif"><h3>${host}</h3><p>This host has no replica page.</p>`;
  return (
    (await replica.module?.handleRequest(request, staffPortal)) ??
    createHtmlResponse(replica.html ?? fallbackHtml)
  );
}
