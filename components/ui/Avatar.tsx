import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInitials } from '@/lib/format/names';
import { createStyles, sizes } from '@/lib/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = sizes.touchTarget }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Text
        variant={size > sizes.touchTarget ? 'titleSmall' : 'label'}
        color="onBrand"
        maxFontSizeMultiplier={1.2}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand },
}));
