import type { ReactElement } from 'react';
import { ServerScreen } from '@features/server';
import { MissingState } from '@shared/components/MissingState';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { RoleForm } from './partials/RoleForm';

export function EditRoleScreen({ route }: ScreenProps<'EditRole'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, roleId } = route.params;
  return (
    <ServerScreen serverId={serverId} title={t(roleId ? 'roles.edit' : 'roles.new')}>
      {server => {
        const role = server.roles.find(({ id }) => id === roleId);
        return roleId && !role ? <MissingState /> : <RoleForm server={server} role={role} />;
      }}
    </ServerScreen>
  );
}
