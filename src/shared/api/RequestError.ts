import type { Schemas } from './types';

export type FailureCode = Schemas['ErrorCode'] | 'network' | 'timeout';

/** The serializable description of a failed request. */
export interface Failure {
  code: FailureCode;
  limit?: number;
  retryAfterMs?: number;
  /** The end of a suspension or of a deleted account's grace period. */
  endsAt?: string;
}

/** A failed HTTP or socket request. It holds no header, token or request body. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly failure: Failure;

  constructor({ message, ...failure }: Failure & { message: string }) {
    super(message);
    this.failure = failure;
  }
}

export function getFailure(error: unknown): Failure {
  return error instanceof RequestError ? error.failure : { code: 'internal' };
}

export function hasFailureCode(error: unknown, ...codes: FailureCode[]): boolean {
  return codes.includes(getFailure(error).code);
}

/** Reports whether repeating the same request can succeed. */
export function isTransientFailure({ code }: Failure): boolean {
  return ['network', 'timeout', 'internal', 'unavailable', 'rate_limited'].includes(code);
}

export function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
