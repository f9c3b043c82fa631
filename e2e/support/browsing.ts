/** Venues 01 (a lab with a queue) and 02 (a barber with reviews and Ramadan hours) of the samples. */
export const sampleVenueId = (number) =>
  `00000000-0000-7000-8000-000000${String(number).padStart(2, '0')}0000`;

/** The card of a venue, on Home or over the map. Only a card's name goes on to its price. */
export const venueCard = (page, name = '') =>
  page.getByRole('button', {
    name: new RegExp(`^\\W?${name}.*(From|ابتداءً من) `),
  });

export const locatedAt = (latitude, longitude) => ({
  permissions: ['geolocation'],
  geolocation: { latitude, longitude },
});

/** Barbers in Riyadh and Jeddah, and a Riyadh clinic 3 km north of the first. */
export async function threeVenues(standIn) {
  const { venue: palm } = await standIn.registerVenue();
  const { venue: clinic } = await standIn.registerVenue({
    name: { ar: 'عيادة أحمد', en: 'Ahmad Clinic' },
    category: 'clinic',
    lat: 24.73,
    lng: 46.7,
    services: [
      {
        name: { ar: 'تنظيف الأسنان', en: 'Teeth cleaning' },
        priceMinor: 25000,
        currency: 'SAR',
        durationMin: 30,
        capacityPerSlot: 1,
      },
    ],
  });
  const { venue: coast } = await standIn.registerVenue({
    name: { ar: 'حلاق الساحل', en: 'Coast Barber' },
    lat: 21.55,
    lng: 39.18,
  });
  return { palm, clinic, coast };
}
