import type { AlarmRequest } from "../../models/alarm";
import type { Timestamp } from "../../models/time";
import type { SoundService, StopSound } from "../platform/SoundService";

/** Plays the request list inside the app on iOS, where opening the app silences the OS's alert. */
export class ForegroundSound {
  private readonly sound: SoundService;
  private playback: { key: string; stop: StopSound } | null = null;

  constructor(sound: SoundService) {
    this.sound = sound;
  }

  playCurrentRequest(requests: AlarmRequest[], now: Timestamp): void {
    const [request] = requests
      .filter(({ type, fireAt }) => type !== "deadline" && fireAt <= now)
      .sort(
        (first, second) =>
          second.priority - first.priority || first.fireAt - second.fireAt,
      );
    const key = request && `${request.sound} ${request.volumePercent}`;
    if (key === this.playback?.key) return;
    this.stopPlayback();
    if (!request) return;
    const stop = this.sound.loopSound(request.sound, request.volumePercent);
    this.playback = { key, stop };
  }

  stopPlayback(): void {
    this.playback?.stop();
    this.playback = null;
  }
}
