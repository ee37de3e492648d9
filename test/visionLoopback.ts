import { once } from "node:events";
import {
  createServer,
  type IncomingHttpHeaders,
  type Server,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

const servers: Server[] = [];

/** Pass it to `afterEach`. */
export function closeVisionEndpoints() {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
}

/** Builds a chat completion. An object is serialized as the message's content. */
export function formatCompletion(content: object | string | null) {
  const message = {
    role: "assistant",
    content:
      content && typeof content === "object"
        ? JSON.stringify(content)
        : content,
  };
  return JSON.stringify({
    object: "chat.completion",
    choices: [{ index: 0, message, finish_reason: "stop" }],
  });
}

/** Serves `handleRequest` on a free loopback port and records each request. */
export async function startVisionEndpoint(
  handleRequest: (response: ServerResponse) => void,
) {
  const requests: {
    line: string;
    headers: IncomingHttpHeaders;
    body: string;
  }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      line: `${request.method} ${request.url}`,
      headers: request.headers,
      body: await text(request),
    });
    handleRequest(response);
  });
  servers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    endpointUrl: `http://127.0.0.1:${port}/v1/chat/completions`,
    requests,
  };
}
