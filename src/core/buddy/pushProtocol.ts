import { REQUEST_TIMEOUT_MS } from "../../domain/buddy/alertDelivery";
import type { Clock } from "../platform/Clock";
import { PushError, type PushFailure } from "../platform/PushService";
import { raceTimeout } from "../raceTimeout";

/** An operation of docs/push-endpoint.openapi.yaml. */
export interface PushRequest<Reply> {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: string;
  body?: object;
  /** The operation's documented refusals. Any other failure is `unreachable`. */
  failureByStatus?: Record<number, PushFailure>;
  /** With a schema the expected status is 200; without one it is 204. */
  replySchema?: { parse(json: unknown): Reply };
}

export function formatAuthorization(deviceToken: string): string {
  return `Bearer ${deviceToken}`;
}

export async function sendPushRequest<Reply = void>(
  clock: Clock,
  deviceToken: string,
  request: PushRequest<Reply>,
): Promise<Reply> {
  const abortController = new AbortController();
  try {
    const reply = fetchReply(deviceToken, request, abortController.signal);
    return await raceTimeout(clock, REQUEST_TIMEOUT_MS, reply);
  } catch (error) {
    abortController.abort();
    throw error instanceof PushError
      ? error
      : new PushError("unreachable", error);
  }
}

async function fetchReply<Reply>(
  deviceToken: string,
  { method, url, body, failureByStatus, replySchema }: PushRequest<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: {
      Authorization: formatAuthorization(deviceToken),
      ...(body && { "Content-Type": "application/json" }),
    },
    body: body && JSON.stringify(body),
    credentials: "omit",
    signal,
  });
  if (response.status !== (replySchema ? 200 : 204)) {
    const reason = failureByStatus?.[response.status] ?? "unreachable";
    throw new PushError(reason, `HTTP status ${response.status}`);
  }
  return replySchema?.parse(await response.json()) as Reply;
}
