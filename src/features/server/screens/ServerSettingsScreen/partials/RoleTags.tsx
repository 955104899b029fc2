import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { colors } from '@shared/theme/tokens';

export function RoleTags({ roles }: { roles: readonly Schemas['Role'][] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 px-4 py-3">
      {roles.map(role => (
        <View
          key={role.id}
          className="flex-row items-center gap-2 rounded-control bg-surface2 px-3 py-2"
        >
          <View
            className="h-2.5 w-2.5 rounded-pill"
            style={{ backgroundColor: role.color ?? colors.textTertiary }}
          />
          <Text variant="labelSmall" className="shrink">
            {role.name}
          </Text>
        </View>
      ))}
    </View>
  );
}
