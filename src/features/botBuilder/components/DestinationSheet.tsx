import { type ReactElement, useState } from 'react';
import { OptionSheet } from '@shared/components/OptionSheet';
import { useTranslation } from '@shared/i18n/useTranslation';
import { describeSlot, getNodeTitle } from '../flow/describeNode';
import { listDestinations } from '../flow/edits';
import type { FlowNode } from '../flow/tree';
import { useFlowEditor } from '../hooks/useFlowEditor';

interface DestinationSheetProps {
  node: FlowNode;
  onPlaced?: () => void;
  onClose: () => void;
}

/** The alternative to a drag: lists every slot to which `node` can go. */
export function DestinationSheet({ node, onPlaced, onClose }: DestinationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { flow, placeNode } = useFlowEditor();
  // The options must not change while the sheet slides away after a choice.
  const [slots] = useState(() =>
    listDestinations(flow, node).map(slot => ({ slot, label: describeSlot(t, flow, slot) })),
  );
  return (
    <OptionSheet
      title={t('builder.chooseSlot', { name: getNodeTitle(t, node) })}
      options={slots.map(({ label }, index) => ({ label, value: index }))}
      onSelect={index => {
        const slot = slots[index]?.slot;
        if (slot) {
          placeNode(node, slot);
          onPlaced?.();
        }
      }}
      onClose={onClose}
    />
  );
}
