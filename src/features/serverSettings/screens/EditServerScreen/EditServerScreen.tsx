import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createServerSchema,
  ServerIconPicker,
  ServerScreen,
  useServerCache,
} from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { ConfirmedAction } from '@shared/components/ConfirmedAction';
import { EditorForm } from '@shared/components/EditorForm';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { TextField } from '@shared/components/TextField';
import type { LocalFile } from '@shared/device/Pickers';
import { useAction } from '@shared/hooks/useAction';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';

export function EditServerScreen({ route }: ScreenProps<'EditServer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ServerScreen serverId={route.params.serverId} title={t('editServer.title')}>
      {server => <ServerForm server={server} />}
    </ServerScreen>
  );
}

function ServerForm({ server }: { server: Schemas['Server'] }): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const cache = useServerCache(server.id);
  const closeScreen = useCloseScreen();
  const path = { serverId: server.id };
  const upload = useAction((file: LocalFile) =>
    http('put', '/servers/{serverId}/icon', { path, file }).then(cache.store),
  );
  const form = useSubmitForm({
    schema: createServerSchema(t),
    defaultValues: { name: server.name },
    errorFields: { invalid_server_name: 'name', invalid_text: 'name' },
    onSubmit: body =>
      http('patch', '/servers/{serverId}', { path, body }).then(cache.store).then(closeScreen),
  });

  return (
    <EditorForm form={form} submitLabel={t('common.save')}>
      <View className="flex-row items-center gap-6 rounded-cardLarge bg-surface1 p-5">
        <ServerIconPicker isUploading={upload.isPending} onPick={upload.mutate}>
          <Avatar id={server.id} name={server.name} imageUrl={server.iconUrl} size={88} />
        </ServerIconPicker>
        <View className="flex-1 items-start">
          <Text variant="bodySmall" color="textSecondary">
            {t('serverIcon.hint')}
          </Text>
          {server.iconUrl !== undefined && (
            <ConfirmedAction
              icon="image-remove"
              title={t('serverIcon.removeTitle')}
              description={t('serverIcon.removeDescription')}
              confirmLabel={t('common.remove')}
              perform={() => http('delete', '/servers/{serverId}/icon', { path }).then(cache.store)}
            >
              {askConfirmation => (
                <TextButton
                  color="danger"
                  label={t('serverIcon.remove')}
                  onPress={askConfirmation}
                />
              )}
            </ConfirmedAction>
          )}
        </View>
      </View>
      <TextField
        control={form.control}
        name="name"
        label={t('createServer.name')}
        onSubmitEditing={form.submit}
      />
    </EditorForm>
  );
}
