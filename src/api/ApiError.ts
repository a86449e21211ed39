/**
 * A failed request. `code` is the server's own error code, or "unreachable" for a network failure,
 * a timeout or a reply that did not come from the API, such as a Wi-Fi login page.
 */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export type ApiErrorCode = string;

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
