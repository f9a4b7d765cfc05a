import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 54, right: 0, bottom: 30, left: 0 };
const MAX_PHONE_WIDTH = 500;

/** Gives `children` an iPhone's safe areas and, in a wide window, an iPhone's size. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const isDark = useColorScheme() === 'dark';
  const isWide = width > MAX_PHONE_WIDTH;
  const size = isWide
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height - 24) }
    : { width, height };

  return (
    <View style={[styles.page, isDark && styles.darkPage]}>
      <View role="main" style={[styles.screen, size, isWide && styles.framedScreen]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
          <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        {isWide && <View style={styles.cameraCutout} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#cfd6d2' },
  darkPage: { backgroundColor: '#30373a' },
  screen: { overflow: 'hidden' },
  framedScreen: {
    borderRadius: 48,
    boxShadow: '0 0 0 6px #101413, 0 24px 60px rgba(0, 0, 0, 0.3)',
  },
  cameraCutout: {
    position: 'absolute',
    top: 11,
    alignSelf: 'center',
    width: 120,
    height: 34,
    borderRadius: 17,
    backgroundColor: '#000000',
  },
});
