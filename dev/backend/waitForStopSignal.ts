// SIGHUP is included because gunicorn would otherwise outlive a closed terminal.
const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

export function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}
