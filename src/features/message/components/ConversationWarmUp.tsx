import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import { buildDirectChannel } from '../buildDirectChannel';
import { useFrameCount } from '../hooks/useFrameCount';
import type { MessageRowModel } from '../messageRows';
import { StaticConversation } from './StaticConversation';

/**
 * Lays out one invisible message in the second frame after a launch. That loads the modules and fonts
 * of a conversation, which would otherwise delay the first one that the user opens.
 */
export function ConversationWarmUp(): ReactElement | null {
  const currentUser = useCurrentUser();
  if (useFrameCount(2) !== 1) {
    return null;
  }
  const row: MessageRowModel = {
    key: '',
    author: currentUser,
    content: 'regular **bold**',
    createdAt: new Date().toISOString(),
    isGroupStart: true,
    isGroupEnd: true,
    isDayStart: true,
  };
  return (
    <View className="pointer-events-none absolute inset-0 opacity-0">
      <StaticConversation
        channel={{ ...buildDirectChannel('', 'group', ''), type: 'text' }}
        history={{ rows: [row], isStartLoaded: false }}
        ownRoleIds={[]}
        blockedUserIds={[]}
      />
    </View>
  );
}
