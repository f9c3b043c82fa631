import {
  type FamilyMember,
  HOUR,
  type Instant,
  LIMITS,
  type Page,
} from '@venue-booking/core';
import type {
  familyMemberChange,
  newFamilyMember,
} from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import {
  deleteMember,
  familyOf,
  findMember,
  saveMember,
} from '../models/family-members';
import { newId } from '../models/tables';
import type { AsUser, Context, Writing } from './context';
import { found, invalidInput, Refusal } from './refusal';

/** A year has come once it has begun anywhere. */
const EARLIEST_ZONE = 14 * HOUR;

function requireBorn(birthYear: number | null | undefined, now: Instant): void {
  if (birthYear && birthYear > new Date(now + EARLIEST_ZONE).getUTCFullYear())
    throw invalidInput({ birthYear: 'too_big' });
}

export async function listFamily({
  db,
  user,
}: Context & AsUser): Promise<Page<FamilyMember>> {
  return { items: await familyOf(db, user.id), nextCursor: null };
}

export async function addFamilyMember(
  { db, now, user }: Writing & AsUser,
  { name, relation, birthYear = null }: InferOutput<typeof newFamilyMember>,
): Promise<FamilyMember> {
  requireBorn(birthYear, now);
  if ((await familyOf(db, user.id)).length >= LIMITS.familyMembers)
    throw new Refusal('limit_reached');
  return saveMember(db, {
    id: newId(),
    ownerId: user.id,
    name,
    relation,
    birthYear,
  });
}

export async function changeFamilyMember(
  { db, now, user }: Writing & AsUser,
  id: string,
  change: InferOutput<typeof familyMemberChange>,
): Promise<FamilyMember> {
  const member = found(await findMember(db, user.id, id));
  requireBorn(change.birthYear, now);
  return saveMember(db, { ...member, ...change });
}

/** Their bookings stand, under the name that they were made with. */
export async function removeFamilyMember(
  { db, user }: Writing & AsUser,
  id: string,
): Promise<void> {
  found(await findMember(db, user.id, id));
  await deleteMember(db, id);
}
