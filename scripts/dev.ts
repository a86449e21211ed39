// Usage: npm run dev [-- --lan [--host ADDRESS]]
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { LOOPBACK_HOST } from "../dev/backend/listen";
import { exitWithError, SetupError } from "../dev/backend/SetupError";
import { startBackend } from "../dev/backend/startBackend";
import { waitForStopSignal } from "../dev/backend/waitForStopSignal";

const API_PORT = 5050;
// Fixed, because a journal is identified by its issuer's URL and its subject.
const ISSUER_PORT = 5051;
const INBOX_PORT = 5052;
const METRO_PORT = 8081;

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === "IPv4" && !info.internal)?.address;
  if (!address) throw new SetupError("--lan needs a network interface with an IPv4 address.");
  return address;
}

async function runDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: "boolean" }, host: { type: "string" } } });
  if (values.host && !values.lan) throw new SetupError("--host requires --lan.");
  const host = values.lan ? (values.host ?? findLanAddress()) : LOOPBACK_HOST;
  const stopSignal = waitForStopSignal();

  const backend = await startBackend({
    host,
    apiPort: API_PORT,
    issuerPort: ISSUER_PORT,
    inboxPort: INBOX_PORT,
    previewOrigins: ["localhost", host].map((name) => `http://${name}:${METRO_PORT}`),
    isPersistent: true,
  });
  console.log(`API:     ${backend.apiUrl}`);
  console.log(`Mail:    ${backend.inboxUrl}`);
  console.log(`Preview: http://localhost:${METRO_PORT}`);

  const expoArguments = ["start", "dev", "--dev-client", "--port", String(METRO_PORT)];
  const metro = spawn("expo", [...expoArguments, values.lan ? "--lan" : "--localhost"], {
    cwd: path.join(__dirname, ".."),
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: backend.apiUrl,
      // Metro would otherwise advertise an interface of its own choice.
      REACT_NATIVE_PACKAGER_HOSTNAME: values.lan ? host : undefined,
    },
    stdio: "inherit",
  });
  try {
    await Promise.race([stopSignal, once(metro, "exit")]);
    process.exitCode = metro.exitCode ?? 0;
  } finally {
    metro.kill();
    await backend.stop();
  }
}

runDevelopment().catch(exitWithError);
