import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddToServerRow } from '@features/bot';
import { useServer } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useFlowEditor } from '../../../hooks/useFlowEditor';

interface PublicationSheetProps {
  botName: string;
  publication: Schemas['FlowPublication'];
  onOpenConsent: (serverId: string) => void;
  onClose: () => void;
}

export function PublicationSheet({
  botName,
  publication: { version, serversToReview },
  onOpenConsent,
  onClose,
}: PublicationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { botId, serverId } = useFlowEditor();
  return (
    <Sheet label={t('builder.publishedTitle', { name: botName })} onClose={onClose}>
      {close => {
        function openConsent(id: string): void {
          close();
          onOpenConsent(id);
        }
        return (
          <>
            <View className="items-center gap-1.5 px-2 py-3">
              <IconTile icon="rocket-launch" color="blue" size={56} />
              <Text role="heading" variant="titleLarge" className="mt-2 text-center">
                {t('builder.publishedTitle', { name: botName })}
              </Text>
              <Text color="textSecondary" className="text-center">
                {t('builder.publishedDescription', { version })}
              </Text>
            </View>
            {serverId !== undefined && (
              <InstallButton botId={botId} serverId={serverId} onPress={openConsent} />
            )}
            <ListGroup isNested>
              {serversToReview.map(({ id, name }) => (
                <MenuRow
                  key={id}
                  icon="alert"
                  tone="warning"
                  label={name}
                  description={t('builder.reviewServer')}
                  onPress={() => openConsent(id)}
                />
              ))}
              <AddToServerRow onSelect={openConsent} />
            </ListGroup>
            <Button variant="secondary" label={t('common.done')} onPress={close} />
          </>
        );
      }}
    </Sheet>
  );
}

interface InstallButtonProps {
  botId: string;
  serverId: string;
  onPress: (serverId: string) => void;
}

/** Offers the server from which the builder was opened, unless it has the bot. */
function InstallButton({ botId, serverId, onPress }: InstallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const server = useServer(serverId).data;
  if (!server || server.roles.some(role => role.botId === botId)) {
    return null;
  }
  return (
    <Button label={t('bots.addTo', { name: server.name })} onPress={() => onPress(serverId)} />
  );
}
