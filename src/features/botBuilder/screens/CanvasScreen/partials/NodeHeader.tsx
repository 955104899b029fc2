import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { useTranslation } from '@shared/i18n/useTranslation';
import { identityColors } from '@shared/theme/tokens';
import { NodeIcon } from '../../../components/NodeIcon';
import { catalog } from '../../../flow/catalog';
import { getNodeTitle } from '../../../flow/describeNode';
import { NODE_HEADER_HEIGHT } from '../../../flow/layout';
import type { FlowNode } from '../../../flow/tree';
import { CanvasText } from './CanvasText';

interface NodeHeaderProps {
  node: FlowNode;
  summary?: string;
  /** Replaces the category and the summary. */
  problem?: string;
  hasGrip?: boolean;
}

export function NodeHeader({ node, summary, problem, hasGrip }: NodeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { category, color } = catalog[node.type];
  return (
    <View className="flex-row items-center gap-2.5 px-2.5" style={{ height: NODE_HEADER_HEIGHT }}>
      <NodeIcon type={node.type} size={38} />
      <View className="flex-1">
        {problem === undefined && (
          <CanvasText
            variant="overline"
            style={{ color: identityColors[color].name, fontSize: 11, lineHeight: 14 }}
          >
            {t(`builder.categories.${category}.singular`)}
          </CanvasText>
        )}
        <CanvasText variant="titleSmall" style={{ fontSize: 15, lineHeight: 20 }}>
          {getNodeTitle(t, node)}
        </CanvasText>
        {problem !== undefined && (
          <CanvasText variant="caption" color="danger" numberOfLines={2}>
            {problem}
          </CanvasText>
        )}
        {problem === undefined && Boolean(summary) && (
          <CanvasText variant="caption" color="textTertiary">
            {summary}
          </CanvasText>
        )}
      </View>
      {hasGrip && <Icon name="drag" size={24} color="textTertiary" />}
    </View>
  );
}
