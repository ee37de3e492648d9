import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { SoundName } from "../../../models/notification";
import { logError } from "../../logError";
import type { StopSound } from "../SoundService";

export function loopBundledSound(
  name: SoundName,
  volumePercent: number,
): StopSound {
  let isStopped = false;
  let stopFallback: StopSound | undefined;

  // Both categories ignore silent mode. On Android, mixing also ignores a loss of audio focus.
  if (Platform.OS === "android") Sound.setCategory("Alarm", true);
  else Sound.setCategory("Playback", false);

  const sound = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, (error) => {
    if (isStopped) {
      // release() does nothing until the sound has loaded.
      sound.release();
    } else if (error) {
      logError(`Loading ${name}.wav`, error);
      if (name !== "beep")
        stopFallback = loopBundledSound("beep", volumePercent);
    } else {
      sound.setVolume(volumePercent / 100);
      sound.setNumberOfLoops(-1);
      sound.play();
    }
  });

  return () => {
    isStopped = true;
    sound.release();
    stopFallback?.();
  };
}
