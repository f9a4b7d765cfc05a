import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FocusDeferralContext, useIsOpening } from './autoFocus';
import { SheetHandle } from './SheetHandle';

/** Keeps the error line below the focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 72;

const CLOSE_SWIPE_DISTANCE = 40;

interface SheetProps {
  title?: string;
  /** Replaces a leading Close button. */
  leading?: ReactNode;
  /** The main action, such as Save. */
  trailing?: ReactNode;
  /** The end of the header that has the Close button. */
  closeButtonEdge?: 'leading' | 'trailing';
  /** `content` makes the sheet only as tall as it needs to be. */
  height?: 'full' | 'content';
  /** Stays below the scrolling `children`. */
  footer?: ReactNode;
  /** Receives the scroll view of a sheet whose `height` is `content`. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of a screen that the root navigator presents as a sheet. */
export function Sheet({
  title,
  leading,
  trailing,
  closeButtonEdge = 'leading',
  height = 'full',
  footer,
  scrollRef,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isOpening = useIsOpening();
  const isFullHeight = height === 'full';
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [styles.content, !footer && bottomPadding],
  };
  // The navigator's own swipe starts at the top of the screen, which a short sheet does not reach.
  const closeSwipe = Gesture.Pan()
    .enabled(!isFullHeight)
    .activeOffsetY(CLOSE_SWIPE_DISTANCE)
    .runOnJS(true)
    .onStart(() => navigation.goBack());
  const closeButton = (
    <IconButton icon={X} label="Close" tone="muted" onPress={navigation.goBack} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" enabled={!isFullHeight} style={styles.container}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + spacing.sm }}
      />
      <View
        onAccessibilityEscape={navigation.goBack}
        style={[styles.sheet, isFullHeight && styles.container]}>
        <GestureDetector gesture={closeSwipe}>
          <View>
            <SheetHandle />
            <View style={styles.header}>
              {leading ?? (closeButtonEdge === 'leading' && closeButton)}
              <View style={styles.container}>
                {title ? (
                  <Text
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={1.2}
                    numberOfLines={2}>
                    {title}
                  </Text>
                ) : null}
              </View>
              {trailing}
              {closeButtonEdge === 'trailing' && closeButton}
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...scrollProps}>
            <FocusDeferralContext value={isOpening}>{children}</FocusDeferralContext>
          </KeyboardAwareScrollView>
        ) : (
          <ScrollView ref={scrollRef} alwaysBounceVertical={false} {...scrollProps}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.lg },
}));
