import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "../../../atoms/services";
import { SECOND_MS } from "../../../domain/time/units";
import type { AlarmSettings } from "../../../models/wake";

const PREVIEW_DURATION_MS = 4 * SECOND_MS;

/** While it is on, plays the selected sound briefly, and again after each change. */
export function useSoundPreview({
  sound,
  volumePercent,
}: AlarmSettings): [isPlaying: boolean, setIsPlaying: (isOn: boolean) => void] {
  const services = useServices();
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isFocused) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying) return;
    const endPreview = (): void => setIsPlaying(false);
    const stopSound = services.sound.loopSound(sound, volumePercent);
    const cancelTimer = services.clock.startTimer(
      PREVIEW_DURATION_MS,
      endPreview,
    );
    // In the background Android would go on playing, while the timer is paused.
    const subscription = AppState.addEventListener("change", endPreview);
    return () => {
      stopSound();
      cancelTimer();
      subscription.remove();
    };
  }, [services, isPlaying, sound, volumePercent]);

  return [isPlaying, setIsPlaying];
}
