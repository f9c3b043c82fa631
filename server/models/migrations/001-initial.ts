import { type Kysely, sql } from 'kysely';

import type { DialectName } from '../database';

const COLUMN_TYPES = {
  sqlite: { key: 'text', bytes: 'blob' },
  // Bytewise, so that keys sort as they do in SQLite and compare quickly.
  postgres: { key: 'text collate "C"', bytes: 'bytea' },
};

export async function up(
  db: Kysely<unknown>,
  dialect: DialectName,
): Promise<void> {
  const { key, bytes } = COLUMN_TYPES[dialect];
  const schema = `
    create table counters (
      name text primary key,
      value bigint not null
    );

    create table venues (
      id ${key} primary key,
      "nameAr" text not null,
      "nameEn" text not null,
      category text not null,
      phone text,
      address text not null,
      "addressAr" text,
      lat double precision not null,
      lng double precision not null,
      "timeZone" text not null,
      hours text not null,
      "specialHours" text not null,
      "acceptsQueue" integer not null,
      "maxConcurrent" integer,
      paused integer not null default 0,
      suspended integer not null default 0,
      closed integer not null default 0,
      sample integer not null default 0,
      "ratingCount" integer not null default 0,
      "starsTotal" integer not null default 0,
      "createdAt" bigint not null,
      "searchText" text not null default '',
      "fromPriceMinor" integer,
      "fromCurrency" text,
      "coverPhotoId" ${key},
      revision bigint not null default 0
    );
    create index venues_by_revision on venues (revision);

    create table services (
      id ${key} primary key,
      "venueId" ${key} not null references venues,
      "nameAr" text not null,
      "nameEn" text not null,
      "priceMinor" integer not null,
      currency text not null,
      "durationMin" integer not null,
      "capacityPerSlot" integer not null,
      retired integer not null default 0
    );
    create index services_by_venue on services ("venueId", id);

    create table photos (
      id ${key} primary key,
      "venueId" ${key} not null references venues,
      card ${bytes} not null,
      detail ${bytes} not null
    );
    create index photos_by_venue on photos ("venueId", id);

    create table users (
      id ${key} primary key,
      phone ${key} unique,
      "displayName" text,
      locale text not null,
      "notificationsOn" integer not null default 1,
      "venueId" ${key} references venues,
      "isOwner" integer not null default 0,
      "staffSince" bigint,
      "createdAt" bigint not null,
      "deletedAt" bigint
    );
    create index users_by_venue on users ("venueId", id) where "venueId" is not null;

    create table sessions (
      "tokenHash" ${key} primary key,
      "userId" ${key} not null references users,
      "lastUsedAt" bigint not null
    );
    create index sessions_by_user on sessions ("userId");
    create index sessions_by_age on sessions ("lastUsedAt");

    create table "signInCodes" (
      "phoneHash" ${key} primary key,
      "codeHash" text not null,
      tries integer not null,
      "expiresAt" bigint not null
    );

    create table attempts (
      id ${key} primary key,
      kind text not null,
      "phoneHash" ${key} not null,
      address ${key},
      at bigint not null
    );
    create index attempts_by_phone on attempts ("phoneHash", at);
    create index attempts_by_address on attempts (address, at);
    create index attempts_by_kind on attempts (kind, at);

    create table "idempotencyKeys" (
      "userId" ${key} not null,
      key ${key} not null,
      fingerprint text not null,
      answer text not null,
      "createdAt" bigint not null,
      primary key ("userId", key)
    );
    create index keys_by_age on "idempotencyKeys" ("createdAt");

    create table "familyMembers" (
      id ${key} primary key,
      "ownerId" ${key} not null references users,
      name text not null,
      relation text not null,
      "birthYear" integer
    );
    create index family_by_owner on "familyMembers" ("ownerId", id);

    create table invitations (
      id ${key} primary key,
      "venueId" ${key} not null references venues,
      phone ${key} not null,
      "createdAt" bigint not null,
      unique ("venueId", phone)
    );
    create index invitations_by_phone on invitations (phone);

    create table bookings (
      id ${key} primary key,
      "customerId" ${key} not null references users,
      "familyMemberId" ${key},
      "venueId" ${key} not null references venues,
      "serviceId" ${key} not null references services,
      status text not null,
      start bigint not null,
      "end" bigint not null,
      "proposedStart" bigint,
      "expiresAt" bigint,
      "remindAt" bigint,
      "personName" text,
      "partySize" integer,
      seating text,
      note text,
      "declineReason" text,
      "ticketCode" text not null,
      "serviceNameAr" text not null,
      "serviceNameEn" text not null,
      "priceMinor" integer not null,
      currency text not null,
      history text not null,
      "createdAt" bigint not null,
      "updatedAt" bigint not null
    );
    create index bookings_by_customer on bookings ("customerId", start, status, "expiresAt", "end");
    create index bookings_by_venue on bookings ("venueId", start);
    create index bookings_awaiting on bookings ("venueId", "expiresAt") where "expiresAt" is not null;
    create index bookings_to_expire on bookings ("expiresAt") where "expiresAt" is not null;
    create index bookings_to_remind on bookings ("remindAt") where "remindAt" is not null;

    create table blocks (
      id ${key} primary key,
      "venueId" ${key} not null references venues,
      "serviceId" ${key} references services,
      start bigint not null,
      "end" bigint not null,
      label text
    );
    create index blocks_by_venue on blocks ("venueId", "end");

    create table "queueTickets" (
      id ${key} primary key,
      "venueId" ${key} not null references venues,
      "customerId" ${key} references users,
      day ${key} not null,
      number integer not null,
      status text not null,
      "atDesk" integer not null default 0,
      "expiresAt" bigint,
      "createdAt" bigint not null,
      unique ("venueId", day, number)
    );
    create index tickets_by_customer on "queueTickets" ("customerId");
    create index tickets_open on "queueTickets" ("venueId", "expiresAt") where "expiresAt" is not null;

    create table reviews (
      id ${key} primary key,
      "bookingId" ${key} not null unique references bookings,
      "venueId" ${key} not null references venues,
      "customerId" ${key} not null references users,
      stars integer not null,
      text text,
      "createdAt" bigint not null
    );
    create index reviews_by_venue on reviews ("venueId", "createdAt", id);

    create table notifications (
      id ${key} primary key,
      "userId" ${key} not null references users,
      kind text not null,
      audience text not null,
      "bookingId" ${key},
      "venueId" ${key} not null,
      start bigint,
      "queueNumber" integer,
      "createdAt" bigint not null,
      "readAt" bigint,
      "nudgeAt" bigint
    );
    create index notifications_by_user on notifications ("userId", "createdAt", id);
    create index notifications_unread on notifications ("userId", "createdAt", id) where "readAt" is null;
    create index notifications_to_nudge on notifications ("nudgeAt") where "nudgeAt" is not null;
    create index notifications_by_age on notifications ("createdAt")
  `;
  for (const definition of schema.split(';'))
    await sql.raw(definition).execute(db);
}
