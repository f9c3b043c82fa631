import {
  type DestinationStream,
  type Level,
  type Logger,
  destination,
  pino,
} from 'pino';

/** Database and gateway errors carry the values that they were given, so only these fields are kept. */
function describeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLog(
  level: Level,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: describeError } }, stream);
}
