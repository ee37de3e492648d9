import type { ReactNode } from "react";

import { loadPreferences } from "../../../src/core/preferencesStorage";
import { addDaysToDate, toLocalDate } from "../../../src/domain/time/localDate";
import { prepareDevice } from "../../prepareDevice";
import { seedSampleData } from "../../sampleData/seedSampleData";
import { Checkbox, type PanelSectionProps, Select } from "./controls";

const SAMPLE_DAY_COUNT = 60;

function reinstallApp(): void {
  // The stand-ins keep writing until the page unloads.
  addEventListener("pagehide", () => localStorage.clear());
  location.reload();
}

export function DeviceSection({ services }: PanelSectionProps): ReactNode {
  async function loadSampleData(): Promise<void> {
    const endDate = toLocalDate(services.clock.getTime());
    const startDate = addDaysToDate(endDate, -SAMPLE_DAY_COUNT);
    await prepareDevice(services, {
      ...(await loadPreferences(services)),
      seed: (database) => seedSampleData(database, { startDate, endDate }),
    });
    await services.notifications.requestPermission();
    location.reload();
  }

  return (
    <section>
      <h2>Device</h2>
      <Checkbox
        label="Online"
        isChecked={services.network.state.get().isOnline}
        onChange={(isOnline) => services.network.setOnline(isOnline)}
      />
      <Select
        label="Location (Riyadh)"
        options={["found", "denied", "timeout", "unavailable"]}
        value={services.location.state.get().status}
        onChange={(status) => services.location.state.update({ status })}
      />
      <button onClick={() => location.reload()}>Kill and reopen</button>
      <button onClick={loadSampleData}>Load sample data</button>
      <button onClick={reinstallApp}>Reinstall</button>
    </section>
  );
}
