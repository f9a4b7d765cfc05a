import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MapFailureNotice } from '../../components/MapFailureNotice';
import { Text } from '../../components/Text';
import { useMapLoadState } from '../../hooks/useMapLoadState';
import { useServices } from '../../hooks/useRuntime';
import type { MapViewProps } from '../../services/mapView';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../theme';

interface MapScreenLayoutProps {
  title: string;
  map: Omit<MapViewProps, 'isInteractive' | 'bottomInset' | 'onLoadError'>;
  /** The control opposite the Close button. */
  trailing: ReactNode;
  notice?: ReactNode;
  /** The content of the card over the map's bottom edge, above its `action`. */
  children: ReactNode;
  action: ReactNode;
}

/** A full-screen map under a floating header and a card. Loaded tiles stay if others fail. */
export function MapScreenLayout({
  title,
  map,
  trailing,
  notice,
  children,
  action,
}: MapScreenLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices();
  const { hasFailed, attemptNumber, reportFailure, retryLoad } = useMapLoadState();
  const [cardHeight, setCardHeight] = useState(0);
  const marginBottom = Math.max(insets.bottom, spacing.lg);

  return (
    <View onAccessibilityEscape={navigation.goBack} style={styles.screen}>
      {MapView && (
        <MapView
          key={attemptNumber}
          {...map}
          isInteractive
          bottomInset={marginBottom + cardHeight}
          onLoadError={reportFailure}
        />
      )}
      <View style={[styles.overlay, { marginTop: insets.top + spacing.sm }]}>
        <View style={styles.header}>
          <IconButton icon={X} label="Close" onPress={navigation.goBack} />
          <Card style={styles.title}>
            <Text
              role="heading"
              variant="secondaryStrong"
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              ellipsizeMode="middle">
              {title}
            </Text>
          </Card>
          {trailing}
        </View>
        {hasFailed && <MapFailureNotice onRetry={retryLoad} />}
        {notice}
      </View>
      <Card
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
        style={[styles.card, { marginBottom }]}>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        {action}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  overlay: { gap: spacing.md, marginHorizontal: spacing.lg, pointerEvents: 'box-none' },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  card: {
    gap: spacing.md,
    maxHeight: '45%',
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    boxShadow: shadows.floating,
  },
}));
