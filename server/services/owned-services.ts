import { LIMITS, type Service } from '@venue-booking/core';
import type { newService } from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import {
  insertServices,
  type ServiceRow,
  servicesOf,
  updateService,
} from '../models/services';
import { newId } from '../models/tables';
import { lockVenue, republishVenue } from '../models/venues';
import type { AsStaff, Writing } from './context';
import { found, Refusal } from './refusal';
import { serviceView } from './venue-views';

type NewService = InferOutput<typeof newService>;

export function serviceRow(
  venueId: string,
  { name, ...terms }: NewService,
): ServiceRow {
  return {
    ...terms,
    id: newId(),
    venueId,
    nameAr: name.ar,
    nameEn: name.en,
    retired: 0,
  };
}

export async function addService(
  { db, user: { venueId } }: Writing & AsStaff,
  input: NewService,
): Promise<Service> {
  await lockVenue(db, { id: venueId });
  const offered = await servicesOf(db, { venueId });
  if (offered.length >= LIMITS.services) throw new Refusal('limit_reached');

  const service = serviceRow(venueId, input);
  await insertServices(db, [service]);
  await republishVenue(db, venueId);
  return serviceView(service);
}

async function revise(
  { db, user: { venueId } }: Writing & AsStaff,
  id: string,
  change: Partial<ServiceRow>,
): Promise<ServiceRow> {
  await lockVenue(db, { id: venueId });
  const service = found(await updateService(db, { id, venueId }, change));
  await republishVenue(db, venueId);
  return service;
}

export async function changeService(
  context: Writing & AsStaff,
  id: string,
  { name, ...terms }: Partial<NewService>,
): Promise<Service> {
  return serviceView(
    await revise(context, id, { ...terms, nameAr: name?.ar, nameEn: name?.en }),
  );
}

export async function retireService(
  context: Writing & AsStaff,
  id: string,
): Promise<void> {
  await revise(context, id, { retired: 1 });
}
