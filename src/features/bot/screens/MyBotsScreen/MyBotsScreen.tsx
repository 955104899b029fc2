import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { BotCard } from '../../components/BotCard';
import { describeOwnBot } from '../../describeBot';
import { useOwnBots } from '../../hooks/useBots';

export function MyBotsScreen({ navigation }: ScreenProps<'MyBots'>): ReactElement {
  const { t } = useTranslation();
  const query = useOwnBots();
  const createButton = (
    <Button icon="plus" label={t('bots.new')} onPress={() => navigation.navigate('CreateBot')} />
  );
  return (
    <Screen>
      <ScreenHeader title={t('bots.mine')} />
      <OfflineBanner />
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="robot"
              title={t('bots.mineEmptyTitle')}
              description={t('bots.mineEmptyDescription')}
              action={createButton}
            />
          ) : (
            <ScrollContent>
              <View className="gap-2">
                {items.map(ownBot => (
                  <BotCard
                    key={ownBot.bot.id}
                    bot={ownBot.bot}
                    caption={describeOwnBot(t, ownBot)}
                    onPress={() => navigation.navigate('OwnBot', { botId: ownBot.bot.id })}
                  />
                ))}
              </View>
              {createButton}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
