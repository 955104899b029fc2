import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAccountScope } from '@shared/account/AccountContext';
import { Introduction } from '@shared/components/Introduction';
import { ScrollContent } from '@shared/components/ScrollContent';
import { SubmitButton } from '@shared/components/SubmitButton';
import { TextButton } from '@shared/components/TextButton';
import { TextField } from '@shared/components/TextField';
import { IconTile } from '@shared/components/Tile';
import { useDevice } from '@shared/device/DeviceContext';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ScreenProps } from '@shared/navigation/routes';
import { createTextSchema } from '@shared/utils/textSchemas';
import { ImportStep } from '../../components/ImportStep';

const MAX_LINK_LENGTH = 2000;

const LINK_EXAMPLE = 'discord.new/…';

export function ImportServerScreen({ navigation }: ScreenProps<'ImportServer'>): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const { clipboard } = useDevice();
  const form = useSubmitForm({
    schema: z.object({
      link: createTextSchema(t, MAX_LINK_LENGTH).min(1, t('serverImport.linkRequired')),
    }),
    defaultValues: { link: '' },
    errorFields: {
      template_link_invalid: 'link',
      template_link_is_invite: 'link',
      template_not_found: 'link',
    },
    onSubmit: async ({ link }) => {
      const summary = await http('post', '/server-imports/preview', { body: { link } });
      if (navigation.isFocused()) {
        navigation.navigate('ImportPreview', { link, summary });
      }
    },
  });

  async function pasteLink(): Promise<void> {
    form.setValue('link', await clipboard.readText());
    form.submit();
  }

  return (
    <ImportStep step="link">
      <ScrollContent>
        <Introduction
          illustration={<IconTile icon="tray-arrow-down" color="amber" size={60} />}
          title={t('serverImport.heading')}
        >
          {t('serverImport.description')}
        </Introduction>
        <TextField
          control={form.control}
          name="link"
          label={t('serverImport.link')}
          placeholder={LINK_EXAMPLE}
          hint={t('serverImport.linkHint')}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          trailing={<TextButton label={t('common.paste')} onPress={() => void pasteLink()} />}
        />
        <SubmitButton form={form} label={t('serverImport.preview')} />
      </ScrollContent>
    </ImportStep>
  );
}
