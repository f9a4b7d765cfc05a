/**
 * - `unreachable`, `timeout`: no response arrived; the server may still have handled the request.
 * - `foreign`: the response is not the API's, such as a proxy's error page or a Wi-Fi login page.
 * - `api`: the API refused the request, with a `code`.
 */
type ApiErrorKind = 'unreachable' | 'timeout' | 'foreign' | 'api';

interface ApiErrorOptions {
  code?: string;
  detail?: string;
  fields?: Record<string, string[]>;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly code?: string;
  /** The API's explanation, which is written for the user. */
  readonly detail?: string;
  /** Validation messages by field path. */
  readonly fields?: Record<string, string[]>;
  readonly retryAfterMs?: number;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message);
    this.code = options.code;
    this.detail = options.detail;
    this.fields = options.fields;
    this.retryAfterMs = options.retryAfterMs;
  }
}

const UNKNOWN_ERROR_DESCRIPTION = 'Something went wrong. Try again.';

const DESCRIPTIONS: Record<ApiErrorKind, string> = {
  unreachable: "Daystack can't reach its server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
  foreign:
    "Daystack's server isn't answering. If this Wi-Fi has a login page, open it first, then try again.",
  api: UNKNOWN_ERROR_DESCRIPTION,
};

/** Whether the API itself answered with `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns the sentence to show the user for any `error`. */
export function describeError(error: unknown): string {
  return error instanceof ApiError
    ? (error.detail ?? DESCRIPTIONS[error.kind])
    : UNKNOWN_ERROR_DESCRIPTION;
}
