openapi: 3.1.0
info:
  title: Bukoor push endpoint
  version: 1.0.0
  description: |
    Relays an alert from a sleeper's phone (the owner) to a friend's phone (the
    buddy). Paths are relative to `PUSH_ENDPOINT_URL`.

    - A device is known by the bearer token of its first request, and belongs to
      at most one pair. Creating or joining a pair ends its previous one.
    - Send `Cache-Control: no-store` with every response, and never redirect.
    - The app waits 10 s for a response. It treats a status that is not listed
      here, including another 2xx, as a temporary failure.
    - A refused code (409 from `createPair`, 404 or 410 from `joinPair`) is a
      failed attempt. After 5 in 10 minutes from one IPv4 address or IPv6 /64,
      both operations answer 429. A limit per token would not do, because a
      client generates its own token.
    - End a pair when APNs answers 410 for its buddy, or when an Android buddy
      has not called `listAlerts` for 7 days. Otherwise the owner keeps relying
      on a phone that no longer has the app.
security:
  - deviceToken: []
paths:
  /v1/pairs:
    post:
      operationId: createPair
      summary: Create a pending pair, whose code is valid for 10 minutes
      requestBody: { $ref: "#/components/requestBodies/Code" }
      responses:
        "200": { $ref: "#/components/responses/Pair" }
        "409": { description: Another valid pair has this code. }
        "429": { $ref: "#/components/responses/TooManyAttempts" }
  /v1/joins:
    post:
      operationId: joinPair
      summary: Become the buddy of a pending pair
      description: A code works for one device. That device may repeat the request.
      requestBody: { $ref: "#/components/requestBodies/Code" }
      responses:
        "200": { $ref: "#/components/responses/Pair" }
        "404":
          { description: "The code is unknown, used, or the caller's own." }
        "410": { description: The code has expired. }
        "429": { $ref: "#/components/responses/TooManyAttempts" }
  /v1/pairs/{pairId}:
    parameters: [{ $ref: "#/components/parameters/PairId" }]
    get:
      operationId: getPair
      summary: Read the pair's state
      description: The owner polls every 3 s while a valid code is on screen.
      responses:
        "200": { $ref: "#/components/responses/Pair" }
        "410": { $ref: "#/components/responses/PairEnded" }
  /v1/pairs/{pairId}/apns-token:
    parameters: [{ $ref: "#/components/parameters/PairId" }]
    put:
      operationId: saveApnsToken
      summary: Store an iPhone buddy's APNs token (buddy only)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [apnsToken]
              additionalProperties: false
              properties:
                apnsToken: { type: string, pattern: "^[0-9a-f]+$" }
      responses:
        "204": { description: Stored. }
        "410": { $ref: "#/components/responses/PairEnded" }
  /v1/pairs/{pairId}/alerts/{alertId}:
    parameters:
      - $ref: "#/components/parameters/PairId"
      - name: alertId
        in: path
        required: true
        description: A random idempotency key. Remember it for at least 30 days.
        schema: { type: string, pattern: "^[0-9a-f]{32}$" }
    put:
      operationId: addAlert
      summary: Alert the buddy, once per alertId (owner only)
      description: |
        Store the alert and answer the buddy's open `listAlerts`. If the buddy has
        an APNs token, also send this payload with `apns-push-type: alert`,
        `apns-priority: 10` and `apns-topic: app.bukoor`. For the kind `test`,
        the keys are `BUDDY_TEST_TITLE` and `BUDDY_TEST_BODY`.

            { "aps": { "alert": { "title-loc-key": "BUDDY_MISSED_TITLE",
                                  "loc-key": "BUDDY_MISSED_BODY" },
                       "sound": "default",
                       "interruption-level": "time-sensitive" },
              "destination": "buddy" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [kind]
              additionalProperties: false
              properties:
                kind: { $ref: "#/components/schemas/AlertKind" }
      responses:
        "204": { description: "Accepted, by this request or an earlier one." }
        "409": { description: The pair is still pending. Store nothing. }
        "410": { $ref: "#/components/responses/PairEnded" }
        "429": { $ref: "#/components/responses/TooManyAttempts" }
  /v1/pairs/{pairId}/alerts:
    parameters: [{ $ref: "#/components/parameters/PairId" }]
    get:
      operationId: listAlerts
      summary: List the newest 20 alerts in ascending sequence (buddy only)
      parameters:
        - name: after
          in: query
          description: |
            Lists only greater sequences. While there is none, hold the request
            until an alert arrives, the pair ends, or 170 s have passed. Without
            this parameter, answer at once.
          schema: { type: integer, minimum: 0 }
      responses:
        "200":
          description: The alerts, possibly none.
          content:
            application/json:
              schema:
                type: object
                required: [alerts]
                properties:
                  alerts:
                    type: array
                    maxItems: 20
                    items: { $ref: "#/components/schemas/Alert" }
        "410": { $ref: "#/components/responses/PairEnded" }
  /v1/device:
    delete:
      operationId: deleteDevice
      summary: Delete the device, its pair and the pair's alerts
      responses:
        "204": { description: "Deleted, or already unknown." }
components:
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
      description: 32 random bytes in lower-case hex, generated by the phone. Store only its hash.
  parameters:
    PairId:
      name: pairId
      in: path
      required: true
      schema: { $ref: "#/components/schemas/PairId" }
  requestBodies:
    Code:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [code]
            additionalProperties: false
            properties:
              code: { type: string, pattern: "^[0-9]{6}$" }
  responses:
    Pair:
      description: The pair.
      content:
        application/json:
          schema:
            type: object
            required: [pairId, state]
            properties:
              pairId: { $ref: "#/components/schemas/PairId" }
              state: { enum: [pending, paired] }
    PairEnded:
      description: |
        The pair does not exist, or the caller does not have the required role in
        it. The app then deletes its pairing, so never send this for an outage.
    TooManyAttempts:
      description: A rate limit was reached.
  schemas:
    PairId: { type: string, pattern: "^[A-Za-z0-9_-]{8,64}$" }
    AlertKind: { enum: [missed, test] }
    Alert:
      type: object
      required: [sequence, kind, sentAt]
      properties:
        sequence:
          { type: integer, minimum: 1, description: Increases within a pair. }
        kind: { $ref: "#/components/schemas/AlertKind" }
        sentAt:
          {
            type: integer,
            description: "When it was accepted, in epoch milliseconds.",
          }
