import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@shared/components/Icon';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { identityColors, shadows } from '@shared/theme/tokens';
import { catalog } from '../../../flow/catalog';
import {
  describeNode,
  describeProblem,
  getBranchLabel,
  getNodeSummary,
} from '../../../flow/describeNode';
import { BRANCH_NODE_WIDTH, hasPreview } from '../../../flow/layout';
import { type Block, type FlowNode, isTrigger, listChildBranches } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import { CanvasText } from './CanvasText';
import { NodeHeader } from './NodeHeader';

const MAX_PREVIEW_CHOICES = 2;

interface CanvasNodeProps {
  node: FlowNode;
  width: number;
  onEdit?: (nodeId: string) => void;
}

function CanvasNodeView({ node, width, onEdit }: CanvasNodeProps): ReactElement {
  const { t } = useTranslation();
  const { flow, problems, selection } = useFlowEditor();
  const problem = problems.find(({ blockId }) => blockId === node.id);
  const problemText = problem && describeProblem(t, problem);
  const isSelected = selection?.nodeId === node.id;
  const portStyle = { borderColor: identityColors[catalog[node.type].color].name };
  const portClasses = 'absolute h-3 w-3 self-center rounded-pill border-2 bg-surface0';
  return (
    <Touchable
      aria-label={[describeNode(t, flow, node), problemText].filter(Boolean).join('. ')}
      accessibilityHint={t('builder.nodeHint')}
      onPress={() => onEdit?.(node.id)}
      className="grow rounded-[18px] bg-surface2"
      style={isSelected ? { boxShadow: shadows.primary } : undefined}
    >
      <NodeHeader
        node={node}
        summary={getNodeSummary(t, flow, node)}
        problem={problemText}
        hasGrip={width > BRANCH_NODE_WIDTH}
      />
      {hasPreview(node) && <ChoicePreview block={node} />}
      {(problem !== undefined || isSelected) && (
        <View
          className={clsx(
            'absolute inset-0 rounded-[18px] border-2',
            problem ? 'border-danger' : 'border-primary',
          )}
        />
      )}
      {problem && (
        <View className="absolute -end-1.5 -top-1.5 rounded-pill bg-surface0">
          <Icon name="alert-circle" size={22} color="danger" />
        </View>
      )}
      {!isTrigger(node) && <View className={clsx(portClasses, '-top-1.5')} style={portStyle} />}
      <View className={clsx(portClasses, '-bottom-1.5')} style={portStyle} />
    </Touchable>
  );
}

/** The canvas renders again for each target of a drag, and its nodes do not change. */
export const CanvasNode = memo(CanvasNodeView);

function ChoicePreview({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const choices = listChildBranches(block);
  const hiddenCount = choices.length - MAX_PREVIEW_CHOICES;
  return (
    <View className="mx-2.5 h-10 flex-row items-center gap-1.5 rounded-control bg-background px-1.5">
      {choices.slice(0, MAX_PREVIEW_CHOICES).map(choice => {
        const { id } = choice;
        const isPrimary = block.buttons?.find(button => button.id === id)?.style === 'primary';
        return (
          <View
            key={id}
            className={clsx(
              'h-7 flex-1 justify-center rounded-tag px-1.5',
              isPrimary ? 'bg-primaryContainer' : 'bg-surface3',
            )}
          >
            <CanvasText variant="caption" className="text-center">
              {getBranchLabel(t, choice)}
            </CanvasText>
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <CanvasText variant="caption" color="textTertiary" className="pe-1">
          +{hiddenCount}
        </CanvasText>
      )}
    </View>
  );
}
