import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { DetailRow } from '@shared/components/DetailRow';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { useTranslation } from '@shared/i18n/useTranslation';

export function OwnedServers({
  successions,
}: {
  successions: readonly Schemas['ServerSuccession'][];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <ListGroup title={t('deleteAccount.ownedServers')}>
        {successions.map(({ server, successor }) => (
          <DetailRow
            key={server.id}
            leading={
              <Avatar id={server.id} name={server.name} imageUrl={server.iconUrl} size={40} />
            }
            title={server.name}
            description={
              successor
                ? t('deleteAccount.serverPasses', { username: successor.username })
                : t('deleteAccount.serverDeleted')
            }
            descriptionColor={successor ? 'textTertiary' : 'danger'}
          />
        ))}
      </ListGroup>
      <Hint>{t('deleteAccount.successorHint')}</Hint>
    </View>
  );
}
