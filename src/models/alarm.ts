import type { PermissionStatus, SoundName } from "./notification";
import type { Timestamp } from "./time";

/** What rings a wake on this phone. */
export type AlarmMode = "android" | "alarmKit" | "notifications";

/** An entry of the list that native code executes. NativeWakeAlarm.ts defines each field. */
export interface AlarmRequest {
  id: string;
  wakeId: string;
  type: "ring" | "check" | "deadline";
  fireAt: Timestamp;
  localDateTime: string | null;
  ringTimeoutMs: number;
  missTimeoutMs: number | null;
  priority: number;
  sound: SoundName;
  volumePercent: number;
  vibrates: boolean;
  callDelayMs: number;
  restartDelayMs: number;
  screenTimeoutMs: number;
  title: string;
  body: string;
  actionLabel: string;
  stopLabel: string;
  unlockMessage: string;
}

export interface HeldRequest {
  id: string;
  dueAt: Timestamp;
  isRegistered: boolean;
}

export interface AlarmEvent {
  id: number;
  type: "fired" | "timeout" | "pressed" | "stopped";
  requestId: string;
  wakeId: string;
  occurredAt: Timestamp;
}

export type NativeConditionName =
  | "exactAlarms"
  | "fullScreen"
  | "channel"
  | "doNotDisturb"
  | "battery"
  | "alarmKit";

export type AlarmConditionName =
  NativeConditionName | "notifications" | "registration";

/** Something that the alarm depends on. Only `granted` is healthy. */
export interface AlarmCondition<Name = AlarmConditionName> {
  name: Name;
  status: PermissionStatus;
}

export interface AlarmSnapshot {
  requests: HeldRequest[];
  state: string;
  events: AlarmEvent[];
  conditions: AlarmCondition<NativeConditionName>[];
}
