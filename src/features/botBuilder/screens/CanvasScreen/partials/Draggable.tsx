import { type ReactElement, type ReactNode, useState } from 'react';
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
  /** The content must ignore a press while `isHeld`, because that press is the drag. */
  children: (isHeld: boolean) => ReactNode;
}

/** Starts a drag after a long press, so that a swipe still scrolls. */
export function Draggable({ getNode, isDragged, style, children }: DraggableProps): ReactElement {
  const { onStart, onMove, onEnd } = useDragHandlers();
  const [isHeld, setIsHeld] = useState(false);
  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DELAY_MS)
    .runOnJS(true)
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      setIsHeld(true);
      const node = getNode();
      if (node) {
        onStart(node, { x, y });
      }
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => onMove({ x, y }))
    .onEnd((_event, isSuccessful) => {
      onEnd(isSuccessful);
      // The release is also reported as a press, directly after this callback.
      setTimeout(() => setIsHeld(false), 0);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        aria-disabled={isDragged}
        collapsable={false}
        style={[style, { opacity: isDragged ? 0.45 : 1 }]}
      >
        {children(isHeld)}
      </View>
    </GestureDetector>
  );
}
