import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedList } from '@shared/components/PagedList';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { SearchScope } from '@shared/navigation/routes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { useMessageSearch } from '../../../hooks/useMessageSearch';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  scope: SearchScope;
  search: string;
}

export function SearchResults({ scope, search }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const query = useMessageSearch(scope, search);
  const serverId = 'serverId' in scope ? scope.serverId : undefined;

  function openMessage({ id: focusedMessageId, channelId }: Schemas['Message']): void {
    Keyboard.dismiss();
    if (serverId === undefined) {
      navigation.navigate('DirectMessage', { channelId, focusedMessageId });
    } else {
      navigation.navigate('Channel', { serverId, channelId, focusedMessageId });
    }
  }

  if (isOffline && query.data === undefined) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('search.offlineTitle')}
        description={t('search.offlineDescription')}
      />
    );
  }
  return (
    <PagedList
      query={query}
      getKey={({ id }) => id}
      renderRow={message => (
        <SearchResultRow
          message={message}
          serverId={serverId}
          search={search}
          onPress={() => openMessage(message)}
        />
      )}
      emptyState={
        <EmptyState
          icon="magnify-close"
          title={t('search.emptyTitle')}
          description={t('search.emptyDescription')}
        />
      }
    />
  );
}
