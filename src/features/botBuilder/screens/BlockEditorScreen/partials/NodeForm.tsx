import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { ActionBar } from '@shared/components/ActionBar';
import { Button } from '@shared/components/Button';
import { DeleteRow } from '@shared/components/DangerRow';
import { FormDiscardGuard } from '@shared/components/DiscardGuard';
import { ErrorText } from '@shared/components/ErrorText';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { ScrollContent } from '@shared/components/ScrollContent';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { DestinationSheet } from '../../../components/DestinationSheet';
import { NodeIcon } from '../../../components/NodeIcon';
import { listFieldNames } from '../../../flow/catalog';
import { describeProblem, getNodeTitle } from '../../../flow/describeNode';
import { listDestinations, removeNode, replaceNode } from '../../../flow/edits';
import { applyNodeValues, createNodeSchema, getNodeValues } from '../../../flow/nodeForm';
import type { FlowNode } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';
import { NodeField } from './NodeField';

/** Leaves room for the variable chips and the action bar. */
const KEYBOARD_CLEARANCE = 200;

export function NodeForm({ node }: { node: FlowNode }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const { flow, problems, changeFlow, selectNode } = useFlowEditor();
  const [isMoving, setIsMoving] = useState(false);
  const fieldNames = listFieldNames(node.type);
  const problem = problems.find(({ blockId }) => blockId === node.id);
  const form = useSubmitForm({
    schema: createNodeSchema(t, node.type),
    defaultValues: getNodeValues(node),
    onSubmit: values => {
      if (JSON.stringify(values) !== JSON.stringify(getNodeValues(node))) {
        changeFlow(replaceNode(flow, applyNodeValues(node, values)));
      }
      selectNode(node.id);
      closeScreen();
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  return (
    <>
      <ScrollContent keyboardClearance={KEYBOARD_CLEARANCE}>
        <View className="gap-2.5 rounded-card bg-surface1 p-3.5">
          <View className="flex-row items-center gap-3">
            <NodeIcon type={node.type} size={44} />
            <Text variant="bodySmall" color="textSecondary" className="flex-1">
              {t(`builder.nodes.${node.type}.description`)}
            </Text>
          </View>
          {problem && <ErrorText>{describeProblem(t, problem)}</ErrorText>}
        </View>
        {fieldNames.map(name => (
          <NodeField key={name} control={form.control} type={node.type} name={name} />
        ))}
        <ListGroup>
          {listDestinations(flow, node).length > 0 && (
            <MenuRow icon="arrow-all" label={t('builder.move')} onPress={() => setIsMoving(true)} />
          )}
          <DeleteRow
            name={getNodeTitle(t, node)}
            label={t('builder.delete')}
            description={t('builder.deleteDescription')}
            perform={() => Promise.resolve(changeFlow(removeNode(flow, node.id)))}
          />
          {isMoving && (
            <DestinationSheet
              node={node}
              onPlaced={() => showToast(t('builder.moved'))}
              onClose={() => setIsMoving(false)}
            />
          )}
        </ListGroup>
      </ScrollContent>
      <ActionBar label={t(isDirty ? 'builder.changed' : 'builder.unchanged')}>
        <Button isCompact label={t('common.done')} onPress={form.submit} />
      </ActionBar>
      <FormDiscardGuard control={form.control} />
    </>
  );
}
