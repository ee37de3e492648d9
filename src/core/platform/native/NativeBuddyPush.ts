import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

/** All texts are already translated. */
export type NativeListenerConfig = {
  /** An absolute URL without a query. */
  url: string;
  /** The complete value of the `Authorization` header. A secret: never log it. */
  authorization: string;
  /** The service's ongoing notification, on a silent `IMPORTANCE_LOW` channel. */
  serviceChannelName: string;
  serviceTitle: string;
  /** Alerts, on an `IMPORTANCE_HIGH` channel with the default sound and vibration. */
  alertChannelName: string;
  missedTitle: string;
  missedBody: string;
  testTitle: string;
  testBody: string;
};

export type NativeHeldUpload = {
  /** An absolute URL, unique within the list. It identifies the upload. */
  url: string;
  /** The complete value of the `Authorization` header. A secret: never log it. */
  authorization: string;
  /** Sent as UTF-8 with `PUT` and `Content-Type: application/json`. */
  body: string;
  /** Epoch milliseconds: the task's `earliestBeginDate`. May be in the past. */
  earliestBeginAt: number;
};

/**
 * The parts of the wake-up buddy that must work while JavaScript is not running.
 * A method marked for one platform resolves without effect on the other. None
 * asks for the notification permission.
 *
 * APNs payloads carry `title-loc-key` and `loc-key`, so the iOS app's
 * Localizable.strings define BUDDY_MISSED_TITLE, BUDDY_MISSED_BODY,
 * BUDDY_TEST_TITLE and BUDDY_TEST_BODY, with the texts of `notification.*` in
 * each language's buddy.json.
 */
export interface Spec extends TurboModule {
  /**
   * iOS: calls `registerForRemoteNotifications()` and resolves to the token in
   * lower-case hex, or rejects with the code "REGISTRATION_FAILED". Calls may
   * overlap; one callback settles all of them. Android: resolves to null.
   */
  getApnsToken(): Promise<string | null>;
  /**
   * Android: stores `config` and starts, or reconfigures, a sticky `specialUse`
   * foreground service, which also restarts after boot and after an app update.
   * `url` and `authorization` are stored only encrypted with an Android Keystore
   * key. The stored `cursor` resets to 0 when `url` differs from the stored one.
   * Rejects with the code "START_FAILED" if the OS refuses to start the service.
   *
   * The service repeats `GET {url}?after={cursor}` with the `Authorization`
   * header, a 200 s read timeout and no redirects. The endpoint holds the request
   * until it has an alert, for at most 180 s. Requests start at least 5 s apart.
   * - 200 with `{"alerts":[{"sequence":1,"kind":"missed"}]}`, possibly empty and
   *   with further fields: for each alert whose `sequence` exceeds `cursor`, post
   *   a separate notification that opens the main activity, with the texts of its
   *   `kind` ("missed" or "test"; post none for another kind), store `sequence` as
   *   `cursor`, and emit `onPushEvent`.
   * - 410: the pair has ended. Do what `stopListening` does and emit `onPushEvent`.
   * - Anything else, including malformed JSON or a body over 64 KiB: retry after
   *   5 s, doubling up to 60 s, and at once when a network becomes available.
   */
  startListening(config: NativeListenerConfig): Promise<void>;
  /**
   * Android: stops the service and deletes the stored config and cursor.
   * iOS: calls `unregisterForRemoteNotifications()`. Idempotent.
   */
  stopListening(): Promise<void>;
  /**
   * iOS: makes `uploads` the only tasks of a background `URLSession` that is not
   * discretionary and does not launch the app (`sessionSendsLaunchEvents` false).
   * Keeps a task whose `url` and `earliestBeginAt` are unchanged, cancels every
   * other task, creates the missing ones from body files that are readable while
   * the phone is locked, and then resolves. Responses are ignored. Calls never
   * overlap.
   */
  replaceHeldUploads(uploads: NativeHeldUpload[]): Promise<void>;
  /**
   * Android: see `startListening`. iOS: a remote notification arrived in the
   * foreground, where it is presented as a banner with sound. Dropped when
   * JavaScript is not running.
   */
  readonly onPushEvent: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeBuddyPush");
