import { act, screen, waitFor } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import { seedPremium } from "../../../dev/sampleData/seedPremium";
import { listRecentAlerts } from "../../../src/core/database/repositories/buddyAlertRepository";
import { SECOND_MS } from "../../../src/domain/time/units";
import { getShownCode, submitCode } from "../../../test/buddySteps";
import { launchApp, openRoute, pressTestId } from "../../../test/launchApp";
import { closeLoopback } from "../../../test/loopback";
import { createHttpPush, startPushEndpoint } from "../../../test/pushLoopback";
import { parseTime } from "../../../test/time";

const MISS_TIME = "2027-01-11T07:35";
const WAIT_OPTIONS = { timeout: 30 * SECOND_MS };

afterEach(closeLoopback);

async function launchPhone(
  endpointUrl: string,
  platform: "android" | "ios",
  setup: DeviceSetup,
) {
  let httpPush: ReturnType<typeof createHttpPush>;
  const app = await launchApp({
    ...setup,
    time: "2027-01-11T07:20",
    seed(database, services) {
      httpPush = createHttpPush(services, endpointUrl);
      Object.assign(services, { push: httpPush.push });
      services.system.state.update({ platform });
      return setup.seed?.(database, services);
    },
  });
  await openRoute("Buddy");
  // `screen` is rebound by each launch.
  return { ...app, screen, nativePush: httpPush!.nativePush };
}

/** Pairs two apps through their screens, and lets the owner sleep through the alarm. */
async function pairAndMissWake(platform: "android" | "ios") {
  const endpoint = await startPushEndpoint(() => parseTime(MISS_TIME));
  const owner = await launchPhone(endpoint.url, platform, {
    seed: seedPremium,
  });
  await pressTestId("create-code");
  await screen.findByTestId("pairing-code", {}, WAIT_OPTIONS);
  const code = getShownCode();

  const buddy = await launchPhone(endpoint.url, platform, { user: "new" });
  // Stands in for APNs.
  endpoint.registry.onChange(
    ({ pair, alert }) =>
      pair.apnsToken && alert && buddy.nativePush.events.emit(),
  );
  await submitCode(code);
  await waitFor(
    () =>
      expect(endpoint.requests.map(({ line }) => line)).toContainEqual(
        expect.stringMatching(/alerts$/),
      ),
    WAIT_OPTIONS,
  );
  await owner.advanceBy(3 * SECOND_MS);
  await owner.screen.findByText("You’re paired", {}, WAIT_OPTIONS);

  const fetchSpy = jest.spyOn(globalThis, "fetch");
  await owner.advanceTo("2027-01-11T07:30");
  await act(async () => owner.services.system.resumeApp());
  await owner.advanceTo("2027-01-11T07:34:59");
  const overnightRequests = [...fetchSpy.mock.calls];
  fetchSpy.mockRestore();
  await owner.advanceTo(MISS_TIME);
  await buddy.screen.findByTestId("buddy-alert", {}, WAIT_OPTIONS);
  await waitFor(
    () =>
      expect(listRecentAlerts(owner.database)).toMatchObject([
        { status: "sent" },
      ]),
    WAIT_OPTIONS,
  );
  return { endpoint, owner, buddy, overnightRequests };
}

test("acceptance 12: two apps on the real adapter pair and alert over HTTP", async () => {
  const { buddy } = await pairAndMissWake("android");
  expect(buddy.nativePush.notificationTitles).toEqual([
    "Your friend didn't wake up",
  ]);
  expect(buddy.screen.getByTestId("buddy-alert")).toHaveTextContent(
    /didn't wake upToday · 07:35/,
  );
});

test.each([
  ["android", "GET /v1/pairs/PAIR_ID/alerts?after=SEQUENCE"],
  ["ios", 'PUT /v1/pairs/PAIR_ID/apns-token {"apnsToken":"TOKEN"}'],
] as const)(
  "on %s, no request contains health or schedule data",
  async (platform, platformRequest) => {
    const { endpoint, owner, overnightRequests } =
      await pairAndMissWake(platform);
    await pressTestId("unpair-button");
    await pressTestId("confirm-button");
    await waitFor(
      () =>
        expect(endpoint.requests.map(({ line }) => line)).toContain(
          "DELETE /v1/device",
        ),
      WAIT_OPTIONS,
    );
    for (const upload of owner.nativePush.heldUploads)
      await owner.nativePush.sendUpload(upload);

    // With the random values masked, every request is a constant.
    const maskedRequests = endpoint.requests.map(({ line, body }) =>
      `${line} ${body}`
        .trim()
        .replace(/pairs\/[\da-f-]{36}/, "pairs/PAIR_ID")
        .replace(/alerts\/[\da-f]{32}/, "alerts/ALERT_ID")
        .replace(/"[\da-f]{64}"/, '"TOKEN"')
        .replace(/"\d{6}"/, '"CODE"')
        .replace(/after=[01]$/, "after=SEQUENCE"),
    );
    expect(new Set(maskedRequests)).toEqual(
      new Set([
        'POST /v1/pairs {"code":"CODE"}',
        'POST /v1/joins {"code":"CODE"}',
        "GET /v1/pairs/PAIR_ID",
        "GET /v1/pairs/PAIR_ID/alerts",
        'PUT /v1/pairs/PAIR_ID/alerts/ALERT_ID {"kind":"missed"}',
        "DELETE /v1/device",
        platformRequest,
      ]),
    );
    const nodeHeaderNames = [
      "accept",
      "accept-encoding",
      "accept-language",
      "connection",
      "content-length",
      "host",
      "sec-fetch-mode",
      "user-agent",
    ];
    const appHeaderNames = endpoint.requests
      .flatMap(({ headers }) => Object.keys(headers))
      .filter((name) => !nodeHeaderNames.includes(name));
    expect(new Set(appHeaderNames)).toEqual(
      new Set(["authorization", "content-type"]),
    );
    // A request when the alarm rings would reveal the wake time.
    expect(overnightRequests).toEqual([]);
  },
);
