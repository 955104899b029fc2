import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { DangerRow, DeleteRow } from '@shared/components/DangerRow';
import { Hint } from '@shared/components/Hint';
import { IconButton } from '@shared/components/IconButton';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { AddToServerRow } from '../../../components/AddToServerRow';
import { BotSummary } from '../../../components/BotSummary';
import { BOT_PERMISSIONS, PermissionSwitches } from '../../../components/PermissionSwitches';
import { TokenCard } from '../../../components/TokenCard';
import { describeOwnBot, isInstallable } from '../../../describeBot';
import { useRefreshBots } from '../../../hooks/useBots';

interface OwnBotDetailsProps {
  ownBot: Schemas['OwnBot'];
  serverId?: string;
}

export function OwnBotDetails({ ownBot, serverId }: OwnBotDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const refreshBots = useRefreshBots();
  const [newToken, setNewToken] = useState<string>();
  const { bot } = ownBot;
  const path = { botId: bot.id };
  const update = useAction((body: Schemas['BotUpdate']) =>
    http('patch', '/bots/{botId}', { path, body }).then(refreshBots),
  );
  const pendingChange = update.isPending ? update.variables : undefined;
  const canInstall = isInstallable(ownBot);

  return (
    <ScrollContent>
      <BotSummary
        bot={bot}
        caption={describeOwnBot(t, ownBot)}
        action={
          <IconButton
            icon="pencil"
            label={t('bots.edit')}
            onPress={() => navigation.navigate('EditBot', path)}
            className="bg-surface0/60"
          />
        }
      />
      {bot.kind === 'flow' && (
        <Button
          icon="puzzle"
          label={t('bots.openBuilder')}
          onPress={() => navigation.navigate('BotBuilder', { ...path, serverId })}
        />
      )}
      <ListGroup>
        {canInstall && (
          <AddToServerRow
            onSelect={id => navigation.navigate('BotConsent', { ...path, serverId: id })}
          />
        )}
        {bot.kind === 'flow' && (
          <MenuRow
            icon="history"
            label={t('bots.runLog')}
            onPress={() => navigation.navigate('FlowRuns', path)}
          />
        )}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon="earth"
          label={t('bots.makePublic')}
          description={t(canInstall ? 'bots.makePublicHint' : 'errors.bot_not_published')}
          value={pendingChange?.isPublic ?? ownBot.isPublic}
          onChange={canInstall ? isPublic => update.mutate({ isPublic }) : undefined}
        />
      </ListGroup>
      {bot.kind === 'code' && (
        <>
          <ListGroup>
            <DangerRow
              icon="key-change"
              label={t('bots.rotate')}
              title={t('bots.rotateTitle')}
              description={t('bots.rotateDescription')}
              confirmLabel={t('bots.rotateConfirm')}
              perform={async () => {
                setNewToken((await http('post', '/bots/{botId}/token', { path })).token);
              }}
            />
          </ListGroup>
          {newToken !== undefined && <TokenCard token={newToken} />}
          <View className="gap-2">
            <PermissionSwitches
              title={t('bots.requestedPermissions')}
              permissions={BOT_PERMISSIONS}
              value={pendingChange?.permissions ?? bot.permissions}
              onChange={permissions => update.mutate({ permissions })}
            />
            <Hint>{t('bots.requestedPermissionsHint')}</Hint>
          </View>
        </>
      )}
      <ListGroup>
        <DeleteRow
          name={bot.name}
          label={t('bots.delete')}
          description={t('bots.deleteDescription')}
          perform={async () => {
            await http('delete', '/bots/{botId}', { path });
            closeScreen();
            await refreshBots();
          }}
        />
      </ListGroup>
    </ScrollContent>
  );
}
