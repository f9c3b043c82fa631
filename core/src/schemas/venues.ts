import * as v from 'valibot';

import { LIMITS } from '../limits';
import { CATEGORIES } from '../vocabulary';
import {
  id,
  latitude,
  localDate,
  longitude,
  optionalText,
  pageFields,
  wholeNumber,
} from './fields';

const edges = v.strictTuple([longitude, latitude, longitude, latitude]);

/** `west,south,east,north`. West may exceed east where the area crosses the date line. */
const bbox = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const parsed = v.safeParse(edges, dataset.value.split(','));
    if (!parsed.success) {
      addIssue();
      return NEVER;
    }
    const [west, south, east, north] = parsed.output;
    return { west, south, east, north };
  }),
  v.check(({ south, north }) => south <= north),
);

export const venuesQuery = v.pipe(
  v.object({
    lat: v.optional(latitude),
    lng: v.optional(longitude),
    category: v.optional(v.picklist(CATEGORIES)),
    bbox: v.optional(bbox),
    q: optionalText(LIMITS.searchQuery),
    ...pageFields,
  }),
  v.forward(
    v.check(
      ({ lat, lng }) => lat !== undefined || lng === undefined,
      'required',
    ),
    ['lat'],
  ),
  v.forward(
    v.check(
      ({ lat, lng }) => lng !== undefined || lat === undefined,
      'required',
    ),
    ['lng'],
  ),
);

export const slotsQuery = v.object({ serviceId: id, date: localDate });

export const dateRangeFields = {
  /** The venue's today, when left out. */
  from: v.optional(localDate),
  count: v.optional(wholeNumber(1, LIMITS.daysPerCall), 14),
};

export const daysQuery = v.object({ serviceId: id, ...dateRangeFields });
