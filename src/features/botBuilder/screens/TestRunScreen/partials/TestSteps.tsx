import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ComponentsView } from '@features/botInteraction';
import type { Schemas } from '@shared/api/types';
import { ListGroup } from '@shared/components/ListGroup';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { StepRow } from '../../../components/StepRow';
import { getNodeSummary } from '../../../flow/describeNode';
import { findNode } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';

interface TestStepsProps {
  steps: Schemas['FlowStep'][];
  /** Receives the id of the button or option that the user picked in a step. */
  onPick: (choiceId: string) => void;
}

export function TestSteps({ steps, onPick }: TestStepsProps): ReactElement {
  const { t } = useTranslation();
  const { flow } = useFlowEditor();

  function getDetail({ blockId, text, components }: Schemas['FlowStep']): string | undefined {
    const node = findNode(flow, blockId);
    return text || components ? text : node && getNodeSummary(t, flow, node);
  }

  return (
    <ListGroup title={t('builder.test.result')}>
      <View aria-live="polite" className="gap-4 p-3">
        {steps.length === 0 && <Text color="textSecondary">{t('builder.test.noSteps')}</Text>}
        {steps.map((step, index) => (
          <StepRow key={index} step={step} detail={getDetail(step)}>
            {step.components && (
              <ComponentsView
                components={step.components}
                onSelect={({ componentId = '', optionId }) => onPick(optionId ?? componentId)}
              />
            )}
          </StepRow>
        ))}
      </View>
    </ListGroup>
  );
}
