import { useQuery } from '@tanstack/react-query';

import type { MapScheme } from '@/lib/map/map-colors';

/**
 * Loads a scheme's tiles once. Until then, or if the disk is full, the result is undefined and the
 * map shows its pins and labels on a plain background; the next map to mount tries again.
 */
export function useMapTiles<Tiles>(
  scheme: MapScheme,
  loadTiles: (scheme: MapScheme) => Promise<Tiles>,
): Tiles | undefined {
  return useQuery({
    queryKey: [{ _id: 'loadMapTiles', scheme }],
    queryFn: () => loadTiles(scheme),
    staleTime: Infinity,
  }).data;
}
