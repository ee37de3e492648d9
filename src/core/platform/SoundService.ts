import type { SoundName } from "../../models/notification";

export type StopSound = () => void;

/** Plays while the app is in the foreground: previews, and the alarm on iOS. */
export interface SoundService {
  /** Loops `name`, or the default beep if it is unreadable, until stopped. */
  loopSound(name: SoundName, volumePercent: number): StopSound;
}
