import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { limits } from '@shared/api/limits';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ErrorText } from '@shared/components/ErrorText';
import { SectionHeader } from '@shared/components/SectionHeader';
import { TextButton } from '@shared/components/TextButton';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { countCodePoints } from '@shared/utils/text';
import { describeTierRange } from '../../../games';
import { useJoinQueue } from '../../../hooks/useMatchmaking';
import { useQueueDraft } from '../../../hooks/useQueueDraft';
import { GameGrid } from './GameGrid';
import { LastOutcome } from './LastOutcome';
import { PlayerDetails } from './PlayerDetails';
import { RankPicker } from './RankPicker';
import { TeamSizePicker } from './TeamSizePicker';

interface QueueFormProps {
  games: readonly Schemas['Game'][];
  state: Schemas['MatchmakingState'];
}

export function QueueForm({ games, state }: QueueFormProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const paddingBottom = useFloatingBarInset();
  const joining = useJoinQueue();
  const { game, getChoice, setChoice } = useQueueDraft(games, state);
  if (!game) {
    return null;
  }
  const choice = getChoice(game);
  const changeChoice = (change: Partial<Schemas['QueueChoice']>): void =>
    setChoice({ ...choice, ...change });
  const isNameTooLong = countCodePoints(choice.playerName.trim()) > limits.playerNameLength;

  return (
    <>
      <KeyboardAwareScrollView bottomOffset={24} keyboardShouldPersistTaps="handled">
        <View className="px-4 pb-4">
          <LastOutcome state={state} />
          <SectionHeader
            title={t('teamUp.game')}
            action={
              <TextButton
                label={t('teamUp.allGames')}
                onPress={() => navigation.navigate('GamePicker')}
              />
            }
          />
          <GameGrid
            games={games}
            selectedGame={game}
            onSelect={selected => setChoice(getChoice(selected))}
          />
          <SectionHeader
            title={t('teamUp.rank')}
            detail={t('teamUp.matches', { range: describeTierRange(t, game, choice.tierIndex) })}
          />
          <RankPicker
            key={game.id}
            game={game}
            value={choice.tierIndex}
            onChange={tierIndex => changeChoice({ tierIndex })}
          />
          <SectionHeader title={t('teamUp.teamSize')} detail={t('teamUp.includingYou')} />
          <TeamSizePicker
            maximum={game.maxTeamSize}
            value={choice.teamSize}
            onChange={teamSize => changeChoice({ teamSize })}
          />
          <PlayerDetails choice={choice} isNameTooLong={isNameTooLong} onChange={changeChoice} />
        </View>
      </KeyboardAwareScrollView>
      <View className="gap-2 px-4 pt-2" style={{ paddingBottom }}>
        {joining.error && <ErrorText>{describeError(t, joining.error)}</ErrorText>}
        <Button
          icon="account-group"
          label={t('teamUp.join')}
          isDisabled={isNameTooLong}
          isLoading={joining.isPending}
          onPress={() => joining.mutate(choice)}
        />
      </View>
    </>
  );
}
