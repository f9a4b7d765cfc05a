import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** A longer title is set smaller: a second line would move the controls below the header. */
const MAX_LARGE_TITLE_LENGTH = 16;

const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.75 };

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'heading'}
            maxFontSizeMultiplier={1.4}
            {...SINGLE_LINE_PROPS}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="metadata"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            {...SINGLE_LINE_PROPS}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, marginLeft: spacing.xs },
});
