import { REPLICA_PLACES } from './base/places';

export async function handleRequest(request: Request): Promise<Response | undefined> {
  const { pathname } = new URL(request.url);
  if (pathname === '/bhunakshaserver/masterdata/levelvalue') {
    const codes = new URLSearchParams(await request.text()).get('codes') ?? '';
    const places = REPLICA_PLACES[codes] ?? [];
    return Response.json(places.map(place => ({ ...place, extraParams: { hasData: true } })));
  }
  return undefined;
}
