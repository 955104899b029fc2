import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { listSlowModeOptions, ServerScreen, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { channelIcons } from '@shared/components/ChannelRow';
import { DeleteRow } from '@shared/components/DangerRow';
import { EditorForm } from '@shared/components/EditorForm';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { MissingState } from '@shared/components/MissingState';
import { SelectRow } from '@shared/components/SelectRow';
import { TextField } from '@shared/components/TextField';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { createChannelSchema } from '../../input';

export function EditChannelScreen({ route }: ScreenProps<'EditChannel'>): ReactElement {
  const { t } = useTranslation();
  const { serverId, channelId } = route.params;
  return (
    <ServerScreen serverId={serverId} title={t('channels.channelSettings')}>
      {({ channels }) => {
        const channel = channels.find(({ id }) => id === channelId);
        return channel ? <ChannelForm serverId={serverId} channel={channel} /> : <MissingState />;
      }}
    </ServerScreen>
  );
}

function ChannelForm({
  serverId,
  channel,
}: {
  serverId: string;
  channel: Schemas['Channel'];
}): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const cache = useServerCache(serverId);
  const closeScreen = useCloseScreen();
  const path = { channelId: channel.id };
  const isText = channel.type === 'text';
  const canEditOverrides = channel.permissions.includes('manageRoles');
  const form = useSubmitForm({
    schema: createChannelSchema(t).extend({ slowModeSec: z.number() }),
    defaultValues: {
      name: channel.name,
      topic: channel.topic ?? '',
      slowModeSec: channel.slowModeSec,
    },
    errorFields: { invalid_name: 'name', invalid_topic: 'topic' },
    onSubmit: body =>
      http('patch', '/channels/{channelId}', { path, body }).then(cache.refresh).then(closeScreen),
  });
  const { field: slowMode } = useController({ control: form.control, name: 'slowModeSec' });

  return (
    <EditorForm
      form={form}
      submitLabel={t('common.save')}
      footer={
        <ListGroup>
          <DeleteRow
            label={t('channels.deleteChannel')}
            name={channel.name}
            description={t('channels.deleteChannelDescription')}
            perform={() =>
              http('delete', '/channels/{channelId}', { path })
                .then(cache.refresh)
                .then(closeScreen)
            }
          />
        </ListGroup>
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('channels.channelName')}
        icon={channelIcons[channel.type]}
        autoCapitalize={isText ? 'none' : 'words'}
      />
      {isText && (
        <TextField control={form.control} name="topic" label={t('channels.topic')} multiline />
      )}
      {(isText || canEditOverrides) && (
        <ListGroup>
          {isText && (
            <SelectRow
              icon="timer-sand"
              label={t('slowMode.title')}
              options={listSlowModeOptions(t, channel.slowModeSec)}
              value={slowMode.value}
              onChange={slowMode.onChange}
            />
          )}
          {canEditOverrides && (
            <MenuRow
              icon="lock"
              label={t('overrides.title')}
              value={channel.isPrivate ? t('overrides.private') : undefined}
              onPress={() => navigation.navigate('Overrides', { serverId, ...path })}
            />
          )}
        </ListGroup>
      )}
    </EditorForm>
  );
}
