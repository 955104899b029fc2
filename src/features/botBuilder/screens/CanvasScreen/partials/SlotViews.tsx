import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { describeSlot } from '../../../flow/describeNode';
import type { Slot } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import { CanvasText } from './CanvasText';

const DASHED_CLASSES =
  'grow flex-row items-center justify-center gap-1.5 rounded-[18px] border-2 border-dashed';

/** A slot that accepts the dragged node. */
export function DropTarget({
  isLast,
  isActive,
}: {
  isLast: boolean;
  isActive: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (!isLast && !isActive) {
    return <View className="m-auto h-1.5 w-10 rounded-pill bg-primaryStrong/50" />;
  }
  return (
    <View
      className={clsx(
        DASHED_CLASSES,
        isActive ? 'border-primaryStrong bg-surface1' : 'border-surface4',
        !isLast && 'my-0.5',
      )}
    >
      {isActive && (
        <CanvasText variant="labelSmall" color="primary">
          {t('builder.dropHere')}
        </CanvasText>
      )}
    </View>
  );
}

/** The button at the end of a branch, or below the last script. */
export function AddButton({ slot, onPress }: { slot: Slot; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { flow } = useFlowEditor();
  if (slot.branchId === undefined) {
    return (
      <Touchable onPress={onPress} className={clsx(DASHED_CLASSES, 'border-surface4')}>
        <Icon name="plus" size={18} color="textSecondary" />
        <CanvasText variant="labelSmall" color="textSecondary">
          {t('builder.addTrigger')}
        </CanvasText>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('builder.addBlockAt', { slot: describeSlot(t, flow, slot) })}
      onPress={onPress}
      className="h-touch w-touch items-center self-center"
    >
      <View className="h-8 w-8 items-center justify-center rounded-pill bg-surface3">
        <Icon name="plus" size={20} color="primary" />
      </View>
    </Touchable>
  );
}
