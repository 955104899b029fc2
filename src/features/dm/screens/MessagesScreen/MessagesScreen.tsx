import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useThreads } from '@features/thread';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { IconButton } from '@shared/components/IconButton';
import { ListCell } from '@shared/components/ListCell';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { SearchField } from '@shared/components/SearchField';
import { TabHeader } from '@shared/components/TabHeader';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { matchesSearch } from '../../matchesSearch';
import { FriendsCard } from './partials/FriendsCard';
import { ThreadRow } from './partials/ThreadRow';

function isListed(
  { isGroup, lastMessage, name, members }: Schemas['DMThread'],
  search: string,
): boolean {
  const names = [name ?? '', ...members.map(({ username }) => username)];
  return (isGroup || lastMessage !== undefined) && names.some(text => matchesSearch(text, search));
}

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const paddingBottom = useFloatingBarInset();
  const [search, setSearch] = useState('');
  const query = useThreads(threads => threads.filter(thread => isListed(thread, search)));
  const pickFriends = (): void => navigation.navigate('PickFriends', {});

  return (
    <Screen>
      <TabHeader title={t('tabs.Messages')}>
        <IconButton
          icon="square-edit-outline"
          label={t('dm.new')}
          color="onPrimary"
          onPress={pickFriends}
          className="bg-primary"
        />
      </TabHeader>
      <OfflineBanner />
      <View className="gap-2.5 px-4 pb-2 pt-1">
        <SearchField label={t('dm.search')} value={search} onChange={setSearch} />
        <FriendsCard />
      </View>
      <QueryView query={query}>
        {threads =>
          threads.length === 0 ? (
            <View className="flex-1" style={{ paddingBottom }}>
              {search === '' ? (
                <EmptyState
                  icon="chat"
                  title={t('dm.emptyTitle')}
                  description={t('dm.emptyDescription')}
                  action={<Button isCompact label={t('dm.start')} onPress={pickFriends} />}
                />
              ) : (
                <EmptyState
                  icon="magnify"
                  title={t('dm.noMatchTitle')}
                  description={t('dm.noMatchDescription')}
                />
              )}
            </View>
          ) : (
            <FlashList
              data={threads}
              keyExtractor={({ id }) => id}
              CellRendererComponent={ListCell}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom }}
              renderItem={({ item }) => <ThreadRow thread={item} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
