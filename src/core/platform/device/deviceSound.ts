import type { SoundService } from "../SoundService";

export const deviceSound = {} as SoundService;
