import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRefetchThreads } from '@features/thread';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useJoinCall } from '../../../hooks/useCall';
import { CallerIdentity } from './CallerIdentity';

export function IncomingCall({
  thread,
  isVideo,
}: {
  thread: Schemas['DMThread'];
  isVideo: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const joinCall = useJoinCall();
  const refetchThreads = useRefetchThreads();
  const paddingBottom = useFloatingBarOffset() + 32;
  const declining = useAction(() =>
    http('delete', '/dms/{channelId}/call', { path: { channelId: thread.id } }).then(
      refetchThreads,
    ),
  );

  return (
    <>
      <CallerIdentity
        isRinging
        thread={thread}
        status={t(isVideo ? 'call.incomingVideo' : 'call.incomingVoice')}
      />
      <View className="items-center gap-8 px-4 pt-4" style={{ paddingBottom }}>
        {isVideo && (
          <Button
            isCompact
            variant="secondary"
            icon="video-off-outline"
            label={t('call.answerWithoutCamera')}
            onPress={() => joinCall(thread, false)}
          />
        )}
        <View className="flex-row justify-evenly self-stretch">
          <AnswerButton
            isDestructive
            icon="phone-hangup"
            label={t('call.decline')}
            onPress={() => declining.mutate()}
          />
          <AnswerButton
            icon={isVideo ? 'video' : 'phone'}
            label={t('call.accept')}
            onPress={() => joinCall(thread, isVideo)}
          />
        </View>
      </View>
    </>
  );
}

interface AnswerButtonProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function AnswerButton({ icon, label, isDestructive, onPress }: AnswerButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="items-center gap-3 px-4">
      <View
        className={`h-[76px] w-[76px] items-center justify-center rounded-pill ${isDestructive ? 'bg-dangerFill' : 'bg-primary'}`}
      >
        <Icon name={icon} size={34} color={isDestructive ? 'onDangerFill' : 'onPrimary'} />
      </View>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}
