import { create, isAxiosError, type AxiosInstance } from "axios";
import { z } from "zod";

import { ApiError, type ApiErrorCode } from "./ApiError";

const TIMEOUT_MS = 20_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** Creates a client whose requests reject with `ApiError`. It sends no token by itself. */
export function createHttpClient(baseURL: string): AxiosInstance {
  const client = create({ baseURL, timeout: TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? toApiError(error.message, error.response) : error;
  });
  return client;
}

function toApiError(message: string, response?: { status: number; data: unknown }): ApiError {
  const body = errorBodySchema.safeParse(response?.data);
  return body.success
    ? new ApiError(body.data.code as ApiErrorCode, body.data.message, response?.status)
    : new ApiError("unreachable", message, response?.status);
}
