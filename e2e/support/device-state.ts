/** What the app finds in storage on a device that is past its first launch. */
export function rememberedState({ locale, user = null, arabicDigits = false }) {
  const slices = {
    settings: { locale, arabicDigits },
    place: { source: 'city', position: null, cityId: 'riyadh' },
    personal: { user },
    _persist: { version: 1, rehydrated: true },
  };
  const serialized = Object.entries(slices).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  return {
    key: 'persist:venue-booking',
    value: JSON.stringify(Object.fromEntries(serialized)),
  };
}
