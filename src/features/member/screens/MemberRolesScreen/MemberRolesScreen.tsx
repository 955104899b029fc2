import type { ReactElement } from 'react';
import { ServerScreen } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { ListGroup } from '@shared/components/ListGroup';
import { QueryView } from '@shared/components/QueryView';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useMember } from '../../hooks/useMembers';

export function MemberRolesScreen({ navigation, route }: ScreenProps<'MemberRoles'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId, user } = route.params;
  const query = useMember(serverId, user.id);

  async function saveRole(roleId: string, isAssigned: boolean): Promise<void> {
    await http(
      isAssigned ? 'put' : 'delete',
      '/servers/{serverId}/members/{userId}/roles/{roleId}',
      { path: { serverId, userId: user.id, roleId } },
    );
    await query.refetch();
  }

  return (
    <ServerScreen serverId={serverId} title={t('member.editRoles')} subtitle={user.username}>
      {({ roles }) =>
        roles.length === 1 ? (
          <EmptyState
            icon="tag-multiple"
            title={t('roles.emptyTitle')}
            description={t('roles.emptyDescription')}
            action={
              <Button
                isCompact
                label={t('roles.new')}
                onPress={() => navigation.navigate('EditRole', { serverId })}
              />
            }
          />
        ) : (
          <QueryView query={query}>
            {({ member }) => (
              <ScrollContent>
                <ListGroup>
                  {roles.slice(0, -1).map(role => (
                    <RoleSwitch
                      key={role.id}
                      role={role}
                      isAssigned={member.roleIds.includes(role.id)}
                      onSave={isAssigned => saveRole(role.id, isAssigned)}
                    />
                  ))}
                </ListGroup>
              </ScrollContent>
            )}
          </QueryView>
        )
      }
    </ServerScreen>
  );
}

interface RoleSwitchProps {
  role: Schemas['Role'];
  isAssigned: boolean;
  onSave: (isAssigned: boolean) => Promise<void>;
}

function RoleSwitch({ role, isAssigned, onSave }: RoleSwitchProps): ReactElement {
  const { t } = useTranslation();
  const saving = useAction(onSave);
  return (
    <SwitchRow
      label={role.name}
      description={role.isAssignable ? undefined : t('roles.notAssignable')}
      value={saving.isPending ? saving.variables : isAssigned}
      onChange={role.isAssignable ? saving.mutate : undefined}
    />
  );
}
