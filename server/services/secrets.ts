import { hash, randomBytes } from 'node:crypto';

export function digest(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}

/** Letters, digits, `-` and `_`: six random bits to a character. */
export function randomText(length: number): string {
  return randomBytes(length).toString('base64url').slice(0, length);
}
