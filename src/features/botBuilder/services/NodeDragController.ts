import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { getScrollStep } from '@shared/reorder/dropTarget';
import { findNearestSlot } from '../flow/findNearestSlot';
import type { Point, SlotLayout } from '../flow/layout';
import type { FlowNode, Slot } from '../flow/tree';
import type { CanvasViewport } from './CanvasViewport';

const FRAME_MS = 16;
const SCROLL_SPEED_FACTOR = 0.5;
/** A drag from the palette crosses the lower edge, so scrolling waits for the pointer to stay. */
const SCROLL_DELAY_FRAMES = 15;
/** A long press that has moved less than this neither scrolls nor has a target. */
const DRAG_START_DISTANCE = 8;

export interface NodeDrag {
  node: FlowNode;
  /** The slots that accept `node`. */
  candidates: SlotLayout[];
  /** Absent while the pointer is outside the canvas. */
  target?: Slot;
}

/** Tracks one drag from the palette or on the canvas. Its points are in window coordinates. */
export class NodeDragController {
  readonly store = createStore<NodeDrag | null>(() => null);
  /** The pointer, relative to the viewport. */
  readonly position = makeMutable<Point>({ x: 0, y: 0 });
  private start: Point = { x: 0, y: 0 };
  private pointer: Point = { x: 0, y: 0 };
  private hasMoved = false;
  private edgeFrameCount = 0;
  private scrollTimer?: ReturnType<typeof setInterval>;

  constructor(private readonly viewport: CanvasViewport) {}

  startDrag(node: FlowNode, candidates: SlotLayout[], pointer: Point): void {
    this.stopDrag();
    this.viewport.measureOrigin();
    this.start = pointer;
    this.hasMoved = false;
    this.edgeFrameCount = 0;
    this.store.setState({ node, candidates }, true);
    this.movePointer(pointer);
    this.scrollTimer = setInterval(() => this.scrollAtEdge(), FRAME_MS);
  }

  movePointer(pointer: Point): void {
    const drag = this.store.getState();
    if (!drag) {
      return;
    }
    this.pointer = pointer;
    this.hasMoved ||=
      Math.hypot(pointer.x - this.start.x, pointer.y - this.start.y) >= DRAG_START_DISTANCE;
    this.position.set(this.viewport.convertWindowPoint(pointer));
    const point = this.getActivePoint();
    const target =
      point && findNearestSlot(drag.candidates, this.viewport.convertViewportPoint(point));
    if (target !== drag.target) {
      this.store.setState({ ...drag, target }, true);
    }
  }

  /** Ends the drag and returns its last state. */
  stopDrag(): NodeDrag | null {
    const drag = this.store.getState();
    clearInterval(this.scrollTimer);
    this.store.setState(null, true);
    return drag;
  }

  /** Returns the pointer relative to the viewport, if it has moved and is over the canvas. */
  private getActivePoint(): Point | undefined {
    const point = this.viewport.convertWindowPoint(this.pointer);
    const isInside = point.y >= 0 && point.y <= this.viewport.size.height;
    return this.hasMoved && isInside ? point : undefined;
  }

  private scrollAtEdge(): void {
    const point = this.getActivePoint();
    const { width, height } = this.viewport.size;
    const x = point ? getScrollStep(point.x, width) * SCROLL_SPEED_FACTOR : 0;
    const y = point ? getScrollStep(point.y, height) * SCROLL_SPEED_FACTOR : 0;
    this.edgeFrameCount = x === 0 && y === 0 ? 0 : this.edgeFrameCount + 1;
    if (this.edgeFrameCount > SCROLL_DELAY_FRAMES) {
      this.viewport.scrollBy({ x, y });
      this.movePointer(this.pointer);
    }
  }
}
