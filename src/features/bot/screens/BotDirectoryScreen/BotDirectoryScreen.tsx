import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerScreen } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Icon } from '@shared/components/Icon';
import { QueryView } from '@shared/components/QueryView';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SearchField } from '@shared/components/SearchField';
import { Text } from '@shared/components/Text';
import { useSearchText } from '@shared/hooks/useSearchText';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { BotCard } from '../../components/BotCard';
import { describeOrigin, isInstallable } from '../../describeBot';
import { useBotDirectory, useInstallations, useOwnBots } from '../../hooks/useBots';

export function BotDirectoryScreen({
  navigation,
  route,
}: ScreenProps<'BotDirectory'>): ReactElement {
  const { t } = useTranslation();
  const { serverId } = route.params;
  const { text, setText, search } = useSearchText();
  const query = useBotDirectory(search);
  const installations = useInstallations(serverId).data?.items ?? [];
  const ownBots = (useOwnBots().data?.items ?? [])
    .filter(isInstallable)
    .map(({ bot }) => bot)
    .filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));

  function renderBot(bot: Schemas['Bot']): ReactElement {
    // A ready-made bot has another id in each server.
    const installedId = installations.find(item =>
      bot.template ? item.bot.template === bot.template : item.bot.id === bot.id,
    )?.bot.id;
    return (
      <BotCard
        key={bot.id}
        bot={bot}
        caption={bot.template ? undefined : describeOrigin(t, bot)}
        trailing={<InstallationLabel isInstalled={installedId !== undefined} />}
        onPress={() =>
          navigation.navigate('BotConsent', { serverId, botId: installedId ?? bot.id })
        }
      />
    );
  }

  function renderSections({ items }: Schemas['BotList']): ReactElement {
    const sections = [
      { title: t('bots.readyMade'), bots: items.filter(bot => bot.template) },
      { title: t('bots.mine'), bots: ownBots },
      {
        title: t('bots.community'),
        bots: items.filter(bot => !bot.template && !ownBots.some(({ id }) => id === bot.id)),
      },
    ].filter(({ bots }) => bots.length > 0);
    return (
      <ScrollContent>
        {sections.length === 0 && (
          <EmptyState
            icon="robot-confused"
            title={t('bots.noResultsTitle')}
            description={t('bots.noResultsDescription')}
            action={
              <Button
                label={t('bots.build')}
                onPress={() => navigation.navigate('CreateBot', { serverId })}
              />
            }
          />
        )}
        {sections.map(({ title, bots }) => (
          <View key={title} className="gap-2">
            <Text role="heading" variant="overline" color="textTertiary" className="px-1">
              {title}
            </Text>
            {bots.map(renderBot)}
          </View>
        ))}
      </ScrollContent>
    );
  }

  return (
    <ServerScreen serverId={serverId} title={t('bots.add')}>
      {() => (
        <>
          <View className="px-4 pb-3 pt-1">
            <SearchField label={t('bots.search')} value={text} onChange={setText} />
          </View>
          <QueryView query={query}>{renderSections}</QueryView>
        </>
      )}
    </ServerScreen>
  );
}

function InstallationLabel({ isInstalled }: { isInstalled: boolean }): ReactElement {
  const { t } = useTranslation();
  return isInstalled ? (
    <View className="flex-row items-center gap-1">
      <Icon name="check" size={18} color="primary" />
      <Text variant="labelSmall" color="primary">
        {t('bots.added')}
      </Text>
    </View>
  ) : (
    <View className="rounded-pill bg-surface3 px-4 py-2">
      <Text variant="buttonCompact">{t('bots.addShort')}</Text>
    </View>
  );
}
