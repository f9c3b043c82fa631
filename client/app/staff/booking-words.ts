import type { StaffBooking } from '@venue-booking/core';

import type { Language } from '@/services/language/language';

/** Who is coming. */
export function personOf(booking: StaffBooking, { t }: Language): string {
  if (booking.customer.phone === null) return t('terms.formerCustomer');
  return booking.personName ?? booking.customer.name ?? t('terms.customer');
}

const CHANGES = {
  accept: 'accepted',
  decline: 'declined',
  propose: 'proposed',
  accept_proposal: 'proposalAccepted',
  decline_proposal: 'proposalDeclined',
  cancel: 'cancelledByCustomer',
  close_account: 'cancelledByCustomer',
  close_venue: 'cancelled',
  scan: 'completed',
  complete: 'completed',
  no_show: 'noShow',
  expire: 'expired',
} as const;

/** Who changed a booking last, and how, for staff who did not do it themselves. */
export function lastChangeOf(booking: StaffBooking, { t }: Language): string {
  const last = booking.history.at(-1);
  if (!last || last.action === 'request' || booking.status === 'expired')
    return t('staff.changed.expired');
  if (last.action === 'cancel' && last.actor === 'staff')
    return t('staff.changed.cancelled');
  return t(`staff.changed.${CHANGES[last.action]}`);
}

export function hasChanged(before: StaffBooking, after: StaffBooking): boolean {
  return (
    before.status !== after.status ||
    before.proposedStart !== after.proposedStart
  );
}
