import { ERROR_STATUS, type ErrorCode } from '@family-organizer/household';

import { RequestError } from '../../requestError';

export function refuse(code: ErrorCode): never {
  throw new RequestError(code, ERROR_STATUS[code]);
}

interface Schema<Value> {
  safeParse(input: unknown): { data?: Value };
}

export const read = <Value>(schema: Schema<Value>, body: unknown): Value =>
  schema.safeParse(body).data ?? refuse('invalid_input');
