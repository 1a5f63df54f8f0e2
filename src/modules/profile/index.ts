import type { UseQueryResult } from '@tanstack/react-query';

import { profiles } from '@/database/schema/user';
import { createRecordFields, type Services, useDatabaseQuery } from '@/modules/services';

/** The official's details as printed on reports. A detail that was never typed is empty. */
export interface Profile {
  name: string;
  post: string;
  halka: string;
  tehsil: string;
}

const PROFILE_ID = 'profile';
const EMPTY_PROFILE: Profile = { name: '', post: '', halka: '', tehsil: '' };

export async function readProfile({ database }: Services): Promise<Profile> {
  const { name, post, halka, tehsil } = profiles;
  return (
    (await database.select({ name, post, halka, tehsil }).from(profiles).get()) ?? EMPTY_PROFILE
  );
}

export async function saveProfile(services: Services, profile: Profile): Promise<void> {
  const fields = { ...createRecordFields(services), ...profile, id: PROFILE_ID };
  await services.database
    .insert(profiles)
    .values(fields)
    .onConflictDoUpdate({ target: profiles.id, set: { ...profile, updatedAt: fields.updatedAt } });
}

export function useProfile(): UseQueryResult<Profile> {
  return useDatabaseQuery({ key: ['profile'], tables: [profiles], read: readProfile });
}
