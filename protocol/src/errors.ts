/** Every error code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  malformed: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  wrong_code: 401,
  unpaired: 401,
  wrong_hardware: 401,
  read_only: 403,
  outside_network: 403,
  not_found: 404,
  busy: 409,
  too_large: 413,
  not_possible: 422,
  too_many: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The `error` of an HTTP reply or an acknowledgement, and the `data` of a refused connection. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** The input at fault, so that a form can show the message beside it. */
  field?: string;
}
