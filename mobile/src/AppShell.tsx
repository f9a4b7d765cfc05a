import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { AppProviders } from './AppProviders';
import { useRuntime } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { startRuntime } from './runtime/appRuntime';
import { ErrorScreen } from './screens/errors/ErrorScreen';
import { WriteFailureBanner } from './screens/storageFailures/WriteFailureBanner';

/** The app once its data is loaded. */
export function AppShell() {
  const runtime = useRuntime();
  useEffect(() => startRuntime(runtime), [runtime]);

  return (
    <AppProviders>
      <WriteFailureBanner>
        <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={runtime.crashLog.recordError}>
          <RootNavigator />
        </ErrorBoundary>
      </WriteFailureBanner>
    </AppProviders>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="This screen couldn't be shown. Your saved trips are safe on this device."
      onRetry={resetErrorBoundary}
    />
  );
}
