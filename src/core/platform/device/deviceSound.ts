import type { SoundService } from "../SoundService";
import { loopBundledSound } from "./loopBundledSound";

export const deviceSound: SoundService = {
  // The wrapper defers loading react-native-sound until the first sound.
  loopSound: (name, volumePercent) => loopBundledSound(name, volumePercent),
};
