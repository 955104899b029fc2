import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerScreen } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { usePagedQuery } from '@shared/api/usePagedQuery';
import { Button } from '@shared/components/Button';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedList } from '@shared/components/PagedList';
import { SearchField } from '@shared/components/SearchField';
import { UserCard } from '@shared/components/UserCard';
import { useSearchText } from '@shared/hooks/useSearchText';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';

export function BansScreen({ route }: ScreenProps<'Bans'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId } = route.params;
  const { text, setText, search } = useSearchText();
  const bans = usePagedQuery(['bans', serverId, search], cursor =>
    http('get', '/servers/{serverId}/bans', { path: { serverId }, query: { search, cursor } }),
  );

  async function liftBan(userId: string): Promise<void> {
    await http('delete', '/servers/{serverId}/bans/{userId}', { path: { serverId, userId } });
    await bans.refetch();
  }

  return (
    <ServerScreen serverId={serverId} title={t('bans.title')}>
      {() => (
        <>
          <View className="px-4 pb-3 pt-1">
            <SearchField label={t('bans.search')} value={text} onChange={setText} />
          </View>
          <PagedList
            query={bans}
            getKey={({ user }) => user.id}
            renderRow={({ user, moderator, reason, createdAt }) => (
              <UserCard
                user={user}
                title={getDisplayName(t, user)}
                description={reason}
                caption={`${getDisplayName(t, moderator)} · ${formatDayAndTime(t, createdAt)}`}
                trailing={
                  <ConfirmedAction
                    key={user.id}
                    icon="account-arrow-left"
                    title={t('bans.unbanTitle', { name: getDisplayName(t, user) })}
                    description={t('bans.unbanDescription')}
                    confirmLabel={t('bans.unban')}
                    perform={() => liftBan(user.id)}
                  >
                    {(askConfirmation, isPending) => (
                      <Button
                        isCompact
                        variant="secondary"
                        label={t('bans.unban')}
                        isLoading={isPending}
                        onPress={askConfirmation}
                      />
                    )}
                  </ConfirmedAction>
                }
              />
            )}
            emptyState={
              <EmptyState
                icon="gavel"
                title={t(search === '' ? 'bans.emptyTitle' : 'members.noResultsTitle')}
                description={t(
                  search === '' ? 'bans.emptyDescription' : 'members.noResultsDescription',
                )}
              />
            }
          />
        </>
      )}
    </ServerScreen>
  );
}
