import type { ReactElement } from 'react';
import { ServerCard, ServerScreen } from '@features/server';
import { IconButton } from '@shared/components/IconButton';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { listSettingsSections } from '../../settingsSections';
import { MembershipActions } from './partials/MembershipActions';

export function ServerSettingsScreen({
  navigation,
  route,
}: ScreenProps<'ServerSettings'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;

  return (
    <ServerScreen serverId={serverId} title={t('serverSettings.title')}>
      {server => (
        <ScrollContent>
          <ServerCard
            server={server}
            action={
              server.permissions.includes('manageServer') && (
                <IconButton
                  icon="pencil"
                  label={t('editServer.title')}
                  onPress={() => navigation.navigate('EditServer', { serverId })}
                  className="bg-surface0/60"
                />
              )
            }
          />
          {listSettingsSections(t, server).map(({ title, tone, links }) => (
            <ListGroup key={title} title={title}>
              {links.map(link => (
                <MenuRow
                  key={link.route}
                  icon={link.icon}
                  tone={tone}
                  label={link.label}
                  value={link.value}
                  badge={link.badge}
                  onPress={() => navigation.navigate(link.route, { serverId })}
                />
              ))}
            </ListGroup>
          ))}
          <MembershipActions server={server} />
        </ScrollContent>
      )}
    </ServerScreen>
  );
}
