import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CallButtons } from '@features/call';
import { useRelationship } from '@features/friend';
import { buildDirectChannel, Conversation } from '@features/message';
import { getThreadName, listOtherMembers, ThreadAvatar, useThread } from '@features/thread';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { IconButton } from '@shared/components/IconButton';
import { MissingState } from '@shared/components/MissingState';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { maxBarFontScale } from '@shared/theme/tokens';

export function DirectMessageScreen({
  navigation,
  route,
}: ScreenProps<'DirectMessage'>): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { channelId, focusedMessageId } = route.params;
  const query = useThread(channelId);
  const thread = query.data;
  const relationship = useRelationship(
    thread?.isGroup === false ? listOtherMembers(thread, currentUser.id)[0]?.id : undefined,
  );
  const canCall = thread?.isGroup || relationship?.type === 'friend';

  return (
    <Screen surface="surface1">
      <ScreenHeader
        actions={
          thread && (
            <>
              <IconButton
                icon="magnify"
                color="textSecondary"
                label={t('search.title')}
                onPress={() => navigation.navigate('Search', { channelId: thread.id })}
              />
              {canCall && <CallButtons thread={thread} />}
            </>
          )
        }
      >
        {thread && <ThreadTitle thread={thread} presence={relationship?.presence} />}
      </ScreenHeader>
      <OfflineBanner description={t('offline.savedMessages')} />
      <View className="flex-1 bg-background">
        <QueryView query={query}>
          {loaded => {
            if (!loaded) {
              return <MissingState />;
            }
            const channel = buildDirectChannel(
              loaded.id,
              loaded.isGroup ? 'group' : 'dm',
              getThreadName(t, loaded, currentUser.id),
            );
            const isBlocked = relationship?.type === 'blocked';
            return (
              <Conversation
                key={loaded.id}
                channel={isBlocked ? { ...channel, permissions: ['viewChannel'] } : channel}
                focusedMessageId={focusedMessageId}
              />
            );
          }}
        </QueryView>
      </View>
    </Screen>
  );
}

function ThreadTitle({
  thread,
  presence,
}: {
  thread: Schemas['DMThread'];
  presence?: Schemas['Presence'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = getThreadName(t, thread, useCurrentUser().id);
  const subtitle = thread.isGroup
    ? t('server.memberCount', { count: thread.members.length })
    : presence && t(`presence.${presence}`);
  return (
    <Touchable
      aria-label={t('dm.openDetails', { name })}
      onPress={() => navigation.navigate('ThreadDetails', { channelId: thread.id })}
      className="min-h-touch flex-row items-center gap-3"
    >
      <ThreadAvatar thread={thread} size={40} />
      <View className="flex-1">
        <Text variant="title" maxFontSizeMultiplier={maxBarFontScale} numberOfLines={1}>
          {name}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" maxFontSizeMultiplier={maxBarFontScale} color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
