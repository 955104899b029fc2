import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { Point } from '../../../flow/layout';
import type { FlowNode } from '../../../flow/tree';

const LONG_PRESS_DELAY_MS = 250;

/** Each pointer is in window coordinates. */
export interface DragHandlers {
  onStart: (node: FlowNode, pointer: Point) => void;
  onMove: (pointer: Point) => void;
  onEnd: (isDropped: boolean) => void;
}

const [DragContext, useDragHandlers] = createRequiredContext<DragHandlers>('DragContext');

export { DragContext };

interface DraggableProps {
  /** Returns the node to drag, or undefined to refuse the drag. */
  getNode: () => FlowNode | undefined;
  isDragged: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** Starts a drag after a long press, so that a swipe still scrolls. */
export function Draggable({ getNode, isDragged, style, children }: DraggableProps): ReactElement {
  const { onStart, onMove, onEnd } = useDragHandlers();
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DELAY_MS)
    .runOnJS(true)
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      const node = getNode();
      if (node) {
        onStart(node, { x, y });
      }
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => onMove({ x, y }))
    .onEnd((_event, isSuccessful) => onEnd(isSuccessful));
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={style}>
        {/* The new key remounts the content, which ends the press that began on it. */}
        <View key={String(isDragged)} className="grow" style={{ opacity: isDragged ? 0.45 : 1 }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
