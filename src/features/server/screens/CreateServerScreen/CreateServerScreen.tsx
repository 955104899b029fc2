import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@shared/components/Avatar';
import { Introduction } from '@shared/components/Introduction';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { TextField } from '@shared/components/TextField';
import { IconTile } from '@shared/components/Tile';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useCreateServer } from '../../hooks/useCreateServer';
import { createServerSchema } from '../../input';

export function CreateServerScreen(): ReactElement {
  const { t } = useTranslation();
  const createServer = useCreateServer();
  const form = useSubmitForm({
    schema: createServerSchema(t),
    defaultValues: { name: '' },
    errorFields: { invalid_server_name: 'name', invalid_text: 'name' },
    onSubmit: ({ name }) => createServer(name),
  });
  const name = useWatch({ control: form.control, name: 'name' }).trim();

  return (
    <Screen surface="backdrop">
      <ScreenHeader />
      <OfflineBanner />
      <ScrollContent>
        <Introduction
          illustration={
            name === '' ? (
              <IconTile icon="account-group" color="blue" size={60} />
            ) : (
              <Avatar id={name} name={name} color="blue" size={60} />
            )
          }
          title={t('createServer.heading')}
        >
          {t('createServer.description')}
        </Introduction>
        <TextField
          control={form.control}
          name="name"
          label={t('createServer.name')}
          placeholder={t('createServer.namePlaceholder')}
          autoFocus
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label={t('createServer.submit')} />
      </ScrollContent>
    </Screen>
  );
}
