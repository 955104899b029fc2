import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { identityColors, shadows } from '@shared/theme/tokens';
import { catalog } from '../../../flow/catalog';
import type { Point } from '../../../flow/layout';
import type { FlowNode } from '../../../flow/tree';
import { NodeHeader } from './NodeHeader';

// It floats above the pointer, so that the thumb does not cover it.
const PREVIEW_STYLE = { position: 'absolute', left: -70, top: -76, width: 190 } as const;

/** Keeps the icon on screen when the pointer is at the left edge. */
const MIN_POINTER_X = 76;

interface DragPreviewProps {
  node: FlowNode;
  position: SharedValue<Point>;
}

export function DragPreview({ node, position }: DragPreviewProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(position.get().x, MIN_POINTER_X) },
      { translateY: position.get().y },
      { rotate: '-4deg' },
    ],
  }));
  return (
    <Animated.View style={[PREVIEW_STYLE, { pointerEvents: 'none' }, animatedStyle]}>
      <View
        aria-hidden
        className="rounded-[18px] border bg-surface4"
        style={{
          borderColor: identityColors[catalog[node.type].color].name,
          boxShadow: shadows.floating,
        }}
      >
        <NodeHeader node={node} />
      </View>
    </Animated.View>
  );
}
