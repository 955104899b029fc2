import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ServerScreen, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Hint } from '@shared/components/Hint';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { ArrangeButton } from '@shared/reorder/ArrangeButton';
import { moveToGap } from '@shared/reorder/dropTarget';
import { MoveControls } from '@shared/reorder/MoveControls';
import { ReorderableList } from '@shared/reorder/ReorderableList';
import { RoleRow } from './partials/RoleRow';

export function RolesScreen({ navigation, route }: ScreenProps<'Roles'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const [isArranging, setIsArranging] = useState(false);
  return (
    <ServerScreen
      serverId={serverId}
      title={t('serverSettings.roles')}
      actions={<ArrangeButton isArranging={isArranging} onChange={setIsArranging} />}
    >
      {server => (
        <>
          <View className="gap-3 px-4 pb-3 pt-1">
            <Button
              isCompact
              icon="plus"
              label={t('roles.new')}
              onPress={() => navigation.navigate('EditRole', { serverId })}
            />
            <Hint icon="gesture-tap-hold">{t('roles.dragHint')}</Hint>
          </View>
          <RoleList server={server} isArranging={isArranging} />
        </>
      )}
    </ServerScreen>
  );
}

function RoleList({
  server,
  isArranging,
}: {
  server: Schemas['Server'];
  isArranging: boolean;
}): ReactElement {
  const { http } = useAccountScope();
  const { bottom } = useSafeAreaInsets();
  const { id: serverId, roles } = server;
  const cache = useServerCache(serverId);
  const saving = useAction((orderedRoles: Schemas['Role'][]) => {
    const body = { roleIds: orderedRoles.slice(0, -1).map(({ id }) => id) };
    return cache.applyOptimistically(
      { roles: orderedRoles },
      http('put', '/servers/{serverId}/role-order', { path: { serverId }, body }),
    );
  });
  const isMovable = (role?: Schemas['Role']): boolean =>
    role !== undefined && role.isManageable && role.id !== serverId;

  function moveRole(index: number, gapIndex: number): void {
    // The movable roles lie between those that outrank the user and @everyone.
    const allowedGapIndex = Math.min(
      Math.max(gapIndex, roles.findIndex(isMovable)),
      roles.length - 1,
    );
    saving.mutate(moveToGap(roles, index, allowedGapIndex));
  }

  return (
    <ReorderableList
      items={roles}
      isEnabled
      canDrag={isMovable}
      onDrop={moveRole}
      bottomInset={bottom + 16}
      renderRow={(role, index) => (
        <RoleRow serverId={serverId} role={role}>
          {isArranging && isMovable(role) && (
            <MoveControls
              name={role.name}
              onMoveUp={isMovable(roles[index - 1]) ? () => moveRole(index, index - 1) : undefined}
              onMoveDown={
                isMovable(roles[index + 1]) ? () => moveRole(index, index + 2) : undefined
              }
            />
          )}
        </RoleRow>
      )}
    />
  );
}
