import type { Unsubscribe } from "../Emitter";

export interface NetworkService {
  isOnline(): Promise<boolean>;
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
