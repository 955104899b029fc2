import type { TFunction } from 'i18next';
import { applyNodeValues, createNodeSchema, getNodeValues, type NodeValues } from './nodeForm';
import type { Block, FlowNode } from './tree';

const t = ((key: string) => key) as TFunction;

function parseValues(node: FlowNode, values: Partial<NodeValues>) {
  return createNodeSchema(t, node.type).safeParse({ ...getNodeValues(node), ...values });
}

function editNode(node: FlowNode, values: Partial<NodeValues>) {
  return applyNodeValues(node, parseValues(node, values).data!);
}

test.each(['scrim', ' /Scrim ', '／ｓｃｒｉｍ', 'scrim\u200B'])(
  '%j is the command scrim',
  command => {
    expect(editNode({ id: 'a', type: 'command' }, { command })).toMatchObject({ command: 'scrim' });
  },
);

test.each(['', 'two words', 'x'.repeat(33)])('%j is refused as a command', command => {
  const { error } = parseValues({ id: 'a', type: 'command' }, { command });
  expect(error?.issues.map(({ path }) => path)).toEqual([['command']]);
});

test('keywords are split at commas and line breaks, without repeats', () => {
  const node = editNode({ id: 'a', type: 'keyword' }, { keywords: ' gg, well played\r\n\ngg,' });
  expect(node).toMatchObject({ keywords: ['gg', 'well played'] });
});

test('a channel name loses its hash sign', () => {
  const node = editNode({ id: 'a', type: 'inChannel' }, { channelName: ' #general' });
  expect(node).toMatchObject({ channelName: 'general' });
});

test('a reason has a lower limit than a message', () => {
  const text = 'x'.repeat(501);
  expect(parseValues({ id: 'a', type: 'sendMessage' }, { text }).success).toBe(true);
  expect(parseValues({ id: 'a', type: 'warn' }, { text }).success).toBe(false);
});

test('a block receives only the fields of its type', () => {
  const node = editNode({ id: 'a', type: 'addRole' }, { roleName: 'Scrim' });
  expect(node).toEqual({ id: 'a', type: 'addRole', roleName: 'Scrim' });
});

test('a renamed button keeps its id and its branch', () => {
  const choice = { id: 'b', label: 'Old', blocks: [{ id: 'c', type: 'kick' as const }] };
  const block: Block = { id: 'a', type: 'sendButtons', buttons: [choice] };
  const node = editNode(block, { buttons: [{ choice, label: 'New' }] });
  expect(node).toMatchObject({ buttons: [{ ...choice, label: 'New' }] });
});
