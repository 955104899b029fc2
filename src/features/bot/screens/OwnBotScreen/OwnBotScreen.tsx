import type { ReactElement } from 'react';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { OwnBotFrame } from '../../components/OwnBotFrame';
import { OwnBotDetails } from './partials/OwnBotDetails';

export function OwnBotScreen({ route }: ScreenProps<'OwnBot'>): ReactElement {
  const { t } = useTranslation();
  const { botId, serverId } = route.params;
  return (
    <OwnBotFrame botId={botId} title={t('bots.manage')}>
      {ownBot => <OwnBotDetails ownBot={ownBot} serverId={serverId} />}
    </OwnBotFrame>
  );
}
