import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, radii, shadows, spacing } from '../theme';

const BAR_HEIGHT = 56;

const TABS = [
  { name: 'Trips', icon: Luggage },
  { name: 'Settings', icon: Settings },
] as const;

function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Returns the bottom padding that lets a tab's content scroll clear of the bar. */
export function useTabBarInset(): number {
  return useBarOffset() + BAR_HEIGHT + spacing.lg;
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBarOffset();
  const selectedName = state.routeNames[state.index];

  return (
    <View style={[styles.bar, { bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'onAccent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}>
              <Icon icon={icon} color={color} size={18} />
              <Text variant="secondaryStrong" color={color} maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {selectedName === 'Trips' && (
        <Touchable
          aria-label="Add trip"
          onPress={() => navigation.navigate('NewTrip')}
          style={styles.addButton}>
          <Icon icon={Plus} color="onAccent" size={26} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: BAR_HEIGHT,
    pointerEvents: 'box-none',
  },
  tabs: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 15,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.accent },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BAR_HEIGHT,
    borderRadius: 20,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
}));
