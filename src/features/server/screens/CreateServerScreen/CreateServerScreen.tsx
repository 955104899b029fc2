import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { Avatar } from '@shared/components/Avatar';
import { FormDiscardGuard } from '@shared/components/DiscardGuard';
import { Introduction } from '@shared/components/Introduction';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { TextField } from '@shared/components/TextField';
import { IconTile } from '@shared/components/Tile';
import type { PickedImage } from '@shared/device/Pickers';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import { avatarRadiusRatio } from '@shared/theme/tokens';
import { ServerIconPicker } from '../../components/ServerIconPicker';
import { useCreateServer } from '../../hooks/useCreateServer';
import { createServerSchema } from '../../input';

const ICON_SIZE = 72;

export function CreateServerScreen(): ReactElement {
  const { t } = useTranslation();
  const createServer = useCreateServer();
  const [icon, setIcon] = useState<PickedImage>();
  const form = useSubmitForm({
    schema: createServerSchema(t),
    defaultValues: { name: '' },
    errorFields: { invalid_server_name: 'name', invalid_text: 'name' },
    onSubmit: ({ name }) => createServer(name, icon),
  });
  const name = useWatch({ control: form.control, name: 'name' }).trim();

  return (
    <Screen surface="backdrop">
      <ScreenHeader />
      <OfflineBanner />
      <ScrollContent>
        <Introduction
          illustration={
            <ServerIconPicker onPick={setIcon}>
              {name === '' ? (
                <IconTile icon="account-group" color="blue" size={ICON_SIZE} />
              ) : (
                <Avatar id={name} name={name} color="blue" size={ICON_SIZE} />
              )}
              {icon && (
                <Image
                  source={{ uri: icon.uri }}
                  style={[StyleSheet.absoluteFill, { borderRadius: ICON_SIZE * avatarRadiusRatio }]}
                />
              )}
            </ServerIconPicker>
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
      <FormDiscardGuard control={form.control} />
    </Screen>
  );
}
