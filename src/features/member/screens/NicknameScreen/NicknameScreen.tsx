import type { ReactElement } from 'react';
import { z } from 'zod';
import { ServerScreen } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { communityLimits } from '@shared/api/limits';
import { EditorForm } from '@shared/components/EditorForm';
import { TextField } from '@shared/components/TextField';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { createTextSchema } from '@shared/utils/textSchemas';

export function NicknameScreen({ route }: ScreenProps<'Nickname'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId, user, nickname = '' } = route.params;
  const closeScreen = useCloseScreen();
  const form = useSubmitForm({
    schema: z.object({ nickname: createTextSchema(t, communityLimits.nicknameLength) }),
    defaultValues: { nickname },
    errorFields: { invalid_name: 'nickname', invalid_text: 'nickname' },
    onSubmit: body =>
      http('patch', '/servers/{serverId}/members/{userId}', {
        path: { serverId, userId: user.id },
        body,
      }).then(closeScreen),
  });

  return (
    <ServerScreen serverId={serverId} title={t('member.nickname')} subtitle={user.username}>
      {() => (
        <EditorForm form={form} submitLabel={t('common.save')}>
          <TextField
            control={form.control}
            name="nickname"
            label={t('member.nickname')}
            placeholder={user.username}
            hint={t('member.nicknameHint')}
            autoFocus
            onSubmitEditing={form.submit}
          />
        </EditorForm>
      )}
    </ServerScreen>
  );
}
