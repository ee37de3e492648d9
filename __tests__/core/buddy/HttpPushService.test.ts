import { once } from "node:events";
import { createServer } from "node:http";

import { waitFor } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/createFakeServices";
import buddyTexts from "../../../src/core/i18n/locales/en/buddy.json";
import type { PushMessage } from "../../../src/core/platform/PushService";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import { createTestDevice } from "../../../test/createTestDevice";
import { closeLoopback, listenOnLoopback } from "../../../test/loopback";
import {
  APNS_TOKEN,
  createHttpPush,
  startPushEndpoint,
} from "../../../test/pushLoopback";
import { silenceWarnings } from "../../../test/silenceConsole";
import { parseTime } from "../../../test/time";

const CODE = "048291";
const ALERT_ID = "0f".repeat(16);
const TEXTS = buddyTexts.notification;

let endpointTime: number;
let endpoint: Awaited<ReturnType<typeof startPushEndpoint>>;

beforeEach(async () => {
  endpointTime = parseTime("2027-01-11T07:35");
  endpoint = await startPushEndpoint(() => endpointTime);
});
afterEach(closeLoopback);
afterEach(() => jest.restoreAllMocks());

async function createPhone(endpointUrl: string | null = endpoint.url) {
  const services = createFakeServices(await createTestDevice());
  const { push, nativePush } = createHttpPush(services, endpointUrl);
  const messages: PushMessage[] = [];
  push.onReceive((message) => messages.push(message));
  return { services, push, nativePush, messages };
}

async function createPairedPhones() {
  const [owner, buddy] = [await createPhone(), await createPhone()];
  const pairId = await owner.push.createPair(CODE);
  await buddy.push.joinPair(CODE);
  return { owner, buddy, pairId };
}

function expectFailure(request: Promise<unknown>, reason: string) {
  return expect(request).rejects.toMatchObject({ reason });
}

test("register keeps one 256-bit token, in the keychain only", async () => {
  const { push, services } = await createPhone();
  const token = await push.register();
  expect(token).toMatch(/^[\da-f]{64}$/);
  expect(await push.register()).toBe(token);
  expect(Object.values(services.secureStore.state.get().items)).toEqual([
    token,
  ]);
  expect(services.keyValueStore.state.get().items).toEqual({});
});

describe("pairing", () => {
  test("a pair is pending until its code is entered", async () => {
    const [owner, buddy] = [await createPhone(), await createPhone()];
    const pairId = await owner.push.createPair(CODE);
    expect(await owner.push.getPairState(pairId)).toBe("pending");
    await expectFailure(
      owner.push.send(pairId, "missed", ALERT_ID),
      "pairPending",
    );
    expect(await buddy.push.joinPair(CODE)).toBe(pairId);
    expect(await owner.push.getPairState(pairId)).toBe("paired");
  });

  test("a code works for one phone, which may repeat its request", async () => {
    const { buddy, pairId } = await createPairedPhones();
    await expectFailure((await createPhone()).push.joinPair(CODE), "wrongCode");
    expect(await buddy.push.joinPair(CODE)).toBe(pairId);
  });

  test("a code expires after 10 minutes", async () => {
    await (await createPhone()).push.createPair(CODE);
    endpointTime += 10 * MINUTE_MS;
    await expectFailure(
      (await createPhone()).push.joinPair(CODE),
      "expiredCode",
    );
  });

  test("a valid code cannot be created twice", async () => {
    await (await createPhone()).push.createPair(CODE);
    await expectFailure(
      (await createPhone()).push.createPair(CODE),
      "codeInUse",
    );
  });

  test("five wrong codes block an address for 10 minutes, whatever its tokens", async () => {
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++)
      await expectFailure(
        (await createPhone()).push.joinPair(CODE),
        "wrongCode",
      );
    const { push } = await createPhone();
    await expectFailure(push.joinPair(CODE), "tooManyAttempts");
    endpointTime += 10 * MINUTE_MS;
    await expectFailure(push.joinPair(CODE), "wrongCode");
  });
});

describe("alerts", () => {
  test("only the owner can send", async () => {
    const { buddy, pairId } = await createPairedPhones();
    for (const { push } of [buddy, await createPhone()])
      await expectFailure(push.send(pairId, "missed", ALERT_ID), "pairEnded");
  });

  test("an Android buddy's listener shows an alert, and the handler gets it", async () => {
    const { owner, buddy, pairId } = await createPairedPhones();
    await buddy.push.startReceiving(pairId, TEXTS);
    await owner.push.send(pairId, "test", ALERT_ID);
    await waitFor(() =>
      expect(buddy.messages).toEqual([
        { sequence: 1, kind: "test", sentAt: endpointTime },
      ]),
    );
    expect(buddy.nativePush.notificationTitles).toEqual([TEXTS.testTitle]);
  });

  test("an iPhone buddy uploads its APNs token and holds no connection", async () => {
    const { buddy, pairId } = await createPairedPhones();
    buddy.services.system.state.update({ platform: "ios" });
    await buddy.push.startReceiving(pairId, TEXTS);
    const deviceToken = await buddy.push.register();
    expect(
      endpoint.registry.findPair({ deviceToken, address: "" })?.apnsToken,
    ).toBe(APNS_TOKEN);
    expect(buddy.nativePush.listenerConfig).toBeNull();
  });

  test("a held upload and send with the same alertId alert once", async () => {
    const { owner, buddy, pairId } = await createPairedPhones();
    await owner.push.holdAlerts([
      { pairId, alertId: ALERT_ID, deadlineAt: endpointTime },
    ]);
    const [upload] = owner.nativePush.heldUploads;
    expect(upload.earliestBeginAt).toBe(endpointTime);
    expect((await owner.nativePush.sendUpload(upload)).status).toBe(204);
    await owner.push.send(pairId, "missed", ALERT_ID);
    await buddy.push.startReceiving(pairId, TEXTS);
    await waitFor(() =>
      expect(buddy.nativePush.notificationTitles).toEqual([TEXTS.missedTitle]),
    );
  });

  test("concurrent holdAlerts calls apply in call order", async () => {
    const { owner, pairId } = await createPairedPhones();
    await Promise.all([
      owner.push.holdAlerts([
        { pairId, alertId: ALERT_ID, deadlineAt: endpointTime },
      ]),
      owner.push.holdAlerts([]),
    ]);
    expect(owner.nativePush.heldUploads).toEqual([]);
  });
});

