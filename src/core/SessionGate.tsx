import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { MessagingProvider } from '@features/message';
import { VoiceProvider } from '@features/voice';
import { useLocale } from '@shared/i18n/languages';
import { useSession } from '@shared/session/SessionContext';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignInNavigator } from './navigation/SignInNavigator';
import { usePendingInvite } from './navigation/usePendingInvite';
import { AccountProvider } from './providers/AccountProvider';
import { AccountSubscriptions } from './providers/AccountSubscriptions';
import { SplashView } from './SplashView';

/** Restores the session and selects the part of the app that it gives access to. */
export function SessionGate({ apiUrl }: { apiUrl: string }): ReactElement {
  const session = useSession();
  const { showBoundary } = useErrorBoundary();
  const isRestored = useStore(session.store, state => state.isRestored);
  const account = useStore(session.store, state => state.credentials?.account);
  const pendingInvite = usePendingInvite();
  const applyLocale = useEffectEvent(useLocale()[1]);

  useEffect(() => {
    session.restore().catch(showBoundary);
  }, [session, showBoundary]);

  const accountLocale = account?.locale;
  useEffect(() => {
    if (accountLocale) {
      applyLocale(accountLocale);
    }
  }, [accountLocale]);

  const user = useMemo(
    () =>
      account?.username === undefined ? undefined : { ...account, username: account.username },
    [account],
  );

  if (!isRestored) {
    return <SplashView />;
  }
  if (!user) {
    return <SignInNavigator hasAccount={account !== undefined} />;
  }
  return (
    <AccountProvider key={user.id} apiUrl={apiUrl} user={user}>
      <AccountSubscriptions />
      <MessagingProvider>
        <VoiceProvider>
          <SignedInNavigator pendingInvite={pendingInvite} />
        </VoiceProvider>
      </MessagingProvider>
    </AccountProvider>
  );
}
