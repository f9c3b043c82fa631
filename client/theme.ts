import type { BookingStatus } from '@venue-booking/core';

export const colors = {
  heading: '#111827',
  body: '#374151',
  muted: '#6B7280',
  mutedOnDisabled: '#4B5563',
  onAccent: '#FFFFFF',

  page: '#FFFFFF',
  field: '#F9FAFB',
  disabled: '#F3F4F6',
  border: '#E5E7EB',
  mintBorder: '#BBF7D0',
  scrim: 'rgba(0, 0, 0, 0.5)',

  star: '#F59E0B',
  danger: '#DC2626',
} as const;

/** Text colours, each with the tint that it stays readable on. */
export const tones = {
  blue: { color: '#2563EB', tint: '#EFF6FF' },
  green: { color: '#047857', tint: '#F0FDF4' },
  indigo: { color: '#4F46E5', tint: '#EEF2FF' },
  warning: { color: '#92400E', tint: '#FEF3C7' },
  danger: { color: '#B91C1C', tint: '#FEF2F2' },
  neutral: { color: colors.mutedOnDisabled, tint: colors.disabled },
} as const;

export type Tone = keyof typeof tones;

export const statusColors: Record<BookingStatus, string> = {
  pending: '#B45309',
  proposed: tones.indigo.color,
  confirmed: tones.green.color,
  declined: colors.danger,
  cancelled: colors.danger,
  no_show: colors.danger,
  completed: colors.muted,
  expired: colors.muted,
};

export const mapColors = {
  water: '#CFE3FB',
  land: '#F7F5F0',
  coast: '#B4CFF0',
  guide: '#D6D3CB',
  halo: 'rgba(37, 99, 235, 0.16)',
} as const;

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const typeScale = {
  display: { size: 48, weight: 'bold', color: colors.heading },
  title: { size: 24, weight: 'bold', color: colors.heading },
  section: { size: 18, weight: 'bold', color: colors.heading },
  cardTitle: { size: 16, weight: 'semibold', color: colors.heading },
  lead: { size: 16, weight: 'regular', color: colors.muted },
  label: { size: 14, weight: 'semibold', color: colors.heading },
  body: { size: 14, weight: 'regular', color: colors.body },
  caption: { size: 12, weight: 'regular', color: colors.muted },
} as const satisfies Record<
  string,
  { size: number; weight: FontWeight; color: string }
>;

/** Arabic letters reach further above and below the line. */
export const lineSpacing = { en: 1.4, ar: 1.65 } as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof space;

export const radius = { tile: 8, default: 12, large: 16, pill: 20 } as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  largeField: 56,
  column: 560,
  wideColumn: 1040,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(17, 24, 39, 0.06)',
  pin: '0 1px 3px rgba(17, 24, 39, 0.3)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.18)',
} as const;