describe("unpair", () => {
  test("by the owner cancels held uploads and stops the buddy's listener", async () => {
    const { owner, buddy, pairId } = await createPairedPhones();
    await buddy.push.startReceiving(pairId, TEXTS);
    await owner.push.holdAlerts([
      { pairId, alertId: ALERT_ID, deadlineAt: endpointTime },
    ]);
    await owner.push.unpair();
    expect(owner.nativePush.heldUploads).toEqual([]);
    await waitFor(() =>
      expect(buddy.messages).toEqual([{ kind: "pairEnded" }]),
    );
    expect(buddy.nativePush.listenerConfig).toBeNull();
  });

  async function unpairBuddyOffline() {
    const { owner, buddy, pairId } = await createPairedPhones();
    await buddy.push.startReceiving(pairId, TEXTS);
    const offlineFetch = jest
      .spyOn(globalThis, "fetch")
      .mockRejectedValueOnce(new TypeError("Network request failed"));
    await buddy.push.unpair();
    await waitFor(() => expect(offlineFetch).toHaveBeenCalled());
    expect(buddy.nativePush.listenerConfig).toBeNull();
    expect(await owner.push.getPairState(pairId)).toBe("paired");
    return { owner, buddy, pairId };
  }

  test("while offline reaches the endpoint after a restart", async () => {
    const { owner, buddy, pairId } = await unpairBuddyOffline();
    await createHttpPush(buddy.services, endpoint.url).push.sendRevocations();
    await expectFailure(owner.push.getPairState(pairId), "pairEnded");
    expect(buddy.services.secureStore.state.get().items).toEqual({});
  });

  test("while offline reaches the endpoint after the keychain was cleared", async () => {
    const { owner, buddy, pairId } = await unpairBuddyOffline();
    await buddy.services.secureStore.clear();
    await buddy.push.sendRevocations();
    await expectFailure(owner.push.getPairState(pairId), "pairEnded");
  });

  test("discards a token that the keychain cannot decrypt", async () => {
    silenceWarnings();
    const { push, services } = (await createPairedPhones()).owner;
    jest
      .spyOn(services.secureStore, "getItem")
      .mockRejectedValueOnce(new Error("E_CRYPTO_FAILED"));
    await push.unpair();
    expect(services.secureStore.state.get().items).toEqual({});
  });

  test("resolves in a build without an endpoint", async () => {
    await expect(
      (await createPhone(null)).push.unpair(),
    ).resolves.toBeUndefined();
  });
});

describe("a faulty endpoint", () => {
  async function createPushWithReply(status: number, body: string) {
    const server = createServer((_request, response) =>
      response.writeHead(status).end(body),
    );
    return createPhone(await listenOnLoopback(server));
  }

  test.each([
    [500, ""],
    [404, "Not found"],
    [200, "<html>"],
    [200, "{}"],
    [200, '{"pairId":"../../device","state":"pending"}'],
  ])(
    "that answers createPair with %d %j is unreachable",
    async (status, body) => {
      const { push } = await createPushWithReply(status, body);
      await expectFailure(push.createPair(CODE), "unreachable");
    },
  );

  test("that answers send with a web page has not accepted the alert", async () => {
    const { push } = await createPushWithReply(200, "<html>");
    await expectFailure(
      push.send("pair-0001", "missed", ALERT_ID),
      "unreachable",
    );
  });

  test.each([
    [[{ sequence: 1, kind: "advert", sentAt: 1 }]],
    [[{ sequence: 1, kind: "missed", sentAt: 1e300 }]],
    [Array(21).fill({ sequence: 1, kind: "missed", sentAt: 1 })],
  ])("cannot deliver invalid alerts (case %#)", async (alerts) => {
    const { push, nativePush, messages } = await createPushWithReply(
      200,
      JSON.stringify({ alerts }),
    );
    jest.spyOn(nativePush, "startListening").mockResolvedValue();
    await push.startReceiving("pair-0001", TEXTS);
    expect(messages).toEqual([]);
  });

  test("that never answers is disconnected after 10 s", async () => {
    const server = createServer();
    const { push, services } = await createPhone(
      await listenOnLoopback(server),
    );
    const failure = expectFailure(
      push.getPairState("pair-0001"),
      "unreachable",
    );
    const [, response] = await once(server, "request");
    await Promise.all([
      failure,
      once(response, "close"),
      services.clock.advanceBy(10 * SECOND_MS),
    ]);
  });
});
