import { useSyncExternalStore } from 'react';

const TICK_MS = 15_000;
const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function watch(tick: () => void) {
  watchers.add(tick);
  timer ??= setInterval(() => watchers.forEach(each => each()), TICK_MS);
  return () => {
    watchers.delete(tick);
    if (watchers.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/** A value that follows the clock. One timer serves all, and only a changed value redraws. */
export function useFromClock<Value extends string | number | boolean>(
  derive: (now: number) => Value,
): Value {
  return useSyncExternalStore(watch, () => derive(Date.now()));
}
