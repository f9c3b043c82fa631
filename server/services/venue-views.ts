import {
  firstName,
  type Photo,
  type Review,
  type Service,
  type VenueRef,
} from '@venue-booking/core';

import type { ReviewRow } from '../models/reviews';
import type { ServiceRow } from '../models/services';
import { isActive, type VenueRow } from '../models/venues';
import { iso } from './iso';

export function photoView(id: string): Photo {
  return {
    id,
    cardUrl: `/api/photos/${id}/card`,
    detailUrl: `/api/photos/${id}/detail`,
  };
}

type VenueRefRow = Pick<
  VenueRow,
  | 'id'
  | 'nameAr'
  | 'nameEn'
  | 'category'
  | 'address'
  | 'addressAr'
  | 'phone'
  | 'timeZone'
  | 'coverPhotoId'
>;

/** `id` is for a row that joins the venue to something with an id of its own. */
export function venueRef(venue: VenueRefRow, id = venue.id): VenueRef {
  return {
    id,
    name: { ar: venue.nameAr, en: venue.nameEn },
    category: venue.category,
    address: venue.address,
    addressAr: venue.addressAr,
    phone: venue.phone,
    timeZone: venue.timeZone,
    photo: venue.coverPhotoId === null ? null : photoView(venue.coverPhotoId),
  };
}

export function venueListing(venue: VenueRow) {
  return Object.assign(venueRef(venue), {
    lat: venue.lat,
    lng: venue.lng,
    ratingAvg: venue.ratingCount && venue.starsTotal / venue.ratingCount,
    ratingCount: venue.ratingCount,
    acceptsQueue: venue.acceptsQueue === 1,
    active: isActive(venue),
    sample: venue.sample === 1,
  });
}

export function serviceView(service: ServiceRow): Service {
  return {
    id: service.id,
    venueId: service.venueId,
    name: { ar: service.nameAr, en: service.nameEn },
    priceMinor: service.priceMinor,
    currency: service.currency,
    durationMin: service.durationMin,
    capacityPerSlot: service.capacityPerSlot,
  };
}

export function reviewView(review: ReviewRow): Review {
  const formerCustomer = review.deletedAt !== null;
  return {
    id: review.id,
    stars: review.stars,
    text: review.text,
    authorName: formerCustomer
      ? 'Former customer'
      : review.displayName && firstName(review.displayName),
    formerCustomer,
    createdAt: iso(review.createdAt),
  };
}
