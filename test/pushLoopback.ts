import type { FakeServices } from "../dev/createFakeServices";
import { createPushServer } from "../dev/pushEndpoint/createPushServer";
import { HttpPushService } from "../src/core/buddy/HttpPushService";
import { Emitter } from "../src/core/Emitter";
import type {
  NativeHeldUpload,
  NativeListenerConfig,
  Spec,
} from "../src/core/platform/native/NativeBuddyPush";
import {
  addLoopbackCleanup,
  listenOnLoopback,
  type RecordedRequest,
} from "./loopback";

export const APNS_TOKEN = "ab".repeat(32);

/** Follows the doc comments of NativeBuddyPush.ts, without its delays and retries. */
class FakeNativePush implements Spec {
  readonly notificationTitles: string[] = [];
  heldUploads: NativeHeldUpload[] = [];
  listenerConfig: NativeListenerConfig | null = null;
  readonly events = new Emitter();
  private cursor = 0;
  private connection = new AbortController();

  onPushEvent = (listener: () => void) => ({
    remove: this.events.subscribe(listener),
  });

  async getApnsToken() {
    return APNS_TOKEN;
  }

  async startListening(config: NativeListenerConfig) {
    this.connection.abort();
    this.connection = new AbortController();
    this.listenerConfig = config;
    const { signal } = this.connection;
    this.pollAlerts(config, signal).catch((error) => {
      if (!signal.aborted) throw error;
    });
  }

  async stopListening() {
    this.connection.abort();
    this.listenerConfig = null;
    this.cursor = 0;
  }

  async replaceHeldUploads(uploads: NativeHeldUpload[]) {
    this.heldUploads = uploads;
  }

  sendUpload({ url, authorization, body }: NativeHeldUpload) {
    return fetch(url, {
      method: "PUT",
      headers: { authorization, "content-type": "application/json" },
      body,
    });
  }

  private async pollAlerts(config: NativeListenerConfig, signal: AbortSignal) {
    const { url, authorization } = config;
    while (!signal.aborted) {
      const response = await fetch(`${url}?after=${this.cursor}`, {
        headers: { authorization },
        signal,
      });
      if (response.status === 410) {
        await this.stopListening();
      } else {
        for (const { sequence, kind } of (await response.json()).alerts) {
          this.notificationTitles.push(config[`${kind}Title`]);
          this.cursor = sequence;
        }
      }
      this.events.emit();
    }
  }
}

/** Starts the stand-in endpoint, and records each request as it arrives. */
export async function startPushEndpoint(getTime: () => number) {
  const { server, registry } = createPushServer(getTime);
  const requests: RecordedRequest[] = [];
  server.on("request", (request) => {
    const record = {
      line: `${request.method} ${request.url}`,
      headers: request.headers,
      body: "",
    };
    requests.push(record);
    request.on("data", (chunk) => (record.body += chunk));
  });
  return { url: await listenOnLoopback(server), registry, requests };
}

/** Builds the real adapter on the simulated phone of `services`. */
export function createHttpPush(
  services: FakeServices,
  endpointUrl: string | null,
) {
  const nativePush = new FakeNativePush();
  addLoopbackCleanup(() => nativePush.stopListening());
  return {
    push: new HttpPushService({ ...services, endpointUrl, nativePush }),
    nativePush,
  };
}
