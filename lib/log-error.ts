import { CancelledError } from '@tanstack/react-query';

/** For background work whose failure needs no action from the user. */
export function logError(error: unknown): void {
  // A sign-out cancels every running query.
  if (error instanceof CancelledError) return;
  // Only the message, because an AxiosError holds the request's bearer token.
  console.info('Background operation failed:', error instanceof Error ? error.message : error);
}
