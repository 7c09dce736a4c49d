import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Counts whole seconds down and then calls onElapsed. remainingSeconds is null while it is stopped. */
export function useSelfTimer(onElapsed: () => void) {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    if (remainingSeconds === null) return;
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
    const timer = setTimeout(() => {
      setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : null);
      if (remainingSeconds === 1) handleElapsed();
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startTimer: (seconds: number) => setRemainingSeconds(seconds),
    stopTimer: () => setRemainingSeconds(null),
  };
}
