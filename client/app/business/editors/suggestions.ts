import type { Category, Shift, SpecialHours } from '@venue-booking/core';
import {
  ALL_OF_RAMADAN,
  type TypedFirstServices,
  type TypedHours,
  typedWeekOf,
  WEEKDAYS,
} from '@venue-booking/core/forms';

type Times = [open: string, close: string][];

const FRIDAY = 5;

function weekOf(usual: Times, friday = usual): Shift[] {
  return WEEKDAYS.flatMap((day) =>
    (day === FRIDAY ? friday : usual).map(([open, close]) => ({
      day,
      open,
      close,
    })),
  );
}

/** Friday starts after the midday prayer. */
const WEEKS: Record<Category, Shift[]> = {
  barber: weekOf([['10:00', '23:00']], [['14:00', '23:00']]),
  beauty_spa: weekOf([['10:00', '22:00']], [['14:00', '22:00']]),
  clinic: weekOf(
    [
      ['09:00', '13:00'],
      ['16:00', '21:00'],
    ],
    [],
  ),
  lab: weekOf([['07:00', '22:00']], [['14:00', '22:00']]),
  restaurant: weekOf([['12:00', '00:00']], [['13:30', '00:00']]),
  sports_court: weekOf([['16:00', '01:00']]),
  car_care: weekOf([['08:00', '22:00']], [['14:00', '22:00']]),
};

export const OCCASIONS = {
  ramadan: { ...ALL_OF_RAMADAN, hours: weekOf([['20:00', '02:00']]) },
  eid_al_fitr: { calendar: 'hijri', from: '10-01', to: '10-03', hours: [] },
  eid_al_adha: { calendar: 'hijri', from: '12-10', to: '12-13', hours: [] },
} satisfies Record<string, SpecialHours>;

type ServiceIdea = [en: string, ar: string, durationMin: number];

const SERVICES: Record<Category, ServiceIdea[]> = {
  barber: [
    ['Haircut', 'قص شعر', 30],
    ['Beard trim', 'تهذيب اللحية', 20],
    ['Haircut and beard', 'قص شعر ولحية', 45],
    ['Child’s haircut', 'قص شعر للأطفال', 20],
  ],
  beauty_spa: [
    ['Cut and blow-dry', 'قص وتصفيف', 60],
    ['Manicure', 'عناية بالأظافر', 45],
    ['Facial', 'تنظيف البشرة', 60],
    ['Massage', 'مساج', 60],
  ],
  clinic: [
    ['Consultation', 'كشف', 20],
    ['Follow-up', 'مراجعة', 15],
    ['General check-up', 'فحص عام', 40],
    ['Vaccination', 'تطعيم', 10],
  ],
  lab: [
    ['Complete blood count', 'صورة دم كاملة', 10],
    ['Vitamin D test', 'تحليل فيتامين د', 10],
    ['Blood sugar test', 'تحليل السكر', 10],
    ['Full check-up', 'فحص شامل', 20],
  ],
  restaurant: [
    ['Table', 'حجز طاولة', 90],
    ['Private room', 'غرفة خاصة', 120],
    ['Iftar table', 'طاولة إفطار رمضان', 90],
    ['Celebration table', 'طاولة مناسبات', 120],
  ],
  sports_court: [
    ['Court for an hour', 'ملعب لمدة ساعة', 60],
    ['Court for 90 minutes', 'ملعب لساعة ونصف', 90],
    ['Coaching session', 'حصة تدريب', 60],
  ],
  car_care: [
    ['Outside wash', 'غسيل خارجي', 20],
    ['Inside and outside wash', 'غسيل داخلي وخارجي', 45],
    ['Oil change', 'تغيير الزيت', 30],
    ['Polish', 'تلميع', 120],
  ],
};

export type DraftService = TypedFirstServices['services'][number];

function draftService([en, ar, durationMin]: ServiceIdea): DraftService {
  return { name: { ar, en }, priceMinor: '', durationMin, capacityPerSlot: '' };
}

export const BLANK_SERVICE = draftService(['', '', 30]);

export function serviceIdeas(category: Category): DraftService[] {
  return SERVICES[category].map(draftService);
}

export function suggestedHours(category: Category): TypedHours {
  return { week: typedWeekOf(WEEKS[category]) };
}

/** Prices and capacity are left for the owner, as no guess at them would be safe to publish. */
export function suggestedServices(category: Category): TypedFirstServices {
  return {
    maxConcurrent: '',
    acceptsQueue: category === 'lab',
    services: serviceIdeas(category).slice(
      0,
      category === 'restaurant' ? 1 : 2,
    ),
  };
}
