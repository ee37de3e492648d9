import { randomUUID } from "node:crypto";
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from "node:http";
import { json } from "node:stream/consumers";

import { z } from "zod/v3";

import {
  PushError,
  type PushFailure,
} from "../../src/core/platform/PushService";
import { SECOND_MS } from "../../src/domain/time/units";
import { ALERT_KINDS } from "../../src/models/buddy";
import type { Timestamp } from "../../src/models/time";
import { FakeStorage } from "../FakeStorage";
import { PairRegistry } from "./PairRegistry";

const LONG_POLL_MS = 170 * SECOND_MS;
const MAX_BODY_BYTE_COUNT = 1024;

const STATUS_BY_FAILURE: Record<PushFailure, number> = {
  wrongCode: 404,
  codeInUse: 409,
  pairPending: 409,
  expiredCode: 410,
  pairEnded: 410,
  tooManyAttempts: 429,
  unreachable: 503,
};

const codeSchema = z.strictObject({ code: z.string().regex(/^\d{6}$/) });
const alertSchema = z.strictObject({ kind: z.enum(ALERT_KINDS) });
const apnsSchema = z.strictObject({
  apnsToken: z.string().regex(/^[\da-f]+$/),
});

/** A stand-in for docs/push-endpoint.openapi.yaml. It keeps nothing on disk and never calls APNs. */
export function createPushServer(getTime: () => Timestamp): {
  server: Server;
  registry: PairRegistry;
} {
  const registry = new PairRegistry(new FakeStorage(), getTime, randomUUID);
  const server = createServer(async (request, response) => {
    try {
      const reply = await handleRequest(registry, request, response);
      response
        .writeHead(reply ? 200 : 204, {
          "Content-Type": "application/json",
          "Cache-Control": "no-store",
        })
        .end(JSON.stringify(reply));
    } catch (error) {
      const status =
        error instanceof PushError ? STATUS_BY_FAILURE[error.reason] : 400;
      response
        .writeHead(status, { "Cache-Control": "no-store" })
        .end(String(error));
    }
  });
  return { server, registry };
}

async function handleRequest(
  registry: PairRegistry,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<object | void> {
  const deviceToken = request.headers.authorization?.match(
    /^Bearer ([\da-f]{64})$/,
  )?.[1];
  if (!deviceToken)
    throw new Error("Authorization must be a bearer token of 64 hex digits");
  const client = { deviceToken, address: String(request.socket.remoteAddress) };
  const { pathname, searchParams } = new URL(
    request.url ?? "",
    "http://127.0.0.1",
  );
  const [, , , pairId, , alertId] = pathname.split("/");
  const route = pathname
    .replace(/^\/v1\/pairs\/[\w-]+/, "/v1/pairs/{pairId}")
    .replace(/\/alerts\/[\da-f]{32}$/, "/alerts/{alertId}");

  switch (`${request.method} ${route}`) {
    case "POST /v1/pairs":
      return registry.createPair(
        client,
        (await readBody(request, codeSchema)).code,
      );
    case "POST /v1/joins":
      return registry.joinPair(
        client,
        (await readBody(request, codeSchema)).code,
      );
    case "GET /v1/pairs/{pairId}":
      return registry.getPair(client, pairId);
    case "PUT /v1/pairs/{pairId}/apns-token":
      return registry.saveApnsToken(
        client,
        pairId,
        (await readBody(request, apnsSchema)).apnsToken,
      );
    case "PUT /v1/pairs/{pairId}/alerts/{alertId}":
      return registry.addAlert(
        client,
        pairId,
        alertId,
        (await readBody(request, alertSchema)).kind,
      );
    case "GET /v1/pairs/{pairId}/alerts": {
      const afterSequence = z.coerce
        .number()
        .int()
        .min(0)
        .parse(searchParams.get("after"));
      const hasAlerts =
        registry.listAlerts(client, pairId, afterSequence).length > 0;
      if (searchParams.has("after") && !hasAlerts)
        await waitForPairChange(registry, pairId, response);
      return { alerts: registry.listAlerts(client, pairId, afterSequence) };
    }
    case "DELETE /v1/device":
      return registry.deleteDevice(client);
    default:
      throw new Error(`Unknown operation ${request.method} ${route}`);
  }
}

async function readBody<Body>(
  request: IncomingMessage,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const byteCount = Number(request.headers["content-length"] ?? Infinity);
  if (byteCount > MAX_BODY_BYTE_COUNT)
    throw new Error(`Content-Length must be at most ${MAX_BODY_BYTE_COUNT}`);
  return schema.parse(await json(request));
}

function waitForPairChange(
  registry: PairRegistry,
  pairId: string,
  response: ServerResponse,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, LONG_POLL_MS);
    const unsubscribe = registry.onChange(
      ({ pair }) => pair.pairId === pairId && stopWaiting(),
    );
    response.once("close", stopWaiting);
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
