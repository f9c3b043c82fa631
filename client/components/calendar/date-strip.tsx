import type { LocalDate } from '@venue-booking/core';
import {
  memo,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { textLength } from '@/services/device/fonts';
import { space } from '@/theme';

import { DateTile, type DateTileProps } from './date-tile';

export type StripDay = Omit<DateTileProps, 'selected' | 'onPress'>;

interface DateStripProps {
  days: readonly StripDay[];
  value: LocalDate;
  /** Keep its identity stable, or every tile renders again. */
  onChange(date: LocalDate): void;
  onVisibleChange?(from: LocalDate, to: LocalDate): void;
}

const CELL_WIDTH = 82;
/** Tiles are drawn a week at a time, a week ahead of the scroll, as every drawn tile slows each tap. */
const WEEK = 7;

const drawnFor = (lastInView: number): number =>
  (Math.ceil(lastInView / WEEK) + 1) * WEEK;

const Cell = memo(function Cell({
  among,
  ...tile
}: DateTileProps & { among: number }): ReactElement {
  return (
    <View style={[styles.cell, { width: `${100 / among}%` }]}>
      <DateTile {...tile} />
    </View>
  );
});

/** A sideways-scrolling row of date tiles that keeps the chosen one in view. */
export function DateStrip({
  days,
  value,
  onChange,
  onVisibleChange,
}: DateStripProps): ReactElement {
  const { t, direction } = useLanguage();
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [viewWidth, setViewWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrolledInto, setScrolledInto] = useState(0);
  const chosen = days.findIndex(({ date }) => date === value);
  const drawn = Math.max(scrolledInto, drawnFor(chosen + 1));
  const step = contentWidth / days.length;
  const range = Math.max(0, contentWidth - viewWidth);

  /** Turns a distance from the first tile into a scroll position, and back: it is its own inverse. */
  function flip(length: number): number {
    if (direction === 'ltr') return length;
    // Right to left, a browser counts down from zero, while a phone still counts from the left edge.
    return (Platform.OS === 'web' ? 0 : range) - length;
  }

  function handleScrolledTo(distance: number): void {
    scrolled.current = distance;
    const reached = drawnFor((distance + viewWidth) / step);
    if (reached > scrolledInto) setScrolledInto(reached);
    const dateAt = (length: number): LocalDate | undefined =>
      days[Math.min(days.length - 1, Math.max(0, Math.floor(length / step)))]
        ?.date;
    const [from, to] = [
      dateAt(distance + step / 2),
      dateAt(distance + viewWidth - step / 4),
    ];
    if (from && to) onVisibleChange?.(from, to);
  }

  const revealChosen = useEffectEvent(() => {
    const tileStart = chosen * step;
    const inView =
      scrolled.current <= tileStart &&
      tileStart + step <= scrolled.current + viewWidth;
    if (inView) return handleScrolledTo(scrolled.current);

    const centred = Math.min(
      range,
      Math.max(0, tileStart - (viewWidth - step) / 2),
    );
    scroller.current?.scrollTo({ x: flip(centred), animated: false });
    handleScrolledTo(centred);
  });

  useEffect(() => {
    if (viewWidth > 0 && contentWidth > 0) revealChosen();
  }, [value, viewWidth, contentWidth]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={t('calendar.chooseDate')}
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      style={styles.strip}
      // As wide as all the days, drawn or not.
      contentContainerStyle={[
        styles.tiles,
        { width: textLength(days.length * CELL_WIDTH) },
      ]}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      onScroll={({ nativeEvent }) =>
        handleScrolledTo(flip(nativeEvent.contentOffset.x))
      }
    >
      {days.slice(0, drawn).map((day) => (
        <Cell
          key={day.date}
          {...day}
          among={days.length}
          selected={day.date === value}
          onPress={onChange}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.xs },
  tiles: { flexGrow: 1, paddingVertical: space.sm },
  cell: { paddingHorizontal: space.xs },
});
