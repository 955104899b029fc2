import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useOwnBot } from '@features/bot';
import { Banner } from '@shared/components/Banner';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { Sheet } from '@shared/components/Sheet';
import { useAction } from '@shared/hooks/useAction';
import { describeError } from '@shared/i18n/describeFailure';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useFlowEditor } from '../../hooks/useFlowEditor';
import { usePublish, useValidateFlow } from '../../hooks/usePublish';
import type { BuilderScreenProps } from '../../routes';
import { PublicationSheet } from './partials/PublicationSheet';
import { Workspace } from './partials/Workspace';

export function CanvasScreen({ navigation }: BuilderScreenProps<'Canvas'>): ReactElement {
  const { t } = useTranslation();
  const { botId, serverId, status, saveError, saveFlow } = useFlowEditor();
  const botName = useOwnBot(botId).data?.bot.name ?? t('builder.title');
  const { publishFlow, isPending, publication, clearPublication } = usePublish();
  const validateFlow = useValidateFlow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const saving = useAction(saveFlow);
  const testing = useAction(async () => {
    if ((await validateFlow()) && navigation.isFocused()) {
      navigation.navigate('TestRun');
    }
  });
  const menuLinks = [
    {
      icon: 'history',
      label: t('bots.runLog'),
      open: () => navigation.navigate('FlowRuns', { botId }),
    },
    {
      icon: 'source-branch',
      label: t('builder.versions.title'),
      open: () => navigation.navigate('Versions'),
    },
    {
      icon: 'cog',
      label: t('bots.manage'),
      open: () => navigation.popTo('OwnBot', { botId, serverId }),
    },
  ] as const;

  return (
    <Screen surface="surface1">
      <ScreenHeader
        title={botName}
        subtitle={t(`builder.status.${status}`)}
        actions={
          <View className="flex-row items-center gap-1 pe-1.5">
            <IconButton
              icon="play-outline"
              label={t('builder.test.title')}
              onPress={() => testing.mutate()}
            />
            <Button
              isCompact
              label={t('builder.publish')}
              isLoading={isPending}
              onPress={publishFlow}
              className="min-w-[92px]"
            />
          </View>
        }
      />
      <OfflineBanner description={t('builder.offline')} />
      {saveError && (
        <Banner
          icon="cloud-alert"
          title={t('builder.saveFailed')}
          description={describeError(t, saveError)}
          action={{ label: t('common.retry'), onPress: () => saving.mutate() }}
        />
      )}
      <Workspace
        isLocked={isPending}
        onEditNode={nodeId => navigation.navigate('BlockEditor', { nodeId })}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet label={botName} onClose={() => setIsMenuOpen(false)}>
          {close => (
            <ListGroup isNested title={botName}>
              {menuLinks.map(({ icon, label, open }) => (
                <MenuRow
                  key={label}
                  icon={icon}
                  label={label}
                  onPress={() => {
                    close();
                    open();
                  }}
                />
              ))}
            </ListGroup>
          )}
        </Sheet>
      )}
      {publication && (
        <PublicationSheet
          botName={botName}
          publication={publication}
          onOpenConsent={id => navigation.navigate('BotConsent', { botId, serverId: id })}
          onClose={clearPublication}
        />
      )}
    </Screen>
  );
}
