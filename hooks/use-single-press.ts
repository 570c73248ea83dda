import { useRef, useState } from 'react';

interface SinglePress {
  handlePress: () => void;
  isPending: boolean;
}

/**
 * Ignores presses while the promise returned by `onPress` is pending. The guard is a ref because
 * two taps can arrive before the render that disables the control.
 */
export function useSinglePress(onPress: () => unknown): SinglePress {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      // The owner of `onPress` reports a rejection, usually from its mutation's state.
      const release = (): void => updatePending(false);
      result.then(release, release);
    }
  }

  return { handlePress, isPending };
}
