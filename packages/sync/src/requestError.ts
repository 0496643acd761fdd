import type { ErrorCode } from '@family-organizer/household';

/** The server's own code, or `unreachable` for no answer, or `not_the_api` for one from something else. */
export type FailureCode = ErrorCode | 'unreachable' | 'not_the_api';

export class RequestError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status: number | null = null,
    message: string = code,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

/** The server itself said no, so the request is known to have changed nothing. */
export const isRefusal = (error: unknown): error is RequestError =>
  error instanceof RequestError &&
  error.code !== 'not_the_api' &&
  error.status !== null &&
  error.status < 500;
