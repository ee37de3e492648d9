import { createHash } from "node:crypto";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. Equal seeds give equal sequences. */
export class Random {
  private state: number;

  constructor(seed: string) {
    const hash = createHash("sha256").update(seed).digest().readUInt32BE();
    this.state = 1 + (hash % (MODULUS - 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Includes `min` and `max`. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  /** Log-uniform, so that seconds are as likely as hours. */
  drawDuration(minMs: number, maxMs: number): number {
    return Math.round(minMs * (maxMs / minMs) ** this.drawFraction());
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }

  private drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
