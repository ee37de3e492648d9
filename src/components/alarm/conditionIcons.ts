import type { AlarmConditionName } from "../../models/alarm";
import type { IconName } from "../Icon";

/** Each icon shows the condition failing. */
export const CONDITION_ICONS: Record<AlarmConditionName, IconName> = {
  notifications: "bell-off-outline",
  exactAlarms: "alarm-off",
  fullScreen: "cellphone-lock",
  channel: "bell-cancel-outline",
  doNotDisturb: "minus-circle-outline",
  battery: "battery-alert-variant-outline",
  alarmKit: "alarm-off",
  registration: "alert-circle-outline",
};
