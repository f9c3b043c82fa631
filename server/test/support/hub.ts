import { HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import { onTestFinished } from 'vitest';

/** The stock SignalR client, negotiation and all. It collects the `bookingChanged` events that it gets. */
export async function joinHub(url: string, token: string) {
  const connection = new HubConnectionBuilder()
    .withUrl(`${url}/api/hub`, { accessTokenFactory: () => token })
    .configureLogging(LogLevel.None)
    .build();
  const changes: object[] = [];
  connection.on('bookingChanged', (change) => void changes.push(change));
  const closed = new Promise<Error | undefined>((resolve) =>
    connection.onclose(resolve),
  );
  await connection.start();
  onTestFinished(() => connection.stop());
  return { connection, changes, closed };
}
