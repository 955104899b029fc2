import type { TFunction } from 'i18next';
import { v4 as createUuid } from 'uuid';
import type { Schemas } from '@shared/api/types';
import { MINUTE_SECONDS } from '@shared/i18n/formatDuration';
import type { NodeType } from './catalog';
import type { FlowNode } from './tree';

export const DEFAULT_MUTE_SECONDS = 10 * MINUTE_SECONDS;

export function createChoice(label: string, style?: Schemas['ButtonStyle']): Schemas['FlowChoice'] {
  return { id: createUuid(), label, style, blocks: [] };
}

export function createNode(t: TFunction, type: NodeType): FlowNode {
  const id = createUuid();
  switch (type) {
    case 'sendButtons': {
      const label = t('builder.buttons.item', { position: 1 });
      return { id, type, buttons: [createChoice(label, 'primary')] };
    }
    case 'sendMenu': {
      const labels = [1, 2].map(position => t('builder.options.item', { position }));
      return { id, type, options: labels.map(label => createChoice(label)) };
    }
    case 'mute':
      return { id, type, durationSec: DEFAULT_MUTE_SECONDS };
    default:
      return { id, type };
  }
}
