import type pg from 'pg';

/** Enough to save most of the system calls, and few enough that PostgreSQL works on one batch while we gather the next. */
const BATCH = 4;

interface Read {
  query: pg.QueryConfig;
  resolve(result: pg.QueryResult): void;
  reject(error: unknown): void;
}

export type Reader = (query: pg.QueryConfig) => Promise<pg.QueryResult>;

/** Waking PostgreSQL costs more than a small read does, so reads that come together travel together. Each still succeeds or fails alone. */
export function batchReads(pool: pg.Pool): Reader {
  const waiting: Read[] = [];

  async function send(reads: Read[]): Promise<void> {
    const client = await pool.connect();
    client.connection.stream.cork();
    const answers = reads.map(({ query, resolve, reject }) =>
      client.query(query).then(resolve, reject),
    );
    client.connection.stream.uncork();
    await Promise.all(answers);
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
