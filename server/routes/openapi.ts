import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import { ERRORS } from '@venue-booking/core';
import type { GenericSchema } from 'valibot';

import { version } from '../../package.json';
import type { Access, Route } from './route';

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Open to guests.',
  user: 'For anyone signed in.',
  staff: "For a venue's staff.",
  owner: "For a venue's owner.",
};

const ERROR_SCHEMA = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { enum: Object.keys(ERRORS) },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
    bookingIds: { type: 'array', items: { type: 'string' } },
    retryAfterSec: { type: 'integer' },
  },
};

const PATH_PARAMETER = /:(\w+)/g;

/** What a caller may send. Checks that JSON Schema cannot express are left out. */
function inputSchema(schema: GenericSchema): JsonSchema {
  const { $schema, ...described } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    errorMode: 'ignore',
  });
  return described;
}

function parametersOf({ method, path, access, query }: Route): object[] {
  const text = { type: 'string' };
  const { properties = {}, required = [] } = query ? inputSchema(query) : {};
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(method !== 'GET' && access !== 'public'
      ? [{ name: 'Idempotency-Key', in: 'header', schema: text }]
      : []),
  ];
}

function requestBodyOf({ body, upload }: Route): object | undefined {
  if (body)
    return { content: { 'application/json': { schema: inputSchema(body) } } };
  if (!upload) return undefined;
  const schema = {
    type: 'object',
    required: [upload.field],
    properties: { [upload.field]: { type: 'string', format: 'binary' } },
  };
  return { content: { 'multipart/form-data': { schema } } };
}

function operationOf(route: Route): object {
  const { status = 200, produces = 'application/json' } = route;
  return {
    summary: route.summary,
    description: WHO_MAY_CALL[route.access],
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ session: [] }],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: {
      [status]: {
        description: 'Success',
        content: status === 204 ? undefined : { [produces]: {} },
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replace(PATH_PARAMETER, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Venue Booking API', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'A refusal, which changes nothing',
          content: { 'application/json': { schema: ERROR_SCHEMA } },
        },
      },
    },
  };
}
