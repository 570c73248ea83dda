import { useEffect, useLayoutEffect, useState } from 'react';

import { durationsMs } from '@/lib/theme';

const DISMISSAL_MARGIN_MS = 60;

// iOS refuses to present a modal while a sibling is still on screen, so an opening sheet waits for
// the ones that are closing.
let closingSheetCount = 0;
let lastDismissalAt = 0;

function getOpeningDelayMs(): number {
  if (closingSheetCount > 0) return durationsMs.short + DISMISSAL_MARGIN_MS;
  return Date.now() - lastDismissalAt < DISMISSAL_MARGIN_MS ? DISMISSAL_MARGIN_MS : 0;
}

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

  // A sheet that is unmounted while open skips the closing animation, but not the native dismissal.
  useLayoutEffect(() => {
    if (!isPresent) return undefined;
    return () => {
      lastDismissalAt = Date.now();
    };
  }, [isPresent]);

  useEffect(() => {
    if (!visible) return undefined;
    const timer = setTimeout(() => setIsPresent(true), getOpeningDelayMs());
    return () => clearTimeout(timer);
  }, [visible]);

  return isPresent;
}
