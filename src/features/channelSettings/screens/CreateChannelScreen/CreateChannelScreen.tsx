import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ServerScreen, useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import { channelIcons } from '@shared/components/ChannelRow';
import { ChipGroup } from '@shared/components/ChipGroup';
import { EditorForm } from '@shared/components/EditorForm';
import { ListGroup } from '@shared/components/ListGroup';
import { SelectRow } from '@shared/components/SelectRow';
import { SwitchRow } from '@shared/components/SwitchRow';
import { TextField } from '@shared/components/TextField';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { useCloseScreen } from '@shared/navigation/useCloseScreen';
import { createChannelSchema } from '../../input';

export function CreateChannelScreen({ route }: ScreenProps<'CreateChannel'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { serverId } = route.params;
  const cache = useServerCache(serverId);
  const closeScreen = useCloseScreen();
  const form = useSubmitForm({
    schema: createChannelSchema(t).extend({
      type: z.enum(['text', 'voice']),
      categoryId: z.string().optional(),
      isPrivate: z.boolean(),
    }),
    defaultValues: { name: '', topic: '', type: 'text', isPrivate: false },
    errorFields: { invalid_name: 'name', invalid_topic: 'topic' },
    onSubmit: body =>
      http('post', '/servers/{serverId}/channels', { path: { serverId }, body })
        .then(cache.refresh)
        .then(closeScreen),
  });
  const [type, categoryId, isPrivate] = useWatch({
    control: form.control,
    name: ['type', 'categoryId', 'isPrivate'],
  });

  return (
    <ServerScreen serverId={serverId} title={t('channels.newChannel')}>
      {({ categories, permissions }) => (
        <EditorForm form={form} submitLabel={t('channels.createChannel')}>
          <ChipGroup<'text' | 'voice'>
            label={t('channels.type')}
            options={[
              { label: t('channels.types.text'), value: 'text' },
              { label: t('channels.types.voice'), value: 'voice' },
            ]}
            value={type}
            onChange={value => form.setValue('type', value)}
          />
          <TextField
            control={form.control}
            name="name"
            label={t('channels.channelName')}
            icon={channelIcons[type]}
            autoFocus
            autoCapitalize={type === 'text' ? 'none' : 'words'}
          />
          {type === 'text' && (
            <TextField control={form.control} name="topic" label={t('channels.topic')} multiline />
          )}
          <ListGroup>
            <SelectRow<string | undefined>
              icon="folder-outline"
              label={t('channels.category')}
              options={[
                { label: t('channels.noCategory'), value: undefined },
                ...categories.map(({ id, name }) => ({ label: name, value: id })),
              ]}
              value={categoryId}
              onChange={value => form.setValue('categoryId', value)}
            />
            {permissions.includes('manageRoles') && (
              <SwitchRow
                label={t('channels.private')}
                description={t('channels.privateDescription')}
                value={isPrivate}
                onChange={value => form.setValue('isPrivate', value)}
              />
            )}
          </ListGroup>
        </EditorForm>
      )}
    </ServerScreen>
  );
}
