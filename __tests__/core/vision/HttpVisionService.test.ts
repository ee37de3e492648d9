import { once } from "node:events";
import type { ServerResponse } from "node:http";

import { FakeClock } from "../../../dev/FakeClock";
import { FakeStorage } from "../../../dev/FakeStorage";
import { HttpVisionService } from "../../../src/core/vision/HttpVisionService";
import { EQUIPMENT_KINDS } from "../../../src/models/gym";
import { closeLoopback } from "../../../test/loopback";
import {
  formatCompletion,
  startVisionEndpoint,
} from "../../../test/visionLoopback";

const PHOTO = { dataUrl: "data:image/jpeg;base64,/9j/2Q==" };
const DISH = { name: "Kabsa", kcal: 900, protein: 45, reason: "Filling." };

async function createClient(handleRequest: (response: ServerResponse) => void) {
  const { endpointUrl, requests } = await startVisionEndpoint(handleRequest);
  const clock = new FakeClock(new FakeStorage(), 0);
  const controller = new AbortController();
  const vision = new HttpVisionService({ endpointUrl, model: "vision", clock });
  return {
    requests,
    clock,
    controller,
    analyzeMenu: () => vision.analyzeMenu(PHOTO, "ar", controller.signal),
    analyzeEquipment: () => vision.analyzeEquipment(PHOTO, controller.signal),
  };
}

function createReplyingClient(body: string, status = 200) {
  return createClient((response) => response.writeHead(status).end(body));
}

async function analyzeDishes(dishes: unknown[]) {
  return (
    await createReplyingClient(formatCompletion({ dishes }))
  ).analyzeMenu();
}

/** Resolves once the endpoint holds an unanswered request. */
async function startPendingRequest() {
  let resolveResponse: (response: ServerResponse) => void;
  const pendingResponse = new Promise<ServerResponse>(
    (resolve) => (resolveResponse = resolve),
  );
  const client = await createClient((response) => resolveResponse(response));
  const outcome = client.analyzeMenu().catch((error) => error.reason);
  const response = await pendingResponse;
  return { ...client, outcome, response, closed: once(response, "close") };
}

afterEach(closeLoopback);

describe("request", () => {
  test("is a chat completion with the image and a JSON schema", async () => {
    const client = await createReplyingClient(
      formatCompletion({ equipment: ["bench"] }),
    );
    await client.analyzeEquipment();

    const [{ line, headers, body }] = client.requests;
    expect(line).toBe("POST /v1/chat/completions");
    expect(headers["content-type"]).toBe("application/json");
    expect(JSON.parse(body)).toEqual({
      model: "vision",
      temperature: 0,
      max_tokens: 2048,
      messages: [
        {
          role: "user",
          content: [
            { type: "image_url", image_url: { url: PHOTO.dataUrl } },
            { type: "text", text: expect.stringContaining("smithMachine") },
          ],
        },
      ],
      response_format: {
        type: "json_schema",
        json_schema: {
          name: "gym_equipment",
          strict: true,
          schema: {
            type: "object",
            required: ["equipment"],
            additionalProperties: false,
            properties: {
              equipment: {
                type: "array",
                items: { type: "string", enum: EQUIPMENT_KINDS },
                maxItems: EQUIPMENT_KINDS.length,
              },
            },
          },
        },
      },
    });
  });

  test("names the language of the reply", async () => {
    const dish = { ...DISH, name: "كبسة" };
    const client = await createReplyingClient(
      formatCompletion({ dishes: [dish] }),
    );
    expect(await client.analyzeMenu()).toEqual([dish]);
    expect(client.requests[0].body).toContain("in Arabic");
  });
});

describe("reply", () => {
  test("omits unknown and repeated equipment", async () => {
    const equipment = ["bench", "sofa", 7, null, "dumbbells", "bench"];
    const client = await createReplyingClient(formatCompletion({ equipment }));
    expect(await client.analyzeEquipment()).toEqual(["dumbbells", "bench"]);
  });

  test.each([
    ["a blank name", { name: " \n" }],
    ["a repeated name", { name: "Kabsa ", kcal: 500 }],
    ["negative kcal", { kcal: -5 }],
    ["kcal over the limit", { kcal: 4001 }],
    ["kcal as text", { kcal: "900" }],
    ["more protein than its kcal allow", { kcal: 100, protein: 26 }],
  ])("omits a dish with %s", async (_name, changes) => {
    expect(
      await analyzeDishes([DISH, { ...DISH, name: "Mandi", ...changes }]),
    ).toEqual([DISH]);
  });

  test("keeps at most 15 dishes", async () => {
    const dishes = Array.from({ length: 40 }, (_, index) => ({
      ...DISH,
      name: `Dish ${index}`,
    }));
    expect(await analyzeDishes(dishes)).toHaveLength(15);
  });

  test("rounds figures and drops unknown fields", async () => {
    expect(
      await analyzeDishes([{ ...DISH, kcal: 899.6, protein: 45.2, price: 30 }]),
    ).toEqual([DISH]);
  });

  test.each([
    ["control characters", "\u202eKabsa\n\u0000rice", "Kabsa rice"],
    ["excess length", "a".repeat(500), `${"a".repeat(59)}…`],
    [
      "a split surrogate pair",
      "\u{1f35a}".repeat(40),
      `${"\u{1f35a}".repeat(29)}…`,
    ],
  ])("removes %s from a name", async (_case, name, expectedName) => {
    const [dish] = await analyzeDishes([{ ...DISH, name }]);
    expect(dish.name).toBe(expectedName);
  });
});

