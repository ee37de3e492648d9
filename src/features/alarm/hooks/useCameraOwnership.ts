import { atom, useAtom } from "jotai";
import { useEffect, useState } from "react";

const cameraOwnerAtom = atom<symbol | null>(null);

export interface CameraOwnership {
  isOwner: boolean;
  claimCamera: () => void;
}

/**
 * On Android the main root stays mounted behind the lock-screen root, and
 * JavaScript cannot tell which is visible. Only the root that was mounted or
 * touched last may open the camera, or the hidden one would take it.
 */
export function useCameraOwnership(): CameraOwnership {
  const [rootId] = useState(() => Symbol());
  const [ownerId, setOwnerId] = useAtom(cameraOwnerAtom);

  useEffect(() => setOwnerId(rootId), [rootId, setOwnerId]);

  return { isOwner: ownerId === rootId, claimCamera: () => setOwnerId(rootId) };
}
