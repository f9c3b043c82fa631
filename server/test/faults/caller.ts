import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_DELAY = 40;
const GIVE_UP_AFTER = 120_000;

/** Calls as the app does: one key to a write, sent again to any server until it has an answer. */
export function createCaller(urls: () => string[]) {
  const counts = { acknowledged: 0, refused: 0, retried: 0 };
  let turn = 0;

  async function attempt(token, key, method, path, body) {
    const response = await fetch(
      `${urls()[turn++ % urls().length]}/api${path}`,
      {
        method,
        headers: { authorization: `Bearer ${token}`, 'idempotency-key': key },
        body: body && JSON.stringify(body),
      },
    );
    return { status: response.status, text: await response.text() };
  }

  /** Resolves to the answer of a write that took effect, and to null for one that the rules refused. */
  async function call(
    token: string,
    method: string,
    path: string,
    body?: object,
  ) {
    const key = randomUUID();
    const deadline = Date.now() + GIVE_UP_AFTER;
    for (let tries = 0; Date.now() < deadline; tries++) {
      const answer = await attempt(token, key, method, path, body).catch(
        () => null,
      );
      if (!answer || answer.status === 503) {
        if (tries === 0) counts.retried++;
        await sleep(RETRY_DELAY);
      } else if (answer.status < 300) {
        counts.acknowledged++;
        return JSON.parse(answer.text || '{}');
      } else if ([404, 409].includes(answer.status)) {
        counts.refused++;
        return null;
      } else
        throw new Error(
          `${method} ${path} answered ${answer.status} ${answer.text}`,
        );
    }
    throw new Error(`${method} ${path} was never answered`);
  }

  return { call, counts };
}
