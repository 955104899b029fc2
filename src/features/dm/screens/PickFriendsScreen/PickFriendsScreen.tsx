import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PresenceAvatar, useFriends } from '@features/friend';
import { useThread, useThreadActions } from '@features/thread';
import { limits } from '@shared/api/limits';
import { ActionBar } from '@shared/components/ActionBar';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Icon } from '@shared/components/Icon';
import { ListCell } from '@shared/components/ListCell';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { SearchField } from '@shared/components/SearchField';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { matchesSearch } from '../../matchesSearch';

/** Picks the people of a new conversation, or the friends to add to the group `groupId`. */
export function PickFriendsScreen({ navigation, route }: ScreenProps<'PickFriends'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const { bottom } = useSafeAreaInsets();
  const showToast = useToast();
  const query = useFriends();
  const members = useThread(groupId ?? '').data?.members ?? [];
  const { openThread, addMembers } = useThreadActions();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const freeSlotCount = limits.voiceRoomSize - Math.max(1, members.length);
  const candidates = (query.data ?? [])
    .map(({ user }) => user)
    .filter(
      user => !members.some(({ id }) => id === user.id) && matchesSearch(user.username, search),
    );

  const submission = useAction(async () => {
    if (groupId === undefined) {
      navigation.replace('DirectMessage', { channelId: await openThread(selectedIds) });
    } else {
      await addMembers(groupId, selectedIds);
      navigation.goBack();
    }
  });

  function toggleUser(userId: string): void {
    if (selectedIds.includes(userId)) {
      setSelectedIds(selectedIds.filter(id => id !== userId));
    } else if (selectedIds.length < freeSlotCount) {
      setSelectedIds([...selectedIds, userId]);
    } else {
      showToast(t('errors.group_full', { limit: limits.voiceRoomSize }), 'error');
    }
  }

  const creationLabel = t(selectedIds.length > 1 ? 'dm.createGroup' : 'dm.message');
  return (
    <Screen>
      <ScreenHeader title={t(groupId === undefined ? 'dm.new' : 'dm.addPeople')} />
      <OfflineBanner />
      <View className="px-4 pb-2">
        <SearchField label={t('dm.searchFriends')} value={search} onChange={setSearch} />
      </View>
      <QueryView query={query}>
        {() =>
          candidates.length === 0 ? (
            <EmptyState
              icon="account-heart"
              title={t('dm.noFriendsTitle')}
              description={t('friends.empty.all.description')}
              action={
                <Button
                  isCompact
                  label={t('friends.actions.none')}
                  onPress={() => navigation.navigate('Friends')}
                />
              }
            />
          ) : (
            <FlashList
              data={candidates}
              keyExtractor={({ id }) => id}
              CellRendererComponent={ListCell}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottom }}
              renderItem={({ item: user }) => {
                const isSelected = selectedIds.includes(user.id);
                return (
                  <Touchable
                    role="checkbox"
                    aria-label={user.username}
                    aria-checked={isSelected}
                    onPress={() => toggleUser(user.id)}
                    className="min-h-[60px] flex-row items-center gap-3.5 px-4"
                  >
                    <PresenceAvatar user={user} size={40} />
                    <Text variant="titleSmall" numberOfLines={1} className="flex-1">
                      {user.username}
                    </Text>
                    <Icon
                      name={isSelected ? 'check-circle' : 'circle-outline'}
                      size={26}
                      color={isSelected ? 'primary' : 'textTertiary'}
                    />
                  </Touchable>
                );
              }}
            />
          )
        }
      </QueryView>
      {selectedIds.length > 0 && (
        <ActionBar
          label={t('dm.selectedCount', { selected: selectedIds.length, limit: freeSlotCount })}
        >
          <Button
            isCompact
            label={groupId === undefined ? creationLabel : t('friends.add')}
            isLoading={submission.isPending}
            onPress={() => submission.mutate()}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
