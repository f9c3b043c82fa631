import {
  type Invitation,
  type Items,
  LIMITS,
  type Team,
  type User,
} from '@venue-booking/core';

import {
  deleteInvitations,
  findInvitations,
  insertInvitation,
  type InvitationRow,
} from '../models/invitations';
import { deleteStaffNotifications } from '../models/erasure';
import { newId } from '../models/tables';
import { removeFromStaff, staffOf, updateUser } from '../models/users';
import { lockVenue } from '../models/venues';
import type { AsStaff, AsUser, Context, Writing } from './context';
import { iso } from './iso';
import { readAccountPhone } from './phones';
import { userView } from './profile';
import { found, Refusal } from './refusal';

type SentInvitation = Team['invitations'][number];

function sentInvitation({
  id,
  phone,
  createdAt,
}: InvitationRow): SentInvitation {
  return { id, phone, createdAt: iso(createdAt) };
}

export async function getTeam({
  db,
  user: { venueId },
}: Context & AsStaff): Promise<Team> {
  const staff = await staffOf(db, { venueId });
  const invitations = await findInvitations(db, { venueId });
  return {
    members: staff.map(({ id, displayName, phone, isOwner }) => ({
      id,
      name: displayName,
      phone,
      isOwner: isOwner === 1,
    })),
    invitations: invitations.map(sentInvitation),
  };
}

/** The answer never says whether the number has an account. Inviting it again changes nothing. */
export async function invite(
  context: Writing & AsStaff,
  typedPhone: string,
): Promise<SentInvitation> {
  const { runtime, db, now, user } = context;
  const phone = readAccountPhone(typedPhone, runtime.settings);
  await lockVenue(db, { id: user.venueId });
  const { members, invitations } = await getTeam(context);
  if (members.some((member) => member.phone === phone))
    throw new Refusal('wrong_state');
  const earlier = invitations.find((invitation) => invitation.phone === phone);
  if (earlier) return earlier;
  if (members.length + invitations.length >= LIMITS.teamSize)
    throw new Refusal('limit_reached');

  const invitation = {
    id: newId(),
    venueId: user.venueId,
    phone,
    createdAt: now,
  };
  await insertInvitation(db, invitation);
  return sentInvitation(invitation);
}

export async function withdrawInvitation(
  { db, user: { venueId } }: Writing & AsStaff,
  id: string,
): Promise<void> {
  found((await deleteInvitations(db, { id, venueId }))[0]);
}

export async function removeColleague(
  { db, user }: Writing & AsStaff,
  id: string,
): Promise<void> {
  if (id === user.id) throw new Refusal('wrong_state');
  found(await removeFromStaff(db, { id, venueId: user.venueId }));
  await deleteStaffNotifications(db, id);
}

export async function listInvitations({
  db,
  user: { phone },
}: Context & AsUser): Promise<Items<Invitation>> {
  const invitations = await findInvitations(db, { phone });
  return {
    items: invitations.map(({ id, venueId, nameAr, nameEn }) => ({
      id,
      venueId,
      venueName: { ar: nameAr, en: nameEn },
    })),
  };
}

export async function declineInvitation(
  { db, user: { phone } }: Writing & AsUser,
  id: string,
): Promise<void> {
  found((await deleteInvitations(db, { id, phone }))[0]);
}

/** A person is staff of one venue at a time. */
export async function acceptInvitation(
  { db, now, user }: Writing & AsUser,
  id: string,
): Promise<User> {
  const { venueId } = found(
    (await findInvitations(db, { id, phone: user.phone }))[0],
  );
  if (user.venueId !== null) throw new Refusal('wrong_state');

  // The venue may be closing, which withdraws its invitations.
  await lockVenue(db, { id: venueId });
  found((await deleteInvitations(db, { id }))[0]);
  return userView(await updateUser(db, user.id, { venueId, staffSince: now }));
}
