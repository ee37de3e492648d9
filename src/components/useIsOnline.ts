import { useEffect, useState } from "react";

import { useServices } from "../atoms/services";
import { logError } from "../core/logError";

/** True until the OS reports otherwise. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    network
      .isOnline()
      .then(setIsOnline, (error) =>
        logError("Reading the network state", error),
      );
    return network.onConnectivityChange(setIsOnline);
  }, [network]);
  return isOnline;
}
