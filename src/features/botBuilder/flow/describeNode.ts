import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';
import { formatDuration } from '@shared/i18n/formatDuration';
import {
  type Branch,
  findNode,
  type Flow,
  type FlowNode,
  isTrigger,
  listBranches,
  type Slot,
} from './tree';

/** Shows each `{role:NAME}` variable as its name. */
function simplifyRoleVariables(text: string): string {
  return text.replace(/\{role:([^{}]+)\}/g, '$1');
}

export function getNodeTitle(t: TFunction, node: FlowNode): string {
  return node.type === 'command' && node.command
    ? t('builder.commandTitle', { command: node.command })
    : t(`builder.nodes.${node.type}.title`);
}

/** Returns the main setting of `node`, or an empty string. */
export function getNodeSummary(t: TFunction, flow: Flow, node: FlowNode): string {
  if (isTrigger(node)) {
    const { componentId = '', keywords = [] } = node;
    const choice = listBranches(flow).find(({ id }) => id === componentId);
    if (choice) {
      return getBranchLabel(t, choice);
    }
    return findNode(flow, componentId) ? t('builder.anyOption') : keywords.join(', ');
  }
  if (node.durationSec) {
    return formatDuration(t, node.durationSec);
  }
  if (node.type === 'inChannel') {
    return node.channelName ? `#${node.channelName}` : '';
  }
  return simplifyRoleVariables(
    node.roleName || node.card?.title || node.text || node.placeholder || '',
  );
}

export function describeNode(t: TFunction, flow: Flow, node: FlowNode): string {
  const title = getNodeTitle(t, node);
  const summary = getNodeSummary(t, flow, node).replace(/\s+/g, ' ');
  const excerpt = /^.{30}(?=.)/u.exec(summary)?.[0];
  return summary === ''
    ? title
    : t('builder.nodeName', { title, summary: excerpt ? `${excerpt}…` : summary });
}

export function getBranchLabel(t: TFunction, { kind, label, owner }: Branch): string {
  return kind === 'then' || kind === 'else'
    ? t(`builder.branches.${kind}`)
    : simplifyRoleVariables(label ?? getNodeTitle(t, owner));
}

export function describeSlot(t: TFunction, flow: Flow, { branchId, index }: Slot): string {
  const branch = listBranches(flow).find(({ id }) => id === branchId);
  const previous = branch ? branch.blocks[index - 1] : flow.scripts[index - 1]?.trigger;
  if (previous) {
    return t('builder.slots.after', { name: describeNode(t, flow, previous) });
  }
  if (!branch) {
    return t('builder.slots.top');
  }
  const name = describeNode(t, flow, branch.owner);
  return branch.kind === 'script'
    ? t('builder.slots.after', { name })
    : t('builder.slots.under', { label: getBranchLabel(t, branch), name });
}

export function describeProblem(t: TFunction, { code, limit }: Schemas['FlowProblem']): string {
  return t(`builder.problems.${code}`, { limit });
}
