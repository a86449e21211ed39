import { create, isAxiosError, type AxiosInstance, type AxiosResponse } from "axios";
import { z } from "zod";

import { ApiError, type ServerErrorCode } from "./ApiError";

const TIMEOUT_MS = 20_000;

// The type fails to compile when the generated codes change.
const ERROR_CODES: { [Code in ServerErrorCode]: Code } = {
  bad_request: "bad_request",
  invalid_sign_in: "invalid_sign_in",
  unauthorized: "unauthorized",
  not_found: "not_found",
  method_not_allowed: "method_not_allowed",
  photo_record_missing: "photo_record_missing",
  change_tag_expired: "change_tag_expired",
  payload_too_large: "payload_too_large",
  invalid_request: "invalid_request",
  invalid_image: "invalid_image",
  rate_limited: "rate_limited",
  internal_error: "internal_error",
  service_unavailable: "service_unavailable",
};

const errorBodySchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() });

/** Creates a client whose requests reject with `ApiError`. It sends no token by itself. */
export function createHttpClient(baseURL: string): AxiosInstance {
  const client = create({ baseURL, timeout: TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? toApiError(error.message, error.response) : error;
  });
  return client;
}

function toApiError(message: string, response?: AxiosResponse): ApiError {
  const body = errorBodySchema.safeParse(response?.data);
  if (!response || !body.success) return new ApiError("unreachable", message, response?.status);
  const retryAfterSeconds = Number(response.headers["retry-after"]);
  const retryAfterMs = retryAfterSeconds > 0 ? retryAfterSeconds * 1_000 : undefined;
  return new ApiError(body.data.code, body.data.message, response.status, retryAfterMs);
}
