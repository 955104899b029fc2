import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useThread } from '@features/thread';
import { isInRoom, useVoiceState } from '@features/voice';
import { Gradient } from '@shared/components/Gradient';
import { IconButton } from '@shared/components/IconButton';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { gradients } from '@shared/theme/tokens';
import { isActiveCall } from '../../hooks/useCall';
import { CallerIdentity } from './partials/CallerIdentity';
import { IncomingCall } from './partials/IncomingCall';
import { OngoingCall } from './partials/OngoingCall';

/** How long the outcome stays on screen. */
const OUTCOME_DURATION_MS = 2000;

export function CallScreen({ navigation, route }: ScreenProps<'Call'>): ReactElement {
  const { t } = useTranslation();
  const { channelId } = route.params;
  const query = useThread(channelId);
  const isFocused = useIsFocused();
  const isJoined = useVoiceState(state => isInRoom(state) && state.target?.channelId === channelId);
  const failure = useVoiceState(state =>
    state.target?.channelId === channelId ? state.failure : undefined,
  );
  const call = query.data?.call;
  const isOver = !query.isFetching && !isJoined && !call?.isRinging;

  useEffect(() => {
    if (isOver && isFocused) {
      const timer = setTimeout(() => navigation.goBack(), OUTCOME_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOver, isFocused, navigation]);

  function describeOutcome(): string {
    if (isActiveCall(call)) {
      return failure ? describeFailure(t, failure) : t('call.status.elsewhere');
    }
    return t(`call.status.${call?.status ?? 'ended'}`);
  }

  return (
    <Screen>
      <Gradient colors={gradients.call} locations={[0, 0.45, 0.85]} angle={180} />
      {!isJoined && (
        <View className="min-h-header justify-center px-1.5">
          <IconButton
            icon="chevron-down"
            label={t('voice.minimize')}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
      <QueryView query={query}>
        {thread => {
          if (thread && isJoined) {
            return <OngoingCall thread={thread} />;
          }
          if (thread?.call?.isRinging) {
            return <IncomingCall thread={thread} isVideo={thread.call.isVideo} />;
          }
          return thread && <CallerIdentity thread={thread} status={describeOutcome()} />;
        }}
      </QueryView>
    </Screen>
  );
}
