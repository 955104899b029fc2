import type { ReactElement } from 'react';
import { Introduction } from '@shared/components/Introduction';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { Screen } from '@shared/components/Screen';
import { ScreenHeader } from '@shared/components/ScreenHeader';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { TextButton } from '@shared/components/TextButton';
import { TextField } from '@shared/components/TextField';
import { IconTile } from '@shared/components/Tile';
import { useDevice } from '@shared/device/DeviceContext';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { createInviteSchema } from '../../input';

export function JoinServerScreen({ navigation }: ScreenProps<'JoinServer'>): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const form = useSubmitForm({
    schema: createInviteSchema(t),
    defaultValues: { invite: '' },
    onSubmit: ({ invite }) => navigation.navigate('InvitePreview', { code: invite }),
  });

  async function pasteInvite(): Promise<void> {
    form.setValue('invite', await clipboard.readText());
    form.submit();
  }

  return (
    <Screen surface="backdrop">
      <ScreenHeader />
      <OfflineBanner />
      <ScrollContent>
        <Introduction
          illustration={<IconTile icon="link-variant" color="violet" size={60} />}
          title={t('joinServer.heading')}
        >
          {t('joinServer.description')}
        </Introduction>
        <TextField
          control={form.control}
          name="invite"
          label={t('joinServer.label')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          trailing={<TextButton label={t('common.paste')} onPress={() => void pasteInvite()} />}
        />
        <SubmitButton form={form} label={t('joinServer.submit')} />
      </ScrollContent>
    </Screen>
  );
}
