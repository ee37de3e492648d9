import type {
  SoundService,
  StopSound,
} from "../src/core/platform/SoundService";
import type { SoundName } from "../src/models/notification";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

export interface Playback {
  sound: SoundName;
  volumePercent: number;
}

export class FakeSound implements SoundService {
  readonly state: StoredState<{ playbacks: Playback[] }>;

  constructor({ storage }: FakeEnvironment) {
    this.state = storage.openState("sound", { playbacks: [] as Playback[] });
    // Playback ends with the process.
    this.state.update({ playbacks: [] });
  }

  loopSound(sound: SoundName, volumePercent: number): StopSound {
    const playback = { sound, volumePercent };
    this.state.update({ playbacks: [...this.state.get().playbacks, playback] });
    return () =>
      this.state.update({
        playbacks: this.state
          .get()
          .playbacks.filter((other) => other !== playback),
      });
  }
}
