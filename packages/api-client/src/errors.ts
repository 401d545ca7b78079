export interface FieldError {
  code: string;
  message: string;
}

/** An RFC 9457 problem. Some codes add members, such as `limit`. */
export interface ProblemDetails {
  code: string;
  detail: string;
  errors?: Record<string, FieldError[]>;
  [member: string]: unknown;
}

/** The server answered with an error status. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, FieldError[]>;
  readonly problem: ProblemDetails;

  constructor(status: number, problem: ProblemDetails) {
    super(`HTTP ${status} ${problem.code}: ${problem.detail}`);
    this.status = status;
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? {};
    this.problem = problem;
  }
}

export type NetworkFailure = 'timeout' | 'unreachable';

/** The server did not answer, so the request may or may not have been processed. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: NetworkFailure;

  constructor(reason: NetworkFailure) {
    super(`The request failed without a response from the API: ${reason}`);
    this.reason = reason;
  }
}
