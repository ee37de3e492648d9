import type { PhotoService } from "../PhotoService";

export const devicePhotos = {} as PhotoService;
