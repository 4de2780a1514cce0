import { ConfigError } from './config';
import { AppError } from './errors';
import { redactError } from './logger';

/** The text that a command prints when it fails. Only an unexpected error gets its stack trace. */
export function describeFailure(error: unknown): string {
  if (error instanceof ConfigError || error instanceof AppError) return error.message;
  // A host with an IPv4 and an IPv6 address refuses a connection with one error for each.
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);

  const { message, stack } = redactError(error);
  const isSystemError = error instanceof Error && ('syscall' in error || 'severity' in error);
  return isSystemError ? message : stack || message;
}

export function exitWithFailure(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}
