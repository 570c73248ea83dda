import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { locateDevice, type LocationResult } from '@/lib/location/locate-device';
import type { Coordinate } from '@/lib/map/projection';

interface DeviceLocation {
  /** Undefined before and during an attempt. */
  result: LocationResult | undefined;
  isLocating: boolean;
  locate: () => void;
}

/** The position stays in memory, and only while the calling screen is mounted. */
export function useDeviceLocation(onLocated?: (coordinate: Coordinate) => void): DeviceLocation {
  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: locateDevice,
    onSuccess: (located) => {
      if (located.status === 'located') onLocated?.(located.coordinate);
    },
    gcTime: 0,
  });

  const canBeFixedInSettings = result?.status === 'denied' || result?.status === 'servicesOff';
  useEffect(() => {
    if (!canBeFixedInSettings) return undefined;
    // Android's permission dialog also makes the app active again, so prompting here would loop.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') mutate({ canPrompt: false });
    });
    return () => subscription.remove();
  }, [canBeFixedInSettings, mutate]);

  const locate = useCallback(() => mutate({ canPrompt: true }), [mutate]);
  return { result, isLocating: isPending, locate };
}
