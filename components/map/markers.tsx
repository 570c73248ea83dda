import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LABEL_HEIGHT, type TownLabelLayout } from '@/lib/map/layout-labels';
import { mapColors } from '@/lib/map/map-colors';
import type { Size } from '@/lib/map/projection';
import { createStyles, radius, shadows, sizes } from '@/lib/theme';

const DOT_CLEARANCE = 3;

export const PIN_SIZE: Size = { width: sizes.touchTarget, height: sizes.touchTarget };
export const USER_DOT_SIZE: Size = { width: 28, height: 28 };
/** The head is in the upper half, so that the tip is the marker's centre and a finger does not hide it. */
export const DRAGGABLE_PIN_SIZE: Size = { width: 52, height: 108 };

export function Pin({
  icon,
  isSelected = false,
}: {
  icon: LucideIcon;
  isSelected?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon icon={icon} size={isSelected ? 20 : 15} color={isSelected ? 'surface' : 'onBrand'} />
      </View>
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View style={[styles.pin, styles.clusterPin]}>
        <Text weight="bold" color="onBrand" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function DraggablePin({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.draggablePin}>
      <View style={[styles.pin, styles.selectedPin]}>
        <Icon icon={icon} color="surface" />
      </View>
      <View style={styles.stem} />
      <View style={styles.tip} />
    </View>
  );
}

export function UserDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      <View style={styles.userHalo} />
      <View style={styles.userDot} />
    </View>
  );
}

export function TownLabel({
  layout: { town, isCity, side, offset },
}: {
  layout: TownLabelLayout;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centered}>
      {offset === 0 && <View style={styles.townDot} />}
      <Text
        variant={isCity ? 'label' : 'caption'}
        weight={isCity ? 'bold' : 'medium'}
        color={isCity ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        numberOfLines={1}
        // The layout reserves a fixed size for each label.
        allowFontScaling={false}
        style={[
          styles.townName,
          { [side === 'above' ? 'bottom' : 'top']: LABEL_HEIGHT + 2 * offset + DOT_CLEARANCE },
        ]}
      >
        {town.name}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.onBrand,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
  clusterPin: { width: 38, height: 38 },
  selectedPin: { width: 42, height: 42, backgroundColor: colors.accent },
  draggablePin: { alignItems: 'center' },
  stem: { width: 3, height: 9, backgroundColor: colors.accent },
  tip: {
    width: 8,
    height: 8,
    marginTop: -1,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  userHalo: {
    position: 'absolute',
    ...USER_DOT_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  userDot: {
    width: 16,
    height: 16,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.onBrand,
    backgroundColor: colors.accent,
  },
  townDot: {
    width: 5,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.onSurfaceMuted,
  },
  townName: {
    position: 'absolute',
    left: 0,
    right: 0,
    textShadowColor: mapColors[isDark ? 'dark' : 'light'].land,
    textShadowRadius: 3,
  },
}));
