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
