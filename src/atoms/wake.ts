import type { AppStore } from "./services";

export async function startAlarms(_store: AppStore): Promise<void> {}
