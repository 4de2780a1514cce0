import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  stack: string;
}

const LONG_DIGIT_RUN = /\d{10,}/g;

/** Drops what can hold personal data: a Drizzle message lists bound parameters, and any message can quote a phone number. */
export function redactError(error: unknown): LoggedError {
  const source = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(source instanceof Error)) return { type: typeof source, message: 'A non-Error value was thrown', stack: '' };

  return {
    type: source.constructor.name,
    message: source.message.replace(LONG_DIGIT_RUN, '[redacted]'),
    stack: (source.stack ?? '').replace(LONG_DIGIT_RUN, '[redacted]'),
  };
}

/** Log an error under the key `error`, so that it is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: redactError } }, destination);
}
