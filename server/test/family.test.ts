import { LIMITS } from '@venue-booking/core';
import { expect, test } from 'vitest';

import { describeApi } from './support/api';
import { outcome, tally } from './support/client';

const SARA = { name: 'Sara', relation: 'daughter' };

describeApi('family members', (start) => {
  test('they are added, changed and removed by their owner alone', async () => {
    const api = await start();
    const [user, stranger] = await api.users(2);
    const { body: sara } = await user
      .post('/me/family', { ...SARA, birthYear: '٢٠١٥' })
      .expect(201);
    expect(sara).toEqual({
      ...SARA,
      id: sara.id,
      ownerId: user.id,
      birthYear: 2015,
    });
    const path = `/me/family/${sara.id}`;

    await stranger.patch(path, { name: 'X' }).expect(404);
    await stranger.delete(path).expect(404);
    expect((await user.patch(path, { name: 'سارة' })).body).toEqual({
      ...sara,
      name: 'سارة',
    });
    expect((await user.patch(path, { birthYear: 2028 })).body.fields).toEqual({
      birthYear: 'too_big',
    });
    await user.patch(path, { birthYear: null }).expect(200);
    expect((await user.get('/me/family')).body.items).toEqual([
      { ...sara, name: 'سارة', birthYear: null },
    ]);

    await user.delete(path).expect(204);
    expect(outcome(await user.delete(path))).toBe('404 not_found');
  });

  test('their number is limited, even when added at once', async () => {
    const user = await (await start()).user();
    const adding = Array.from({ length: LIMITS.familyMembers + 2 }, () =>
      user.post('/me/family', SARA),
    );
    expect(tally(await Promise.all(adding))).toEqual({
      201: LIMITS.familyMembers,
      '409 limit_reached': 2,
    });
  });
});
