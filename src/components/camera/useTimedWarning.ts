import { useEffect, useState } from "react";

const WARNING_DURATION_MS = 4000;

interface TimedWarning {
  warning: string | undefined;
  showWarning: (message: string) => void;
}

/** Holds a message until `WARNING_DURATION_MS` after the last call to `showWarning`. */
export function useTimedWarning(): TimedWarning {
  // An object, so that repeating a message restarts the timer.
  const [warning, setWarning] = useState<{ message: string }>();

  useEffect(() => {
    if (!warning) return;
    const timer = setTimeout(() => setWarning(undefined), WARNING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [warning]);

  return { warning: warning?.message, showWarning: (message) => setWarning({ message }) };
}
