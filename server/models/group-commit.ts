import { setImmediate as endOfTurn } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';

import type { Database, Transaction, Work } from './database';
import type { Db } from './tables';

const SAVEPOINT = CompiledQuery.raw('savepoint work');
const RELEASE = CompiledQuery.raw('release work');
const UNDO = CompiledQuery.raw('rollback to work');

type Outcome = PromiseSettledResult<unknown>;

async function attempt(
  transaction: Transaction,
  work: Work<unknown>,
): Promise<Outcome> {
  const { db } = transaction;
  await db.executeQuery(SAVEPOINT);
  const [outcome] = await Promise.allSettled([work(transaction)]);
  if (outcome.status === 'rejected')
    await db.executeQuery(UNDO).catch(() => {
      // The failure, such as a full disk, has ended the whole transaction.
      throw outcome.reason;
    });
  await db.executeQuery(RELEASE);
  return outcome;
}

/**
 * Transactions that arrive in one turn of the event loop share one commit, and so one wait for the
 * disk. They run one after another, each undone alone if it fails, and none is answered before the commit.
 */
export function groupCommit(
  db: Db,
  enqueue: Transaction['enqueue'],
): Database['transaction'] {
  let gathering:
    { works: Work<unknown>[]; outcomes: Promise<Outcome[]> } | undefined;

  async function commit(works: Work<unknown>[]): Promise<Outcome[]> {
    await endOfTurn();
    gathering = undefined;
    return db.transaction().execute(async (transaction) => {
      const outcomes = [];
      for (const work of works)
        outcomes.push(await attempt({ db: transaction, enqueue }, work));
      return outcomes;
    });
  }

  return async <Result>(work: Work<Result>) => {
    if (!gathering) {
      const works: Work<unknown>[] = [];
      gathering = { works, outcomes: commit(works) };
    }
    const place = gathering.works.push(work) - 1;
    const outcome = (await gathering.outcomes)[
      place
    ] as PromiseSettledResult<Result>;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  };
}
