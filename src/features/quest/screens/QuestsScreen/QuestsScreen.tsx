import type { TFunction } from 'i18next';
import { Fragment, type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { SectionHeader } from '@shared/components/SectionHeader';
import { TabHeader } from '@shared/components/TabHeader';
import { useFloatingBarInset } from '@shared/hooks/useFloatingBarInset';
import { useNow } from '@shared/hooks/useNow';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useQuestBoard } from '../../hooks/useQuests';
import { BalanceCard } from './partials/BalanceCard';
import { QuestRow } from './partials/QuestRow';

const PERIODS = ['daily', 'weekly'] as const;
const CLOCK_INTERVAL_MS = 10_000;

function describeReset(t: TFunction, remainingMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(remainingMs / 60_000));
  const totalHours = Math.floor(totalMinutes / 60);
  return totalHours >= 24
    ? t('quests.resetsInDays', { days: Math.floor(totalHours / 24), hours: totalHours % 24 })
    : t('quests.resetsInHours', { hours: totalHours, minutes: totalMinutes % 60 });
}

export function QuestsScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useFloatingBarInset();
  const query = useQuestBoard();
  const { refetch } = query;
  const sinceFetchMs = Math.max(0, useNow(CLOCK_INTERVAL_MS) - query.dataUpdatedAt);
  const hasReset = query.data?.items.some(({ resetsInMs }) => resetsInMs <= sinceFetchMs);

  useEffect(() => {
    if (hasReset) {
      void refetch();
    }
  }, [hasReset, refetch]);

  return (
    <Screen>
      <TabHeader title={t('tabs.Quests')} />
      <OfflineBanner />
      <QueryView query={query}>
        {({ tokenBalance, items }) => (
          <ScrollView contentContainerStyle={{ paddingBottom }}>
            <View className="gap-2 px-4">
              <BalanceCard balance={tokenBalance} />
              {PERIODS.map(period => {
                const quests = items.filter(quest => quest.period === period);
                return (
                  <Fragment key={period}>
                    <SectionHeader
                      title={t(`quests.${period}`)}
                      detail={describeReset(t, (quests[0]?.resetsInMs ?? 0) - sinceFetchMs)}
                    />
                    {quests.map(quest => (
                      <QuestRow key={quest.id} quest={quest} />
                    ))}
                  </Fragment>
                );
              })}
            </View>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
