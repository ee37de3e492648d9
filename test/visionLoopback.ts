import { createServer, type ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { listenOnLoopback, type RecordedRequest } from "./loopback";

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
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    requests.push({
      line: `${request.method} ${request.url}`,
      headers: request.headers,
      body: await text(request),
    });
    handleRequest(response);
  });
  const baseUrl = await listenOnLoopback(server);
  return { endpointUrl: `${baseUrl}/v1/chat/completions`, requests };
}
