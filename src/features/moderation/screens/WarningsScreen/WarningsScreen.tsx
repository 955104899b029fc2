import type { ReactElement } from 'react';
import { ServerScreen } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { usePagedQuery } from '@shared/api/usePagedQuery';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedList } from '@shared/components/PagedList';
import { UserCard } from '@shared/components/UserCard';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';

export function WarningsScreen({ route }: ScreenProps<'Warnings'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId, user } = route.params;
  const warnings = usePagedQuery(['warnings', serverId, user.id], cursor =>
    http('get', '/servers/{serverId}/members/{userId}/warnings', {
      path: { serverId, userId: user.id },
      query: { cursor },
    }),
  );
  return (
    <ServerScreen serverId={serverId} title={t('warn.history')} subtitle={user.username}>
      {() => (
        <PagedList
          query={warnings}
          getKey={({ id }) => id}
          renderRow={({ moderator, reason, createdAt }) => (
            <UserCard
              user={moderator}
              title={reason}
              description={moderator && t('warn.by', { name: getDisplayName(t, moderator) })}
              caption={formatDayAndTime(t, createdAt)}
            />
          )}
          emptyState={
            <EmptyState
              icon="shield-check"
              title={t('warn.emptyTitle')}
              description={t('warn.emptyDescription')}
            />
          }
        />
      )}
    </ServerScreen>
  );
}
