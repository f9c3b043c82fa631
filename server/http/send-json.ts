import type { ServerResponse } from 'node:http';

/** Answers are never cached, so this skips the ETag that Express would hash each of them for. */
export function sendJson(
  response: ServerResponse,
  status: number,
  json: string | Buffer,
): void {
  response.statusCode = status;
  response.setHeader('Cache-Control', 'no-store');
  if (status === 204) return void response.end();
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}
