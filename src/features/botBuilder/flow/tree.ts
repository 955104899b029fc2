import type { Schemas } from '@shared/api/types';
import { catalog, isTriggerType } from './catalog';

export type Flow = Schemas['Flow'];
export type Block = Schemas['FlowBlock'];
export type Trigger = Schemas['FlowTrigger'];
export type FlowNode = Trigger | Block;

/** A sequence of blocks. Its id is that of its trigger, button or option, or `<blockId>/<kind>`. */
export interface Branch {
  id: string;
  kind: 'script' | 'then' | 'else' | 'button' | 'option';
  owner: FlowNode;
  /** Present for a button or an option. */
  label?: string;
  blocks: Block[];
}

/** The gap before the block at `index` of a branch, or without `branchId` before a script. */
export interface Slot {
  branchId?: string;
  index: number;
}

export function isTrigger(node: FlowNode): node is Trigger {
  return isTriggerType(node.type);
}

export function listChildBranches(owner: Block): Branch[] {
  if (catalog[owner.type].category === 'condition') {
    return [
      { id: `${owner.id}/then`, kind: 'then', owner, blocks: owner.thenBlocks ?? [] },
      { id: `${owner.id}/else`, kind: 'else', owner, blocks: owner.elseBlocks ?? [] },
    ];
  }
  return [
    ...(owner.options ?? []).map((choice): Branch => ({ ...choice, kind: 'option', owner })),
    ...(owner.buttons ?? []).map((choice): Branch => ({ ...choice, kind: 'button', owner })),
  ];
}

export function getScriptBranch({ trigger, blocks }: Schemas['FlowScript']): Branch {
  return { id: trigger.id, kind: 'script', owner: trigger, blocks };
}

function flattenBranch(branch: Branch): Branch[] {
  return [branch, ...branch.blocks.flatMap(listDescendantBranches)];
}

export function listDescendantBranches(block: Block): Branch[] {
  return listChildBranches(block).flatMap(flattenBranch);
}

export function listBranches(flow: Flow): Branch[] {
  return flow.scripts.map(getScriptBranch).flatMap(flattenBranch);
}

export function listBlocks(flow: Flow): Block[] {
  return listBranches(flow).flatMap(({ blocks }) => blocks);
}

export function listNodes(flow: Flow): FlowNode[] {
  return [...flow.scripts.map(({ trigger }) => trigger), ...listBlocks(flow)];
}

export function findNode(flow: Flow, nodeId: string): FlowNode | undefined {
  return listNodes(flow).find(({ id }) => id === nodeId);
}

/** Returns the slot directly before `node`, or undefined when `flow` does not contain it. */
export function findSlot(flow: Flow, node: FlowNode): Slot | undefined {
  const candidates = isTrigger(node)
    ? [{ index: flow.scripts.findIndex(({ trigger }) => trigger.id === node.id) }]
    : listBranches(flow).map(({ id, blocks }) => ({
        branchId: id,
        index: blocks.findIndex(block => block.id === node.id),
      }));
  return candidates.find(({ index }) => index >= 0);
}

/** Returns the slots that accept `node`. A block cannot enter one of its own branches. */
export function listSlots(flow: Flow, node: FlowNode): Slot[] {
  const listIndexes = (length: number): number[] => [...Array(length + 1).keys()];
  if (isTrigger(node)) {
    return listIndexes(flow.scripts.length).map(index => ({ index }));
  }
  const ownBranchIds = listDescendantBranches(node).map(({ id }) => id);
  return listBranches(flow)
    .filter(({ id }) => !ownBranchIds.includes(id))
    .flatMap(({ id, blocks }) =>
      listIndexes(blocks.length).map(index => ({ branchId: id, index })),
    );
}

export function getSlotKey({ branchId = '', index }: Slot): string {
  return `${branchId}#${index}`;
}
