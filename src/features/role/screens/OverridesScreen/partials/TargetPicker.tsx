import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MemberList } from '@features/member';
import type { Schemas } from '@shared/api/types';
import { Chip } from '@shared/components/Chip';
import { EmptyState } from '@shared/components/EmptyState';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { ScrollContent } from '@shared/components/ScrollContent';
import { TextButton } from '@shared/components/TextButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useHardwareBack } from '@shared/navigation/useHardwareBack';
import { listInheritedPermissions } from '../../../overrideDrafts';

interface TargetPickerProps {
  server: Schemas['Server'];
  overrides: readonly Schemas['Override'][];
  onPick: (override: Schemas['Override']) => void;
  onCancel: () => void;
}

/** Chooses the role or the member of a new override. */
export function TargetPicker({
  server,
  overrides,
  onPick,
  onCancel,
}: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState<Schemas['OverrideTargetType']>('role');
  useHardwareBack(onCancel);
  const isNewTarget = (id: string): boolean => !overrides.some(({ targetId }) => targetId === id);
  // The flags describe rank only to a user who manages roles in the whole server.
  const isRankUnknown = !server.permissions.includes('manageRoles');
  const roles = server.roles.filter(
    role => isNewTarget(role.id) && (role.isManageable || isRankUnknown),
  );

  function pickTarget(targetId: string, roleIds: string[], user?: Schemas['User']): void {
    const inherited = listInheritedPermissions(server, overrides, roleIds);
    onPick({ targetType, targetId, user, allow: [], deny: [], inherited, isManageable: true });
  }

  return (
    <>
      <View className="flex-row gap-2 px-4 pb-3">
        <Chip
          label={t('serverSettings.roles')}
          isSelected={targetType === 'role'}
          onPress={() => setTargetType('role')}
        />
        <Chip
          label={t('members.title')}
          isSelected={targetType === 'member'}
          onPress={() => setTargetType('member')}
        />
        <View className="flex-1" />
        <TextButton label={t('common.cancel')} onPress={onCancel} />
      </View>
      {targetType === 'member' ? (
        <MemberList
          server={server}
          canSelect={({ user, actions }) =>
            isNewTarget(user.id) && (actions.includes('manageRoles') || isRankUnknown)
          }
          onSelect={({ user, roleIds }) => pickTarget(user.id, roleIds, user)}
        />
      ) : (
        <ScrollContent>
          {roles.length === 0 ? (
            <EmptyState
              icon="tag-multiple"
              title={t('overrides.noRolesTitle')}
              description={t('overrides.noRolesDescription')}
            />
          ) : (
            <ListGroup>
              {roles.map(({ id, name }) => (
                <MenuRow key={id} icon="tag" label={name} onPress={() => pickTarget(id, [id])} />
              ))}
            </ListGroup>
          )}
        </ScrollContent>
      )}
    </>
  );
}
