import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  AccountScopeContext,
  type CurrentUser,
  CurrentUserContext,
} from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import { useSession } from '@shared/session/SessionContext';
import { SplashView } from '../SplashView';
import { type AccountRuntime, openAccountRuntime, startAccountRuntime } from './AccountRuntime';

interface AccountProviderProps {
  apiUrl: string;
  user: CurrentUser;
  children: ReactNode;
}

export function AccountProvider({ apiUrl, user, children }: AccountProviderProps): ReactElement {
  const session = useSession();
  const device = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AccountRuntime>();

  useEffect(() => {
    openAccountRuntime(apiUrl, user.id, session, device).then(setRuntime, showBoundary);
  }, [apiUrl, user.id, session, device, showBoundary]);

  // The effects of the children run first, so their subscriptions precede the connection.
  useEffect(
    () => runtime && startAccountRuntime(runtime, session, device),
    [runtime, session, device],
  );

  if (!runtime) {
    return <SplashView />;
  }
  return (
    <AccountScopeContext value={runtime.scope}>
      <CurrentUserContext value={user}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </CurrentUserContext>
    </AccountScopeContext>
  );
}
