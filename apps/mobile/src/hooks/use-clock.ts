import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MILLISECONDS_PER_MINUTE = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onChange();
        scheduleTick();
      },
      MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Evaluates select at each full minute and on resume, and re-renders only when its primitive result changes. */
export function useClock<Value extends string | number | boolean>(select: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(Date.now()));
}
