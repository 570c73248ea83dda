import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, sizes, spacing } from '@/lib/theme';

export interface TabDefinition {
  /** The route's file name. */
  name: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    // A list that uses `useScrollToTop` listens to this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== selectedName) navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab
            key={tab.name}
            tab={tab}
            isSelected={tab.name === selectedName}
            onPress={() => selectTab(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  tab: { label, icon, badgeCount = 0 },
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'onSurfaceMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('navigation.labelWithCount', { label, count: badgeCount }) : label
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon icon={icon} size={24} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  // A long label takes more than its quarter, so that it fits at 320 pt.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    minHeight: sizes.listRow,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  badge: { position: 'absolute', top: -5, left: 16 },
}));
