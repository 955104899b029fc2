import { type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { botLimits } from '@shared/api/botLimits';
import type { Schemas } from '@shared/api/types';
import { useToast } from '@shared/components/Toast';
import { useTranslation } from '@shared/i18n/useTranslation';
import { describeSlot, getNodeTitle } from '../flow/describeNode';
import { placeNode } from '../flow/edits';
import { findNode, type Flow, type FlowNode, listNodes, type Slot } from '../flow/tree';
import { useDraft } from '../hooks/useDraft';
import { type FlowEditor, FlowEditorContext } from '../hooks/useFlowEditor';

const MAX_UNDO_STEPS = 100;

interface FlowEditorProviderProps {
  botId: string;
  serverId?: string;
  savedDraft: Schemas['FlowDraft'];
  children: ReactNode;
}

export function FlowEditorProvider({
  botId,
  serverId,
  savedDraft,
  children,
}: FlowEditorProviderProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { setFlow, ...draft } = useDraft(botId, savedDraft);
  const [history, setHistory] = useState<Flow[]>([]);
  const [selection, setSelection] = useState<FlowEditor['selection']>();
  const { flow } = draft;
  const previousFlow = history.at(-1);

  function changeFlow(nextFlow: Flow): void {
    if (nextFlow !== flow) {
      setHistory([...history, flow].slice(-MAX_UNDO_STEPS));
      setFlow(nextFlow);
    }
  }

  function placeAndSelectNode(node: FlowNode, slot: Slot): void {
    const limit = botLimits.flowBlockCount;
    if (!findNode(flow, node.id) && listNodes(flow).length >= limit) {
      showToast(t('builder.problems.too_many_blocks', { limit }), 'error');
      return;
    }
    changeFlow(placeNode(flow, node, slot));
    setSelection({ nodeId: node.id });
    AccessibilityInfo.announceForAccessibility(
      `${getNodeTitle(t, node)}. ${describeSlot(t, flow, slot)}`,
    );
  }

  const editor: FlowEditor = {
    ...draft,
    botId,
    serverId,
    selection,
    selectNode: nodeId => setSelection({ nodeId }),
    changeFlow,
    placeNode: placeAndSelectNode,
    undoChange:
      previousFlow &&
      (() => {
        setHistory(history.slice(0, -1));
        setFlow(previousFlow);
      }),
  };
  return <FlowEditorContext value={editor}>{children}</FlowEditorContext>;
}
