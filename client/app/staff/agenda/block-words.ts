import {
  type Block,
  READY_BLOCK_LABELS,
  type Venue,
} from '@venue-booking/core';

import type { Language } from '@/services/language/language';

/** A ready label in the reader's language, or else staff's own words. */
export function blockName({ label }: Block, { t }: Language): string {
  const ready = READY_BLOCK_LABELS.find((candidate) => candidate === label);
  if (ready) return t(`staff.block.labels.${ready}`);
  return label ?? t('staff.block.unlabelled');
}

export function blockScope(
  { serviceId }: Block,
  { services }: Venue,
  { t, locale }: Language,
): string {
  if (serviceId === null) return t('staff.block.wholeVenue');
  return (
    services.find(({ id }) => id === serviceId)?.name[locale] ??
    t('staff.block.retiredService')
  );
}
