// SIGHUP is included because gunicorn reloads on it, and would outlive a closed terminal.
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

export function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}
