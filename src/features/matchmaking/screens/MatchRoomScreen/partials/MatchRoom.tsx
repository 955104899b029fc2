import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { ScrollView, View } from 'react-native';
import {
  CallControls,
  isInRoom,
  useVoiceSession,
  useVoiceState,
  VoiceNotice,
  type VoiceTarget,
} from '@features/voice';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { ListGroup } from '@shared/components/ListGroup';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import { useErrorToast } from '@shared/hooks/useErrorToast';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { describeFailure } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useJoinQueue, useMatchmakingState } from '../../../hooks/useMatchmaking';
import { MatchChatRow } from './MatchChatRow';
import { TeamLineup, TeammateRow } from './Teammates';

interface MatchRoomProps {
  match: Schemas['Match'];
  /** False when the room opened by itself. It then opens no microphone and ends no other call. */
  isUserAction: boolean;
}

export function MatchRoom({ match, isUserAction }: MatchRoomProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const voice = useVoiceSession();
  const showError = useErrorToast();
  const marginBottom = useFloatingBarOffset();
  const joining = useJoinQueue();
  const lastChoice = useMatchmakingState().data?.ticket?.choice;
  const isConnected = useVoiceState(
    state => isInRoom(state) && state.target?.channelId === match.id,
  );
  const failure = useVoiceState(state =>
    state.target?.channelId === match.id ? state.failure : undefined,
  );
  const target: VoiceTarget = {
    kind: 'match',
    channelId: match.id,
    title: t('match.room'),
    subtitle: match.game.name,
  };

  const enterVoice = useEffectEvent(() => {
    if (isUserAction || !isInRoom(voice.store.getState())) {
      voice.join(target, { opensMicrophone: isUserAction });
    }
  });
  useEffect(() => enterVoice(), [isUserAction]);

  function queueAgain(choice: Schemas['QueueChoice']): void {
    if (isConnected) {
      voice.leave();
    }
    joining.mutate(choice, {
      // A ticket that is matched at once opens its own room.
      onSuccess: ({ ticket }) =>
        ticket?.status === 'queued' && navigation.popTo('Tabs', { screen: 'TeamUp' }),
      onError: showError,
    });
  }

  return (
    <>
      {isConnected && <VoiceNotice />}
      <ScrollView contentContainerClassName="gap-2 px-4 pb-4">
        <Text role="heading" variant="display" className="text-center">
          {t('match.found')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" className="text-center">
          {match.game.name}
        </Text>
        <TeamLineup match={match} />
        <ListGroup>
          {match.members.map(member => (
            <TeammateRow key={member.user.id} match={match} member={member} />
          ))}
        </ListGroup>
        <ListGroup>
          <MatchChatRow matchId={match.id} />
          {isConnected && (
            <ListRow
              icon="tune-variant"
              label={t('match.voiceSettings')}
              onPress={() => navigation.navigate('VoicePanel')}
            />
          )}
          {lastChoice && (
            <ListRow
              icon="refresh"
              label={t('match.queueAgain')}
              onPress={() => !joining.isPending && queueAgain(lastChoice)}
            />
          )}
        </ListGroup>
        <Text variant="caption" color="textTertiary" className="pt-1 text-center">
          {t('match.closesWhenEmpty')}
        </Text>
      </ScrollView>
      {isConnected ? (
        <CallControls />
      ) : (
        <View className="gap-2 px-4" style={{ marginBottom }}>
          {failure && <ErrorText>{describeFailure(t, failure)}</ErrorText>}
          <Button icon="headset" label={t('match.joinVoice')} onPress={() => voice.join(target)} />
        </View>
      )}
    </>
  );
}
