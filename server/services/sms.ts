import { SECOND } from '@venue-booking/core';

export interface TextMessage {
  to: string;
  text: string;
  /** The sign-in code that the text holds, for the senders that show it in place of sending. */
  code: string | null;
}

/** Resolves once the gateway has taken the text. */
export type SmsSender = (message: TextMessage) => Promise<void>;

const GATEWAY_TIMEOUT = 8 * SECOND;

export function webhookSender(url: string, token?: string): SmsSender {
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT),
    });
    await response.body?.cancel();
    if (!response.ok)
      throw new Error(`The SMS gateway answered ${response.status}`);
  };
}
