import { useEffect, useLayoutEffect, useState } from 'react';

import { durationsMs } from '@/lib/theme';

const DISMISSAL_MARGIN_MS = 60;

// iOS refuses to present a modal while a sibling is still on screen, so an opening sheet waits for
// the ones that are closing.
let closingSheetCount = 0;

/** Whether a sheet's modal is mounted: from `visible` until the end of its closing animation. */
export function useSheetPresence(visible: boolean): boolean {
  const [isPresent, setIsPresent] = useState(false);

  // A layout effect, so that the count is up to date when another sheet opens in the same commit.
  useLayoutEffect(() => {
    if (visible || !isPresent) return undefined;
    closingSheetCount += 1;
    const timer = setTimeout(() => setIsPresent(false), durationsMs.short);
    return () => {
      closingSheetCount -= 1;
      clearTimeout(timer);
    };
  }, [visible, isPresent]);

  useEffect(() => {
    if (!visible) return undefined;
    const delayMs = closingSheetCount > 0 ? durationsMs.short + DISMISSAL_MARGIN_MS : 0;
    const timer = setTimeout(() => setIsPresent(true), delayMs);
    return () => clearTimeout(timer);
  }, [visible]);

  return isPresent;
}
