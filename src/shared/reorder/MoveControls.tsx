import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@shared/components/IconButton';
import { useTranslation } from '@shared/i18n/useTranslation';

interface MoveControlsProps {
  name: string;
  /** Absent when the row cannot move in that direction. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

/** The alternative to dragging a row of a `ReorderableList`. */
export function MoveControls({ name, onMoveUp, onMoveDown }: MoveControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <View className="w-touch">
        {onMoveUp && (
          <IconButton
            icon="arrow-up"
            color="primary"
            label={t('reorder.up', { name })}
            onPress={onMoveUp}
          />
        )}
      </View>
      <View className="w-touch">
        {onMoveDown && (
          <IconButton
            icon="arrow-down"
            color="primary"
            label={t('reorder.down', { name })}
            onPress={onMoveDown}
          />
        )}
      </View>
    </View>
  );
}
