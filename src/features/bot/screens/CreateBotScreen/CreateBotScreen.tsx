import { type ReactElement, useState } from 'react';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Introduction } from '@shared/components/Introduction';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { BotIcon } from '../../components/BotIcon';
import { TokenCard } from '../../components/TokenCard';
import { CreateBotForm } from './partials/CreateBotForm';

export function CreateBotScreen({ navigation, route }: ScreenProps<'CreateBot'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, template } = route.params ?? {};
  const [codeBot, setCodeBot] = useState<{ bot: Schemas['Bot']; token: string }>();

  function showCreatedBot({ ownBot: { bot }, token }: Schemas['BotCreationResult']): void {
    if (token !== undefined) {
      setCodeBot({ bot, token });
    } else if (navigation.isFocused()) {
      navigation.replace('BotBuilder', { botId: bot.id, serverId });
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('bots.new')} />
      <OfflineBanner />
      {codeBot ? (
        <ScrollContent>
          <Introduction
            illustration={<BotIcon bot={codeBot.bot} size={60} />}
            title={t('bots.createdTitle', { name: codeBot.bot.name })}
          >
            {t('bots.createdDescription')}
          </Introduction>
          <TokenCard token={codeBot.token} />
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.replace('OwnBot', { botId: codeBot.bot.id, serverId })}
          />
        </ScrollContent>
      ) : (
        <CreateBotForm initialTemplate={template} onCreated={showCreatedBot} />
      )}
    </Screen>
  );
}
