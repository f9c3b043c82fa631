import type { Db } from './tables';

export type DialectName = 'sqlite' | 'postgres';

/** Carries messages between the processes that share a database. */
export interface Channel {
  send(message: string): Promise<void>;
  close(): Promise<void>;
}

export interface ChannelListener {
  onMessage(message: string): void;
  /** The connection is back, and whatever was sent meanwhile is lost. */
  onGap(): void;
}

export interface Database {
  dialect: DialectName;
  db: Db;
  /**
   * Resolves once the work is durable. The work may run again, so it must touch nothing but `db`.
   * Statements that it starts together run in that order, and share one round trip.
   */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Only where several processes can serve one database. */
  openChannel?(listener: ChannelListener): Promise<Channel>;
  /** Only where the log of recent writes is ours to keep. False while a reader, such as a backup, still needs it. */
  emptyLog?(): Promise<boolean>;
  close(): Promise<void>;
}

/** The database cannot be reached or cannot take work just now. Trying again later may succeed. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error) {
    super(`The database is unavailable: ${cause.message}`, { cause });
  }
}

/** How many distinct statements a connection keeps prepared. */
export const PREPARED_STATEMENTS = 500;
