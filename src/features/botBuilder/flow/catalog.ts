import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';
import type { IdentityColor } from '@shared/theme/tokens';

export type NodeType = Schemas['FlowTriggerType'] | Schemas['FlowBlockType'];

export const CATEGORIES = ['trigger', 'action', 'condition', 'moderation'] as const;
export type Category = (typeof CATEGORIES)[number];

export type FieldName = Exclude<
  keyof Schemas['FlowTrigger'] | keyof Schemas['FlowBlock'],
  'id' | 'type' | 'thenBlocks' | 'elseBlocks'
>;

interface CatalogEntry {
  category: Category;
  icon: IconName;
  color: IdentityColor;
  /** The fields of its editor, in display order. */
  fields: Partial<Record<FieldName, 'required' | 'optional'>>;
}

const trigger = { category: 'trigger', color: 'amber' } as const;
const action = { category: 'action', color: 'blue' } as const;
const condition = { category: 'condition', color: 'orchid' } as const;
const moderation = { category: 'moderation', color: 'coral' } as const;

/** In the order of the palette. */
export const catalog: Record<NodeType, CatalogEntry> = {
  command: {
    ...trigger,
    icon: 'lightning-bolt',
    fields: { command: 'required', description: 'optional' },
  },
  keyword: { ...trigger, icon: 'text-search', fields: { keywords: 'required' } },
  memberJoined: { ...trigger, icon: 'account-plus', fields: {} },
  button: { ...trigger, icon: 'gesture-tap', fields: { componentId: 'required' } },
  menuChoice: { ...trigger, icon: 'format-list-checks', fields: { componentId: 'required' } },
  botAdded: { ...trigger, icon: 'robot', fields: {} },
  sendMessage: {
    ...action,
    icon: 'message-text',
    fields: { text: 'required', channelName: 'optional' },
  },
  sendCard: {
    ...action,
    icon: 'card-text',
    fields: {
      card: 'required',
      buttons: 'optional',
      options: 'optional',
      placeholder: 'optional',
      text: 'optional',
      channelName: 'optional',
    },
  },
  sendButtons: {
    ...action,
    color: 'pink',
    icon: 'gesture-tap-button',
    fields: { text: 'optional', buttons: 'required', channelName: 'optional' },
  },
  sendMenu: {
    ...action,
    color: 'cyan',
    icon: 'form-dropdown',
    fields: {
      text: 'optional',
      options: 'required',
      placeholder: 'optional',
      channelName: 'optional',
    },
  },
  addRole: { ...action, color: 'violet', icon: 'tag-plus', fields: { roleName: 'required' } },
  removeRole: { ...action, color: 'violet', icon: 'tag-minus', fields: { roleName: 'required' } },
  replyPrivately: { ...action, icon: 'reply', fields: { text: 'required' } },
  hasRole: { ...condition, icon: 'account-question', fields: { roleName: 'required' } },
  inChannel: { ...condition, icon: 'pound', fields: { channelName: 'required' } },
  deleteMessage: { ...moderation, icon: 'trash-can', fields: {} },
  warn: { ...moderation, icon: 'alert', fields: { text: 'required' } },
  mute: {
    ...moderation,
    icon: 'microphone-off',
    fields: { durationSec: 'required', text: 'optional' },
  },
  kick: { ...moderation, icon: 'exit-run', fields: { text: 'optional' } },
  ban: { ...moderation, icon: 'gavel', fields: { text: 'optional' } },
};

export function listNodeTypes(category: Category): NodeType[] {
  return (Object.keys(catalog) as NodeType[]).filter(type => catalog[type].category === category);
}

export function listFieldNames(type: NodeType): FieldName[] {
  return Object.keys(catalog[type].fields) as FieldName[];
}

export function isTriggerType(type: NodeType): type is Schemas['FlowTriggerType'] {
  return catalog[type].category === 'trigger';
}
