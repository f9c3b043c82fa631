import type { GenericSchema, InferOutput } from 'valibot';

import type {
  AsStaff,
  AsUser,
  AsVisitor,
  Context,
  Writing,
} from '../services/context';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

interface Callers {
  public: AsVisitor;
  user: AsUser;
  staff: AsStaff;
  owner: AsStaff;
}

export type Access = keyof Callers;

/** A signed-in write runs inside its transaction; anything else runs outside one. */
type ContextOf<Endpoint, Who extends Access> = Callers[Who] &
  (Who extends 'public'
    ? Context
    : Endpoint extends `GET ${string}`
      ? Context
      : Writing);

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export interface Input<Params, Query, Body, Upload> {
  params: Params;
  query: Query;
  body: Body;
  upload: Upload;
  /** The caller's network address. */
  address: string;
  /** The session token as sent; empty for a guest. */
  token: string;
}

interface Definition<Who, Query, Body, Upload> {
  summary: string;
  access: Who;
  /** 200 unless given. */
  status?: 201 | 204;
  query?: Query;
  body?: Body;
  /** One file of a multipart form. `prepare` runs before the transaction, so it may be slow. */
  upload?: {
    field: string;
    maxBytes: number;
    prepare(file: Buffer): Promise<Upload>;
  };
  /** The answer is a Buffer of this media type, which never changes at its address. */
  produces?: string;
}

export interface Route extends Definition<
  Access,
  GenericSchema,
  GenericSchema,
  unknown
> {
  method: Method;
  path: string;
  /** Gives the answer, or a Buffer where a read has already written it as JSON. */
  handle(
    context: Context & AsVisitor,
    input: Input<unknown, unknown, unknown, unknown>,
  ): unknown;
}

/** One row of the table from which both the Express app and the OpenAPI document are built. */
export function route<
  Endpoint extends `${Method} /${string}`,
  Who extends Access,
  Query extends GenericSchema,
  Body extends GenericSchema,
  Upload,
>(
  endpoint: Endpoint,
  definition: Definition<Who, Query, Body, Upload> & {
    handle(
      context: ContextOf<Endpoint, Who>,
      input: Input<
        Record<ParamNames<Endpoint>, string>,
        InferOutput<Query>,
        InferOutput<Body>,
        Upload
      >,
    ): unknown;
  },
): Route {
  const [method, path] = endpoint.split(' ');
  return { method, path, ...definition } as Route;
}
