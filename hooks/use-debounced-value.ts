import { useEffect, useState } from 'react';

const TYPING_DEBOUNCE_MS = 300;

/** Follows `value` once it has stopped changing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
