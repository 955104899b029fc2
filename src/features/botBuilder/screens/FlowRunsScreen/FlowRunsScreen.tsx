import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { usePagedQuery } from '@shared/api/usePagedQuery';
import { EmptyState } from '@shared/components/EmptyState';
import { ErrorText } from '@shared/components/ErrorText';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { PagedList } from '@shared/components/PagedList';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { Text } from '@shared/components/Text';
import { describeFailure } from '@shared/i18n/describeFailure';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { NodeIcon } from '../../components/NodeIcon';
import { StepRow } from '../../components/StepRow';

export function FlowRunsScreen({ route }: ScreenProps<'FlowRuns'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { botId } = route.params;
  const query = usePagedQuery(['flow-runs', botId], cursor =>
    http('get', '/bots/{botId}/runs', { path: { botId }, query: { cursor } }),
  );
  return (
    <Screen>
      <ScreenHeader title={t('bots.runLog')} subtitle={t('builder.runs.retention')} />
      <OfflineBanner />
      <PagedList
        query={query}
        getKey={run => run.id}
        renderRow={run => <RunCard run={run} />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('builder.runs.emptyTitle')}
            description={t('builder.runs.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

function RunCard({ run }: { run: Schemas['FlowRun'] }): ReactElement {
  const { t } = useTranslation();
  const { triggerType, server, version, durationMs, steps, errorCode } = run;
  return (
    <View className="mx-4 mb-2 gap-3 rounded-card bg-surface1 p-3.5">
      <View accessible className="flex-row items-center gap-3">
        <NodeIcon type={triggerType} size={40} />
        <View className="flex-1">
          <Text variant="titleSmall">{t(`builder.nodes.${triggerType}.title`)}</Text>
          <Text variant="caption" color="textTertiary">
            {formatDayAndTime(t, run.startedAt)}
          </Text>
        </View>
        <Text variant="labelSmall" color={errorCode ? 'danger' : 'primary'}>
          {t(errorCode ? 'builder.runs.failed' : 'builder.runs.succeeded')}
        </Text>
      </View>
      {steps.length > 0 && (
        <View className="gap-2.5 rounded-control bg-background p-2.5">
          {steps.map((step, index) => (
            <StepRow key={index} step={step} />
          ))}
        </View>
      )}
      {errorCode && !steps.at(-1)?.errorCode && (
        <ErrorText>{describeFailure(t, { code: errorCode })}</ErrorText>
      )}
      <Text variant="caption" color="textTertiary">
        {t('builder.runs.details', { serverName: server.name, version, durationMs })}
      </Text>
    </View>
  );
}
