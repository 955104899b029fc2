import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BlockAction } from '@features/friend';
import { ReportAction } from '@features/report';
import {
  getThreadName,
  listOtherMembers,
  ThreadAvatar,
  useThread,
  useThreadActions,
} from '@features/thread';
import { NotificationLevelRow } from '@features/unread';
import { useCurrentUser } from '@shared/account/AccountContext';
import { limits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { DangerRow } from '@shared/components/DangerRow';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { MissingState } from '@shared/components/MissingState';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { GroupNameForm } from './partials/GroupNameForm';
import { ThreadMemberRow } from './partials/ThreadMemberRow';

export function ThreadDetailsScreen({ route }: ScreenProps<'ThreadDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('dm.details')} />
      <OfflineBanner />
      <QueryView query={useThread(route.params.channelId)}>
        {thread => (thread ? <ThreadDetails thread={thread} /> : <MissingState />)}
      </QueryView>
    </Screen>
  );
}

function ThreadDetails({ thread }: { thread: Schemas['DMThread'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const currentUser = useCurrentUser();
  const { leaveGroup } = useThreadActions();
  const [other] = listOtherMembers(thread, currentUser.id);

  return (
    <ScrollContent>
      <View className="items-center gap-4 pt-5">
        <ThreadAvatar thread={thread} size={88} />
        <Text role="heading" variant="titleLarge" className="text-center">
          {getThreadName(t, thread, currentUser.id)}
        </Text>
      </View>
      {thread.isGroup && <GroupNameForm key={thread.name} thread={thread} />}
      <ListGroup>
        <NotificationLevelRow target={{ type: 'thread', id: thread.id }} />
      </ListGroup>
      <ListGroup title={t('server.memberCount', { count: thread.members.length })}>
        {thread.members.map(user => (
          <ThreadMemberRow key={user.id} user={user} />
        ))}
        {thread.isGroup && thread.members.length < limits.voiceRoomSize && (
          <ListRow
            icon="account-plus-outline"
            label={t('dm.addPeople')}
            onPress={() => navigation.navigate('PickFriends', { groupId: thread.id })}
          />
        )}
      </ListGroup>
      <ListGroup>
        {thread.isGroup ? (
          <DangerRow
            icon="logout"
            label={t('dm.leave')}
            title={t('dm.leaveTitle')}
            description={t('dm.leaveDescription')}
            confirmLabel={t('dm.leaveConfirm')}
            perform={() => leaveGroup(thread.id).then(() => navigation.popTo('Tabs'))}
          />
        ) : (
          other && (
            <>
              <ReportAction target={{ type: 'user', user: other }} />
              <BlockAction user={other} />
            </>
          )
        )}
      </ListGroup>
    </ScrollContent>
  );
}
