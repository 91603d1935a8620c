import { errorBodySchema, type ErrorBody } from '@yedina/contract/error';
import { AxiosError, isAxiosError } from 'axios';

/** `refused` carries the server's own words. After any other, the server may or may not have acted. */
type FailureKind = 'refused' | 'offline' | 'slow' | 'unexpected';

export class CallFailure extends Error {
  readonly kind: FailureKind;
  readonly refusal?: ErrorBody['error'];

  constructor(kind: FailureKind, refusal?: ErrorBody['error']) {
    super(refusal?.message ?? kind);
    this.kind = kind;
    this.refusal = refusal;
  }
}

export function toCallFailure(error: unknown): CallFailure {
  if (!isAxiosError(error)) return new CallFailure('unexpected');
  if (hasTimedOut(error)) return new CallFailure('slow');
  const refusal = errorBodySchema.safeParse(error.response?.data).data?.error;
  if (refusal)
    return new CallFailure(refusal.code === 'server_fault' ? 'unexpected' : 'refused', refusal);
  // No answer, or one from a proxy that could not reach the server either.
  return new CallFailure((error.response?.status ?? 500) >= 500 ? 'offline' : 'unexpected');
}

/** On Android, React Native reports a timeout as a lost network, with this word for a body. */
function hasTimedOut({ code, response, request }: AxiosError): boolean {
  const body = (request as XMLHttpRequest | undefined)?.responseText;
  return code === AxiosError.ETIMEDOUT || (!response && body === 'timeout');
}

export function failureKindOf(error: unknown): FailureKind {
  return error instanceof CallFailure ? error.kind : 'unexpected';
}

export function refusalCodeOf(error: unknown): string | undefined {
  return error instanceof CallFailure ? error.refusal?.code : undefined;
}

/** For `catch`, where "not there" is an answer and not a failure. */
export function nullIfNotFound(error: unknown): null {
  if (refusalCodeOf(error) === 'not_found') return null;
  throw error;
}
