import type { ReactElement } from 'react';
import { OptionSheet } from '@shared/components/OptionSheet';
import { useTranslation } from '@shared/i18n/useTranslation';
import { NodeIcon } from '../../../components/NodeIcon';
import { CATEGORIES, listNodeTypes, type NodeType } from '../../../flow/catalog';

interface NodeTypeSheetProps {
  isTriggerSlot: boolean;
  onSelect: (type: NodeType) => void;
  onClose: () => void;
}

/** Lists the nodes that a slot accepts. */
export function NodeTypeSheet({ isTriggerSlot, ...props }: NodeTypeSheetProps): ReactElement {
  const { t } = useTranslation();
  const categories = CATEGORIES.filter(category => (category === 'trigger') === isTriggerSlot);
  return (
    <OptionSheet
      {...props}
      title={t(isTriggerSlot ? 'builder.addTrigger' : 'builder.addBlock')}
      options={categories.flatMap(listNodeTypes).map(type => ({
        label: t(`builder.nodes.${type}.title`),
        value: type,
        leading: <NodeIcon type={type} size={32} />,
      }))}
    />
  );
}
