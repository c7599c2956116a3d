import { pino, type DestinationStream, type Logger } from 'pino';
import { errorCodeOf } from '../db/database';

/** Errors quote query parameters and addresses, so only their kind, code and call stack are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const calls = error.stack?.split(error.message).at(-1);
  return { type: error.constructor.name, code: errorCodeOf(error), stack: calls?.trim() };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError },
      // Without a message of its own, pino would log the error's.
      hooks: {
        logMethod(values, method) {
          const [first, message] = values;
          const errorMessage = (first as { err?: Error } | undefined)?.err?.message;
          method.call(this, first as object, message && message !== errorMessage ? message : 'failed');
        },
      },
    },
    destination,
  );
}
