import * as v from 'valibot';

import type { Service, Venue } from '../api/venues';
import { LIMITS } from '../limits';
import { CURRENCIES, type Currency, formatAmount, parseAmount } from '../money';
import { phone } from '../schemas/accounts';
import { newService, newVenue } from '../schemas/business';
import { blankableText, id } from '../schemas/fields';
import { formatPosition, parsePosition } from './position';
import { reading } from './reading';

const { name, category, address, timeZone } = newVenue.entries;
const { durationMin, capacityPerSlot, priceMinor } = newService.entries;

const detailFields = {
  name,
  category,
  phone,
  address,
  addressAr: blankableText(LIMITS.address),
  timeZone,
  position: v.pipe(
    v.string(),
    reading((typed, refuse) => {
      const position = parsePosition(typed);
      return typeof position === 'string' ? refuse(position) : position;
    }),
  ),
};

export const detailsForm = v.pipe(
  v.object(detailFields),
  v.transform(({ position, ...details }) => ({ ...details, ...position })),
);

export type TypedDetails = v.InferInput<typeof detailsForm>;

export function typedDetailsOf(venue: Venue): TypedDetails {
  return {
    name: venue.name,
    category: venue.category,
    phone: venue.phone ?? '',
    address: venue.address,
    addressAr: venue.addressAr ?? '',
    timeZone: venue.timeZone,
    position: formatPosition(venue),
  };
}

/** A new venue also names its city, and the currency of its first services. */
export const firstDetailsForm = v.object({
  ...detailFields,
  cityId: id,
  currency: v.picklist(CURRENCIES),
});

export type TypedFirstDetails = v.InferInput<typeof firstDetailsForm>;

const blankOrCapacity = v.pipe(
  v.string(),
  v.transform((typed): string | number | null => typed.trim() || null),
  v.nullable(capacityPerSlot),
);

function serviceFields(currency: Currency) {
  return {
    name,
    priceMinor: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(),
      reading((typed, refuse): string | number => {
        const amount = parseAmount(typed, currency);
        return typeof amount === 'string' ? refuse(amount) : amount;
      }),
      priceMinor,
    ),
    durationMin,
  };
}

/** A service with no limit of its own takes as many at once as the venue does. */
export function firstServicesForm(currency: Currency) {
  return v.pipe(
    v.object({
      maxConcurrent: capacityPerSlot,
      acceptsQueue: v.boolean(),
      services: v.pipe(
        v.array(
          v.object({
            ...serviceFields(currency),
            capacityPerSlot: blankOrCapacity,
          }),
        ),
        v.nonEmpty(),
      ),
    }),
    v.transform(({ services, ...venue }) => ({
      ...venue,
      services: services.map((service) => ({
        ...service,
        currency,
        capacityPerSlot: service.capacityPerSlot ?? venue.maxConcurrent,
      })),
    })),
  );
}

export type TypedFirstServices = v.InferInput<
  ReturnType<typeof firstServicesForm>
>;

export const capacityForm = v.object({
  maxConcurrent: blankOrCapacity,
  acceptsQueue: v.boolean(),
});

/** The price is read in the currency that is chosen beside it. */
export const serviceForm = v.lazy((typed) =>
  v.object({
    ...serviceFields((typed as { currency: Currency }).currency),
    currency: v.picklist(CURRENCIES),
    capacityPerSlot,
  }),
);

export type TypedService = v.InferInput<typeof serviceForm>;

export function typedServiceOf(service: Service): TypedService {
  return {
    name: service.name,
    priceMinor: formatAmount(service).replace(/,/g, ''),
    currency: service.currency,
    durationMin: service.durationMin,
    capacityPerSlot: service.capacityPerSlot,
  };
}
