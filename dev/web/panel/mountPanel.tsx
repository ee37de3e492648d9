import { createRoot } from "react-dom/client";

import type { FakeServices } from "../../createFakeServices";
import { AlarmSection } from "./AlarmSection";
import { ClockSection } from "./ClockSection";
import { DeviceSection } from "./DeviceSection";
import { PremiumSection } from "./PremiumSection";
import { ScanSection } from "./ScanSection";

/** Renders the controls into the parent page, again whenever a stand-in changes. */
export function mountPanel(services: FakeServices): void {
  const container = parent.document.createElement("div");
  parent.document.getElementById("panel")?.replaceChildren(container);
  const root = createRoot(container);

  function renderPanel(): void {
    root.render(
      <>
        <ClockSection services={services} />
        <AlarmSection services={services} />
        <DeviceSection services={services} />
        <PremiumSection services={services} />
        <ScanSection services={services} />
      </>,
    );
  }

  services.storage.onChange(renderPanel);
  renderPanel();
}
