import SaveOff from 'lucide-react-native/icons/save-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useRuntime } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../theme';

/** While a write has failed, shows a banner that moves `children` down and covers no control. */
export function WriteFailureBanner({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { tripStore } = useRuntime();
  const hasFailure = useStore(tripStore.state, state => state.unsavedTripIds.length > 0);

  async function retryWrites(): Promise<void> {
    const isStored = await tripStore.flushWrites();
    showToast(isStored ? 'All changes saved' : "Your changes still can't be saved");
  }

  return (
    <View style={styles.container}>
      {hasFailure && (
        <View style={[styles.banner, { paddingTop: insets.top }]}>
          <Notice
            icon={SaveOff}
            message="Your latest changes aren't saved yet. Free up storage before you quit."
            actions={[{ label: 'Try again', onPress: retryWrites }]}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={hasFailure ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  banner: { backgroundColor: colors.warningSubtle },
}));
