import {
  type Block,
  type Branch,
  type Flow,
  type FlowNode,
  getScriptBranch,
  isTrigger,
  listChildBranches,
  type Slot,
} from './tree';

export const NODE_HEADER_HEIGHT = 68;
export const BRANCH_NODE_WIDTH = 172;
export const SCRIPT_NODE_WIDTH = 264;
export const ROW_GAP = 34;
const PREVIEW_HEIGHT = 50;
const COLUMN_GAP = 14;
const LABEL_GAP = 14;
const LABEL_HEIGHT = 26;
const END_SLOT_GAP = 18;
const END_SLOT_HEIGHT = 52;
const LINE_WIDTH = 2.5;
const SIDE_PADDING = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export interface SlotLayout {
  slot: Slot;
  rect: Rect;
  /** It follows the last block of its branch, or the last script. */
  isLast: boolean;
}

export interface FlowLayout {
  width: number;
  height: number;
  nodes: { node: FlowNode; rect: Rect }[];
  labels: { branch: Branch; rect: Rect }[];
  slots: SlotLayout[];
  /** A faint line leads to a slot instead of a block. */
  lines: { rect: Rect; isFaint: boolean }[];
}

/** The distances from the vertical axis of a branch to its outermost edges. */
interface Extent {
  left: number;
  right: number;
}

/** Reports whether `node` shows the labels of its buttons and options below its header. */
export function hasPreview(node: FlowNode): node is Block {
  return !isTrigger(node) && listChildBranches(node).some(({ label }) => label !== undefined);
}

/** Child branches stand on both sides of the axis, which continues to the next block. */
function measureChildren(block: Block): Extent {
  const widths = listChildBranches(block).map(branch => {
    const { left, right } = measureBranch(branch);
    return left + right + COLUMN_GAP;
  });
  const leftCount = Math.ceil(widths.length / 2);
  const sumWidths = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);
  return {
    left: sumWidths(widths.slice(0, leftCount)) - COLUMN_GAP / 2,
    right: sumWidths(widths.slice(leftCount)) - COLUMN_GAP / 2,
  };
}

function getNodeWidth({ kind }: Branch): number {
  return kind === 'script' ? SCRIPT_NODE_WIDTH : BRANCH_NODE_WIDTH;
}

function measureBranch(branch: Branch): Extent {
  const extents = branch.blocks.map(measureChildren);
  const halfWidth = getNodeWidth(branch) / 2;
  return {
    left: Math.max(halfWidth, ...extents.map(({ left }) => left)),
    right: Math.max(halfWidth, ...extents.map(({ right }) => right)),
  };
}

function centerRect(axis: number, y: number, width: number, height: number): Rect {
  return { x: axis - width / 2, y, width, height };
}

function addLine(layout: FlowLayout, axis: number, y: number, endY: number, isFaint = false): void {
  layout.lines.push({ rect: centerRect(axis, y, LINE_WIDTH, endY - y), isFaint });
}

/** Adds the child branches of `block`, whose lower edge is at `top`. Returns their lower edge. */
function addChildren(layout: FlowLayout, block: Block, axis: number, top: number): number {
  const lineY = top + LABEL_GAP + LABEL_HEIGHT / 2;
  let x = axis - measureChildren(block).left;
  let bottom = top;
  for (const branch of listChildBranches(block)) {
    const { left, right } = measureBranch(branch);
    const childAxis = x + left;
    const rect = centerRect(childAxis, top + LABEL_GAP, BRANCH_NODE_WIDTH - 32, LABEL_HEIGHT);
    const lineLength = Math.abs(childAxis - axis);
    addLine(layout, axis, top, lineY);
    layout.lines.push({
      rect: centerRect((childAxis + axis) / 2, lineY - LINE_WIDTH / 2, lineLength, LINE_WIDTH),
      isFaint: false,
    });
    layout.labels.push({ branch, rect });
    bottom = Math.max(bottom, addBranch(layout, branch, childAxis, rect.y + rect.height));
    x += left + right + COLUMN_GAP;
  }
  return bottom;
}

/** Adds the blocks and slots of `branch` below `top`. Returns its lower edge. */
function addBranch(layout: FlowLayout, branch: Branch, axis: number, top: number): number {
  const width = getNodeWidth(branch);
  let lineStart = top;
  let y = top;
  branch.blocks.forEach((node, index) => {
    const height = NODE_HEADER_HEIGHT + (hasPreview(node) ? PREVIEW_HEIGHT : 0);
    const slot = { branchId: branch.id, index };
    addLine(layout, axis, lineStart, y + ROW_GAP);
    layout.slots.push({ slot, rect: centerRect(axis, y, width, ROW_GAP), isLast: false });
    layout.nodes.push({ node, rect: centerRect(axis, y + ROW_GAP, width, height) });
    lineStart = y + ROW_GAP + height;
    y = addChildren(layout, node, axis, lineStart);
  });
  const rect = centerRect(axis, y + END_SLOT_GAP, width, END_SLOT_HEIGHT);
  addLine(layout, axis, lineStart, rect.y, true);
  layout.slots.push({
    slot: { branchId: branch.id, index: branch.blocks.length },
    rect,
    isLast: true,
  });
  return rect.y + rect.height;
}

/** Stacks the scripts of `flow` on one vertical axis in the middle of the canvas. */
export function layOutFlow(flow: Flow): FlowLayout {
  const branches = flow.scripts.map(getScriptBranch);
  const extents = branches.map(measureBranch).flatMap(({ left, right }) => [left, right]);
  const axis = Math.max(SCRIPT_NODE_WIDTH / 2, ...extents) + SIDE_PADDING;
  const createRect = (y: number, height: number): Rect =>
    centerRect(axis, y, SCRIPT_NODE_WIDTH, height);
  const layout: FlowLayout = {
    width: 2 * axis,
    height: 0,
    nodes: [],
    labels: [],
    slots: [],
    lines: [],
  };
  let y = 0;
  branches.forEach((branch, index) => {
    layout.slots.push({ slot: { index }, rect: createRect(y, ROW_GAP), isLast: false });
    layout.nodes.push({ node: branch.owner, rect: createRect(y + ROW_GAP, NODE_HEADER_HEIGHT) });
    y = addBranch(layout, branch, axis, y + ROW_GAP + NODE_HEADER_HEIGHT);
  });
  const rect = createRect(y + ROW_GAP, END_SLOT_HEIGHT);
  layout.slots.push({ slot: { index: branches.length }, rect, isLast: true });
  return { ...layout, height: rect.y + rect.height + ROW_GAP };
}
