import type { AppStore } from "./services";

export function watchBuddy(_store: AppStore): void {}
