import type { FakeEnvironment } from "../dev/FakeEnvironment";
import type { StoredState } from "../dev/FakeStorage";
import {
  VisionError,
  type VisionService,
} from "../src/core/platform/VisionService";
import { VISION_TIMEOUT_MS } from "../src/domain/scan/limits";
import type { EquipmentKind } from "../src/models/gym";
import type { Language } from "../src/models/preferences";
import type { Photo, ScannedDish } from "../src/models/scan";

/** `unreadable` is a refusal or an empty result; `hang` ends in the timeout. */
export const VISION_OUTCOMES = [
  "success",
  "unreadable",
  "unavailable",
  "hang",
] as const;
type VisionOutcome = (typeof VISION_OUTCOMES)[number];

/** Successive requests alternate between these results. */
const EQUIPMENT_RESULTS: EquipmentKind[][] = [
  ["dumbbells", "barbell", "bench", "rack"],
  ["dumbbells", "cableMachine", "legPress"],
];

const DISHES = [
  {
    kcal: 1380,
    protein: 44,
    en: ["Cheeseburger with fries", "Fried, with most calories from fat."],
    ar: ["برغر بالجبن مع البطاطس", "مقلي، ومعظم سعراته من الدهون."],
  },
  {
    kcal: 890,
    protein: 58,
    en: ["Grilled chicken with rice", "Lean protein with a filling side."],
    ar: ["دجاج مشوي مع الأرز", "بروتين قليل الدهن مع طبق جانبي مشبع."],
  },
  {
    kcal: 560,
    protein: 48,
    en: ["Grilled hammour with salad", "Light and rich in protein."],
    ar: ["هامور مشوي مع السلطة", "خفيف وغني بالبروتين."],
  },
  {
    kcal: 1180,
    protein: 56,
    en: ["Lamb mandi", "Plenty of protein, with rich rice."],
    ar: ["مندي لحم", "بروتين وفير مع أرز دسم."],
  },
  {
    kcal: 280,
    protein: 6,
    en: ["Fattoush", "Fresh vegetables, but little protein."],
    ar: ["فتوش", "خضار طازجة، لكن بروتينه قليل."],
  },
];

export class FakeVision implements VisionService {
  readonly state: StoredState<{
    isConfigured: boolean;
    outcome: VisionOutcome;
  }>;
  /** Consumed one per request, before `state.outcome` applies. */
  readonly queuedOutcomes: VisionOutcome[] = [];
  requestCount = 0;
  private readonly environment: FakeEnvironment;

  constructor(environment: FakeEnvironment) {
    this.environment = environment;
    this.state = environment.storage.openState("vision", {
      isConfigured: true,
      outcome: "success",
    });
  }

  isConfigured(): boolean {
    return this.state.get().isConfigured;
  }

  async analyzeEquipment(
    _jpeg: Photo,
    signal: AbortSignal,
  ): Promise<EquipmentKind[]> {
    const resultIndex = this.requestCount % EQUIPMENT_RESULTS.length;
    await this.simulateRequest(signal);
    return EQUIPMENT_RESULTS[resultIndex];
  }

  async analyzeMenu(
    _jpeg: Photo,
    language: Language,
    signal: AbortSignal,
  ): Promise<ScannedDish[]> {
    await this.simulateRequest(signal);
    return DISHES.map(({ kcal, protein, [language]: [name, reason] }) => ({
      name,
      kcal,
      protein,
      reason,
    }));
  }

  private async simulateRequest(signal: AbortSignal): Promise<void> {
    const { clock, network } = this.environment;
    this.requestCount++;
    if (!(await network.isOnline()))
      throw new VisionError("unavailable", "isOnline is false");
    const outcome = this.queuedOutcomes.shift() ?? this.state.get().outcome;
    if (outcome === "success") return;
    if (outcome !== "hang") throw new VisionError(outcome, "simulated outcome");
    await new Promise((_resolve, reject) => {
      clock.startTimer(VISION_TIMEOUT_MS, () =>
        reject(new VisionError("timeout", "simulated outcome")),
      );
      signal.addEventListener("abort", () =>
        reject(new VisionError("unavailable", "signal is aborted")),
      );
    });
  }
}
