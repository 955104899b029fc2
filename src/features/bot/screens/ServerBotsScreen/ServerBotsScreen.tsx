import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerScreen } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { QueryView } from '@shared/components/QueryView';
import { ScrollContent } from '@shared/components/ScrollContent';
import { describeFailure } from '@shared/i18n/describeFailure';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { BotCard } from '../../components/BotCard';
import { useInstallations } from '../../hooks/useBots';

export function ServerBotsScreen({ navigation, route }: ScreenProps<'ServerBots'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const query = useInstallations(serverId);
  const addButton = (
    <Button
      icon="plus"
      label={t('bots.add')}
      onPress={() => navigation.navigate('BotDirectory', { serverId })}
    />
  );

  function renderInstallations({ items }: Schemas['BotInstallationList']): ReactElement {
    return (
      <ScrollContent>
        {items.length === 0 ? (
          <EmptyState
            icon="robot"
            title={t('bots.emptyTitle')}
            description={t('bots.emptyDescription')}
            action={addButton}
          />
        ) : (
          <>
            <View className="gap-2">
              {items.map(installation => (
                <BotCard
                  key={installation.bot.id}
                  bot={installation.bot}
                  caption={t('bots.addedBy', { name: getDisplayName(t, installation.installedBy) })}
                  warning={describeWarning(t, installation)}
                  onPress={() =>
                    navigation.navigate('BotConsent', { serverId, botId: installation.bot.id })
                  }
                />
              ))}
            </View>
            {addButton}
          </>
        )}
        <ListGroup title={t('bots.makeYourOwn')}>
          <MenuRow
            icon="puzzle"
            tone="accent"
            label={t('bots.build')}
            description={t('bots.kindDescriptions.flow')}
            onPress={() => navigation.navigate('CreateBot', { serverId })}
          />
          <MenuRow
            icon="robot"
            label={t('bots.mine')}
            description={t('bots.mineDescription')}
            onPress={() => navigation.navigate('MyBots')}
          />
        </ListGroup>
      </ScrollContent>
    );
  }

  return (
    <ServerScreen serverId={serverId} title={t('bots.title')}>
      {() => <QueryView query={query}>{renderInstallations}</QueryView>}
    </ServerScreen>
  );
}

function describeWarning(
  t: TFunction,
  { needsReview, lastRunErrorCode }: Schemas['BotInstallation'],
): string | undefined {
  if (needsReview) {
    return t('bots.needsReview');
  }
  return (
    lastRunErrorCode &&
    t('bots.lastRunFailed', { reason: describeFailure(t, { code: lastRunErrorCode }) })
  );
}
