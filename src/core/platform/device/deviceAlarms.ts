import { AppRegistry, Platform } from "react-native";

import type { AlarmSnapshot } from "../../../models/alarm";
import { AsyncEmitter } from "../../AsyncEmitter";
import type { AlarmService } from "../AlarmService";
import NativeWakeAlarm from "../native/NativeWakeAlarm";

const events = new AsyncEmitter();

export const deviceAlarms: AlarmService = {
  replaceRequests: (requests, state) =>
    NativeWakeAlarm.replaceRequests(requests, state),
  // The codegen spec types the names and statuses as plain strings.
  getSnapshot: () => NativeWakeAlarm.getSnapshot() as Promise<AlarmSnapshot>,
  acknowledgeEvents: (lastEventId) =>
    NativeWakeAlarm.acknowledgeEvents(lastEventId),
  requestCondition: (name) => NativeWakeAlarm.requestCondition(name),
  reportScreenReady: () => NativeWakeAlarm.reportScreenReady(),
  closeAlarmScreen: () => NativeWakeAlarm.closeAlarmScreen(),
  getManufacturer: () =>
    Platform.OS === "android"
      ? Platform.constants.Manufacturer.toLowerCase()
      : "apple",
  onEvent: events.subscribe,
  registerBackgroundTask(startApp) {
    AppRegistry.registerHeadlessTask("BukoorAlarmTask", () => async () => {
      await startApp();
      await events.emit();
    });
  },
};
