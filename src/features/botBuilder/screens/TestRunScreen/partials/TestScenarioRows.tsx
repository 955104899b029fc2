import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { ListGroup } from '@shared/components/ListGroup';
import { SelectRow } from '@shared/components/SelectRow';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { setMembership } from '@shared/utils/setMembership';
import { NodeIcon } from '../../../components/NodeIcon';
import { describeNode, getBranchLabel } from '../../../flow/describeNode';
import { listBlocks, listBranches } from '../../../flow/tree';
import { useFlowEditor } from '../../../hooks/useFlowEditor';

export type TestScenario = Required<
  Pick<Schemas['FlowTestRequest'], 'startId' | 'channelName' | 'roleNames'>
>;

interface TestScenarioRowsProps {
  scenario: TestScenario;
  onChange: (scenario: TestScenario) => void;
}

/** Chooses where a test starts and what its conditions find. */
export function TestScenarioRows({ scenario, onChange }: TestScenarioRowsProps): ReactElement {
  const { t } = useTranslation();
  const { flow } = useFlowEditor();
  const listNames = (type: 'hasRole' | 'inChannel', field: 'roleName' | 'channelName'): string[] =>
    listBlocks(flow).flatMap(block => (block.type === type && block[field]) || []);
  const roleNames = [...new Set(listNames('hasRole', 'roleName'))];
  const channelNames = [
    ...new Set([t('builder.test.channelName'), ...listNames('inChannel', 'channelName')]),
  ];
  const starts = listBranches(flow).filter(({ kind }) => kind !== 'then' && kind !== 'else');

  return (
    <ListGroup>
      <SelectRow
        icon="lightning-bolt"
        label={t('builder.test.start')}
        options={starts.map(branch => ({
          label:
            branch.kind === 'script'
              ? describeNode(t, flow, branch.owner)
              : getBranchLabel(t, branch),
          value: branch.id,
          leading: <NodeIcon type={branch.owner.type} size={28} />,
        }))}
        value={scenario.startId}
        onChange={startId => onChange({ ...scenario, startId })}
      />
      {channelNames.length > 1 && (
        <SelectRow
          icon="pound"
          label={t('builder.fields.channelName')}
          options={channelNames.map(name => ({ label: `#${name}`, value: name }))}
          value={scenario.channelName}
          onChange={channelName => onChange({ ...scenario, channelName })}
        />
      )}
      {roleNames.map(name => (
        <SwitchRow
          key={name}
          label={t('builder.test.hasRole', { name })}
          value={scenario.roleNames.includes(name)}
          onChange={isOn =>
            onChange({ ...scenario, roleNames: setMembership(scenario.roleNames, name, isOn) })
          }
        />
      ))}
    </ListGroup>
  );
}
