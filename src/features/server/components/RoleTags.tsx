import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { colors } from '@shared/theme/tokens';

export function RoleDot({ color = colors.textTertiary }: { color?: string }): ReactElement {
  return <View className="h-2.5 w-2.5 rounded-pill" style={{ backgroundColor: color }} />;
}

export function RoleTags({ roles }: { roles: readonly Schemas['Role'][] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {roles.map(role => (
        <View
          key={role.id}
          className="max-w-full flex-row items-center gap-1.5 rounded-control bg-surface3 px-3 py-1.5"
        >
          <RoleDot color={role.color} />
          <Text variant="labelSmall" className="shrink">
            {role.name}
          </Text>
        </View>
      ))}
    </View>
  );
}
