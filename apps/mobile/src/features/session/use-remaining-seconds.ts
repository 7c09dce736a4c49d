import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToSeconds(endsAt: number, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(): void {
    clearTimeout(timer);
    const remainingMs = endsAt - Date.now();
    if (remainingMs > 0) timer = setTimeout(handleTick, remainingMs % 1000 || 1000);
  }
  function handleTick(): void {
    // In the background, the end of a rest is left to its notification.
    if (AppState.currentState === 'background') return;
    onChange();
    scheduleTick();
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Whole seconds until endsAt, never negative. Re-renders the calling component once a second. */
export function useRemainingSeconds(endsAt: number): number {
  const subscribe = useCallback((onChange: () => void) => subscribeToSeconds(endsAt, onChange), [endsAt]);
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)));
}
