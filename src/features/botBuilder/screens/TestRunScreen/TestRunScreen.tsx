import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useServerList } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { Hint } from '@shared/components/Hint';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useFlowEditor } from '../../hooks/useFlowEditor';
import { type TestScenario, TestScenarioRows } from './partials/TestScenarioRows';
import { TestSteps } from './partials/TestSteps';

/** Runs the draft again whenever the scenario changes. */
export function TestRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { botId, serverId, flow } = useFlowEditor();
  const server = useServerList().data?.items.find(({ id }) => id === serverId);
  const [scenario, setScenario] = useState<TestScenario>({
    startId: flow.scripts[0]?.trigger.id ?? '',
    channelName: t('builder.test.channelName'),
    roleNames: [],
  });
  const body = {
    ...scenario,
    flow,
    serverName: server?.name ?? t('builder.test.serverName'),
    text: t('builder.test.text'),
  };
  const query = useQuery({
    queryKey: ['flow-tests', botId, body],
    queryFn: () => http('post', '/bots/{botId}/flow/test', { path: { botId }, body }),
    gcTime: 0,
  });

  return (
    <Screen>
      <ScreenHeader title={t('builder.test.title')} />
      <OfflineBanner />
      <ScrollContent>
        <Hint icon="flask-outline">{t('builder.test.hint')}</Hint>
        <TestScenarioRows scenario={scenario} onChange={setScenario} />
        <QueryView query={query}>
          {({ steps }) => (
            <TestSteps steps={steps} onPick={startId => setScenario({ ...scenario, startId })} />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
