import { promisify } from 'node:util';

import { id, parseInput } from '@venue-booking/core/schemas';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import * as v from 'valibot';

import type { Route } from '../routes/route';
import { invalidInput, Refusal } from '../services/refusal';
import { reserveUploadRoom } from './upload-room';

const BODY_LIMIT = '128kb';
const NESTING_LIMIT = 8;

// Whatever its declared type, a body is read as JSON or refused; none is silently ignored.
const readJson = promisify(
  express.json({ limit: BODY_LIMIT, type: () => true, inflate: false }),
);

export function parse<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const parsed = parseInput(schema, input);
  if (!parsed.valid) throw invalidInput(parsed.fields);
  return parsed.value;
}

/** Every path parameter is an id, and what cannot be one names nothing. */
export function readParams({ params }: Request): Request['params'] {
  if (!Object.values(params).every((value) => v.is(id, value)))
    throw new Refusal('not_found');
  return params;
}

function isDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    levels === 0 ||
    Object.values(value).some((inner) => isDeeperThan(levels - 1, inner))
  );
}

/** A missing body reads as `{}`. */
export async function readBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  await readJson(request, response).catch((error: { status?: number }) => {
    throw error.status === 413
      ? new Refusal('too_large')
      : invalidInput({ body: 'invalid' });
  });
  const body: unknown = request.body ?? {};
  if (Array.isArray(body) || isDeeperThan(NESTING_LIMIT, body))
    throw invalidInput({ body: 'invalid' });
  return body;
}

export async function readFile(
  request: Request,
  response: Response,
  { field, maxBytes }: NonNullable<Route['upload']>,
): Promise<Buffer> {
  reserveUploadRoom(request, response);
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 };
  const readForm = promisify(multer({ limits }).single(field));
  await readForm(request, response).catch((error: { code?: string }) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new Refusal('too_large')
      : invalidInput({ [field]: 'invalid' });
  });
  if (!request.file) throw invalidInput({ [field]: 'required' });
  return request.file.buffer;
}

export function readIdempotencyKey({ headers }: Request): string | undefined {
  const key = headers['idempotency-key'];
  if (key === undefined) return undefined;
  if (typeof key === 'string' && /^[!-~]{1,255}$/.test(key)) return key;
  throw invalidInput({ 'Idempotency-Key': 'invalid' });
}
