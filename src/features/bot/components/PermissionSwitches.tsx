import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { ListGroup } from '@shared/components/ListGroup';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { setMembership } from '@shared/utils/setMembership';
import { permissionIcons } from '../appearance';

type Permission = Schemas['BotPermission'];

export const BOT_PERMISSIONS = Object.keys(permissionIcons) as Permission[];

interface PermissionSwitchesProps {
  title: string;
  permissions: readonly Permission[];
  /** The others are disabled. */
  grantablePermissions?: readonly Permission[];
  /** Those that the bot has through @everyone. They cannot be switched off. */
  inheritedPermissions?: readonly Permission[];
  value: readonly Permission[];
  onChange: (value: Permission[]) => void;
}

export function PermissionSwitches({
  title,
  permissions,
  grantablePermissions = permissions,
  inheritedPermissions = [],
  value,
  onChange,
}: PermissionSwitchesProps): ReactElement {
  const { t } = useTranslation();

  function describeLock(permission: Permission): string | undefined {
    if (inheritedPermissions.includes(permission)) {
      return t('bots.inherited');
    }
    return grantablePermissions.includes(permission) ? undefined : t('bots.notGrantable');
  }

  return (
    <ListGroup title={title}>
      {BOT_PERMISSIONS.filter(permission => permissions.includes(permission)).map(permission => {
        const lockReason = describeLock(permission);
        return (
          <SwitchRow
            key={permission}
            icon={permissionIcons[permission]}
            label={t(`bots.permissions.${permission}`)}
            description={lockReason}
            value={value.includes(permission)}
            onChange={
              lockReason ? undefined : isOn => onChange(setMembership(value, permission, isOn))
            }
          />
        );
      })}
    </ListGroup>
  );
}
