import type { AxiosResponse } from "axios";
import type { ZodType } from "zod";

import { ApiError } from "./ApiError";

/** Validates a successful reply, because a Wi-Fi login page also answers with status 200. */
export function parseResponse<Body>(response: AxiosResponse, schema: ZodType<Body>): Body {
  const result = schema.safeParse(response.data);
  if (result.success) return result.data;
  throw new ApiError("unreachable", `Unexpected body from ${response.config.url}`, response.status);
}
