import type {
  LocationResult,
  LocationService,
} from "../src/core/platform/LocationService";
import type { GeoPoint } from "../src/models/prayer";
import type { FakeStorage, StoredState } from "./FakeStorage";

export const RIYADH: GeoPoint = { latitude: 24.71, longitude: 46.68 };

export class FakeLocation implements LocationService {
  readonly state: StoredState<{
    status: LocationResult["status"];
    point: GeoPoint;
  }>;

  constructor(storage: FakeStorage) {
    this.state = storage.openState("location", {
      status: "found",
      point: RIYADH,
    });
  }

  async requestPermission(): Promise<boolean> {
    return this.state.get().status !== "denied";
  }

  async getCurrentLocation(): Promise<LocationResult> {
    const { status, point } = this.state.get();
    return status === "found" ? { status, point } : { status };
  }
}
