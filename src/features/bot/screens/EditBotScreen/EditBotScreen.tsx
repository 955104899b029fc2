import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { EditorForm } from '@shared/components/EditorForm';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { OwnBotFrame } from '../../components/OwnBotFrame';
import { ProfileFields } from '../../components/ProfileFields';
import { useRefreshBots } from '../../hooks/useBots';
import { createProfileSchema, profileErrorFields } from '../../input';

export function EditBotScreen({ route }: ScreenProps<'EditBot'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnBotFrame botId={route.params.botId} title={t('bots.edit')}>
      {({ bot }) => <ProfileForm bot={bot} />}
    </OwnBotFrame>
  );
}

function ProfileForm({ bot }: { bot: Schemas['Bot'] }): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const refreshBots = useRefreshBots();
  const closeScreen = useCloseScreen();
  const form = useSubmitForm({
    schema: createProfileSchema(t),
    defaultValues: { name: bot.name, description: bot.description },
    errorFields: profileErrorFields,
    onSubmit: body =>
      http('patch', '/bots/{botId}', { path: { botId: bot.id }, body })
        .then(refreshBots)
        .then(closeScreen),
  });
  return (
    <EditorForm form={form} submitLabel={t('common.save')}>
      <ProfileFields control={form.control} />
    </EditorForm>
  );
}
