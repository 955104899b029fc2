import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useServerCache } from '@features/server';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import { hasFailureCode } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import { DangerRow } from '@shared/components/DangerRow';
import { EditorForm } from '@shared/components/EditorForm';
import { Hint } from '@shared/components/Hint';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { useToast } from '@shared/components/Toast';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { BotSummary } from '../../../components/BotSummary';
import { PermissionSwitches } from '../../../components/PermissionSwitches';
import { describeOrigin } from '../../../describeBot';
import { useRefreshBots } from '../../../hooks/useBots';
import { SettingRows } from './SettingRows';

const INSTALLATION_ROUTE = '/servers/{serverId}/bots/{botId}';

const consentSchema = z.object({
  permissions: z.array(z.custom<Schemas['BotPermission']>()),
  settings: z.array(z.custom<Schemas['BotSetting']>()),
});

interface ConsentFormProps {
  server: Schemas['Server'];
  botId: string;
  consent: Schemas['BotConsent'];
  /** The bot has a newer version than `consent`. */
  onOutdated: () => void;
}

export function ConsentForm({
  server,
  botId,
  consent,
  onOutdated,
}: ConsentFormProps): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const currentUser = useCurrentUser();
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const refreshBots = useRefreshBots();
  const serverCache = useServerCache(server.id);
  const { bot, version, installation, grantablePermissions } = consent;
  const serverId = server.id;
  const path = { serverId, botId };
  const everyoneRole = server.roles.find(({ id }) => id === serverId);
  const inheritedPermissions = bot.permissions.filter(permission =>
    everyoneRole?.permissions.includes(permission),
  );

  async function finishChange(confirmation: string): Promise<void> {
    await Promise.all([refreshBots(), serverCache.refresh()]);
    showToast(confirmation);
    closeScreen();
  }

  const form = useSubmitForm({
    schema: consentSchema,
    defaultValues: {
      // An installed bot gains no permission beyond those of @everyone unless the user switches it on.
      permissions: grantablePermissions.filter(
        permission =>
          !installation ||
          [...installation.permissions, ...inheritedPermissions].includes(permission),
      ),
      settings: consent.settings,
    },
    onSubmit: async values => {
      try {
        await http('put', INSTALLATION_ROUTE, { path, body: { ...values, version } });
      } catch (error) {
        if (hasFailureCode(error, 'bot_outdated')) {
          showToast(t('errors.bot_outdated'), 'error');
          onOutdated();
        }
        throw error;
      }
      await finishChange(t(installation ? 'bots.saved' : 'bots.installed', { name: bot.name }));
    },
  });
  const permissions = useController({ control: form.control, name: 'permissions' }).field;
  const settings = useController({ control: form.control, name: 'settings' }).field;
  const isEditable = bot.kind === 'flow' && bot.owner?.id === currentUser.id && installation;
  const isIncomplete = bot.permissions.some(item => !permissions.value.includes(item));

  return (
    <EditorForm
      form={form}
      submitLabel={installation ? t('common.save') : t('bots.addTo', { name: server.name })}
      footer={
        (bot.template ?? installation) && (
          <ListGroup>
            {bot.template && (
              <MenuRow
                icon="content-copy"
                tone="accent"
                label={t('bots.copyTemplate')}
                onPress={() => navigation.push('CreateBot', { serverId, template: bot.template })}
              />
            )}
            {isEditable && (
              <MenuRow
                icon="puzzle"
                tone="accent"
                label={t('bots.openBuilder')}
                onPress={() => navigation.replace('BotBuilder', path)}
              />
            )}
            {installation && (
              <DangerRow
                icon="robot-off-outline"
                label={t('bots.remove')}
                title={t('bots.removeTitle', { name: bot.name })}
                description={t('bots.removeDescription')}
                confirmLabel={t('common.remove')}
                perform={async () => {
                  await http('delete', INSTALLATION_ROUTE, { path });
                  await finishChange(t('bots.removed', { name: bot.name }));
                }}
              />
            )}
          </ListGroup>
        )
      }
    >
      <BotSummary bot={bot} caption={describeOrigin(t, bot)} />
      {installation?.needsReview && <Hint icon="update">{t('bots.reviewHint')}</Hint>}
      <View className="gap-2">
        {bot.permissions.length > 0 && (
          <PermissionSwitches
            title={t('bots.consentPermissions')}
            permissions={bot.permissions}
            grantablePermissions={grantablePermissions}
            inheritedPermissions={inheritedPermissions}
            value={permissions.value}
            onChange={permissions.onChange}
          />
        )}
        {isIncomplete && <Hint icon="alert-outline">{t('bots.incompleteHint')}</Hint>}
        <Hint icon="shield-check-outline">{t('bots.privacyHint')}</Hint>
      </View>
      {settings.value.length > 0 && (
        <SettingRows server={server} settings={settings.value} onChange={settings.onChange} />
      )}
    </EditorForm>
  );
}
