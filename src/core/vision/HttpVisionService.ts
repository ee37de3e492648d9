import { VISION_TIMEOUT_MS } from "../../domain/scan/limits";
import type { EquipmentKind } from "../../models/gym";
import type { Language } from "../../models/preferences";
import type { Photo, ScannedDish } from "../../models/scan";
import { parseEndpointUrl } from "../endpointUrl";
import type { Clock } from "../platform/Clock";
import { VisionError, type VisionService } from "../platform/VisionService";
import { raceTimeout, TimeoutError } from "../raceTimeout";
import { parseEquipmentReply, parseMenuReply } from "./visionReplies";
import {
  buildRequestBody,
  createEquipmentTask,
  createMenuTask,
  type VisionTask,
} from "./visionRequests";

interface Dependencies {
  endpointUrl: string | null;
  model: string | null;
  clock: Clock;
}

/** The client of a chat-completions endpoint, such as llama.cpp's or vLLM's. */
export class HttpVisionService implements VisionService {
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  isConfigured(): boolean {
    return this.getEndpoint() !== null;
  }

  async analyzeEquipment(
    jpeg: Photo,
    signal: AbortSignal,
  ): Promise<EquipmentKind[]> {
    const body = await this.sendTask(createEquipmentTask(), jpeg, signal);
    return parseFindings(body, parseEquipmentReply);
  }

  async analyzeMenu(
    jpeg: Photo,
    language: Language,
    signal: AbortSignal,
  ): Promise<ScannedDish[]> {
    const body = await this.sendTask(createMenuTask(language), jpeg, signal);
    return parseFindings(body, parseMenuReply);
  }

  private getEndpoint(): { url: string; model: string } | null {
    const { endpointUrl, model } = this.dependencies;
    const url = parseEndpointUrl(endpointUrl);
    return url && model ? { url, model } : null;
  }

  private async sendTask(
    task: VisionTask,
    jpeg: Photo,
    signal: AbortSignal,
  ): Promise<string> {
    const endpoint = this.getEndpoint();
    if (!endpoint)
      throw new VisionError(
        "unavailable",
        "VISION_MODEL is unset, or VISION_ENDPOINT_URL is unset or not HTTPS",
      );
    if (signal.aborted)
      throw new VisionError("unavailable", "signal is aborted");

    const requestController = new AbortController();
    const abortRequest = (): void => requestController.abort();
    signal.addEventListener("abort", abortRequest);
    try {
      const reply = postJson(
        endpoint.url,
        buildRequestBody(endpoint.model, task, jpeg),
        requestController.signal,
      );
      return await raceTimeout(
        this.dependencies.clock,
        VISION_TIMEOUT_MS,
        reply,
      );
    } catch (error) {
      abortRequest();
      throw new VisionError(
        error instanceof TimeoutError ? "timeout" : "unavailable",
        error,
      );
    } finally {
      signal.removeEventListener("abort", abortRequest);
    }
  }
}

async function postJson(
  url: string,
  body: object,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
    credentials: "omit",
    signal,
  });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return response.text();
}

function parseFindings<Finding>(
  body: string,
  parseReply: (body: string) => Finding[],
): Finding[] {
  let findings: Finding[];
  try {
    findings = parseReply(body);
  } catch (error) {
    throw new VisionError("unreadable", error);
  }
  if (findings.length === 0)
    throw new VisionError("unreadable", "body has no valid finding");
  return findings;
}
