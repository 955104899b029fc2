import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useBlockedUserIds } from '@features/friend';
import { useCurrentUser } from '@shared/account/AccountContext';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useNewMessages } from '@shared/realtime/useRealtimeEvent';
import { formatMessagePreview } from '../messagePreview';
import { useIsScreenVisible } from './useIsScreenVisible';

const MIN_INTERVAL_MS = 2000;

/** Has screen readers read the new messages of other users in `channelId`, while it is visible. */
export function useMessageAnnouncements(channelId: string): void {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const silentUserIds = [useCurrentUser().id, ...useBlockedUserIds()];
  const announcedAtMs = useRef(0);

  useNewMessages(messages => {
    const message = messages.findLast(
      item => item.channelId === channelId && !silentUserIds.includes(item.author.id),
    );
    if (message && isVisible && Date.now() - announcedAtMs.current >= MIN_INTERVAL_MS) {
      announcedAtMs.current = Date.now();
      const name = message.authorNickname ?? getDisplayName(t, message.author);
      AccessibilityInfo.announceForAccessibility(`${name}: ${formatMessagePreview(t, message)}`);
    }
  });
}
