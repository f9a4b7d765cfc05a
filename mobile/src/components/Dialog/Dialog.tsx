import { useEffect, useRef } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, durations, radii, shadows, spacing, type Tone } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';

export interface DialogOptions<Value extends string> {
  title: string;
  message?: string;
  choices: { label: string; value: Value; tone?: Tone }[];
  cancelLabel?: string;
}

interface DialogProps<Value extends string> extends DialogOptions<Value> {
  /** Receives `null` when the user cancels. */
  onClose: (value: Value | null) => void;
}

export function Dialog<Value extends string>({
  title,
  message,
  choices,
  cancelLabel = 'Cancel',
  onClose,
}: DialogProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  useAnnouncement(title);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose(null);
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={title}
      entering={FadeIn.duration(durations.fast)}
      onAccessibilityEscape={() => onClose(null)}
      style={styles.backdrop}>
      <View style={styles.card}>
        {/* Only the text scrolls, so that the choices stay in view. */}
        <ScrollView
          ref={scrollView}
          onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View style={styles.choices}>
          {choices.map(({ label, value, tone }) => (
            <Button
              key={value}
              label={label}
              tone={tone}
              size="large"
              onPress={() => onClose(value)}
              style={styles.choice}
            />
          ))}
          <Button label={cancelLabel} tone="muted" size="large" onPress={() => onClose(null)} />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  card: {
    gap: 20,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  choice: { paddingHorizontal: spacing.md },
  choices: { gap: spacing.sm, paddingHorizontal: spacing.xl },
}));
