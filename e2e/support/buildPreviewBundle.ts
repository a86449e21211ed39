import { request } from "@playwright/test";

import { PREVIEW_URL } from "./addresses";

/** Requests the bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildPreviewBundle(): Promise<void> {
  const client = await request.newContext({ baseURL: PREVIEW_URL, timeout: 900_000 });
  const html = await (await client.get("/")).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} names no bundle`);
  const response = await client.get(bundlePath);
  if (!response.ok())
    throw new Error(`Metro failed to build the preview: ${await response.text()}`);
  await client.dispose();
}
