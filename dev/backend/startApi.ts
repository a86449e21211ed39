import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { findPython, SERVER_DIRECTORY } from "./python";

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

interface ApiOptions {
  url: string;
  settings: Record<string, string>;
  /** Log requests, reload on a source change and leave Ctrl-C to the caller. */
  isInteractive: boolean;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Migrates the database, starts gunicorn and returns the function that stops it. */
export async function startApi({
  url,
  settings,
  isInteractive,
}: ApiOptions): Promise<() => Promise<void>> {
  const python = findPython();
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...settings } };
  execFileSync(python, ["-m", "flask", "--app", "roamink.app", "db", "upgrade"], options);

  const gunicornArguments = [
    `--bind=${new URL(url).host}`,
    "--log-level=warning",
    "--graceful-timeout=1",
    isInteractive ? "--reload" : "--access-logfile=/dev/null",
  ];
  const gunicorn = spawn(python, ["-m", "gunicorn", ...gunicornArguments], {
    ...options,
    // The terminal sends SIGINT to its whole process group, and gevent prints a traceback on it.
    detached: isInteractive,
    stdio: ["ignore", "inherit", "inherit"],
  });
  const exit = once(gunicorn, "exit");
  const stop = async (): Promise<void> => {
    gunicorn.kill("SIGTERM");
    await exit;
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (gunicorn.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The API did not start at ${url}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return stop;
}
