import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '@shared/api/types';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useServer } from '../hooks/useServers';

interface ServerScreenProps {
  serverId: string;
  title: string;
  /** Defaults to the server's name. */
  subtitle?: string;
  actions?: ReactNode;
  children: (server: Schemas['Server']) => ReactNode;
}

/** A stack screen about one server, with its header and its loading, error and offline states. */
export function ServerScreen({
  serverId,
  title,
  subtitle,
  actions,
  children,
}: ServerScreenProps): ReactElement {
  const query = useServer(serverId);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle ?? query.data?.name} actions={actions} />
      <OfflineBanner />
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
