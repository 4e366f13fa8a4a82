import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/contexts/ServicesContext";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current time, updated each minute and when the app returns to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
