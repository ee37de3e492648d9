import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import type { AlarmAction, WakePhase } from "../../../src/models/wake";
import type { ObservedWake } from "../oracle/ObservedWake";
import type { World } from "../World";
import { performAction, pressCheckNotification } from "./wakeActions";

/** Reacts only to what the phone sounds and shows. */
export class Sleeper {
  private readonly world: World;
  /** The probability of sleeping through a ring, or of falling asleep at a step. */
  private readonly lapseProbability: number;
  private isAnsweringRing = false;
  private isAnsweringCheck = false;
  private scanCount = 0;

  constructor(world: World) {
    this.world = world;
    this.lapseProbability = world.random.drawItem([0.02, 0.08, 0.2]);
  }

  reactToSounds(): void {
    const { oracle, timeline, unattendedUntilMs } = this.world;
    if (timeline.elapsedMs < unattendedUntilMs) return;
    for (const { level, wakeId } of oracle.sounds) {
      const observed = oracle.findObservedWake(wakeId);
      if (level === "loud" && !this.isAnsweringRing) this.answerRing();
      if (level === "chime" && observed && !this.isAnsweringCheck)
        this.answerCheck(observed);
    }
  }

  private async answerRing(): Promise<void> {
    const { phone, random, timeline } = this.world;
    this.isAnsweringRing = true;
    await timeline.waitFor(
      this.drawLapse()
        ? random.drawInteger(MINUTE_MS, 75 * MINUTE_MS)
        : random.drawDuration(2 * SECOND_MS, 2 * MINUTE_MS),
    );
    if (this.drawLapse()) {
      this.attemptBypass();
    } else {
      // The alert's button that opens the app also stops the alert.
      if (phone.platform === "alarmKit") this.pressSystemStop();
      phone.openApp();
      await this.followAlarmScreen();
      if (random.drawBoolean(0.8)) phone.closeApp();
      else timeline.startTimer(5 * MINUTE_MS, () => phone.closeApp());
    }
    this.isAnsweringRing = false;
  }

  private async followAlarmScreen(): Promise<void> {
    const { phone, random, timeline } = this.world;
    for (;;) {
      await timeline.waitFor(random.drawDuration(SECOND_MS, 40 * SECOND_MS));
      const shown = phone.getShownWake();
      const action = shown && this.chooseAction(shown.phase);
      if (!action || this.drawLapse()) return;
      await performAction(this.world, shown.wake, action);
    }
  }

  private chooseAction(phase: WakePhase): AlarmAction | null {
    const { random } = this.world;
    switch (phase) {
      case "math":
        // The plain stop, which appears if the step crashes.
        if (random.drawBoolean(0.005)) return { type: "stopPressed" };
        return {
          type: random.drawBoolean(0.15) ? "wrongAnswer" : "correctAnswer",
        };
      case "barcode":
        return random.drawBoolean(0.2)
          ? { type: "barcodeSkipped" }
          : { type: "barcodeScanned", code: String(++this.scanCount) };
      case "countdown":
        return { type: "awakePressed" };
      case "check":
        return { type: "checkPressed" };
      default:
        return null;
    }
  }

  private async answerCheck(observed: ObservedWake): Promise<void> {
    const { phone, random, timeline } = this.world;
    this.isAnsweringCheck = true;
    const delaySeconds = this.drawLapse()
      ? random.drawItem([59, 61, 150])
      : random.drawInteger(1, 50);
    await timeline.waitFor(delaySeconds * SECOND_MS);
    if (phone.isAppOpen || random.drawBoolean(0.2)) {
      phone.openApp();
      await this.followAlarmScreen();
      await this.answerCancellationOffer();
      phone.closeApp();
    } else {
      await pressCheckNotification(this.world, observed);
    }
    this.isAnsweringCheck = false;
  }

  /** After a Sleep Now alarm, the app offers to cancel an imminent work alarm. */
  private async answerCancellationOffer(): Promise<void> {
    const { phone, random } = this.world;
    const state = phone.isAppOpen ? phone.process?.state : null;
    const wake = state?.upcomingWakes.find(
      ({ id }) => id === state.redundantWakeId,
    );
    if (wake && random.drawBoolean(0.5))
      await performAction(this.world, wake, { type: "cancelled" });
  }

  /** Tries to end the sound without solving the problem. */
  private attemptBypass(): void {
    const { oracle, phone, random, recorder } = this.world;
    if (phone.platform !== "alarmKit") {
      recorder.countEvent("user", "appKilledWhileRinging");
      phone.killProcess();
    } else if (phone.runState === "running" && random.drawBoolean(0.7)) {
      recorder.countEvent("user", "systemStopPressed");
      this.pressSystemStop();
    } else {
      recorder.countEvent("faults", "stopIntentSkipped");
      phone.os.alarms.dropAlerts();
      for (const observed of oracle.activeWakes)
        observed.alertLoss = "stopIntentSkipped";
    }
  }

  private pressSystemStop(): void {
    const { phone, zones } = this.world;
    zones.runInSystemZone(() => phone.os.alarms.pressSystemStop());
  }

  private drawLapse(): boolean {
    return this.world.random.drawBoolean(this.lapseProbability);
  }
}
