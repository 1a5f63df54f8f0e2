import { readActivePasses } from '@/modules/entitlements/activePass';
import type { Services } from '@/modules/services/services';
import type { PassKind } from '@contracts/api/entitlements';

/** The employee codes of the active passes of this kind. Null if none is active. */
export async function readEmployeeCodes(
  { ports }: Services,
  passKind: PassKind,
): Promise<string[] | null> {
  const passes = await readActivePasses(ports, passKind);
  return passes.length > 0 ? passes.flatMap(pass => pass.employeeCode ?? []) : null;
}
