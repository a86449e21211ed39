// Usage: node --import tsx dev/backend/serve.ts [--port N] [--inbox-port N]
//   [--preview-origin URL]...
// Runs a backend on a temporary database until SIGINT or SIGTERM. Prints its URLs as one JSON line.
import { parseArgs } from "node:util";

import { exitWithError } from "./SetupError";
import { startBackend } from "./startBackend";
import { waitForStopSignal } from "./waitForStopSignal";

async function serve(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: "0" },
      "inbox-port": { type: "string", default: "0" },
      "preview-origin": { type: "string", multiple: true },
    },
  });
  const stopSignal = waitForStopSignal();
  const { apiUrl, inboxUrl, stop } = await startBackend({
    apiPort: Number(values.port),
    inboxPort: Number(values["inbox-port"]),
    previewOrigins: values["preview-origin"],
  });
  console.log(JSON.stringify({ apiUrl, inboxUrl }));
  await stopSignal;
  await stop();
}

serve().catch(exitWithError);
