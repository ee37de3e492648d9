import type { Unsubscribe } from "../src/core/Emitter";
import type {
  WidgetBounds,
  WidgetRenderer,
  WidgetService,
} from "../src/core/platform/WidgetService";
import type { Timestamp } from "../src/models/time";
import type { FakeEnvironment } from "./FakeEnvironment";

/** A home screen with room for one widget. */
export class FakeWidget implements WidgetService {
  /** Oldest first. */
  readonly drawings: ReturnType<WidgetRenderer>[] = [];
  private readonly clock: FakeEnvironment["clock"];
  private bounds: WidgetBounds | null = null;
  private update?: () => Promise<void>;
  private cancelTimer?: Unsubscribe;

  constructor({ clock }: FakeEnvironment) {
    this.clock = clock;
  }

  async hasWidgets(): Promise<boolean> {
    return this.bounds !== null;
  }

  async drawWidgets(
    render: WidgetRenderer,
    refreshAt: Timestamp | null,
  ): Promise<void> {
    if (this.bounds) this.drawings.push(render(this.bounds));
    this.cancelTimer?.();
    if (refreshAt === null) return;
    this.cancelTimer = this.clock.startTimer(
      refreshAt - this.clock.getTime(),
      () => this.update?.(),
    );
  }

  registerBackgroundTask(update: () => Promise<void>): void {
    this.update = update;
  }

  /** Simulates adding or resizing the widget. */
  async placeWidget(bounds: WidgetBounds): Promise<void> {
    this.bounds = bounds;
    await this.update?.();
  }
}
