import { once } from "node:events";
import type { IncomingHttpHeaders, Server } from "node:http";
import type { AddressInfo } from "node:net";

export interface RecordedRequest {
  line: string;
  headers: IncomingHttpHeaders;
  body: string;
}

const cleanups: (() => unknown)[] = [];

/** Stops every listener and server. Pass it to `afterEach`. */
export async function closeLoopback() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

export function addLoopbackCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

/** Serves on a free loopback port until `closeLoopback`, and returns the URL. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  addLoopbackCleanup(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
