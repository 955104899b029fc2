import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { presenceIcons } from '@features/friend';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';

interface PresenceTagProps {
  presence: Schemas['Presence'];
  label: string;
  hasChevron?: boolean;
}

export function PresenceTag({
  presence,
  label,
  hasChevron = false,
}: PresenceTagProps): ReactElement {
  const { name, color } = presenceIcons[presence];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-pill px-2 py-1',
        presence === 'online' ? 'bg-statusActiveContainer' : 'bg-surface2',
      )}
    >
      <Icon name={name} size={11} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={16} color={color} />}
    </View>
  );
}
