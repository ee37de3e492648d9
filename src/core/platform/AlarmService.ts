import type {
  AlarmRequest,
  AlarmSnapshot,
  NativeConditionName,
} from "../../models/alarm";
import type { Unsubscribe } from "../Emitter";

/** The native alarm module. native/NativeWakeAlarm.ts holds its full contract. */
export interface AlarmService {
  replaceRequests(requests: AlarmRequest[], state: string): Promise<void>;
  getSnapshot(): Promise<AlarmSnapshot>;
  acknowledgeEvents(lastEventId: number): Promise<void>;
  /** Shows the system prompt, or opens the setting that changes the condition. */
  requestCondition(name: NativeConditionName): Promise<void>;
  reportScreenReady(): void;
  closeAlarmScreen(): void;
  /** The phone's maker, in lower case. */
  getManufacturer(): string;
  /** The OS keeps the process running until the promise of `listener` settles. */
  onEvent(listener: () => Promise<void>): Unsubscribe;
  /** Call once at the entry point. `startApp` is awaited before `onEvent` listeners run. */
  registerBackgroundTask(startApp: () => Promise<unknown>): void;
}
