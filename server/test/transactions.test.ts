import { expect, test } from 'vitest';

import { advanceCounter, readCounter } from '../models/counters';
import { describeApi } from './support/api';

describeApi('transactions', (start) => {
  test('among simultaneous ones, a failure undoes its own work and nobody else’s', async () => {
    const { runtime, db } = await start();
    const outcomes = await Promise.allSettled(
      [true, false, true, false, true].map((succeeds) =>
        runtime.database.transaction(async (transaction) => {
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
});
