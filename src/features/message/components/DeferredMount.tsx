import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFrameCount } from '../hooks/useFrameCount';

/** The second frame lets a list scroll to its position before it is uncovered. */
const PLACEHOLDER_FRAME_COUNT = 2;

interface DeferredMountProps {
  /** It must cover its parent. Without one at the first render, `children` mount at once. */
  placeholder?: ReactElement;
  children: ReactNode;
}

/** Draws `placeholder` in the first frame, and then mounts `children` behind it. */
export function DeferredMount({ placeholder, children }: DeferredMountProps): ReactElement {
  const [coveredFrameCount] = useState(placeholder ? PLACEHOLDER_FRAME_COUNT : 0);
  const frameCount = useFrameCount(coveredFrameCount);
  const isCovered = frameCount < coveredFrameCount;
  return (
    <View className="flex-1">
      {(frameCount > 0 || !isCovered) && children}
      {isCovered && placeholder}
    </View>
  );
}
