import { type EntryRow, PortalRefusal, type StaffPortal } from './StaffPortal';

const PAGE_SIZE = 10;

interface ApiBody {
  userName: string;
  search: string;
  code: string;
  row: EntryRow;
  fields: Record<string, string>;
}

function runOperation(operation: string, body: ApiBody, portal: StaffPortal): unknown {
  if (operation === 'login') portal.logIn(body.userName);
  const employeeCode = portal.requireSession();
  switch (operation) {
    case 'gatas':
      return portal.searchGatas(body.search).slice(0, PAGE_SIZE);
    case 'open':
      return portal.openGata(body.code);
    case 'addRow':
      return portal.save(body.code, { rows: [...portal.getGata(body.code).rows, body.row] }, false);
    case 'save':
      return portal.save(body.code, { fields: body.fields }, true);
    case 'lock':
      return portal.lock(body.code, body.fields);
    default:
      return { employeeCode };
  }
}

/** The JSON API of the two replicas that draw their pages by script. */
export async function handleApiRequest(
  request: Request,
  portal: StaffPortal,
): Promise<Response | undefined> {
  const [, operation] = /\/api\/(\w+)$/.exec(request.url) ?? [];
  if (!operation) return undefined;
  await portal.receiveRequest(operation);
  try {
    return Response.json(runOperation(operation, (await request.json()) as ApiBody, portal));
  } catch (error) {
    if (!(error instanceof PortalRefusal)) throw error;
    return Response.json({ message: error.message }, { status: error.status });
  }
}
