import type { ReactNode } from "react";

import { HOUR_MS, MINUTE_MS } from "../../../src/domain/time/units";
import { Checkbox, type PanelSectionProps } from "./controls";

const DURATION_BY_LABEL = {
  "+1 min": MINUTE_MS,
  "+10 min": 10 * MINUTE_MS,
  "+1 h": HOUR_MS,
  "+1 day": 24 * HOUR_MS,
};

export function ClockSection({
  services: { clock, system },
}: PanelSectionProps): ReactNode {
  async function moveClock(form: FormData): Promise<void> {
    const time = new Date(String(form.get("time"))).getTime();
    await clock.advanceTo(time);
    clock.setTime(time);
    system.resumeApp();
  }

  return (
    <section>
      <h2>
        Clock:{" "}
        {new Date(clock.getTime()).toLocaleString("en-GB", {
          dateStyle: "full",
          timeStyle: "medium",
        })}
      </h2>
      {Object.entries(DURATION_BY_LABEL).map(([label, durationMs]) => (
        <button key={label} onClick={() => clock.advanceBy(durationMs)}>
          {label}
        </button>
      ))}
      <form action={moveClock}>
        <input
          type="datetime-local"
          name="time"
          aria-label="Date and time"
          required
        />{" "}
        <button>Set clock</button>
      </form>
      <Checkbox
        label="24-hour clock"
        isChecked={system.state.get().uses24HourClock}
        onChange={(uses24HourClock) => {
          system.state.update({ uses24HourClock });
          system.resumeApp();
        }}
      />
    </section>
  );
}
