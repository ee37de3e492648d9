import { SECOND_MS } from "../time/units";

export const MAX_EQUIPMENT_PHOTO_COUNT = 6;
export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_PHOTO_BYTES = 3_000_000;

/** Applies to each photo's request. */
export const VISION_TIMEOUT_MS = 20 * SECOND_MS;
export const MAX_REPLY_LENGTH = 100_000;

export const MAX_DISH_COUNT = 15;
export const MAX_DISH_NAME_LENGTH = 60;
export const MAX_DISH_REASON_LENGTH = 120;
export const MAX_DISH_KCAL = 4000;
export const MAX_DISH_PROTEIN_G = 300;
