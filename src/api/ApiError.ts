import type { components } from "./schema";

export type ServerErrorCode = components["schemas"]["ErrorCode"];
export type ApiErrorCode = ServerErrorCode | "unreachable";

/**
 * A failed request. `code` is the server's own error code, or "unreachable" for a network failure,
 * a timeout or a reply that did not come from the API, such as a Wi-Fi login page.
 */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status?: number,
    /** The delay that a Retry-After header asks for. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True for the API's own 401 or 403, and false for one from a Wi-Fi login page or a proxy. */
export function isAccessDenied(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.code === "unreachable") return false;
  return error.status === 401 || error.status === 403;
}
