import fc from 'fast-check';
import { arbitraryFlow } from '@test/botFactories';
import { findNearestSlot } from './findNearestSlot';
import { type FlowLayout, layOutFlow, type Rect } from './layout';
import { getSlotKey, listNodes, listSlots } from './tree';

function listRects({ nodes, labels, slots }: FlowLayout) {
  return [...nodes, ...labels, ...slots].map(({ rect }) => rect);
}

function isOverlapping(a: Rect, b: Rect) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

test('every node is laid out once', () => {
  fc.assert(
    fc.property(arbitraryFlow, flow => {
      const expectedIds = listNodes(flow).map(({ id }) => id);
      const ids = layOutFlow(flow).nodes.map(({ node }) => node.id);
      expect(ids.sort()).toEqual(expectedIds.sort());
    }),
  );
});

test('a drag and a tap reach the same slots', () => {
  fc.assert(
    fc.property(arbitraryFlow, flow => {
      const expectedKeys = [
        ...listSlots(flow, { id: 'new', type: 'command' }),
        ...listSlots(flow, { id: 'new', type: 'kick' }),
      ].map(getSlotKey);
      const keys = layOutFlow(flow).slots.map(({ slot }) => getSlotKey(slot));
      expect(keys.sort()).toEqual(expectedKeys.sort());
    }),
  );
});

test('no nodes, labels or slots overlap', () => {
  fc.assert(
    fc.property(arbitraryFlow, flow => {
      const rects = listRects(layOutFlow(flow));
      expect(rects.filter(a => rects.some(b => a !== b && isOverlapping(a, b)))).toEqual([]);
    }),
  );
});

test('no line crosses a node', () => {
  fc.assert(
    fc.property(arbitraryFlow, flow => {
      const { lines, nodes } = layOutFlow(flow);
      const crossings = lines.filter(line =>
        nodes.some(({ rect }) => isOverlapping(line.rect, rect)),
      );
      expect(crossings).toEqual([]);
    }),
  );
});

test('everything lies inside the canvas', () => {
  fc.assert(
    fc.property(arbitraryFlow, flow => {
      const layout = layOutFlow(flow);
      const outside = listRects(layout).filter(
        ({ x, y, width, height }) =>
          x < 0 || y < 0 || x + width > layout.width || y + height > layout.height,
      );
      expect(outside).toEqual([]);
    }),
  );
});

test('a drop on the centre of a slot selects that slot', () => {
  fc.assert(
    fc.property(arbitraryFlow, fc.nat(), (flow, seed) => {
      const { slots } = layOutFlow(flow);
      const { slot, rect } = slots[seed % slots.length]!;
      const center = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
      expect(findNearestSlot(slots, center)).toBe(slot);
    }),
  );
});
