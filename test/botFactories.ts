import fc from 'fast-check';
import type { Schemas } from '@shared/api/types';
import { currentUser } from './factories';

export const botUser: Schemas['User'] = {
  id: 'bot-1',
  username: 'Scrim Bot',
  appearance: { isBot: true },
};

export function buildBot(overrides = {}): Schemas['Bot'] {
  return {
    id: botUser.id,
    kind: 'flow',
    name: botUser.username,
    description: '',
    owner: currentUser,
    permissions: ['viewChannel', 'sendMessages'],
    commands: [],
    serverCount: 0,
    ...overrides,
  };
}

export function buildOwnBot(overrides = {}): Schemas['OwnBot'] {
  return { bot: buildBot(overrides), isPublic: false, createdAt: '2027-01-01T12:00:00Z' };
}

export function buildInstallation(overrides = {}): Schemas['BotInstallation'] {
  return {
    bot: buildBot(),
    permissions: ['viewChannel', 'sendMessages'],
    installedBy: currentUser,
    installedAt: '2027-01-01T12:00:00Z',
    needsReview: false,
    ...overrides,
  };
}

const { branchShape } = fc.letrec(tie => ({
  // A branch is a list of blocks, and a block is a list of branches.
  branchShape: fc.oneof(
    { maxDepth: 3, depthIdentifier: 'flow' },
    fc.constant([]),
    fc.array(fc.array(tie('branchShape'), { maxLength: 3 }), { minLength: 1, maxLength: 3 }),
  ),
}));

type BranchShape = BranchShape[][];

function buildBlocks(shape: BranchShape, prefix: string): Schemas['FlowBlock'][] {
  return shape.map((branchShapes, blockIndex) => {
    const id = `${prefix}.${blockIndex}`;
    const choices = branchShapes.map((child, index) => ({
      id: `${id}:${index}`,
      label: `Choice ${index}`,
      blocks: buildBlocks(child, `${id}:${index}`),
    }));
    const [first, second] = choices;
    if (!first) {
      return { id, type: 'sendMessage', text: id };
    }
    return second && choices.length === 2
      ? { id, type: 'hasRole', thenBlocks: first.blocks, elseBlocks: second.blocks }
      : { id, type: 'sendCard', buttons: [first], options: choices.slice(1) };
  });
}

/** Flows of one to three scripts with nested conditions, buttons and options. */
export const arbitraryFlow: fc.Arbitrary<Schemas['Flow']> = fc
  .array(branchShape, { minLength: 1, maxLength: 3 })
  .map(shapes => ({
    scripts: shapes.map((shape, index) => ({
      trigger: { id: `trigger${index}`, type: 'command' },
      blocks: buildBlocks(shape as BranchShape, `block${index}`),
    })),
  }));
