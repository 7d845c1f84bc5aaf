import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 250;

/** Counts down to `deadline`, in epoch ms. It reads the clock, since timers pause in the background. */
export function useSecondsLeft(deadline: number): number {
  const [secondsLeft, setSecondsLeft] = useState(() =>
    getSecondsLeft(deadline),
  );

  useEffect(() => {
    const timer = setInterval(
      () => setSecondsLeft(getSecondsLeft(deadline)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  return secondsLeft;
}

function getSecondsLeft(deadline: number): number {
  return Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
}
