import pg from 'pg';

import { PREPARED_STATEMENTS } from './database';

/** Enough to save most of the system calls, and few enough that PostgreSQL works on one batch while we gather the next. */
const BATCH = 4;

export type Runner = (
  text: string,
  values?: readonly unknown[],
) => Promise<pg.QueryResultBase>;

interface Read {
  query: Parameters<Runner>;
  resolve(result: pg.QueryResultBase): void;
  reject(error: unknown): void;
}

const statementNames = new Map<string, string>();

/** PostgreSQL parses and plans a named statement once for each connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < PREPARED_STATEMENTS)
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

/** Waking PostgreSQL costs more than a small query does, so queries that start together leave in one write. */
export function pipelined(client: pg.PoolClient): Runner {
  const { stream } = client.connection;
  return (text, values = []) =>
    new Promise((resolve, reject) => {
      if (!stream.writableCorked) {
        stream.cork();
        process.nextTick(() => stream.uncork());
      }
      // Named afterwards, as pg takes longer to copy a query's options than to encode the query.
      const query = new pg.Query(text, values as unknown[], (error, result) =>
        error ? reject(error) : resolve(result),
      );
      client.query(Object.assign(query, { name: statementName(text) }));
    });
}

/** Lets different requests' reads share a round trip. Each still succeeds or fails alone. */
export function batchReads(pool: pg.Pool): Runner {
  const waiting: Read[] = [];

  async function send(reads: Read[]): Promise<void> {
    const client = await pool.connect();
    const run = pipelined(client);
    await Promise.all(
      reads.map(({ query, resolve, reject }) =>
        run(...query).then(resolve, reject),
      ),
    );
    client.release();
  }

  function flush(): void {
    const reads = waiting.splice(0);
    if (reads.length > 0)
      send(reads).catch((error) =>
        reads.forEach(({ reject }) => reject(error)),
      );
  }

  return (...query) =>
    new Promise((resolve, reject) => {
      waiting.push({ query, resolve, reject });
      if (waiting.length === BATCH) flush();
      else if (waiting.length === 1) setImmediate(flush);
    });
}
