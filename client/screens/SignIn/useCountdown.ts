import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 500;

/** Compares against the clock, because timers pause while the user is in their mail app. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(() => Date.now());
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
