import type {
  PhotoSelection,
  PhotoService,
} from "../src/core/platform/PhotoService";
import type { Photo, PhotoSource } from "../src/models/scan";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

export const PHOTO_OUTCOMES = [
  "success",
  "cancel",
  "cameraDenied",
  "cameraMissing",
  "invalidPhoto",
] as const;
export const PHOTO_SUBJECTS = ["menu", "gym"] as const;
type PhotoSubject = (typeof PHOTO_SUBJECTS)[number];

const LIBRARY_SELECTION_COUNT = 3;

const SVG_CONTENT_BY_SUBJECT: Record<PhotoSubject, string> = {
  menu: `<path d="M0 0h120v120H0z" fill="#6b4a32"/>
    <g transform="rotate(-4 60 60)" stroke-linecap="round">
      <rect x="26" y="10" width="68" height="100" rx="2" fill="#f7efdf"/>
      <path d="M48 23h24" stroke="#9c450e" stroke-width="4"/>
      <path d="M35 40h32m12 0h6M35 54h26m18 0h6M35 68h35m9 0h6M35 82h22m22 0h6M35 96h30m14 0h6" stroke="#5c5347" stroke-width="2"/>
    </g>`,
  gym: `<path d="M0 0h120v120H0z" fill="#c9d1d4"/><path d="M0 88h120v32H0z" fill="#566064"/>
    <g stroke="#20272a" stroke-linecap="round">
      <path d="M38 30v68M82 30v68M12 48h96M52 82v20M68 82v20" stroke-width="3"/>
      <path d="M24 37v22M96 37v22" stroke-width="8"/>
      <path d="M48 80h24" stroke="#9d3e51" stroke-width="7"/>
    </g>`,
};

/** Returns SVG drawings instead of JPEG files: one from the camera, three from the library. */
export class FakePhotos implements PhotoService {
  readonly state: StoredState<{
    outcome: (typeof PHOTO_OUTCOMES)[number];
    subject: PhotoSubject;
  }>;

  constructor({ storage }: FakeEnvironment) {
    this.state = storage.openState("photos", {
      outcome: "success",
      subject: "menu",
    });
  }

  async pickPhotos(
    source: PhotoSource,
    maxCount: number,
  ): Promise<PhotoSelection> {
    const { outcome, subject } = this.state.get();
    if (outcome === "cancel") return { photos: [], failure: null };
    if (
      outcome === "invalidPhoto" ||
      (outcome !== "success" && source === "camera")
    )
      return { photos: [], failure: outcome };
    const length =
      source === "camera" ? 1 : Math.min(maxCount, LIBRARY_SELECTION_COUNT);
    return {
      photos: Array.from({ length }, () => drawPhoto(subject)),
      failure: null,
    };
  }
}

function drawPhoto(subject: PhotoSubject): Photo {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${SVG_CONTENT_BY_SUBJECT[subject]}</svg>`;
  return { dataUrl: `data:image/svg+xml;base64,${btoa(svg)}` };
}
