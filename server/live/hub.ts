import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { SECOND } from '@venue-booking/core';
import { WebSocketServer } from 'ws';

import { reading, type Runtime } from '../services/context';
import type { RateLimit } from '../services/rate-limit';
import { Refusal } from '../services/refusal';
import { digest } from '../services/secrets';
import { authenticate, bearerToken, stillLive } from '../services/sessions';
import type { LiveEvent } from './event-bus';
import { HubConnection, invocationFrame } from './hub-connection';

const PATH = '/api/hub';
const CONNECTIONS = 20_000;
const CONNECTIONS_PER_USER = 20;
const FRAME_BYTES = 4096;

/** Each user is visited once a round, a slice of them at a time, so that no tick stalls the server. */
const ROUND = 12 * SECOND;
const SLICES = 60;

/** Gives each signed-in client its own user's events, for as long as its session lasts. */
export class Hub {
  readonly #sockets = new WebSocketServer({
    noServer: true,
    maxPayload: FRAME_BYTES,
  });
  readonly #byUser = new Map<string, Set<HubConnection>>();
  readonly #ticker = setInterval(() => this.#tick(), ROUND / SLICES).unref();
  #ticks = 0;
  #round: string[] = [];

  constructor(
    private readonly runtime: Runtime,
    private readonly rateLimit: RateLimit,
  ) {
    runtime.events.on('event', (event) => this.#deliver(event));
    // A client fetches afresh whenever it connects, which makes up for the hints that were lost.
    runtime.events.on('gap', () => this.#askAllToReconnect());
  }

  async accept(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    socket.on('error', () => socket.destroy());
    try {
      const { userId, token } = await this.#admit(request);
      this.#requireRoom(userId);
      this.#sockets.handleUpgrade(request, socket, head, (webSocket) => {
        const connection = new HubConnection(webSocket, digest(token));
        const own = this.#byUser.get(userId) ?? new Set();
        this.#byUser.set(userId, own.add(connection));
        webSocket.on('close', () => {
          own.delete(connection);
          if (own.size === 0) this.#byUser.delete(userId);
        });
      });
    } catch (error) {
      const status = error instanceof Refusal ? error.status : 503;
      socket.end(
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`,
        () => socket.destroy(),
      );
    }
  }

  close(): void {
    clearInterval(this.#ticker);
    this.#sockets.close();
    this.#askAllToReconnect();
  }

  /** A browser cannot set a header on a WebSocket, so it sends the token in the query. */
  async #admit({
    url = '',
    headers,
  }: IncomingMessage): Promise<{ userId: string; token: string }> {
    const [path, query] = url.split('?');
    if (path !== PATH) throw new Refusal('not_found');
    const token =
      new URLSearchParams(query).get('access_token') ??
      bearerToken(headers.authorization);
    const user = token
      ? await authenticate(reading(this.runtime), token)
      : null;
    if (!user) throw new Refusal('unauthorized');
    await this.rateLimit(user.id);
    return { userId: user.id, token };
  }

  #requireRoom(userId: string): void {
    if (this.#sockets.clients.size >= CONNECTIONS)
      throw new Refusal('unavailable');
    if (this.#connectionsOf([userId]).length >= CONNECTIONS_PER_USER)
      throw new Refusal('rate_limited');
  }

  #connectionsOf(userIds: readonly string[]): HubConnection[] {
    return userIds.flatMap((userId) => [...(this.#byUser.get(userId) ?? [])]);
  }

  #deliver(event: LiveEvent): void {
    const connections = this.#connectionsOf(event.to);
    if (connections.length === 0) return;
    if (event.name === 'sessionsEnded')
      return void this.#dropEnded(connections);
    const frame = invocationFrame(event.name, event.payload);
    for (const connection of connections) connection.send(frame);
  }

  #tick(): void {
    const slice = this.#ticks++ % SLICES;
    if (slice === 0) this.#round = [...this.#byUser.keys()];
    const size = Math.ceil(this.#round.length / SLICES);
    const connections = this.#connectionsOf(
      this.#round.slice(slice * size, (slice + 1) * size),
    );
    for (const connection of connections) connection.ping();
    // A session can also lapse, or end in a process whose event never reached us.
    if (connections.length > 0) void this.#dropEnded(connections);
  }

  async #dropEnded(connections: HubConnection[]): Promise<void> {
    try {
      const live = await stillLive(
        reading(this.runtime),
        connections.map(({ tokenHash }) => tokenHash),
      );
      for (const connection of connections)
        if (!live.has(connection.tokenHash))
          connection.close({ error: 'The session has ended' });
    } catch (err) {
      this.runtime.log.warn({ err }, 'hub sessions were not checked');
    }
  }

  #askAllToReconnect(): void {
    for (const connection of this.#connectionsOf([...this.#byUser.keys()]))
      connection.close({ allowReconnect: true });
  }
}
