import { createContext, type ReactElement, type Ref, useContext, useState } from 'react';
import { Platform, type View, type ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { durationsMs } from '@/lib/theme';

// Android applies a changed `layout` one commit late, so it would animate recycling instead of moves.
const moveTransition =
  Platform.OS === 'android' ? undefined : LinearTransition.duration(durationsMs.medium);

/** The entries of the enclosing list, because FlashList gives a cell only its index. */
export const ListEntriesContext = createContext<readonly { key: string }[]>([]);

interface AnimatedCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * Slides a row to its new position when another is inserted or removed above it. A cell that
 * FlashList recycles for another entry also changes position, and must not slide.
 */
export function AnimatedCell({ index, ...viewProps }: AnimatedCellProps): ReactElement {
  const key = useContext(ListEntriesContext)[index]?.key;
  const [rendered, setRendered] = useState({ key, index, hasMoved: false });
  if (rendered.key !== key || rendered.index !== index) {
    setRendered({ key, index, hasMoved: rendered.key === key });
  }
  return <Animated.View {...viewProps} layout={rendered.hasMoved ? moveTransition : undefined} />;
}
