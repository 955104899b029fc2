import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@shared/api/types';
import { CountBadge } from '@shared/components/CountBadge';
import { EmptyState } from '@shared/components/EmptyState';
import { ListCell } from '@shared/components/ListCell';
import { QueryView } from '@shared/components/QueryView';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useRelationships } from '../hooks/useRelationships';
import { AddFriendForm } from './AddFriendForm';
import { RelationshipRow } from './RelationshipRow';

type Relationship = Schemas['Relationship'];

const filters = {
  online: ({ type, presence }: Relationship) => type === 'friend' && presence !== 'offline',
  all: ({ type }: Relationship) => type === 'friend',
  pending: ({ type }: Relationship) => type === 'incoming' || type === 'outgoing',
  blocked: ({ type }: Relationship) => type === 'blocked',
};

type Tab = keyof typeof filters;

interface FriendsViewProps {
  /** The buttons that contact a friend. */
  renderContactActions: (user: Schemas['User']) => ReactNode;
}

/** The form that adds a friend, above the four lists of relationships. */
export function FriendsView({ renderContactActions }: FriendsViewProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const query = useRelationships();
  const requestCount = query.data?.filter(({ type }) => type === 'incoming').length ?? 0;
  const [selectedTab, setSelectedTab] = useState<Tab>(requestCount > 0 ? 'pending' : 'online');

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <AddFriendForm onSent={() => setSelectedTab('pending')} />
        <View role="tablist" className="flex-row flex-wrap rounded-[26px] bg-surface1 p-1">
          {(Object.keys(filters) as Tab[]).map(tab => (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={tab === selectedTab}
              onPress={() => setSelectedTab(tab)}
              className={clsx(
                'min-h-touch shrink grow flex-row items-center justify-center gap-1.5 rounded-pill px-2',
                tab === selectedTab && 'bg-primary',
              )}
            >
              <Text
                variant="buttonCompact"
                color={tab === selectedTab ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                className="shrink"
              >
                {t(`friends.tabs.${tab}`)}
              </Text>
              {tab === 'pending' && <CountBadge count={requestCount} />}
            </Touchable>
          ))}
        </View>
      </View>
      <QueryView query={query}>
        {relationships => {
          const shown = relationships.filter(filters[selectedTab]);
          return shown.length === 0 ? (
            <EmptyState
              icon="account-heart"
              title={t(`friends.empty.${selectedTab}.title`)}
              description={t(`friends.empty.${selectedTab}.description`)}
            />
          ) : (
            <FlashList
              key={selectedTab}
              data={shown}
              keyExtractor={({ user }) => user.id}
              CellRendererComponent={ListCell}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: bottom }}
              renderItem={({ item }) => (
                <RelationshipRow
                  key={item.user.id}
                  relationship={item}
                  renderContactActions={renderContactActions}
                />
              )}
            />
          );
        }}
      </QueryView>
    </>
  );
}
