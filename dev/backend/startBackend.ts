import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { getDatabaseUrl, manageDatabase } from "./database";
import { LOOPBACK_HOST, probePort } from "./listen";
import { SetupError } from "./SetupError";
import { APP_REDIRECT_URI } from "./signIn";
import { startApi } from "./startApi";
import { startIssuer } from "./startIssuer";
import { startMailSink } from "./startMailSink";

/** Each port defaults to a free one. */
export interface BackendOptions {
  host?: string;
  apiPort?: number;
  issuerPort?: number;
  inboxPort?: number;
  /** Origins of the browser preview. Each may call the API and receive a sign-in at /sign-in. */
  previewOrigins?: string[];
  /** Keep the database and thumbnails between runs, log requests and reload on a source change. */
  isPersistent?: boolean;
}

export interface Backend {
  apiUrl: string;
  /** Returns the mail that the server sent, as a JSON array of `ReceivedMail`. */
  inboxUrl: string;
  stop: () => Promise<void>;
}

const FIXED_SETTINGS = {
  OIDC_CLIENT_ID: "roamink",
  OIDC_CLIENT_SECRET: "development",
  SUPPORT_EMAIL: "support@roamink.test",
  MAIL_SENDER: "server@roamink.test",
  MAIL_SERVER: LOOPBACK_HOST,
  MAIL_USE_TLS: "false",
  // Every client of a test run has the same address.
  AUTH_RATE_LIMIT: "6000/minute",
  SUPPORT_RATE_LIMIT: "600/minute",
  // The shell's values belong to other projects.
  REDIS_URL: "",
  S3_BUCKET: "",
  MAIL_USERNAME: "",
  NO_PROXY: "*",
};

/** Starts the API with its database, issuer and mail sink. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const { host = LOOPBACK_HOST, previewOrigins = [], isPersistent = false } = options;
  const cleanups: (() => unknown)[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  };

  try {
    const databaseName = isPersistent ? undefined : `roamink_${randomBytes(8).toString("hex")}`;
    const databaseUrl = getDatabaseUrl(databaseName);
    manageDatabase("create", databaseUrl);
    const mediaDirectory = isPersistent ? "" : mkdtempSync(path.join(tmpdir(), "roamink-media-"));
    if (!isPersistent) {
      cleanups.push(() => manageDatabase("drop", databaseUrl));
      cleanups.push(() => rmSync(mediaDirectory, { recursive: true }));
    }

    const mailSink = await startMailSink(options.inboxPort ?? 0);
    cleanups.push(mailSink.stop);

    const apiUrl = `http://${host}:${await probePort(options.apiPort ?? 0, host)}`;
    const callbackUrl = `${apiUrl}/auth/callback`;
    const issuer = await startIssuer({ host, port: options.issuerPort ?? 0, callbackUrl });
    cleanups.push(issuer.stop);

    const previewRedirectUris = previewOrigins.map((origin) => `${origin}/sign-in`);
    const stopApi = await startApi({
      url: apiUrl,
      settings: {
        ...FIXED_SETTINGS,
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: apiUrl,
        OIDC_ISSUER: issuer.url,
        APP_REDIRECT_URIS: [APP_REDIRECT_URI, ...previewRedirectUris].join(),
        CORS_ORIGINS: previewOrigins.join(),
        MEDIA_DIRECTORY: mediaDirectory,
        MAIL_PORT: String(mailSink.smtpPort),
      },
      isInteractive: isPersistent,
    });
    cleanups.push(stopApi);
    return { apiUrl, inboxUrl: mailSink.inboxUrl, stop };
  } catch (error) {
    await stop();
    const isPortInUse = error instanceof Error && "code" in error && error.code === "EADDRINUSE";
    throw isPortInUse ? new SetupError(`${error.message}. Stop the process that uses it.`) : error;
  }
}
