import { addDays, DAY, localDateAt, type OpenState } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { colors, tones } from '@/theme';

interface OpenStatusProps extends OpenState {
  timeZone: string;
  variant: 'caption' | 'body';
}

/** "Open · until 21:00", or when it opens. */
export function OpenStatus({
  open,
  changesAt,
  timeZone,
  variant,
}: OpenStatusProps): ReactElement | null {
  const { t, dates } = useLanguage();
  const now = useNow();
  // A saved list can be older than the change that it foretold.
  if (changesAt !== null && changesAt <= now) return null;

  function change(at: number): string {
    const today = localDateAt(now, timeZone);
    const date = localDateAt(at, timeZone);
    const time = [dates.time(at, timeZone), dates.zoneNote(at, timeZone)]
      .filter(Boolean)
      .join(' ');
    const day = dates.weekday(date);
    if (open)
      return at - now < DAY
        ? t('browse.until', { time })
        : t('browse.untilDay', { day, time });
    if (date === today) return t('browse.opens', { time });
    return date === addDays(today, 1)
      ? t('browse.opensTomorrow', { time })
      : t('browse.opensDay', { day, time });
  }

  const openLabel = changesAt === null ? 'browse.allDay' : 'browse.open';
  return (
    <Text variant={variant}>
      <Text
        variant={variant}
        weight="semibold"
        color={open ? tones.green.color : colors.body}
      >
        {t(open ? openLabel : 'hours.closed')}
      </Text>
      {changesAt !== null && ` · ${change(changesAt)}`}
    </Text>
  );
}
