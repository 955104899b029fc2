import fc from 'fast-check';
import { arbitraryFlow } from '@test/botFactories';
import { listDestinations, placeNode, removeNode, replaceNode } from './edits';
import {
  type Block,
  findNode,
  findSlot,
  type Flow,
  listBranches,
  listDescendantBranches,
  listNodes,
  listSlots,
} from './tree';

const newBlock: Block = { id: 'new', type: 'kick' };

const listIds = (flow: Flow) => listNodes(flow).map(({ id }) => id);

const insertions = arbitraryFlow.chain(flow =>
  fc.record({ flow: fc.constant(flow), slot: fc.constantFrom(...listSlots(flow, newBlock)) }),
);
const selections = arbitraryFlow.chain(flow =>
  fc.record({ flow: fc.constant(flow), node: fc.constantFrom(...listNodes(flow)) }),
);
const moves = fc
  .tuple(selections, fc.nat())
  .map(([{ flow, node }, seed]) => {
    const slots = listDestinations(flow, node);
    return { flow, node, slot: slots[seed % slots.length]! };
  })
  .filter(({ slot }) => slot !== undefined);

test('an inserted block is at its slot', () => {
  fc.assert(
    fc.property(insertions, ({ flow, slot }) => {
      expect(findSlot(placeNode(flow, newBlock, slot), newBlock)).toEqual(slot);
    }),
  );
});

test('removing an inserted block restores the flow', () => {
  fc.assert(
    fc.property(insertions, ({ flow, slot }) => {
      expect(removeNode(placeNode(flow, newBlock, slot), newBlock.id)).toEqual(flow);
    }),
  );
});

test('a move neither loses nor repeats a node', () => {
  fc.assert(
    fc.property(moves, ({ flow, node, slot }) => {
      expect(listIds(placeNode(flow, node, slot)).sort()).toEqual(listIds(flow).sort());
    }),
  );
});

test('a move leaves every other node where it was', () => {
  fc.assert(
    fc.property(moves, ({ flow, node, slot }) => {
      expect(removeNode(placeNode(flow, node, slot), node.id)).toEqual(removeNode(flow, node.id));
    }),
  );
});

test('a moved node follows the node that preceded its slot', () => {
  const listSiblingIds = (flow: Flow, branchId?: string) =>
    listBranches(flow)
      .find(({ id }) => id === branchId)
      ?.blocks.map(({ id }) => id) ?? flow.scripts.map(({ trigger }) => trigger.id);
  fc.assert(
    fc.property(moves, ({ flow, node, slot }) => {
      const siblingIds = listSiblingIds(placeNode(flow, node, slot), slot.branchId);
      const expectedId = listSiblingIds(flow, slot.branchId)[slot.index - 1];
      expect(siblingIds[siblingIds.indexOf(node.id) - 1]).toBe(expectedId);
    }),
  );
});

test('a move does not mutate the previous flow, which undo restores', () => {
  fc.assert(
    fc.property(moves, ({ flow, node, slot }) => {
      const snapshot = JSON.stringify(flow);
      placeNode(flow, node, slot);
      expect(JSON.stringify(flow)).toBe(snapshot);
    }),
  );
});

test('dropping a node at its own slot changes nothing', () => {
  fc.assert(
    fc.property(selections, ({ flow, node }) => {
      expect(placeNode(flow, node, findSlot(flow, node)!)).toBe(flow);
    }),
  );
});

test('a block cannot enter its own branches', () => {
  fc.assert(
    fc.property(selections, ({ flow, node }) => {
      for (const { id } of listDescendantBranches(node as Block)) {
        expect(placeNode(flow, node, { branchId: id, index: 0 })).toBe(flow);
      }
    }),
  );
});

test('a trigger cannot enter a branch', () => {
  fc.assert(
    fc.property(insertions, ({ flow, slot }) => {
      expect(placeNode(flow, { id: 'new', type: 'keyword' }, slot)).toBe(flow);
    }),
  );
});

test('a replaced node is found with its new values', () => {
  fc.assert(
    fc.property(selections, ({ flow, node }) => {
      const changedNode = { ...node, text: 'changed', description: 'changed' };
      expect(findNode(replaceNode(flow, changedNode), node.id)).toEqual(changedNode);
    }),
  );
});
