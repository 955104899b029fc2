import { createRequiredContext } from '@shared/utils/createRequiredContext';
import type { Flow, FlowNode, Slot } from '../flow/tree';
import type { Draft } from './useDraft';

export interface FlowEditor extends Omit<Draft, 'setFlow'> {
  botId: string;
  /** The server from which the builder was opened. Its roles and channels are suggested. */
  serverId?: string;
  /** The node that the canvas highlights. Each new object scrolls it into view. */
  selection?: { nodeId: string };
  selectNode: (nodeId: string) => void;
  /** Replaces the flow as one step of the undo history. */
  changeFlow: (flow: Flow) => void;
  /** Inserts or moves `node`, and selects it. */
  placeNode: (node: FlowNode, slot: Slot) => void;
  /** Absent when there is nothing to undo. */
  undoChange?: () => void;
}

export const [FlowEditorContext, useFlowEditor] =
  createRequiredContext<FlowEditor>('FlowEditorContext');
