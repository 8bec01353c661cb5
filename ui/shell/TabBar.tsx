import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useIsMotionReduced } from '@/state/hooks';
import { createThemedStyles, usePalette } from '@/theme/appearance';
import { GUTTER, PILL_RADIUS, TRANSITION_MS } from '@/theme/layout';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MotionView } from '../motion/MotionView';
import { openSearch } from '../navigation';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TAB_BAR_HEIGHT, useLayout } from '../useLayout';
import { FloatingSurface } from './FloatingSurface';

const TABS = [
  { routeName: 'index', label: 'Forecast', icon: 'partly-sunny' },
  { routeName: 'radar', label: 'Radar', icon: 'radio' },
  { routeName: 'places', label: 'Places', icon: 'star' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { insets, safeWidth, forecastWidth, tabBarBottom } = useLayout();
  const isMotionReduced = useIsMotionReduced();
  const activeRouteName = state.routes[state.index]?.name;

  // In a wide window the bar sits under the forecast column, and is centered on the other tabs.
  const translateX = activeRouteName === 'index' ? 0 : (safeWidth - forecastWidth) / 2;
  const frame = { left: insets.left, bottom: tabBarBottom, width: forecastWidth };

  return (
    <MotionView
      role="navigation"
      motion={!isMotionReduced && motions.slide}
      style={[styles.bar, frame, { transform: [{ translateX }] }]}
    >
      <FloatingSurface style={styles.capsule}>
        <View role="tablist" aria-label="Screens" style={styles.tabs}>
          {TABS.map(({ routeName, label, icon }) => {
            const isSelected = routeName === activeRouteName;
            const tone = isSelected ? 'action' : 'secondary';
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isSelected}
                label={label}
                onPress={() => navigation.navigate(routeName)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  color={palette[tone]}
                  size={23}
                />
                <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </FloatingSurface>
      <FloatingSurface>
        <IconButton
          label="Search"
          icon="search"
          color={palette.text}
          onPress={openSearch}
          style={styles.search}
        />
      </FloatingSurface>
    </MotionView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { position: 'absolute', flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
  capsule: { flex: 1 },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row', padding: 6 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
  selectedTab: { backgroundColor: palette.selection },
  search: { width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT },
}));

const motions = {
  slide: { transitionProperty: 'transform', transitionDuration: TRANSITION_MS },
} as const;
