import type { LocationService } from "../LocationService";

export const deviceLocation = {} as LocationService;