describe("failure", () => {
  test.each([
    ["a refusal with null content", formatCompletion(null)],
    ["a refusal in prose", formatCompletion("I can't help with that.")],
    ["an empty list", formatCompletion({ dishes: [], equipment: [] })],
    ["an empty body", ""],
    ["no choices", '{"choices":[]}'],
    ["HTML", "<html>Sign in to Wi-Fi</html>"],
    ["truncated content", formatCompletion('{"dishes":[{"name":"Ka')],
    ["another schema", formatCompletion({ dishes: "none" })],
    [
      "an oversized body",
      formatCompletion({ dishes: [DISH], equipment: ["bench"] }).padEnd(
        100_001,
      ),
    ],
  ])("%s is unreadable", async (_name, body) => {
    const client = await createReplyingClient(body);
    const expectedError = { reason: "unreadable" };
    await expect(client.analyzeMenu()).rejects.toMatchObject(expectedError);
    await expect(client.analyzeEquipment()).rejects.toMatchObject(
      expectedError,
    );
  });

  test.each([429, 500])(
    "status %i is unavailable and not retried",
    async (status) => {
      const client = await createReplyingClient(
        formatCompletion({ dishes: [DISH] }),
        status,
      );
      await expect(client.analyzeMenu()).rejects.toMatchObject({
        reason: "unavailable",
      });
      expect(client.requests).toHaveLength(1);
    },
  );

  test("a dropped connection is unavailable", async () => {
    const client = await createClient((response) => response.destroy());
    await expect(client.analyzeMenu()).rejects.toMatchObject({
      reason: "unavailable",
    });
  });

  test("a reply 1 ms before the timeout is accepted", async () => {
    const { clock, response, outcome } = await startPendingRequest();
    await clock.advanceBy(19_999);
    response.end(formatCompletion({ dishes: [DISH] }));
    expect(await outcome).toEqual([DISH]);
  });

  test.each([
    ["the headers", false],
    ["the body", true],
  ])(
    "20 s without %s time out and close the connection",
    async (_name, hasHeaders) => {
      const { clock, response, outcome, closed } = await startPendingRequest();
      if (hasHeaders)
        await new Promise((resolve) => response.write("{", resolve));
      await clock.advanceBy(20_000);
      await closed;
      expect(await outcome).toBe("timeout");
    },
  );

  test("cancelling rejects and closes the connection", async () => {
    const { controller, outcome, closed } = await startPendingRequest();
    controller.abort();
    await closed;
    expect(await outcome).toBe("unavailable");
  });

  test("an aborted signal sends nothing", async () => {
    const client = await createReplyingClient("");
    client.controller.abort();
    await expect(client.analyzeMenu()).rejects.toThrow("aborted");
    expect(client.requests).toEqual([]);
  });
});

describe("configuration", () => {
  const clock = new FakeClock(new FakeStorage(), 0);

  test.each([
    ["https://vision.example/v1/chat/completions", "vision", true],
    ["http://localhost:8080/v1/chat/completions", "vision", true],
    ["http://vision.example/v1/chat/completions", "vision", false],
    ["https://vision.example/v1/chat/completions", null, false],
    [null, "vision", false],
  ])("%s with model %s: isConfigured is %s", (endpointUrl, model, expected) => {
    expect(
      new HttpVisionService({ endpointUrl, model, clock }).isConfigured(),
    ).toBe(expected);
  });

  test("an analysis without an endpoint names the variables", async () => {
    const vision = new HttpVisionService({
      endpointUrl: null,
      model: null,
      clock,
    });
    await expect(
      vision.analyzeEquipment(PHOTO, new AbortController().signal),
    ).rejects.toThrow("VISION_ENDPOINT_URL");
  });
});
