import { type ReactElement, useEffect } from 'react';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { useTranslation } from '@shared/i18n/useTranslation';
import { catalog } from '../../flow/catalog';
import { findNode } from '../../flow/tree';
import { useFlowEditor } from '../../hooks/useFlowEditor';
import type { BuilderScreenProps } from '../../routes';
import { NodeForm } from './partials/NodeForm';

export function BlockEditorScreen({
  navigation,
  route,
}: BuilderScreenProps<'BlockEditor'>): ReactElement {
  const { t } = useTranslation();
  const node = findNode(useFlowEditor().flow, route.params.nodeId);
  const isDeleted = node === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Canvas');
    }
  }, [isDeleted, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={node && t(`builder.nodes.${node.type}.title`)}
        subtitle={node && t(`builder.categories.${catalog[node.type].category}.singular`)}
      />
      {node && <NodeForm node={node} />}
    </Screen>
  );
}
