import type { User } from '@venue-booking/core';

interface Device {
  locale: string | null;
  user?: User | null;
  arabicDigits?: boolean;
}

/** The one entry in which redux-persist keeps these slices. */
export function asStored(slices: object) {
  const serialized = Object.entries(slices).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  return {
    key: 'persist:venue-booking',
    value: JSON.stringify(Object.fromEntries(serialized)),
  };
}

/** What the app finds in storage on a device that is past its first launch. */
export function rememberedState({
  locale,
  user = null,
  arabicDigits = false,
}: Device) {
  return asStored({
    settings: { locale, arabicDigits },
    place: { source: 'city', position: null, cityId: 'riyadh' },
    personal: { user },
    _persist: { version: 1, rehydrated: true },
  });
}

interface Visitor extends Omit<Device, 'user'> {
  locale: string;
  as?: { user: User; token: string };
}

/** The options of a phone-sized browser in Riyadh that holds that state, and a session if given one. */
export function phoneBrowser(
  origin: string,
  { as: person, ...device }: Visitor,
) {
  const { key, value } = rememberedState({ ...device, user: person?.user });
  const localStorage = [
    { name: key, value },
    ...(person ? [{ name: 'session-token', value: person.token }] : []),
  ];
  return {
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    serviceWorkers: 'block' as const,
    locale: device.locale,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  };
}
