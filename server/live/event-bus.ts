import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { HubEvents } from '@venue-booking/core';
import type { Logger } from 'pino';

import type { Channel, Database } from '../models/database';

type HubEvent = {
  [Name in keyof HubEvents]: { name: Name; payload: HubEvents[Name] };
}[keyof HubEvents];

/** `to` holds user ids. `sessionsEnded` makes the hub check those users' connections again. */
export type LiveEvent = { to: string[] } & (
  HubEvent | { name: 'sessionsEnded' }
);

/** NOTIFY takes under 8,000 bytes. */
const MESSAGE_BYTES = 7000;
const RECIPIENTS_PER_LINE = 100;
const GATHERING_MS = 10;

/** One line of JSON for each event, and several for one with many recipients. */
function* linesOf(event: LiveEvent): Generator<string> {
  for (let from = 0; from < event.to.length; from += RECIPIENTS_PER_LINE) {
    const to = event.to.slice(from, from + RECIPIENTS_PER_LINE);
    yield JSON.stringify({ ...event, to });
  }
}

/** Hands committed events to this process at once, and to any others through the database. `gap` says that some were lost. */
export class EventBus extends EventEmitter<{ event: [LiveEvent]; gap: [] }> {
  #channel: Channel | undefined;
  #outbox: string[] = [];
  #relaying: Promise<void> | undefined;

  constructor(private readonly log: Logger) {
    super();
  }

  async connect(database: Database): Promise<void> {
    this.#channel = await database.openChannel?.({
      onMessage: (message) => {
        for (const line of message.split('\n'))
          this.emit('event', JSON.parse(line));
      },
      onGap: () => this.emit('gap'),
    });
  }

  publish(events: readonly LiveEvent[]): void {
    for (const event of events) this.emit('event', event);
    if (!this.#channel) return;
    this.#outbox.push(...events.flatMap((event) => [...linesOf(event)]));
    if (this.#outbox.length > 0) this.#relaying ??= this.#relay(this.#channel);
  }

  async close(): Promise<void> {
    await this.#relaying;
    await this.#channel?.close();
  }

  /** An event leaves at once, unless a message has just left: then it gathers with others for the next. */
  async #relay(channel: Channel): Promise<void> {
    while (this.#outbox.length > 0) {
      let bytes = 0;
      const overflow = this.#outbox.findIndex(
        (line) => (bytes += line.length + 1) > MESSAGE_BYTES,
      );
      const lines = this.#outbox.splice(0, overflow < 0 ? Infinity : overflow);
      await channel
        .send(lines.join('\n'))
        .catch((err) => this.log.warn({ err }, 'events were not relayed'));
      if (overflow < 0) await sleep(GATHERING_MS);
    }
    this.#relaying = undefined;
  }
}
