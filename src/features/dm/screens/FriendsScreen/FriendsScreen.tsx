import type { ReactElement } from 'react';
import { useStartCall } from '@features/call';
import { FriendsView } from '@features/friend';
import { useThreadActions } from '@features/thread';
import { IconButton } from '@shared/components/IconButton';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>): ReactElement {
  const { t } = useTranslation();
  const { openThread } = useThreadActions();
  const startCall = useStartCall();
  const messaging = useAction(async (userId: string) =>
    navigation.navigate('DirectMessage', { channelId: await openThread([userId]) }),
  );
  const calling = useAction(async (userId: string) => startCall(await openThread([userId]), false));

  return (
    <Screen>
      <ScreenHeader title={t('friends.title')} />
      <OfflineBanner />
      <FriendsView
        renderContactActions={({ id, username }) => (
          <>
            <IconButton
              icon="chat"
              label={t('dm.messageUser', { username })}
              color="textSecondary"
              onPress={() => messaging.mutate(id)}
              className="bg-surface2"
            />
            <IconButton
              icon="phone"
              label={t('call.callUser', { username })}
              color="textSecondary"
              onPress={() => calling.mutate(id)}
              className="bg-surface2"
            />
          </>
        )}
      />
    </Screen>
  );
}
