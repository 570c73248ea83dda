import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A native stack whose screens draw their own header. */
export function GroupStack({ children }: { children?: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
      {children}
    </Stack>
  );
}
