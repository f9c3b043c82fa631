import supertest from 'supertest';

/** Calls the API as one guest or user. Paths are under `/api`; each call is a supertest request. */
export function clientFor(url: string, token?: string) {
  const call =
    (method: 'get' | 'post' | 'patch' | 'delete') =>
    (path: string, data?: object) => {
      const request = supertest(url)[method](`/api${path}`);
      if (token) request.auth(token, { type: 'bearer' });
      return method === 'get' ? request.query(data ?? {}) : request.send(data);
    };
  return {
    get: call('get'),
    post: call('post'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

export type Client = ReturnType<typeof clientFor>;

/** A refusal in a form that reads well in a failed assertion, as in "409 slot_taken". */
export function outcome({ status, body }: supertest.Response): string {
  return status < 400 ? `${status}` : `${status} ${body.code}`;
}

/** How many of the responses had each outcome. */
export function tally(responses: supertest.Response[]) {
  const counts: Record<string, number> = {};
  for (const response of responses)
    counts[outcome(response)] = (counts[outcome(response)] ?? 0) + 1;
  return counts;
}

/** Follows a list's cursors to its end. */
export async function allPages(client: Client, path: string, query: object) {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await client.get(path, { ...query, cursor }).expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
