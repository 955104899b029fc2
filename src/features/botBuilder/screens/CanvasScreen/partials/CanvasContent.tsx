import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getBranchLabel } from '../../../flow/describeNode';
import type { FlowLayout, Rect } from '../../../flow/layout';
import { getSlotKey, type Slot } from '../../../flow/tree';
import type { NodeDrag } from '../../../services/NodeDragController';
import { CanvasNode } from './CanvasNode';
import { CanvasText } from './CanvasText';
import { Draggable } from './Draggable';
import { AddButton, DropTarget } from './SlotViews';

interface CanvasContentProps {
  layout: FlowLayout;
  drag: NodeDrag | null;
  onEditNode: (nodeId: string) => void;
  onOpenSlot: (slot: Slot) => void;
}

function getRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function CanvasContent({
  layout,
  drag,
  onEditNode,
  onOpenSlot,
}: CanvasContentProps): ReactElement {
  const { t } = useTranslation();
  const visibleSlots = drag?.candidates ?? layout.slots.filter(({ isLast }) => isLast);
  // Solid lines cover the faint ones that they overlap.
  const lines = [...layout.lines].sort((a, b) => Number(b.isFaint) - Number(a.isFaint));
  return (
    <>
      {lines.map(({ rect, isFaint }, index) => (
        <View
          key={index}
          className={isFaint ? 'bg-surface3' : 'bg-primaryStrong'}
          style={getRectStyle(rect)}
        />
      ))}
      {layout.labels.map(({ branch, rect }) => (
        <View key={branch.id} className="items-center" style={getRectStyle(rect)}>
          <View className="max-w-full grow justify-center rounded-tag bg-surface3 px-2.5">
            <CanvasText variant="labelSmall" color="textSecondary">
              {getBranchLabel(t, branch)}
            </CanvasText>
          </View>
        </View>
      ))}
      {layout.nodes.map(({ node, rect }) => (
        <Draggable
          key={node.id}
          getNode={() => node}
          isDragged={drag?.node.id === node.id}
          style={getRectStyle(rect)}
        >
          {isHeld => (
            <CanvasNode node={node} width={rect.width} onEdit={isHeld ? undefined : onEditNode} />
          )}
        </Draggable>
      ))}
      {visibleSlots.map(({ slot, rect, isLast }) => (
        <View key={getSlotKey(slot)} style={getRectStyle(rect)}>
          {drag ? (
            <DropTarget isLast={isLast} isActive={slot === drag.target} />
          ) : (
            <AddButton slot={slot} onPress={() => onOpenSlot(slot)} />
          )}
        </View>
      ))}
    </>
  );
}
