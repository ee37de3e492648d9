import { createLazyObject } from "../../../createLazyObject";
import alarm from "./alarm.json";
import buddy from "./buddy.json";
import common from "./common.json";
import data from "./data.json";
import focus from "./focus.json";
import gym from "./gym.json";
import meals from "./meals.json";
import onboarding from "./onboarding.json";
import plan from "./plan.json";
import prayer from "./prayer.json";
import premium from "./premium.json";
import profile from "./profile.json";
import reminders from "./reminders.json";
import report from "./report.json";
import scan from "./scan.json";
import schedule from "./schedule.json";
import settings from "./settings.json";
import sleep from "./sleep.json";
import today from "./today.json";
import widget from "./widget.json";

export const ar = createLazyObject({
  common: () => common,
  onboarding: () => onboarding,
  profile: () => profile,
  today: () => today,
  plan: () => plan,
  schedule: () => schedule,
  alarm: () => alarm,
  sleep: () => sleep,
  meals: () => meals,
  gym: () => gym,
  focus: () => focus,
  prayer: () => prayer,
  premium: () => premium,
  buddy: () => buddy,
  scan: () => scan,
  report: () => report,
  settings: () => settings,
  data: () => data,
  reminders: () => reminders,
  widget: () => widget,
});
