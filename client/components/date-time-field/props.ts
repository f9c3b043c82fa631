import type { Instant, LocalDate } from '@venue-booking/core';

import type { FieldProps } from '../field';

export interface DateTimeFieldProps extends FieldProps {
  /** The zone whose clocks the field shows, whatever the device's own. */
  timeZone: string;
  initial: Instant;
  firstDate: LocalDate;
  lastDate: LocalDate;
  /** Null while what has been typed is not yet a time. */
  onChange(chosen: Instant | null): void;
}
