import { useEffect, useState } from 'react';

import { AppShell } from './AppShell';
import { ThemeProvider } from './components/ThemeProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { type AppRuntime, loadRuntime } from './runtime/appRuntime';
import { ErrorScreen } from './screens/errors/ErrorScreen';
import type { AppServices } from './services/appServices';
import { CrashLog } from './store/crashLog';

// Android mounts the app again when it recreates the activity. With a second runtime, a late
// response to the first one would overwrite newer edits in storage.
const loadedRuntimes = new WeakMap<AppServices, AppRuntime>();

async function loadRuntimeOnce(services: AppServices): Promise<AppRuntime> {
  const runtime = loadedRuntimes.get(services) ?? (await loadRuntime(services));
  loadedRuntimes.set(services, runtime);
  return runtime;
}

interface AppProps {
  services: AppServices;
  /** Called once there is a screen to show in place of the launch screen. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps) {
  const [runtime, setRuntime] = useState<AppRuntime | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (runtime !== 'loading') {
      onReady?.();
      return;
    }
    loadRuntimeOnce(services).then(setRuntime, async error => {
      await new CrashLog(services).recordError(error);
      setRuntime('failed');
    });
  }, [runtime, services, onReady]);

  if (runtime === 'loading') {
    return null;
  }
  if (runtime === 'failed') {
    return (
      <ThemeProvider appearance="system">
        <ErrorScreen
          title="Daystack couldn't start"
          message="Your trips couldn't be read just now. Nothing has been changed or deleted."
          onRetry={() => setRuntime('loading')}
        />
      </ThemeProvider>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <AppShell />
    </RuntimeContext>
  );
}
