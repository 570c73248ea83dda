import { useEffect, useRef, useState } from 'react';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useTownSuggestions } from '@/hooks/use-towns';
import type { Town } from '@/lib/api/generated';

/**
 * Returns the towns that `address` may mean, and calls `onTownChange` when typing changes the best
 * one. Correcting a street or reopening a saved address therefore does not move an adjusted pin.
 */
export function useAddressTowns(
  address: string,
  onTownChange: (town: Town) => void,
): Town[] | undefined {
  const [initialAddress] = useState(address.trim());
  const typedAddress = useDebouncedValue(address.trim());
  const towns = useTownSuggestions(typedAddress).data;
  const bestTown = towns?.[0];
  const previousTownRef = useRef<Town>(null);

  useEffect(() => {
    if (!bestTown) return;
    const previousTown = previousTownRef.current;
    previousTownRef.current = bestTown;
    const isSavedTown = !previousTown && typedAddress === initialAddress;
    const isSameTown = previousTown?.lat === bestTown.lat && previousTown.lon === bestTown.lon;
    if (!isSavedTown && !isSameTown) onTownChange(bestTown);
  }, [bestTown, typedAddress, initialAddress, onTownChange]);

  return typedAddress ? towns : undefined;
}
