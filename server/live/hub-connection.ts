import {
  type HubMessage,
  JsonHubProtocol,
  MessageType,
  NullLogger,
} from '@microsoft/signalr';
import { SECOND } from '@venue-booking/core';
import type { WebSocket } from 'ws';

const SEPARATOR = '\u001e';
const HANDSHAKE_TIMEOUT = 15 * SECOND;
const CLOSE_GRACE = SECOND;
/** Clients have nothing to say but pings, so this many frames between two of ours is a flood. */
const FRAMES_PER_PING = 50;

const protocol = new JsonHubProtocol();
const PING = protocol.writeMessage({ type: MessageType.Ping });

export function invocationFrame(target: string, argument: object): string {
  return protocol.writeMessage({
    type: MessageType.Invocation,
    target,
    arguments: [argument],
  });
}

/** One client's socket, speaking SignalR's JSON protocol. */
export class HubConnection {
  #handshakeTimer: NodeJS.Timeout | undefined;
  #answeredPing = true;
  #frames = 0;

  constructor(
    private readonly socket: WebSocket,
    readonly tokenHash: string,
  ) {
    this.#handshakeTimer = setTimeout(
      () => socket.terminate(),
      HANDSHAKE_TIMEOUT,
    );
    socket.on('close', () => clearTimeout(this.#handshakeTimer));
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => (this.#answeredPing = true));
    socket.on('message', (data) => {
      if (++this.#frames > FRAMES_PER_PING) return socket.terminate();
      try {
        this.#receive(data.toString());
      } catch {
        this.close({ error: 'The message could not be read' });
      }
    });
  }

  send(frame: string): void {
    if (!this.#handshakeTimer) this.socket.send(frame);
  }

  /** SignalR's ping keeps the client from giving up. The WebSocket's own, which even a sleeping tab answers, finds dead sockets. */
  ping(): void {
    if (!this.#answeredPing) return this.socket.terminate();
    this.#answeredPing = false;
    this.#frames = 0;
    this.socket.ping();
    this.send(PING);
  }

  close(reason: { error?: string; allowReconnect?: boolean }): void {
    this.send(protocol.writeMessage({ type: MessageType.Close, ...reason }));
    this.socket.close();
    setTimeout(() => this.socket.terminate(), CLOSE_GRACE).unref();
  }

  #receive(text: string): void {
    if (this.#handshakeTimer) return this.#shakeHands(text);
    for (const message of protocol.parseMessages(text, NullLogger.instance))
      this.#answer(message);
  }

  #shakeHands(text: string): void {
    const [request = ''] = text.split(SEPARATOR, 1);
    if (JSON.parse(request).protocol !== protocol.name) {
      this.socket.send(
        JSON.stringify({ error: 'Only the JSON protocol is spoken' }) +
          SEPARATOR,
      );
      return this.close({});
    }
    clearTimeout(this.#handshakeTimer);
    this.#handshakeTimer = undefined;
    this.send(`{}${SEPARATOR}`);
  }

  #answer(message: HubMessage): void {
    if (message.type === MessageType.Close) this.socket.close();
    else if (message.type === MessageType.Invocation && message.invocationId)
      this.send(
        protocol.writeMessage({
          type: MessageType.Completion,
          invocationId: message.invocationId,
          error: 'This hub has no methods',
        }),
      );
  }
}
