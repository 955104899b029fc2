import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { communityLimits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { ActionBar } from '@shared/components/ActionBar';
import { Button } from '@shared/components/Button';
import { Hint } from '@shared/components/Hint';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { MemberList } from '../../../components/MemberList';

type Member = Schemas['Member'];

/** The member list in which a moderator selects the members to ban. */
export function BanSelection({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [users, setUsers] = useState<Schemas['User'][]>([]);
  const isChecked = ({ user }: Member): boolean => users.some(({ id }) => id === user.id);

  function addMembers(members: Member[]): void {
    const limit = communityLimits.banBatchSize;
    const nextUsers = [
      ...users,
      ...members.filter(member => !isChecked(member)).map(({ user }) => user),
    ];
    if (nextUsers.length > limit) {
      showToast(t('members.selectionLimit', { limit }), 'error');
    }
    setUsers(nextUsers.slice(0, limit));
  }

  return (
    <>
      <View className="px-4 pb-2">
        <Hint icon="gesture-tap-hold">{t('members.rangeHint')}</Hint>
      </View>
      <MemberList
        server={server}
        canSelect={({ actions }) => actions.includes('ban')}
        isChecked={isChecked}
        onSelect={member =>
          isChecked(member)
            ? setUsers(users.filter(({ id }) => id !== member.user.id))
            : addMembers([member])
        }
        onSelectRange={addMembers}
      />
      <ActionBar label={t('members.selectedCount', { count: users.length })}>
        <Button
          isCompact
          variant="destructive"
          icon="gavel"
          label={t('ban.action')}
          isDisabled={users.length === 0}
          onPress={() =>
            navigation.navigate('BanMembers', { serverId: server.id, users, isFromSelection: true })
          }
        />
      </ActionBar>
    </>
  );
}
