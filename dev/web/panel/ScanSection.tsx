import type { ReactNode } from "react";

import { VISION_OUTCOMES } from "../../../test/FakeVision";
import { PHOTO_OUTCOMES, PHOTO_SUBJECTS } from "../../FakePhotos";
import { Checkbox, type PanelSectionProps, Select } from "./controls";

export function ScanSection({
  services: { photos, vision },
}: PanelSectionProps): ReactNode {
  return (
    <section>
      <h2>Photo scans</h2>
      <Select
        label="Picker outcome"
        options={PHOTO_OUTCOMES}
        value={photos.state.get().outcome}
        onChange={(outcome) => photos.state.update({ outcome })}
      />
      <Select
        label="Photo subject"
        options={PHOTO_SUBJECTS}
        value={photos.state.get().subject}
        onChange={(subject) => photos.state.update({ subject })}
      />
      <Select
        label="Vision outcome"
        options={VISION_OUTCOMES}
        value={vision.state.get().outcome}
        onChange={(outcome) => vision.state.update({ outcome })}
      />
      <Checkbox
        label="Vision endpoint configured"
        isChecked={vision.isConfigured()}
        onChange={(isConfigured) => vision.state.update({ isConfigured })}
      />
    </section>
  );
}
