import type { UseQueryResult } from '@tanstack/react-query';

import { bighaValues } from '@/database/schema/calculators';
import { DEFAULT_BIGHA_M2 } from '@/domain/units';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';
import { useSettings } from '@/modules/settings';

const NO_DISTRICT_ID = 'state';

/** The values that the user has set, in square metres. */
export type BighaTable = Partial<Record<string, number>>;

function getBighaM2(table: BighaTable, districtCode: string | null): number {
  return table[districtCode ?? NO_DISTRICT_ID] ?? DEFAULT_BIGHA_M2;
}

export async function saveBighaM2(
  services: Services,
  districtCode: string | null,
  areaM2: number,
): Promise<void> {
  const fields = { ...createRecordFields(services), id: districtCode ?? NO_DISTRICT_ID, areaM2 };
  await services.database
    .insert(bighaValues)
    .values(fields)
    .onConflictDoUpdate({ target: bighaValues.id, set: { areaM2, updatedAt: fields.updatedAt } });
}

export function useBighaTable(): UseQueryResult<BighaTable> {
  return useDatabaseQuery({
    key: ['bighaTable'],
    tables: [bighaValues],
    read: async ({ database }) => {
      const rows = await database.select().from(bighaValues);
      return Object.fromEntries(rows.map(row => [row.id, row.areaM2]));
    },
  });
}

/** The size of a bigha in the user's district. */
export function useBighaM2(): number {
  const { districtCode } = useSettings();
  return getBighaM2(useBighaTable().data ?? {}, districtCode);
}
