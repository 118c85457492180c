import { useEffect, useState } from 'react';

/**
 * Counts down from `durationSeconds`, starting on mount. It follows the clock, because timers
 * pause while the user is in their mail app.
 */
export function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning, startTime]);

  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}
