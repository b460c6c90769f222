import type { Schema } from './types';

type ErrorBody = Schema<'ErrorResponse'>;

const NO_RESPONSE_STATUS = 0;
const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';
/** A proxy returns these while it has no route to the API, or throttles a client. */
const TRANSIENT_PROXY_STATUSES = [404, 429];
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** A failed request. `message` and `fields` are written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryMinutes: number | null;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.retryMinutes = body.retryMinutes ?? null;
  }

  get isNetworkFailure(): boolean {
    return this.status === NO_RESPONSE_STATUS;
  }

  /** True when repeating the same request cannot succeed. A 401 can, after a new sign-in. */
  get isPermanent(): boolean {
    const isFromProxy = this.code === UNEXPECTED_RESPONSE_CODE;
    if (isFromProxy && TRANSIENT_PROXY_STATUSES.includes(this.status)) return false;
    return this.status >= 400 && this.status < 500 && this.status !== 401 && this.status !== 408;
  }
}

export function createNetworkError(code: 'timeout' | 'unreachable'): ApiError {
  const message =
    code === 'timeout'
      ? 'Evenside is taking too long to answer. Please try again.'
      : 'Can’t reach Evenside. Check your connection and try again.';
  return new ApiError(NO_RESPONSE_STATUS, { code, message });
}

/** `body` may be anything: a proxy answers with HTML. */
export function createResponseError(status: number, body: unknown): ApiError {
  const fallbackBody = { code: UNEXPECTED_RESPONSE_CODE, message: UNEXPECTED_ERROR_MESSAGE };
  return new ApiError(status, isErrorBody(body) ? body : fallbackBody);
}

/** Returns text for the user, and never the text of a programming error. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
