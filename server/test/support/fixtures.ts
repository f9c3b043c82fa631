/** Every test starts at 08:00 in Riyadh on Thursday 7 January 2027. */
export const TODAY = '2027-01-07';

/** A time on Riyadh's clocks, as the API writes instants. */
export function riyadh(time: string, date = TODAY): string {
  return new Date(`${date}T${time}+03:00`).toISOString();
}

export function everyDay(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

export function serviceInput(changes: object = {}) {
  return {
    name: { ar: 'قص شعر', en: 'Haircut' },
    priceMinor: 4000,
    currency: 'SAR',
    durationMin: 60,
    capacityPerSlot: 1,
    ...changes,
  };
}

/** A barber in Riyadh, open 09:00-21:00, with one 60-minute service for one person at a time. */
export function venueInput(changes: object = {}) {
  return {
    name: { ar: 'صالون النخيل', en: 'Palm Salon' },
    category: 'barber',
    address: 'Olaya St',
    lat: 24.7,
    lng: 46.68,
    timeZone: 'Asia/Riyadh',
    hours: everyDay('09:00', '21:00'),
    services: [serviceInput()],
    ...changes,
  };
}
