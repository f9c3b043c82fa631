import { expect, test } from 'vitest';

import { runFaults } from './faults/run';
import { DIALECTS } from './support/installation';

test.for(DIALECTS)(
  'on %s, killing the server amid writes loses none and doubles none',
  { timeout: 300_000 },
  async (dialect) => {
    const report = await runFaults(dialect, {
      writes: 800,
      kills: 3,
      killsPerCrash: 3,
    });
    expect(report).toMatchObject({
      kills: 3,
      lost: [],
      doubled: [],
      overCapacity: [],
    });
    expect(report.retried).toBeGreaterThan(0);
  },
);
