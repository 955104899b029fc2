import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ListCell } from '@shared/components/ListCell';
import { useDevice } from '@shared/device/DeviceContext';
import { shadows } from '@shared/theme/tokens';
import { DragController } from './DragController';

const LONG_PRESS_DELAY_MS = 300;

interface ReorderableListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
  isEnabled: boolean;
  canDrag?: (item: Item) => boolean;
  /** `items[index]` was dropped into the gap before `items[gapIndex]`. */
  onDrop: (index: number, gapIndex: number) => void;
  bottomInset: number;
}

/** A virtualized list whose rows are dragged after a long press. Rows can differ in height. */
export function ReorderableList<Item extends { id: string }>({
  items,
  renderRow,
  isEnabled,
  canDrag = () => true,
  onDrop,
  bottomInset,
  ...listProps
}: ReorderableListProps<Item>): ReactElement {
  const device = useDevice();
  const [controller] = useState(() => new DragController<Item>());
  const { liftedY, attachList, store } = controller;
  const drag = useStore(store);
  const liftedItem = drag && items[drag.index];
  const liftedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: liftedY.get() }] }));

  // A drag refers to rows by index, so it ends when the rows change.
  const rowOrder = items.map(({ id }) => id).join();
  useEffect(() => () => controller.stopDrag(), [controller, rowOrder]);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(LONG_PRESS_DELAY_MS)
    .runOnJS(true)
    .onStart(({ y }) => {
      const index = controller.findRowIndex(y);
      const item = items[index];
      if (item && canDrag(item)) {
        device.triggerHaptic('impact');
        controller.startDrag(index, y, bottomInset);
      }
    })
    .onUpdate(({ y }) => controller.movePointer(y))
    .onEnd((_event, isSuccessful) => {
      const drop = store.getState();
      controller.stopDrag();
      if (isSuccessful && drop && ![drop.index, drop.index + 1].includes(drop.gapIndex)) {
        onDrop(drop.index, drop.gapIndex);
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <FlashList
          {...listProps}
          ref={attachList}
          data={items}
          CellRendererComponent={ListCell}
          keyExtractor={item => item.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          renderItem={({ item, index }) => (
            <View>
              {/* The new key remounts a lifted row, which ends the press that began on it. */}
              <View
                key={String(drag?.index === index)}
                aria-disabled={drag?.index === index}
                style={{ opacity: drag?.index === index ? 0.3 : 1 }}
              >
                {renderRow(item, index)}
              </View>
              {drag?.gapIndex === index && <DropLine edge="top-0" />}
              {drag?.gapIndex === items.length && index === items.length - 1 && (
                <DropLine edge="bottom-0" />
              )}
            </View>
          )}
        />
        {liftedItem && (
          <Animated.View
            style={[
              { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
              liftedStyle,
            ]}
          >
            <View
              aria-hidden
              className="-me-8 ms-8 rounded-control bg-surface4 opacity-90"
              style={{ boxShadow: shadows.floating }}
            >
              {renderRow(liftedItem, drag.index)}
            </View>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

function DropLine({ edge }: { edge: 'top-0' | 'bottom-0' }): ReactElement {
  return <View className={clsx('absolute inset-x-3 h-[3px] rounded-pill bg-primary', edge)} />;
}
