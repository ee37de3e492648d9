import type { KeyValueStore } from "../KeyValueStore";

export const deviceSecureStore = {} as KeyValueStore;
