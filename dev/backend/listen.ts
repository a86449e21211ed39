import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Starts `server` and returns its port. Port 0 selects a free one. */
export async function listen(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), "listening");
  return (server.address() as AddressInfo).port;
}

/** Returns `port`, or a free port for 0. Rejects if it is in use. */
export async function probePort(port: number, host: string): Promise<number> {
  const server = createServer();
  const boundPort = await listen(server, port, host);
  await once(server.close(), "close");
  return boundPort;
}
