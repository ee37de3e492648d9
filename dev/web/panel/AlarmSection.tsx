import { type ReactNode, useEffect } from "react";

import { setAlarmMode } from "../../alarms/setAlarmMode";
import type { Playback } from "../../FakeSound";
import { Checkbox, type PanelSectionProps, Select } from "./controls";

const MAX_LISTED_COUNT = 5;

const SOUND_URLS = import.meta.glob<string>(
  "../../../assets/sounds/raw/*.wav",
  {
    eager: true,
    query: "?url",
    import: "default",
  },
);

export function AlarmSection({ services }: PanelSectionProps): ReactNode {
  const { alarms, clock, notifications, sound, system } = services;
  const iosMode = alarms.state.get().hasAlarmKit ? "alarmKit" : "notifications";
  const mode = system.getPlatform() === "android" ? "android" : iosMode;
  const request = alarms.getSoundingRequest();
  const playback = request ?? sound.state.get().playbacks.at(-1);
  const nextAlarmTime = Math.min(
    ...[
      ...alarms.record.get().entries.map(({ dueAt }) => dueAt),
      ...notifications.state
        .get()
        .pending.filter(({ channel }) => channel.urgency === "critical")
        .map(({ fireAt }) => fireAt),
    ].filter((time) => time > clock.getTime()),
  );

  return (
    <>
      <section>
        <h2>Alarm</h2>
        <button
          disabled={nextAlarmTime === Infinity}
          onClick={() => clock.advanceTo(nextAlarmTime)}
        >
          Skip to next alarm
        </button>
        {request?.type === "check" && (
          <button onClick={() => alarms.pressCheckNotification()}>
            Tap the notification
          </button>
        )}
        {request && mode === "alarmKit" && (
          <button onClick={() => alarms.pressSystemStop()}>System stop</button>
        )}
        {playback && <Speaker {...playback} />}
        <Select
          label="Platform"
          options={["android", "alarmKit", "notifications"]}
          value={mode}
          onChange={(nextMode) => {
            setAlarmMode(services, nextMode);
            system.resumeApp();
          }}
        />
        <Permissions services={services} />
        <Camera services={services} />
      </section>
      <ShownNotifications services={services} />
    </>
  );
}

function Speaker({ sound, volumePercent }: Playback): ReactNode {
  useEffect(() => {
    const audio = new Audio(
      SOUND_URLS[`../../../assets/sounds/raw/${sound}.wav`],
    );
    audio.loop = true;
    audio.volume = volumePercent / 100;
    // After a reload the browser refuses to play until the next click.
    const playAudio = (): Promise<void> => audio.play().catch(() => {});
    playAudio();
    addEventListener("click", playAudio, true);
    return () => {
      removeEventListener("click", playAudio, true);
      audio.pause();
    };
  }, [sound, volumePercent]);

  return (
    <p role="status">
      Playing {sound} at {volumePercent}%
    </p>
  );
}

function Permissions({
  services: { alarms, notifications, system },
}: PanelSectionProps): ReactNode {
  const conditions = [
    {
      name: "notifications" as const,
      status: notifications.state.get().status,
    },
    ...alarms.listConditions(),
  ];
  return conditions.map(({ name, status }) => (
    <Checkbox
      key={name}
      label={`Allowed: ${name}`}
      isChecked={status === "granted"}
      onChange={(isGranted) => {
        const nextStatus = isGranted ? "granted" : "denied";
        if (name === "notifications")
          notifications.state.update({ status: nextStatus });
        else alarms.setCondition(name, nextStatus);
        system.resumeApp();
      }}
    />
  ));
}

function Camera({ services: { barcode } }: PanelSectionProps): ReactNode {
  return (
    <>
      <Select
        label="Camera"
        options={["available", "denied", "missing"]}
        value={barcode.state.get().camera}
        onChange={(camera) => barcode.state.update({ camera })}
      />
      <form action={(form) => barcode.scanCode(String(form.get("code")))}>
        <input
          name="code"
          aria-label="Barcode"
          defaultValue="6281007031614"
          required
        />{" "}
        <button>Scan barcode</button>
      </form>
    </>
  );
}

function ShownNotifications({
  services: { notifications },
}: PanelSectionProps): ReactNode {
  const { pending, shown } = notifications.state.get();
  return (
    <section>
      <h2>Notifications ({pending.length} pending)</h2>
      {shown
        .slice(-MAX_LISTED_COUNT)
        .reverse()
        .map(({ id, title, body, actions }) => (
          <div key={id}>
            <button onClick={() => notifications.pressNotification(id)}>
              {title}: {body}
            </button>
            {actions.map((action) => (
              <button
                key={action.id}
                onClick={() => notifications.pressNotification(id, action.id)}
              >
                {action.label}
              </button>
            ))}
          </div>
        ))}
    </section>
  );
}
