import { moveToGap } from '@shared/reorder/dropTarget';
import {
  type Block,
  findSlot,
  type Flow,
  type FlowNode,
  getSlotKey,
  isTrigger,
  listChildBranches,
  listSlots,
  type Slot,
} from './tree';

type BranchUpdate = (blocks: Block[], branchId: string) => Block[];

function updateBranch(blocks: Block[], branchId: string, update: BranchUpdate): Block[] {
  return update(
    blocks.map(block => updateChildBranches(block, update)),
    branchId,
  );
}

function updateChildBranches(block: Block, update: BranchUpdate): Block {
  const result = { ...block };
  for (const { id, kind, blocks } of listChildBranches(block)) {
    const nextBlocks = updateBranch(blocks, id, update);
    if (kind === 'then' || kind === 'else') {
      result[`${kind}Blocks`] = nextBlocks;
    } else {
      const field = kind === 'button' ? 'buttons' : 'options';
      result[field] = result[field]?.map(choice =>
        choice.id === id ? { ...choice, blocks: nextBlocks } : choice,
      );
    }
  }
  return result;
}

/** Applies `update` to every branch, innermost first. */
function updateBranches(flow: Flow, update: BranchUpdate): Flow {
  return {
    scripts: flow.scripts.map(({ trigger, blocks }) => ({
      trigger,
      blocks: updateBranch(blocks, trigger.id, update),
    })),
  };
}

/** Removes a block with its branches, or a trigger with its script. */
export function removeNode(flow: Flow, nodeId: string): Flow {
  const scripts = flow.scripts.filter(({ trigger }) => trigger.id !== nodeId);
  return updateBranches({ scripts }, blocks => blocks.filter(({ id }) => id !== nodeId));
}

export function replaceNode(flow: Flow, node: FlowNode): Flow {
  if (isTrigger(node)) {
    return {
      scripts: flow.scripts.map(script =>
        script.trigger.id === node.id ? { ...script, trigger: node } : script,
      ),
    };
  }
  return updateBranches(flow, blocks => blocks.map(block => (block.id === node.id ? node : block)));
}

/** Returns the slots that accept `node`, without the two on either side of it. */
export function listDestinations(flow: Flow, node: FlowNode): Slot[] {
  const source = findSlot(flow, node);
  const ownKeys = source ? [source, { ...source, index: source.index + 1 }].map(getSlotKey) : [];
  return listSlots(flow, node).filter(slot => !ownKeys.includes(getSlotKey(slot)));
}

/**
 * Inserts a new `node` at `slot`, or moves an existing one there with everything under it.
 * Returns `flow` itself when `slot` is not a destination of `node`.
 */
export function placeNode(flow: Flow, node: FlowNode, slot: Slot): Flow {
  if (!listDestinations(flow, node).map(getSlotKey).includes(getSlotKey(slot))) {
    return flow;
  }
  const source = findSlot(flow, node);
  if (isTrigger(node)) {
    return {
      scripts: source
        ? moveToGap(flow.scripts, source.index, slot.index)
        : flow.scripts.toSpliced(slot.index, 0, { trigger: node, blocks: [] }),
    };
  }
  const isShifted = source && source.branchId === slot.branchId && source.index < slot.index;
  return updateBranches(removeNode(flow, node.id), (blocks, branchId) =>
    branchId === slot.branchId
      ? blocks.toSpliced(slot.index - (isShifted ? 1 : 0), 0, node)
      : blocks,
  );
}
