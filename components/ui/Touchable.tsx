import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity } from '@/lib/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button without a look of its own, which dims while it is pressed. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: opacity.pressed }]}
      {...pressableProps}
    />
  );
}
