import { expect, test } from 'vitest';

import { type Api, describeApi, type TestVenue } from './support/api';
import { confirmed, pending } from './support/bookings';
import { everyDay, riyadh, serviceInput, TODAY } from './support/fixtures';

const FRIDAY = '2027-01-08';

async function day(api: Api, { id, serviceId }: TestVenue, date: string) {
  return (
    await api.guest.get(`/venues/${id}/slots`, { serviceId, date }).expect(200)
  ).body;
}

const starts = (slots) => slots.map(({ start }) => start);

describeApi('availability', (start) => {
  test("Thursday night's slots after midnight are listed under a closed Friday, and all can be booked", async () => {
    const api = await start();
    const venue = await api.venue({
      hours: [{ day: 4, open: '20:00', close: '02:00' }],
    });
    const [thursday, friday] = [
      await day(api, venue, TODAY),
      await day(api, venue, FRIDAY),
    ];
    expect(starts(thursday.slots)).toEqual(
      ['20:00', '21:00', '22:00', '23:00'].map((time) => riyadh(time)),
    );
    expect(starts(friday.slots)).toEqual([
      riyadh('00:00', FRIDAY),
      riyadh('01:00', FRIDAY),
    ]);
    expect(thursday.afterMidnight).toEqual(friday.slots);

    for (const time of starts([...thursday.slots, ...friday.slots]))
      await pending(await api.user(), venue, time);
    const { body } = await api.guest.get(`/venues/${venue.id}/days`, {
      serviceId: venue.serviceId,
      count: 3,
    });
    expect(
      body.items.map(({ date, open, freeSlots }) => [date, open, freeSlots]),
    ).toEqual([
      [TODAY, true, 0],
      [FRIDAY, true, 0],
      ['2027-01-09', false, 0],
    ]);
  });

  test('hours that close at midnight offer 23:00, and 00:00-00:00 is all day', async () => {
    const api = await start();
    const evening = await api.venue({ hours: everyDay('18:00', '00:00') });
    const always = await api.venue({ hours: everyDay('00:00', '00:00') });
    expect(starts((await day(api, evening, TODAY)).slots).at(-1)).toBe(
      riyadh('23:00'),
    );
    expect((await day(api, always, FRIDAY)).slots).toHaveLength(24);
    expect(starts((await day(api, always, TODAY)).slots)[0]).toBe(
      riyadh('09:00'),
    );
  });

  test("Cairo's opening follows its clock change", async () => {
    const api = await start();
    api.setClock('2027-04-01T00:00Z');
    const venue = await api.venue({
      timeZone: 'Africa/Cairo',
      hours: everyDay('13:00', '20:00'),
    });
    expect((await day(api, venue, '2027-04-29')).slots[0].start).toBe(
      '2027-04-29T11:00:00.000Z',
    );
    expect((await day(api, venue, '2027-04-30')).slots[0].start).toBe(
      '2027-04-30T10:00:00.000Z',
    );
  });

  test("Ramadan's hours begin on its first day, whose Hijri date is given", async () => {
    const api = await start();
    const ramadan = {
      calendar: 'hijri',
      from: '09-01',
      to: '09-30',
      hours: everyDay('21:00', '23:00'),
    };
    const venue = await api.venue({ specialHours: [ramadan] });
    const { body } = await api.guest.get(`/venues/${venue.id}/days`, {
      serviceId: venue.serviceId,
      from: '٢٠٢٧-٠٢-٠٧',
      count: 31,
    });
    expect(body.items.map(({ freeSlots }) => freeSlots)).toEqual([
      12,
      ...Array(29).fill(2),
      12,
    ]);
    expect(body.items[1]).toMatchObject({
      date: '2027-02-08',
      hijri: { year: 1448, month: 9, day: 1 },
    });
  });

  test("each service's next times skip what is taken and what is closed", async () => {
    const api = await start();
    const venue = await api.venue({
      hours: [{ day: 4, open: '09:00', close: '11:00' }],
      services: [serviceInput(), serviceInput({ durationMin: 180 })],
    });
    await confirmed(await api.user(), venue, '09:00');
    expect(
      (await api.guest.get(`/venues/${venue.id}/next-slots`)).body.items,
    ).toEqual([
      {
        serviceId: venue.serviceId,
        starts: [
          riyadh('10:00'),
          riyadh('09:00', '2027-01-14'),
          riyadh('10:00', '2027-01-14'),
        ],
      },
      { serviceId: venue.services[1].id, starts: [] },
    ]);
  });
});
