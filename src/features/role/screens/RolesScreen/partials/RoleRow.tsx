import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface RoleRowProps {
  serverId: string;
  role: Schemas['Role'];
  /** Controls that replace the chevron. */
  children?: ReactNode;
}

export function RoleRow({ serverId, role, children }: RoleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View className="mx-4 my-[3px] flex-row items-center rounded-input bg-surface1">
      <Touchable
        disabled={!role.isManageable}
        onPress={() => navigation.navigate('EditRole', { serverId, roleId: role.id })}
        className="min-h-header flex-1 flex-row items-center gap-3 px-3.5 py-2"
      >
        <Icon name={role.id === serverId ? 'account-multiple' : 'tag'} tint={role.color} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {role.name}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {role.permissions.includes('administrator')
              ? t('permissions.administrator')
              : t('roles.permissionCount', { count: role.permissions.length })}
          </Text>
        </View>
        {!children && (
          <Icon name={role.isManageable ? 'chevron-right' : 'lock'} color="textTertiary" />
        )}
      </Touchable>
      {children}
    </View>
  );
}
