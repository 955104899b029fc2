import type { ScrollView, View } from 'react-native';
import type { Point, Rect } from '../flow/layout';

const REVEAL_MARGIN = 24;

export interface Size {
  width: number;
  height: number;
}

interface Geometry {
  viewport: Size;
  /** The size of the layout before scaling. */
  canvas: Size;
  scale: number;
}

function clamp(value: number, maximum: number): number {
  return Math.max(0, Math.min(value, maximum));
}

/** The two scroll views around the canvas, and the conversions between their coordinates. */
export class CanvasViewport {
  private container: View | null = null;
  private horizontalView: ScrollView | null = null;
  private verticalView: ScrollView | null = null;
  private origin: Point = { x: 0, y: 0 };
  private offset: Point = { x: 0, y: 0 };
  private geometry: Geometry = {
    viewport: { width: 0, height: 0 },
    canvas: { width: 0, height: 0 },
    scale: 1,
  };

  get size(): Size {
    return this.geometry.viewport;
  }

  readonly attachContainer = (view: View | null): void => {
    this.container = view;
  };

  readonly attachHorizontalView = (view: ScrollView | null): void => {
    this.horizontalView = view;
  };

  readonly attachVerticalView = (view: ScrollView | null): void => {
    this.verticalView = view;
  };

  setGeometry(geometry: Geometry): void {
    this.geometry = geometry;
  }

  recordOffset(offset: Partial<Point>): void {
    this.offset = { ...this.offset, ...offset };
  }

  measureOrigin(): void {
    this.container?.measure((_x, _y, _width, _height, x, y) => {
      this.origin = { x, y };
    });
  }

  convertWindowPoint({ x, y }: Point): Point {
    return { x: x - this.origin.x, y: y - this.origin.y };
  }

  /** Converts a point of the viewport to the coordinates of the layout. */
  convertViewportPoint({ x, y }: Point): Point {
    const { scale } = this.geometry;
    return { x: (x + this.offset.x - this.getMargin()) / scale, y: (y + this.offset.y) / scale };
  }

  scrollBy({ x, y }: Point): void {
    this.scrollTo({ x: this.offset.x + x, y: this.offset.y + y });
  }

  centerHorizontally(): void {
    const { viewport, canvas, scale } = this.geometry;
    this.scrollTo({ ...this.offset, x: (canvas.width * scale - viewport.width) / 2 });
  }

  /** Scrolls `point` of the layout to the middle of the viewport. */
  centerPoint({ x, y }: Point): void {
    const { viewport, scale } = this.geometry;
    this.scrollTo({ x: x * scale - viewport.width / 2, y: y * scale - viewport.height / 2 });
  }

  /** Scrolls by the smallest distance that shows `rect` of the layout. */
  revealRect(rect: Rect): void {
    const { viewport, scale } = this.geometry;
    const getOffset = (offset: number, start: number, length: number, visible: number): number =>
      Math.min(
        start * scale - REVEAL_MARGIN,
        Math.max(offset, (start + length) * scale + REVEAL_MARGIN - visible),
      );
    this.scrollTo({
      x: getOffset(this.offset.x, rect.x, rect.width, viewport.width),
      y: getOffset(this.offset.y, rect.y, rect.height, viewport.height),
    });
  }

  /** A canvas that is narrower than the viewport is centred in it. */
  private getMargin(): number {
    const { viewport, canvas, scale } = this.geometry;
    return Math.max(0, viewport.width - canvas.width * scale) / 2;
  }

  private scrollTo({ x, y }: Point): void {
    const { viewport, canvas, scale } = this.geometry;
    this.offset = {
      x: clamp(x, canvas.width * scale - viewport.width),
      y: clamp(y, canvas.height * scale - viewport.height),
    };
    this.horizontalView?.scrollTo({ x: this.offset.x, animated: false });
    this.verticalView?.scrollTo({ y: this.offset.y, animated: false });
  }
}
