import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { DialogProvider } from './components/Dialog';
import { MenuProvider } from './components/Menu';
import { QueryProvider } from './components/QueryProvider';
import { ThemeProvider } from './components/ThemeProvider';
import { ToastHost } from './components/Toast';
import { useRuntime } from './hooks/useRuntime';

export function AppProviders({ children }: { children: ReactNode }) {
  const { appearance } = useStore(useRuntime().preferenceStore);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance={appearance}>
          <DialogProvider>
            <MenuProvider>
              <QueryProvider>{children}</QueryProvider>
              <ToastHost />
            </MenuProvider>
          </DialogProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
