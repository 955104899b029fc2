import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { EmptyState } from '@shared/components/EmptyState';
import { PagedList } from '@shared/components/PagedList';
import { SearchField } from '@shared/components/SearchField';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { useSearchText } from '@shared/hooks/useSearchText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useMemberList } from '../hooks/useMembers';
import { MemberRow } from './MemberRow';

type Member = Schemas['Member'];

interface MemberListProps {
  server: Schemas['Server'];
  initialSort?: Schemas['MemberSort'];
  canSelect?: (member: Member) => boolean;
  onSelect: (member: Member) => void;
  /** Gives each row a checkbox. */
  isChecked?: (member: Member) => boolean;
  /** After a long press, receives the selectable members from the first row to the pressed one. */
  onSelectRange?: (members: Member[]) => void;
}

/** The searchable members of a server, by join time. */
export function MemberList({
  server,
  initialSort = 'newest',
  canSelect = () => true,
  onSelect,
  isChecked,
  onSelectRange,
}: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const { text, setText, search } = useSearchText();
  const [sort, setSort] = useState(initialSort);
  const query = useMemberList(server.id, search, sort);
  const members = query.data ?? [];

  return (
    <View className="flex-1">
      <View className="px-4 pt-1">
        <SearchField label={t('members.search')} value={text} onChange={setText} />
        <View className="flex-row items-center justify-between px-1">
          <Text variant="overline" color="textTertiary">
            {search === ''
              ? t('server.memberCount', { count: server.memberCount })
              : t('members.results')}
          </Text>
          <TextButton
            label={t(`members.sort.${sort}`)}
            onPress={() => setSort(sort === 'newest' ? 'oldest' : 'newest')}
          />
        </View>
      </View>
      <PagedList
        key={`${sort} ${search}`}
        query={query}
        getKey={({ user }) => user.id}
        renderRow={member => (
          <MemberRow
            server={server}
            member={member}
            isDisabled={!canSelect(member)}
            isChecked={isChecked?.(member)}
            onPress={() => onSelect(member)}
            onLongPress={
              onSelectRange &&
              (() => onSelectRange(members.slice(0, members.indexOf(member) + 1).filter(canSelect)))
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="account-search"
            title={t('members.noResultsTitle')}
            description={t('members.noResultsDescription')}
          />
        }
      />
    </View>
  );
}
