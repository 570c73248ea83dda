import { timeoutManager } from '@tanstack/react-query';

const timers = new Set<ReturnType<typeof setTimeout>>();

timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    timers.add(timer);
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

/**
 * Cancels TanStack Query's garbage collection and the persister's throttled write, which have no
 * other way to be cancelled and would keep the jest worker alive.
 */
export function clearQueryTimers() {
  for (const timer of timers) clearTimeout(timer);
  timers.clear();
}
