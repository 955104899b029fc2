import type { FlashListRef } from '@shopify/flash-list';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { findGapIndex, getScrollStep, type RowLayout } from './dropTarget';

const FRAME_MS = 16;
/** A long press that has moved less than this does not scroll, also near an edge. */
const SCROLL_START_DISTANCE = 8;

interface Drag {
  index: number;
  gapIndex: number;
}

/** Tracks one drag over a virtualized list. Each `y` is relative to the list's viewport. */
export class DragController<Item> {
  readonly store = createStore<Drag | null>(() => null);
  /** The top of the lifted row. */
  readonly liftedY = makeMutable(0);
  private list: FlashListRef<Item> | null = null;
  private startY = 0;
  private pointerY = 0;
  private grabOffset = 0;
  private scrollTimer?: ReturnType<typeof setInterval>;

  readonly attachList = (list: FlashListRef<Item> | null): void => {
    this.list = list;
  };

  /** Returns the index of the row at `y`, or -1. */
  findRowIndex(y: number): number {
    const contentY = this.getContentY(y);
    return this.listRows().findIndex(row => row.y <= contentY && contentY < row.y + row.height);
  }

  /** `bottomInset` is the height of the bars that cover the end of the viewport. */
  startDrag(index: number, y: number, bottomInset: number): void {
    this.startY = y;
    this.grabOffset = this.getContentY(y) - (this.list?.getLayout(index)?.y ?? 0);
    this.store.setState({ index, gapIndex: index }, true);
    this.movePointer(y);
    this.scrollTimer = setInterval(() => this.scrollAtEdge(bottomInset), FRAME_MS);
  }

  movePointer(y: number): void {
    const drag = this.store.getState();
    if (!drag) {
      return;
    }
    this.pointerY = y;
    this.liftedY.set(y - this.grabOffset);
    const gapIndex = findGapIndex(this.listRows(), this.getContentY(y));
    if (gapIndex !== drag.gapIndex) {
      this.store.setState({ ...drag, gapIndex }, true);
    }
  }

  stopDrag(): void {
    clearInterval(this.scrollTimer);
    this.store.setState(null, true);
  }

  private scrollAtEdge(bottomInset: number): void {
    if (!this.list || Math.abs(this.pointerY - this.startY) < SCROLL_START_DISTANCE) {
      return;
    }
    const step = getScrollStep(this.pointerY, this.list.getWindowSize().height - bottomInset);
    if (step !== 0) {
      const offset = Math.max(0, this.list.getAbsoluteLastScrollOffset() + step);
      this.list.scrollToOffset({ offset, animated: false });
    }
    this.movePointer(this.pointerY);
  }

  private getContentY(y: number): number {
    const { list } = this;
    return list ? y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() : y;
  }

  private listRows(): RowLayout[] {
    return (
      this.list?.props.data?.flatMap((_item, index) => this.list?.getLayout(index) ?? []) ?? []
    );
  }
}
