import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Screen } from '@shared/components/Screen';
import { ErrorState } from '@shared/components/StateView';
import { useDevice } from '@shared/device/DeviceContext';

/** Reports a rendering or startup error and offers to start again. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useDevice();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
