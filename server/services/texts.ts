import type { Locale, Localized, NotificationKind } from '@venue-booking/core';

/** In both languages when the reader's is not known. */
export function codeText(code: string, locale?: Locale): string {
  const label = { ar: 'رمز الدخول', en: 'Your sign-in code' };
  return `${locale ? label[locale] : `${label.ar} / ${label.en}`}: ${code}`;
}

/** No name or note goes into a text: those are users' words, and would be sent in the operator's name. */
const NUDGES = {
  requested: {
    ar: 'طلب حجز جديد بانتظار ردّك',
    en: 'A new booking request is waiting',
  },
  accepted: { ar: 'تم قبول طلب حجزك', en: 'Your booking request was accepted' },
  declined: { ar: 'تم رفض طلب حجزك', en: 'Your booking request was declined' },
  proposed: {
    ar: 'اقتُرح وقت آخر لحجزك',
    en: 'Another time was proposed for your booking',
  },
  proposal_accepted: {
    ar: 'قبل العميل الموعد المقترح',
    en: 'A customer accepted your proposed time',
  },
  proposal_declined: {
    ar: 'رفض العميل الموعد المقترح',
    en: 'A customer declined your proposed time',
  },
  cancelled: { ar: 'تم إلغاء حجز', en: 'A booking was cancelled' },
} satisfies Partial<Record<NotificationKind, Localized>>;

type NudgeKind = keyof typeof NUDGES;

export function hasNudgeText(kind: NotificationKind): kind is NudgeKind {
  return kind in NUDGES;
}

export function nudgeText(
  kind: NudgeKind,
  locale: Locale,
  link: string,
): string {
  return `${NUDGES[kind][locale]}: ${link}`;
}
