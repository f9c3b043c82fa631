import { randomUUID } from 'node:crypto';

/** The socket is admitted by its session token alone, so no process has to remember these ids. */
export function negotiate(): object {
  return {
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [
      { transport: 'WebSockets', transferFormats: ['Text'] },
    ],
  };
}
