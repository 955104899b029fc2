import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const AT_END_DISTANCE = 48;
const FAR_VIEWPORT_COUNT = 1.5;

type Position = 'end' | 'near' | 'far';

interface ScrollPosition<Item> {
  position: Position;
  /** Call it before scrolling to, or away from, the end. */
  setIsFollowing: (isFollowing: boolean) => void;
  listProps: Partial<FlashListProps<Item>>;
}

/**
 * Keeps a list at its end until the user scrolls up, which also closes the keyboard. FlashList's own autoscroll stops for good
 * when rows arrive faster than it scrolls. A list follows only while `isEndLoaded`.
 */
export function useScrollPosition<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  startsAtEnd: boolean,
  isEndLoaded: boolean,
): ScrollPosition<Item> {
  const [position, setPosition] = useState<Position>(startsAtEnd ? 'end' : 'near');
  const isFollowing = useRef(startsAtEnd);
  const isDragging = useRef(false);
  const rowsHeight = useRef(0);
  /** The height of the content at the last scroll event. */
  const scrolledHeight = useRef(0);
  const metrics = useRef({ offset: 0, contentHeight: Infinity, viewportHeight: 0 });

  function followEnd(): void {
    if (isFollowing.current && isEndLoaded && !isDragging.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  /**
   * FlashList's first layout holds only the last row, and the rows above it would follow over
   * several frames. `scrollToIndex` renders them before the first frame.
   */
  function renderLastViewport(): void {
    const rowCount = listRef.current?.props.data?.length ?? 0;
    void listRef.current?.scrollToIndex({ index: rowCount - 1, animated: false });
  }

  function updateMetrics(change: Partial<typeof metrics.current>): void {
    const { offset, contentHeight, viewportHeight } = Object.assign(metrics.current, change);
    const distanceToEnd = contentHeight - offset - viewportHeight;
    if (distanceToEnd < AT_END_DISTANCE && viewportHeight > 0) {
      isFollowing.current = isEndLoaded;
    }
    const isFar = viewportHeight > 0 && distanceToEnd > viewportHeight * FAR_VIEWPORT_COUNT;
    const distantPosition = isFar ? 'far' : 'near';
    setPosition(isFollowing.current ? 'end' : distantPosition);
  }

  return {
    position,
    setIsFollowing: value => {
      isFollowing.current = value;
    },
    listProps: {
      // This runs before the frame is drawn, and `onContentSizeChange` after it.
      onCommitLayoutEffect: () => {
        if (startsAtEnd && rowsHeight.current === 0) {
          renderLastViewport();
        }
        const height = listRef.current?.getChildContainerDimensions().height ?? 0;
        if (height !== rowsHeight.current) {
          rowsHeight.current = height;
          followEnd();
        }
      },
      onContentSizeChange: (_width, contentHeight) => {
        followEnd();
        updateMetrics({ contentHeight });
      },
      onLayout: ({ nativeEvent: { layout } }) => {
        followEnd();
        updateMetrics({ viewportHeight: layout.height });
      },
      onScrollBeginDrag: () => {
        isDragging.current = true;
        Keyboard.dismiss();
      },
      onScrollEndDrag: () => {
        isDragging.current = false;
      },
      onScroll: ({ nativeEvent: { contentSize, contentOffset } }) => {
        // The list also lowers its offset when rows above the viewport are removed or resized.
        const isByUser = isDragging.current || contentSize.height === scrolledHeight.current;
        if (isByUser && contentOffset.y < metrics.current.offset) {
          isFollowing.current = false;
        }
        scrolledHeight.current = contentSize.height;
        updateMetrics({ offset: contentOffset.y, contentHeight: contentSize.height });
      },
    },
  };
}
