import type { CompiledQuery } from 'kysely';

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

export interface Transaction {
  /** Statements that are started together run in that order, and share one round trip. */
  db: Db;
  /**
   * Starts a write, which shares the round trip of the next statement or of the commit. Whatever is
   * started later sees it, and if it fails the transaction does.
   */
  enqueue(write: CompiledQuery): void;
}

/** It may be run again, so it must touch nothing but its transaction. */
export type Work<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database {
  dialect: DialectName;
  db: Db;
  /** Resolves once the work is durable. */
  transaction<Result>(work: Work<Result>): Promise<Result>;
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
