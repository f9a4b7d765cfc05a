import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '../src/AppProviders';
import { AppShell } from '../src/AppShell';
import { RuntimeContext } from '../src/hooks/useRuntime';
import { NOW } from './builders';
import { loadTestRuntime, type TestRuntimeOptions } from './loadTestRuntime';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createStackNavigator();

async function renderWithRuntime(element: ReactElement, options?: TestRuntimeOptions) {
  // Transitions and toasts run on timers, which `findBy…` and `waitFor` then advance.
  jest.useFakeTimers({ now: new Date(NOW) });
  const runtime = await loadTestRuntime(options);
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <RuntimeContext value={runtime}>{element}</RuntimeContext>
    </SafeAreaProvider>,
  );
  return runtime;
}

/** Launches the whole app on fake services, and returns its runtime. */
export function renderApp(options?: TestRuntimeOptions) {
  return renderWithRuntime(<AppShell />, options);
}

/** Renders `element` as the only screen, without starting background work. */
export function renderComponent(element: ReactElement, options?: TestRuntimeOptions) {
  return renderWithRuntime(
    <AppProviders>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
    options,
  );
}

/** Does not await the handler's result, which can depend on a dialog that it opened. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}
