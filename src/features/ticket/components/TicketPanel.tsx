import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { Button } from '@shared/components/Button';
import { useAction } from '@shared/hooks/useAction';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { TicketCard } from './TicketCard';

/** The card at the top of the panel channel. Its button opens the user's ticket. */
export function TicketPanel({
  serverId,
  buttonLabel,
}: {
  serverId: string;
  buttonLabel: string;
}): ReactElement | null {
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const cache = useServerCache(serverId);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const opening = useAction(async () => {
    const { channelId } = await http('post', '/servers/{serverId}/tickets', { path: { serverId } });
    await cache.refresh();
    // After a double tap, the first request has already opened the ticket.
    if (navigation.isFocused()) {
      navigation.push('Channel', { serverId, channelId });
    }
  });
  // The card and the keyboard together would leave no room for messages.
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <TicketCard>
      <Button
        isCompact
        icon="ticket-outline"
        label={buttonLabel}
        isLoading={opening.isPending}
        onPress={() => opening.mutate()}
      />
    </TicketCard>
  );
}
