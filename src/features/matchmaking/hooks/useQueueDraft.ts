import type { Schemas } from '@shared/api/types';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';

type Choice = Schemas['QueueChoice'];

interface QueueDraft {
  gameId: string;
  choiceByGame: Partial<Record<string, Choice>>;
}

const queueDraftFormat: StoredFormat<QueueDraft> = { name: 'queue-draft', migrations: [] };

interface QueueDraftEditor {
  game: Schemas['Game'] | undefined;
  getChoice: (game: Schemas['Game']) => Choice;
  setChoice: (choice: Choice) => void;
}

/** The queue form, remembered per game. On a new device it starts from the account's last ticket. */
export function useQueueDraft(
  games: readonly Schemas['Game'][],
  state: Schemas['MatchmakingState'] | undefined,
): QueueDraftEditor {
  const [draft, setDraft] = useStoredValue(queueDraftFormat);
  const lastChoice = state?.ticket?.choice;
  const gameId = draft?.gameId ?? lastChoice?.gameId;

  return {
    game: games.find(({ id }) => id === gameId) ?? games[0],
    getChoice: game =>
      draft?.choiceByGame[game.id] ??
      (lastChoice?.gameId === game.id
        ? lastChoice
        : {
            gameId: game.id,
            teamSize: game.maxTeamSize,
            region: lastChoice?.region,
            playerName: state?.playerNames[game.id] ?? '',
          }),
    setChoice: choice =>
      setDraft({
        gameId: choice.gameId,
        choiceByGame: { ...draft?.choiceByGame, [choice.gameId]: choice },
      }),
  };
}
