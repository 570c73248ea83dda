import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, createStyles, radius, useTheme } from '@/lib/theme';
import mark from '@/lib/theme/mark.json';

import { Row } from './Stack';
import { Text } from './Text';

interface LogoMarkProps {
  size: number;
  color: ColorName;
  strokeWidth?: number;
}

export function LogoMark({
  size,
  color,
  strokeWidth = mark.strokeWidth,
}: LogoMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.viewBoxSize} ${mark.viewBoxSize}`}>
        <Path
          d={mark.path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** The mark and the name, for a brand-coloured background. */
export function Logo(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.tile}>
        <LogoMark size={48} color="brand" />
      </View>
      <Text variant="title" color="onBrand">
        Wardline
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { borderRadius: radius.control, backgroundColor: colors.onBrand },
}));
