import {
  type Agenda,
  hasRoom,
  type Instant,
  MINUTE,
  type ReadyBlockLabel,
  type Service,
  type Span,
  spanFrom,
} from '@venue-booking/core';
import { useState } from 'react';

import { useVenue } from '../use-venue';
import { capacitiesOf, holdsOf } from './entries';

const USUAL_LENGTHS_MIN = [15, 30, 60, 120];

export interface BlockDraft {
  purpose: ReadyBlockLabel | 'other';
  ownLabel: string;
  serviceId: string | null;
  start: Instant | null;
  /** In minutes, or else the block runs until `end`. */
  length: number | 'until';
  end: Instant | null;
}

/** The block being made. Until staff choose them, its service and length follow from its purpose. */
export function useBlockDraft(tapped: Span, agenda: Agenda) {
  const venue = useVenue();
  const [chosen, setChosen] = useState<Partial<BlockDraft>>({});

  const holds = holdsOf(agenda);
  const fits = (serviceId: string | null, span: Span): boolean =>
    capacitiesOf(venue).some(
      (capacity) =>
        capacity.serviceId === serviceId && hasRoom(holds, span, capacity),
    );
  const fitsWhole = ({ id, durationMin }: Service): boolean =>
    fits(id, spanFrom(tapped.start, durationMin));
  const [usualServiceId] = useState(
    () =>
      (
        venue.services.find(fitsWhole) ??
        venue.services.find(({ id }) => fits(id, tapped))
      )?.id ?? null,
  );

  const { purpose = 'walk_in', start = tapped.start } = chosen;
  const forCustomer = purpose === 'walk_in' || purpose === 'phone_booking';
  const { serviceId = forCustomer ? usualServiceId : null } = chosen;
  const service = venue.services.find(({ id }) => id === serviceId);
  const usualLength =
    service && fitsWhole(service)
      ? service.durationMin
      : (tapped.end - tapped.start) / MINUTE;

  const draft: BlockDraft = {
    ownLabel: '',
    length: usualLength,
    end: tapped.end,
    ...chosen,
    purpose,
    serviceId,
    start,
  };
  const end =
    draft.length === 'until' || start === null
      ? draft.end
      : spanFrom(start, draft.length).end;
  const lengths = [...USUAL_LENGTHS_MIN, usualLength, draft.length].filter(
    (length) => length !== 'until',
  );

  return {
    draft,
    span: start === null || end === null ? null : { start, end },
    lengths: [...new Set(lengths)].sort((a, b) => a - b),
    change: (changes: Partial<BlockDraft>): void =>
      setChosen((before) => ({ ...before, ...changes })),
  };
}
