import { z } from 'zod';

export const RELATIONS = [
  'son',
  'daughter',
  'widow',
  'husband',
  'mother',
  'father',
  'brother',
  'sister',
] as const;

export const familyMemberSchema = z.object({
  id: z.string(),
  /** Null for a recorded holder, at the top of the tree. */
  parentId: z.string().nullable(),
  name: z.string(),
  relation: z.enum(RELATIONS).nullable(),
  /** The typed fraction of the parent's share. Empty means an equal part of what is left. */
  shareText: z.string(),
});

export type FamilyMember = z.infer<typeof familyMemberSchema>;

export function listHeirs(
  members: readonly FamilyMember[],
  parentId: string | null,
): FamilyMember[] {
  return members.filter(member => member.parentId === parentId);
}

function listDescendants(members: readonly FamilyMember[], memberId: string): FamilyMember[] {
  return listHeirs(members, memberId).flatMap(heir => [heir, ...listDescendants(members, heir.id)]);
}

/** Removes the member and all descendants. */
export function removeMember(members: readonly FamilyMember[], memberId: string): FamilyMember[] {
  const descendants = new Set(listDescendants(members, memberId));
  return members.filter(member => member.id !== memberId && !descendants.has(member));
}

/** Replaces the member with the same id, or appends it. */
export function upsertMember(
  members: readonly FamilyMember[],
  member: FamilyMember,
): FamilyMember[] {
  return members.some(({ id }) => id === member.id)
    ? members.map(existing => (existing.id === member.id ? member : existing))
    : [...members, member];
}
