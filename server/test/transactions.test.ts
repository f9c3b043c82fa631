import { expect, test } from 'vitest';

import { advanceCounter, readCounter } from '../models/counters';
import { describeApi } from './support/api';

describeApi('transactions', (start) => {
  test('among simultaneous ones, a failure undoes its own work and nobody else’s', async () => {
    const { runtime, db } = await start();
    const outcomes = await Promise.allSettled(
      [true, false, true, false, true].map((succeeds) =>
        runtime.database.transaction(async ({ db: transaction }) => {
          await advanceCounter(transaction, 'texts');
          if (!succeeds)
            await transaction
              .insertInto('counters')
              .values({ name: 'texts', value: 0 })
              .execute();
        }),
      ),
    );
    expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([
      true,
      false,
      true,
      false,
      true,
    ]);
    expect(await readCounter(db, 'texts')).toBe(3);
  });

  const counter = (db, name, value) =>
    db.insertInto('counters').values({ name, value }).compile();

  test('a write that is not waited for is seen by the next statement, and committed', async () => {
    const { runtime, db } = await start();
    const seen = await runtime.database.transaction(async ({ db, enqueue }) => {
      enqueue(counter(db, 'texts', 7));
      const texts = await readCounter(db, 'texts');
      enqueue(counter(db, 'erasures', 8));
      return texts;
    });
    expect([seen, await readCounter(db, 'erasures')]).toEqual([7, 8]);
  });

  test.for(['the commit', 'a read'])(
    'when such a write fails just before %s, the transaction fails with its error and keeps nothing',
    async (next) => {
      const { runtime, db } = await start();
      await expect(
        runtime.database.transaction(async ({ db, enqueue }) => {
          enqueue(counter(db, 'texts', 1));
          enqueue(counter(db, 'texts', 2));
          enqueue(counter(db, 'erasures', 3));
          if (next === 'a read') await readCounter(db, 'texts');
        }),
      ).rejects.toThrow(/unique/i);
      expect(await db.selectFrom('counters').selectAll().execute()).toEqual([]);
    },
  );
});
