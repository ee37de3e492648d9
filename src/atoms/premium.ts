import type { AppStore } from "./services";

export function watchSubscription(_store: AppStore): void {}
