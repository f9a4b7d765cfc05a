import type { StackNavigationOptions } from '@react-navigation/stack';
import { Easing } from 'react-native';

import { durations, type Palette } from '../theme';

const timing = {
  animation: 'timing',
  config: { duration: durations.slow, easing: Easing.out(Easing.cubic) },
} as const;

/** Slides a screen up over a backdrop. A swipe down from its top edge closes it. */
export function getSheetOptions(colors: Palette, isMotionReduced: boolean): StackNavigationOptions {
  return {
    presentation: 'transparentModal',
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    gestureEnabled: true,
    gestureDirection: 'vertical',
    cardOverlayEnabled: true,
    transitionSpec: { open: timing, close: timing },
    cardStyleInterpolator: ({ current: { progress }, layouts }) => {
      const translateY = progress.interpolate({
        inputRange: [0, 1],
        outputRange: [layouts.screen.height, 0],
        extrapolate: 'clamp',
      });
      return {
        cardStyle: { transform: [{ translateY }] },
        overlayStyle: { backgroundColor: colors.backdrop, opacity: progress },
      };
    },
  };
}
