import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  CallControls,
  ControlButton,
  useVoiceSession,
  useVoiceState,
  VoiceNotice,
} from '@features/voice';
import type { Schemas } from '@shared/api/types';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useDevice } from '@shared/device/DeviceContext';
import { useNow } from '@shared/hooks/useNow';
import { formatTimer } from '@shared/i18n/formatTimer';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useEnableCamera } from '../../../hooks/useCall';
import { CallerIdentity } from './CallerIdentity';
import { RemoteTiles } from './RemoteTiles';

export function OngoingCall({ thread }: { thread: Schemas['DMThread'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const voice = useVoiceSession();
  const { VideoView } = useDevice().webRtc;
  const enableCamera = useEnableCamera();
  const title = useVoiceState(state => state.target?.title);
  const camera = useVoiceState(state => state.camera);
  const isAlone = useVoiceState(state => state.participants.length < 2);
  const nowMs = useNow(1000);
  const answeredAt = thread.call?.answeredAt;
  const status =
    answeredAt === undefined
      ? t('call.status.ringing')
      : t('call.connectedFor', { time: formatTimer(nowMs - Date.parse(answeredAt)) });

  return (
    <>
      <View className="min-h-header flex-row items-center gap-1 px-1.5">
        <IconButton
          icon="chevron-down"
          label={t('voice.minimize')}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1">
          {!isAlone && (
            <>
              <Text variant="title" numberOfLines={1}>
                {title}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                style={{ fontVariant: ['tabular-nums'] }}
              >
                {status}
              </Text>
            </>
          )}
        </View>
        <IconButton
          icon="tune-variant"
          label={t('match.voiceSettings')}
          onPress={() => navigation.navigate('VoicePanel')}
        />
        <IconButton
          icon="chat-outline"
          label={t('call.openChat')}
          onPress={() => navigation.popTo('DirectMessage', { channelId: thread.id })}
        />
      </View>
      <VoiceNotice />
      <View className="flex-1 pb-3">
        {isAlone ? (
          <CallerIdentity isRinging={answeredAt === undefined} thread={thread} status={status} />
        ) : (
          <RemoteTiles />
        )}
        {camera && (
          <View
            testID="own-video"
            className={clsx(
              'absolute end-6 rounded-card border-2 border-text/30 bg-surface0 p-1',
              isAlone ? 'top-1 h-28 w-20' : 'bottom-6 h-40 w-28',
            )}
          >
            <VideoView
              isCamera
              isOverlay
              isMirrored={camera.facing === 'front'}
              track={camera.track}
              style={{ flex: 1 }}
            />
          </View>
        )}
      </View>
      <CallControls leaveLabel={t('call.end')}>
        <ControlButton
          icon={camera ? 'video' : 'video-off'}
          label={t('call.camera')}
          isActive={camera !== undefined}
          onPress={() => (camera ? void voice.setCamera(null) : enableCamera())}
        />
        {camera && (
          <ControlButton
            icon="camera-flip-outline"
            label={t('call.flip')}
            isActive={false}
            onPress={() => void voice.setCamera(camera.facing === 'front' ? 'back' : 'front')}
          />
        )}
      </CallControls>
    </>
  );
}
