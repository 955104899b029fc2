import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { RoleDot } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Chip } from '@shared/components/Chip';
import { IconButton } from '@shared/components/IconButton';
import { UserAvatar } from '@shared/components/UserAvatar';
import { useTranslation } from '@shared/i18n/useTranslation';

interface TargetChipsProps {
  server: Schemas['Server'];
  overrides: readonly Schemas['Override'][];
  selectedId: string;
  onSelect: (targetId: string) => void;
  onAdd: () => void;
}

export function TargetChips({
  server,
  overrides,
  selectedId,
  onSelect,
  onAdd,
}: TargetChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2 pb-3 pe-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      >
        {overrides.map(({ targetId, user }) => {
          const role = server.roles.find(({ id }) => id === targetId);
          return (
            <Chip
              key={targetId}
              label={user?.username ?? role?.name ?? ''}
              isSelected={targetId === selectedId}
              leading={
                user ? (
                  <UserAvatar user={user} size={24} />
                ) : (
                  targetId !== server.id && <RoleDot color={role?.color} />
                )
              }
              onPress={() => onSelect(targetId)}
            />
          );
        })}
      </ScrollView>
      <IconButton
        icon="plus"
        color="primary"
        label={t('overrides.add')}
        onPress={onAdd}
        className="bg-surface2"
      />
    </View>
  );
}
