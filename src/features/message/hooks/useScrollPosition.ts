import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useState } from 'react';

const AT_END_DISTANCE = 48;
const FAR_VIEWPORT_COUNT = 1.5;

interface ScrollPosition<Item> {
  isAtEnd: boolean;
  isFarFromEnd: boolean;
  listProps: Pick<FlashListProps<Item>, 'onScroll' | 'onLayout' | 'onContentSizeChange' | 'onLoad'>;
}

/** Tracks the distance of a list from its end, and keeps it at the end when its viewport shrinks. */
export function useScrollPosition<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  startsAtEnd: boolean,
): ScrollPosition<Item> {
  const [isScrolledToEnd, setIsScrolledToEnd] = useState(startsAtEnd);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  // Content that fits the viewport causes no scroll event.
  const isAtEnd = isLoaded && (isScrolledToEnd || contentHeight < viewportHeight + AT_END_DISTANCE);

  return {
    isAtEnd,
    isFarFromEnd,
    listProps: {
      onLoad: () => setIsLoaded(true),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onLayout: ({ nativeEvent: { layout } }) => {
        setViewportHeight(layout.height);
        if (isAtEnd && layout.height < viewportHeight) {
          listRef.current?.scrollToEnd({ animated: false });
        }
      },
      onScroll: ({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) => {
        const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
        setIsScrolledToEnd(distanceToEnd < AT_END_DISTANCE);
        setIsFarFromEnd(distanceToEnd > layoutMeasurement.height * FAR_VIEWPORT_COUNT);
      },
    },
  };
}
