import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { PauseInvitesRow } from '@features/moderation';
import { ServerScreen, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { usePagedQuery } from '@shared/api/usePagedQuery';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { ListGroup } from '@shared/components/ListGroup';
import { PagedList } from '@shared/components/PagedList';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { InviteRow } from './partials/InviteRow';

export function InvitesScreen({ navigation, route }: ScreenProps<'Invites'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId } = route.params;
  const cache = useServerCache(serverId);
  const invites = usePagedQuery(['server-invites', serverId], cursor =>
    http('get', '/servers/{serverId}/invites', { path: { serverId }, query: { cursor } }),
  );
  const { refetch } = invites;
  // The screen above this one creates invites.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  async function revokeInvite(code: string): Promise<void> {
    await http('delete', '/servers/{serverId}/invites/{code}', { path: { serverId, code } });
    await Promise.all([refetch(), cache.refresh()]);
  }

  return (
    <ServerScreen serverId={serverId} title={t('invites.title')}>
      {server => (
        <>
          <View className="gap-3 px-4 pb-4 pt-1">
            {server.permissions.includes('manageServer') && (
              <ListGroup>
                <PauseInvitesRow server={server} />
              </ListGroup>
            )}
            {server.permissions.includes('createInvite') && (
              <Button
                isCompact
                icon="plus"
                label={t('invites.create')}
                onPress={() => navigation.navigate('InvitePeople', { serverId })}
              />
            )}
          </View>
          <PagedList
            query={invites}
            getKey={invite => invite.code}
            renderRow={invite => (
              <InviteRow
                key={invite.code}
                invite={invite}
                onRevoke={() => revokeInvite(invite.code)}
              />
            )}
            emptyState={
              <EmptyState
                icon="link-variant"
                title={t('invites.emptyTitle')}
                description={t('invites.emptyDescription')}
              />
            }
          />
        </>
      )}
    </ServerScreen>
  );
}
