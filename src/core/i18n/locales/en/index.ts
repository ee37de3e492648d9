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

export const en = {
  common,
  onboarding,
  profile,
  today,
  plan,
  schedule,
  alarm,
  sleep,
  meals,
  gym,
  focus,
  prayer,
  premium,
  buddy,
  scan,
  report,
  settings,
  data,
  reminders,
  widget,
};
