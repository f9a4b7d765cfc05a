import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const VISIBLE_MS = 3500;
export const ACTION_TOAST_VISIBLE_MS = 7000;
/** Clears the tab bar and the Add block bar. */
const BOTTOM_OFFSET = 112;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Shows a short message, replacing the current one. */
export function showToast(message: string, action?: ToastContent['action']): void {
  AccessibilityInfo.announceForAccessibility(message);
  ToastMessage.show({
    type: 'app',
    visibilityTime: action ? ACTION_TOAST_VISIBLE_MS : VISIBLE_MS,
    props: { message, action } satisfies ToastContent,
  });
}

function ToastCard({ message, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      <Text variant="secondary" color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="accentSubtle"
          onPress={() => {
            ToastMessage.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where its action could be pressed a second time.
const config: ToastConfig = {
  app: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      config={config}
      type="app"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: '92%',
    paddingHorizontal: 20,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
