import type pg from 'pg';

/** Enough to save most of the system calls, and few enough that PostgreSQL works on one batch while we gather the next. */
const BATCH = 4;

interface Read {
  query: pg.QueryConfig;
  resolve(result: pg.QueryResult): void;
  reject(error: unknown): void;
}

export type Runner = (query: pg.QueryConfig) => Promise<pg.QueryResult>;

/** Waking PostgreSQL costs more than a small query does, so queries that start together leave in one write. */
export function pipelined(client: pg.PoolClient): Runner {
  const { stream } = client.connection;
  return (query) => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query(query);
  };
}

/** Lets different requests' reads share a round trip. Each still succeeds or fails alone. */
export function batchReads(pool: pg.Pool): Runner {
  const waiting: Read[] = [];

  async function send(reads: Read[]): Promise<void> {
    const client = await pool.connect();
    const run = pipelined(client);
    await Promise.all(
      reads.map(({ query, resolve, reject }) =>
        run(query).then(resolve, reject),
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

  return (query) =>
    new Promise((resolve, reject) => {
      waiting.push({ query, resolve, reject });
      if (waiting.length === BATCH) flush();
      else if (waiting.length === 1) setImmediate(flush);
    });
}
