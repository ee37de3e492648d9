import { logError } from "../logError";
import type { AppServices } from "../platform/AppServices";

const TOKEN_KEY = "buddy.deviceToken";
const REVOKED_TOKENS_KEY = "buddy.revokedTokens";
const TOKEN_BYTE_COUNT = 32;

type Services = Pick<AppServices, "secureStore" | "system">;

/** The current device token, and the revoked ones that the endpoint still accepts. */
export class DeviceTokens {
  private readonly services: Services;
  /** A copy in memory, so that a revocation outlives the clearing of the keychain. */
  private readonly revokedTokens = new Set<string>();

  constructor(services: Services) {
    this.services = services;
  }

  async getOrCreateToken(): Promise<string> {
    const { secureStore, system } = this.services;
    const storedToken = await secureStore.getItem(TOKEN_KEY);
    if (storedToken) return storedToken;
    const token = system.getSecureRandomHex(TOKEN_BYTE_COUNT);
    await secureStore.setItem(TOKEN_KEY, token);
    return token;
  }

  async revokeToken(): Promise<void> {
    const { secureStore } = this.services;
    try {
      const token = await secureStore.getItem(TOKEN_KEY);
      if (!token) return;
      this.revokedTokens.add(token);
      await this.loadRevokedTokens();
      await this.saveRevokedTokens();
    } catch (error) {
      // An item that cannot be decrypted must not make unpairing impossible.
      logError("Storing the revocation", error);
    }
    await secureStore.removeItem(TOKEN_KEY);
  }

  async loadRevokedTokens(): Promise<string[]> {
    const json = await this.services.secureStore.getItem(REVOKED_TOKENS_KEY);
    for (const token of JSON.parse(json ?? "[]")) this.revokedTokens.add(token);
    return [...this.revokedTokens];
  }

  deleteRevokedToken(token: string): Promise<void> {
    this.revokedTokens.delete(token);
    return this.saveRevokedTokens();
  }

  private saveRevokedTokens(): Promise<void> {
    const { secureStore } = this.services;
    const tokens = [...this.revokedTokens];
    return tokens.length > 0
      ? secureStore.setItem(REVOKED_TOKENS_KEY, JSON.stringify(tokens))
      : secureStore.removeItem(REVOKED_TOKENS_KEY);
  }
}
