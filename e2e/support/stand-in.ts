import { spawn } from 'node:child_process';

import type { Venue } from '@venue-booking/core';

/** Where the tests hold the server's clock: a Wednesday, 09:00 in Riyadh, 28 Rajab 1448. */
const NOW = '2027-01-06T06:00:00.000Z';

/** A time on Riyadh's clocks, as in `riyadh('2027-01-07 18:30')`. */
export const riyadh = (dateAndTime: string) =>
  new Date(`${dateAndTime.replace(' ', 'T')}:00+03:00`).toISOString();

export const everyDay = (open: string, close: string) =>
  [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

export const HAIRCUT = {
  name: { ar: 'قص شعر', en: 'Haircut' },
  priceMinor: 4000,
  currency: 'SAR',
  durationMin: 60,
  capacityPerSlot: 1,
};

const PALM_SALON = {
  name: { ar: 'صالون النخيل', en: 'Palm Salon' },
  category: 'barber',
  phone: '+966112345678',
  address: 'Olaya St, Riyadh',
  addressAr: 'شارع العليا، الرياض',
  lat: 24.7,
  lng: 46.68,
  timeZone: 'Asia/Riyadh',
  hours: everyDay('09:00', '21:00'),
  services: [HAIRCUT],
};

/** Starts the stand-in in a process of its own. */
export async function startStandIn(root = process.cwd()) {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/stand-in/main.ts'],
    {
      cwd: root,
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (output) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(output));
      if (address) resolve(address[0]);
    });
    server.on('exit', () => reject(new Error('The stand-in stopped')));
  });
  return { url, stop: () => server.kill() };
}

/** Sets the scene through the stand-in's controls and the real API. */
export function standInAt(url: string) {
  let people = 0;

  async function call(
    method: string,
    path: string,
    body?: object,
    token?: string,
  ) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} answered ${response.status} ${text}`);
    return response.headers.get('Content-Type')?.includes('json')
      ? JSON.parse(text)
      : null;
  }

  /** The API as one person calls it. A refusal throws, with the answer in its message. */
  const apiFor = (token?: string) => ({
    get: (path: string) => call('GET', `/api${path}`, undefined, token),
    post: (path: string, body?: object) =>
      call('POST', `/api${path}`, body, token),
    patch: (path: string, body: object) =>
      call('PATCH', `/api${path}`, body, token),
    delete: (path: string) => call('DELETE', `/api${path}`, undefined, token),
  });

  const guest = apiFor();
  const setClock = (now: string) => call('PUT', '/stand-in/clock', { now });
  const textsTo = async (phone: string) =>
    (await call('GET', `/stand-in/messages?phone=${encodeURIComponent(phone)}`))
      .items;
  const codeFor = async (phone: string) => (await textsTo(phone))[0]?.code;

  async function signIn({
    name = 'Noura Hassan',
    phone = `+96659${String(++people).padStart(7, '0')}`,
  } = {}) {
    await guest.post('/auth/otp/request', { phone });
    const { token, user } = await guest.post('/auth/otp/verify', {
      phone,
      code: await codeFor(phone),
    });
    const api = apiFor(token);
    return {
      ...api,
      token,
      phone,
      user: name ? await api.patch('/me', { displayName: name }) : user,
      /** Sends a request for the venue's first service at a time on Riyadh's clocks. */
      book: (venue: Venue, time: string, extra = {}) =>
        api.post('/bookings', {
          venueId: venue.id,
          serviceId: venue.services[0]?.id,
          start: riyadh(time),
          ...extra,
        }),
    };
  }

  return {
    url,
    guest,
    setClock,
    textsTo,
    codeFor,
    signIn,

    reset: ({ sample = false } = {}) =>
      call('POST', '/stand-in/reset', { sample, now: NOW }),

    fault: (method: string, path: string, fault: string, times = 1) =>
      call('POST', '/stand-in/faults', { method, path, fault, times }),

    /** Palm Salon, open 09:00 to 21:00 with one hourly chair, unless told otherwise. */
    async registerVenue(changes = {}) {
      const owner = await signIn({ name: 'خالد' });
      const venue = await owner.post('/business/venue', {
        ...PALM_SALON,
        ...changes,
      });
      return { venue, staff: { ...owner, user: await owner.get('/me') } };
    },
  };
}
