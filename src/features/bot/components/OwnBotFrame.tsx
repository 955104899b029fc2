import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '@shared/api/types';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useOwnBot } from '../hooks/useBots';

interface OwnBotFrameProps {
  botId: string;
  title: string;
  children: (ownBot: Schemas['OwnBot']) => ReactNode;
}

/** A stack screen about one of the user's bots, with its loading, error and offline states. */
export function OwnBotFrame({ botId, title, children }: OwnBotFrameProps): ReactElement {
  const query = useOwnBot(botId);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <OfflineBanner />
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
