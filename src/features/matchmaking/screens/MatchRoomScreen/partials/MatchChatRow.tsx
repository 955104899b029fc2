import type { ReactElement } from 'react';
import { describeUnread, UnreadBadge, useChannelsUnread } from '@features/unread';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

export function MatchChatRow({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unread = useChannelsUnread([matchId]);
  return (
    <ListRow
      icon="message-text-outline"
      label={t('match.chat')}
      statusDescription={describeUnread(t, unread, 'messages')}
      trailing={
        <>
          <UnreadBadge count={unread.mentionCount} />
          <Icon name="chevron-right" color="textTertiary" />
        </>
      }
      onPress={() => navigation.navigate('MatchChat', { matchId })}
    />
  );
}
